import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

type DisclosureProps = {
  summary: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
  children: ReactNode;
};

/** A row that unfolds more beneath it. */
export const Disclosure = ({summary, isOpen, onToggle, children}: DisclosureProps): ReactNode => (
  <View>
    <Touchable wide aria-expanded={isOpen} onPress={onToggle} style={styles.row}>
      {summary}
      <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="quiet" size={20} />
    </Touchable>
    {isOpen && <View style={styles.content}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  row: {minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs},
  content: {paddingBottom: space.sm},
});
