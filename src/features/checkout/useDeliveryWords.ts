import {
  expressPromise,
  MINUTE_MS,
  NATIONAL_BUSINESS_DAYS,
  nationalPromise,
  SHOP_TIME_ZONE,
} from '@patli/domain';
import {useTranslation} from 'react-i18next';
import {every, useServerNow} from '../api/http/serverClock';
import {useDestination} from '../destination/useDestination';
import {capitalise, useFormat} from '../localisation/useFormat';

type DeliveryWords = {
  now: number;
  timeZone: string;
  asap: string;
  national: string;
  slot: (slot: {start: string; end: string}) => string;
};

/** When an order placed this minute would arrive, in the time of the branch that brings it. */
export const useDeliveryWords = (): DeliveryWords => {
  const {t} = useTranslation('checkout');
  const {day, date, time, timeRange} = useFormat();
  const timeZone = useDestination().zone?.schedule?.timeZone ?? SHOP_TIME_ZONE;
  const now = useServerNow(every(MINUTE_MS));
  const arrival = expressPromise(now);
  return {
    now,
    timeZone,
    asap: t('delivery.asapBy', {
      day: capitalise(day(arrival, 'short', timeZone)),
      time: time(arrival, timeZone),
    }),
    national: t('delivery.nationalDays', {
      ...NATIONAL_BUSINESS_DAYS,
      date: date(nationalPromise(now), 'dayMonth'),
    }),
    slot: slot => `${day(slot.start, 'weekday', timeZone)}, ${timeRange(slot, timeZone)}`,
  };
};
