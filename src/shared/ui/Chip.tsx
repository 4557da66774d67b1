import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {radius, size, space} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a filter that is on or off. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: LucideIcon;
  /** `field` on a white surface. */
  ground?: ColorName;
};

export const Chip = ({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  ground = 'surface',
}: ChipProps): ReactNode => {
  const {colors} = useTheme();
  const ink = selected ? 'surface' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor: colors[selected ? 'text' : ground]}]}>
      {icon && <Icon glyph={icon} color={ink} size={17} />}
      <AppText weight="medium" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

/** One line of chips that scrolls sideways. */
export const ChipRow = ({children}: {children: ReactNode}): ReactNode => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.row}
    contentContainerStyle={styles.rowContent}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {gap: space.sm, paddingHorizontal: space.gutter},
});
