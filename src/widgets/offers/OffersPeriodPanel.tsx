import {dateInZone, instantInZone, priceProduct, savingPercent, shiftDate} from '@patli/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServerNow} from '../../features/api/http/serverClock';
import {type OffersFilter, useOffers} from '../../features/api/offersApi';
import {offerPeriod} from '../../features/catalogue/offerPeriod';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsMember} from '../../features/session/useUser';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {HeroPanel} from '../../shared/ui/HeroHeader';
import {Icon} from '../../shared/ui/Icon';
import {Bone} from '../../shared/ui/Skeleton';
import {useCardLayout} from '../product/cardLayout';

const nextMidnight = (now: number): number => instantInZone(shiftDate(dateInZone(now), 1), '00:00');

const PanelSkeleton = (): ReactNode => {
  const boneStyle = {backgroundColor: useTheme().colors.onFill};
  return (
    <HeroPanel>
      <View style={styles.bones}>
        <Bone width="45%" style={boneStyle} />
        <Bone width="65%" height={12} style={boneStyle} />
      </View>
    </HeroPanel>
  );
};

/** The week's dates, its size and the time left, whichever chip is chosen. */
export const OffersPeriodPanel = ({membersOnly}: Pick<OffersFilter, 'membersOnly'>): ReactNode => {
  const {t} = useTranslation('offers');
  const {calendarDate} = useFormat();
  const {isLargeText} = useTheme();
  const {isStacked} = useCardLayout();
  const {firstPage, query} = useOffers({membersOnly});
  const shopper = {now: useServerNow(nextMidnight), isMember: useIsMember()};
  const period = firstPage && offerPeriod(firstPage.items, shopper.now);
  if (!period) return query.isLoading && <PanelSkeleton />;

  const {startsAt, endsAt, daysLeft} = period;
  const dates = t(startsAt.slice(0, 7) === endsAt.slice(0, 7) ? 'datesInMonth' : 'dates', {
    from: calendarDate(startsAt, 'dayMonth'),
    to: calendarDate(endsAt, 'dayMonth'),
    month: calendarDate(startsAt, 'month'),
    fromDay: Number(startsAt.slice(8)),
    toDay: Number(endsAt.slice(8)),
  });
  const {total, totalIsCapped} = firstPage;
  const countLabel = totalIsCapped ? t('manyProducts', {total}) : t('products', {count: total});
  const percent = Math.max(
    ...firstPage.items.map(item =>
      savingPercent(item.priceCents, priceProduct(item, shopper).unitPriceCents),
    ),
  );

  return (
    <HeroPanel>
      {!isStacked && <Icon glyph={CalendarClock} color="onFill" />}
      <View style={styles.words}>
        <View style={styles.dates}>
          <AppText variant={isLargeText ? 'meta' : 'item'} weight="semibold" color="onFill">
            {startsAt === endsAt ? t('todayOnly') : dates}
          </AppText>
          <Badge
            tone="onHero"
            label={daysLeft > 0 ? t('daysLeft', {count: daysLeft}) : t('lastDay')}
          />
        </View>
        {!isLargeText && (
          <AppText variant="meta" color="onFill">
            {percent > 0 ? t('upTo', {products: countLabel, percent}) : countLabel}
          </AppText>
        )}
      </View>
    </HeroPanel>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
  bones: {flex: 1, gap: space.sm, opacity: 0.3},
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
