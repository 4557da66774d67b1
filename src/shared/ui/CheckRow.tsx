import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {size, space} from '../theme/metrics';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type CheckRowProps = {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  error?: string;
};

const BOX = 24;

export const CheckRow = ({label, checked, onChange, error}: CheckRowProps): ReactNode => {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        wide
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}>
        <View style={[styles.box, !!error && styles.invalid, checked && styles.checked]}>
          {checked && <Icon glyph={Check} color="onFill" size={16} />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
      <View style={styles.underLabel}>
        <FieldMessage error={error} />
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.xs,
  },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.quiet,
    borderRadius: 8,
  },
  checked: {borderColor: colors.selected, backgroundColor: colors.selected},
  invalid: {borderColor: colors.error},
  label: {flex: 1},
  underLabel: {paddingLeft: BOX + space.gutter},
}));
