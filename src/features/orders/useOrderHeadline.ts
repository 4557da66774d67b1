import {dateInZone, instantInZone, isLate, shiftDate} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../api/http/serverClock';
import {capitalise, useFormat} from '../localisation/useFormat';

/** The words change when the order turns late, and "today" changes at midnight. */
const nextChange = ({promisedAt, timeZone}: Order, now: number): number => {
  const midnight = instantInZone(shiftDate(dateInZone(now, timeZone), 1), '00:00', timeZone);
  const lateAt = promisedAt ? Date.parse(promisedAt) + 1 : 0;
  return lateAt > now ? Math.min(lateAt, midnight) : midnight;
};

/** An order's status, and the one thing its owner most wants to know. */
export const useOrderHeadline = (
  order: Order,
): {status: string; headline: string; isLate: boolean} => {
  const {t} = useTranslation('orders');
  const format = useFormat();
  const now = useServerNow(at => nextChange(order, at));
  const {status, timeZone, slot, payBy, promisedAt} = order;
  const late = isLate(order, now);
  const day = (instant: string): string => capitalise(format.day(instant, 'short', timeZone));
  const time = (instant: string): string => format.time(instant, timeZone);

  const headline = (): string => {
    if (status === 'delivered' || status === 'cancelled') {
      const {at} = order.history[order.history.length - 1]!;
      return `${day(at)}, ${time(at)}`;
    }
    if (order.paymentState === 'processing') return t('headline.processing');
    if (!promisedAt) return t('headline.payBy', {time: time(payBy!)});
    if (late) return t('headline.late');
    if (slot) return `${day(slot.start)}, ${format.timeRange(slot, timeZone)}`;
    return order.mode === 'national'
      ? t('headline.byDate', {date: format.date(promisedAt, 'dayMonth')})
      : t('headline.byTime', {time: time(promisedAt)});
  };

  return {status: t(`status.${status}`), headline: headline(), isLate: late};
};
