import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../../features/api/http/connection';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {useAnnouncement} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';

/** Puts a banner above every screen while the shop cannot be reached. */
export const OfflineFrame = ({children}: {children: ReactNode}): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const insetsBelow = useMemo(() => (isOnline ? insets : {...insets, top: 0}), [insets, isOnline]);
  useAnnouncement(isOnline ? undefined : t('offline'));
  return (
    <View style={styles.frame}>
      {!isOnline && (
        <View testID="offline-banner" style={[styles.banner, {paddingTop: insets.top + space.xs}]}>
          <Icon glyph={WifiOff} color="onFill" size={16} />
          <AppText variant="meta" weight="semibold" color="onFill" maxFontSizeMultiplier={1.5}>
            {t('offline')}
          </AppText>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>{children}</SafeAreaInsetsContext>
    </View>
  );
};

const useStyles = createStyles(({colors, isDark}) => ({
  frame: {flex: 1},
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: 6,
    // A middle tone, on which a light and a dark status bar can both be read.
    backgroundColor: isDark ? colors.outline : colors.secondary,
  },
}));
