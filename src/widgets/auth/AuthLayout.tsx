import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Wordmark} from '../../shared/ui/BrandMark';
import {Gradient} from '../../shared/ui/Gradient';
import {Screen} from '../../shared/ui/Screen';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {StatusBarShade, useScrollTracking} from '../../shared/ui/StatusBarShade';
import {BackButton} from '../../shared/ui/TitleBar';
import {Glows} from './Glows';

type AuthLayoutProps = {title: string; text: string; children: ReactNode};

const HERO_SHARE = 0.27;

/** The glowing gradient, with a white panel overlapping it. */
export const AuthLayout = ({title, text, children}: AuthLayoutProps): ReactNode => {
  const styles = useStyles();
  const {gradients, isLargeText} = useTheme();
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const {offset, scrollProps} = useScrollTracking();
  return (
    <Screen darkTop ground="surface">
      <ScreenScroll {...scrollProps} bounces={false} contentContainerStyle={styles.page}>
        <View
          style={[
            styles.hero,
            {paddingTop: top, minHeight: isLargeText ? 0 : height * HERO_SHARE},
          ]}>
          <Gradient colors={gradients.hero} />
          <Glows />
          <View style={[styles.back, {top: top + 6}]}>
            <BackButton color="onFill" />
          </View>
          <View style={styles.brand}>
            <Wordmark size={52} />
          </View>
        </View>
        <View style={[styles.panel, {paddingBottom: bottom + space.md}]}>
          <View style={styles.words}>
            <AppText role="heading" variant="title" align="center">
              {title}
            </AppText>
            <AppText color="secondary" align="center">
              {text}
            </AppText>
          </View>
          {children}
        </View>
      </ScreenScroll>
      <StatusBarShade offset={offset} />
    </Screen>
  );
};

const useStyles = createStyles(({colors, gradients}) => ({
  page: {gap: 0, paddingBottom: 0},
  hero: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: radius.card,
    backgroundColor: gradients.hero[0],
  },
  brand: {paddingBottom: space.lg},
  back: {position: 'absolute', left: space.xs},
  panel: {
    gap: space.gutter,
    marginTop: -radius.card,
    paddingTop: space.xl,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: {gap: space.xs, paddingBottom: space.xs},
}));
