import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {radius, space} from '../theme/metrics';
import {TONES} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';

const LOOKS = {
  ...TONES,
  solidOffer: {ink: 'onFill', tint: 'offerFill'},
  solidClub: {ink: 'onFill', tint: 'clubFill'},
  onHero: {ink: 'club', tint: 'surface'},
} as const;

type BadgeProps = {
  label: string;
  tone: keyof typeof LOOKS;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

export const Badge = ({label, tone, icon, style}: BadgeProps): ReactNode => {
  const {colors} = useTheme();
  const {ink, tint} = LOOKS[tone];
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.badge, {backgroundColor: colors[tint]}]}>
        {icon && <Icon glyph={icon} color={ink} size={14} />}
        <AppText variant="caption" weight="bold" color={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Keeps the badge at its own size in a row and in a column alike.
  hug: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.picture,
  },
  label: {flexShrink: 1},
});
