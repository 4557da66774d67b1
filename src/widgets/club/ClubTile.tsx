import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMembership} from '../../features/api/membershipApi';
import {standingOf} from '../../features/club/standing';
import {useFormat} from '../../features/localisation/useFormat';
import {useUser} from '../../features/session/useUser';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {BrandMark} from '../../shared/ui/BrandMark';
import {Captioned} from '../../shared/ui/Captioned';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {Glows} from '../auth/Glows';

const useMembershipCaption = (): string => {
  const {t} = useTranslation(['account', 'club']);
  const {date} = useFormat();
  const memberSince = useUser()?.memberSince;
  const {freeUnits} = standingOf(useMembership().data?.rewards);
  if (!memberSince) return t('clubCaption');
  if (freeUnits > 0) return t('clubFreeUnits', {count: freeUnits});
  return t('club:card.since', {date: date(memberSince, 'monthYear')});
};

/** A compact member card that opens the Club screen. */
export const ClubTile = (): ReactNode => {
  const {t} = useTranslation('account');
  const styles = useStyles();
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const caption = useMembershipCaption();
  return (
    <Touchable wide onPress={() => navigation.navigate('Club')} style={styles.tile}>
      <Glows />
      {!isLargeText && <BrandMark size={36} />}
      <Captioned color="onFill" title={t('club')} caption={caption} />
      <Icon glyph={ChevronRight} color="onFill" size={20} />
    </Touchable>
  );
};

const useStyles = createStyles(({colors, isDark}) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    padding: space.md,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.track,
    borderRadius: radius.control,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
}));
