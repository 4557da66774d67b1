import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {radius, size, space} from '../theme/metrics';
import {TONES} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Gradient} from './Gradient';
import {Icon} from './Icon';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

const LOOKS = {
  primary: {ink: 'onFill', tint: 'selected'},
  secondary: TONES.info,
  neutral: {ink: 'text', tint: 'field'},
  club: TONES.club,
  danger: TONES.error,
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** An amount, shown at the far end. */
  detail?: string;
  /** What a screen reader says when the label alone is not enough. */
  spokenLabel?: string;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  spokenLabel,
  compact,
  loading = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode => {
  const {colors, gradients, isLargeText} = useTheme();
  const {ink, tint} = disabled ? ({ink: 'secondary', tint: 'track'} as const) : LOOKS[variant];
  const text = {variant: compact ? 'body' : 'label', weight: 'semibold', color: ink} as const;
  const showsIcon = icon && (compact || !isLargeText);
  return (
    <Touchable
      wide={!compact}
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        detail !== undefined && styles.wrapping,
        {backgroundColor: colors[tint]},
        style,
      ]}>
      {variant === 'primary' && !disabled && (
        <Gradient colors={gradients.button} direction="horizontal" />
      )}
      {loading ? <Spinner color={ink} /> : showsIcon && <Icon glyph={icon} color={ink} size={19} />}
      <AppText
        {...text}
        style={detail === undefined || isLargeText ? styles.label : styles.leadingLabel}>
        {label}
      </AppText>
      {detail !== undefined && <AppText {...text}>{detail}</AppText>}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  compact: {minHeight: size.target, paddingHorizontal: space.md},
  wrapping: {flexWrap: 'wrap', alignContent: 'center'},
  label: {flexShrink: 1, textAlign: 'center'},
  leadingLabel: {flexGrow: 1, maxWidth: '100%'},
});
