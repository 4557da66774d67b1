import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {standingOf} from '../../features/club/standing';
import {useIsMember} from '../../features/session/useUser';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Gradient} from '../../shared/ui/Gradient';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

const HALOS = [84, 132, 188];

export const ClubBanner = (): ReactNode => {
  const {t} = useTranslation('home', {keyPrefix: 'club'});
  const styles = useStyles();
  const {gradients, isLargeText} = useTheme();
  const navigation = useNavigation();
  const isMember = useIsMember();
  const count = standingOf(useMembership().data?.rewards).freeUnits;
  const news = count > 0 ? t('free', {count}) : t('member');
  return (
    <Touchable wide onPress={() => navigation.navigate('Club')} style={styles.banner}>
      <Gradient colors={gradients.button.slice(0, 2)} />
      <View style={styles.words}>
        <AppText variant="heading" weight="bold" color="onFill">
          {t('title')}
        </AppText>
        <AppText color="onFill">{isMember ? news : t('invitation')}</AppText>
        <Badge tone="onHero" label={t(isMember ? 'open' : 'join')} style={styles.call} />
      </View>
      {!isLargeText && (
        <View style={styles.emblem}>
          {HALOS.map(side => (
            <View key={side} style={[styles.halo, {width: side, height: side}]} />
          ))}
          <Icon glyph={Gift} color="onFill" size={40} />
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    gap: 56,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.clubFill,
    overflow: 'hidden',
  },
  words: {flex: 1, gap: 2},
  call: {marginTop: space.sm},
  emblem: {width: 72, alignItems: 'center', justifyContent: 'center'},
  halo: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
    opacity: 0.1,
  },
}));
