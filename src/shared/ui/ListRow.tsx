import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {size, space} from '../theme/metrics';
import type {Hue} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {Captioned} from './Captioned';
import {Icon} from './Icon';
import {IconBadge} from './IconBadge';
import {Touchable} from './Touchable';

type ListRowProps = {
  title: string;
  caption?: string;
  icon: LucideIcon;
  hue: Hue;
  onPress: () => void;
};

/** A menu row that leads somewhere. */
export const ListRow = ({title, caption, icon, hue, onPress}: ListRowProps): ReactNode => {
  const {isLargeText} = useTheme();
  return (
    <Touchable wide onPress={() => onPress()} style={styles.row}>
      {!isLargeText && <IconBadge glyph={icon} hue={hue} size={40} />}
      <Captioned title={title} caption={caption} />
      <Icon glyph={ChevronRight} color="quiet" size={20} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.gutter},
});
