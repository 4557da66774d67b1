import type {AdminOrder} from '@patli/domain/api';
import type {Format} from '../../i18n/useFormat';

export const needsPrescription = (order: AdminOrder): boolean =>
  order.lines.some(line => line.requiresPrescription);

export const recipientOf = ({addressSnapshot, customer}: AdminOrder): string | undefined =>
  addressSnapshot?.recipient ?? customer?.name ?? customer?.email;

/** On the branch's clock. An order has no promise until it is confirmed. */
export const promiseOf = (
  {slot, promisedAt, timeZone}: AdminOrder,
  format: Format,
): {day: string; time: string} | null => {
  if (slot) return {day: format.day(slot.start, timeZone), time: format.timeRange(slot, timeZone)};
  return promisedAt
    ? {day: format.day(promisedAt, timeZone), time: format.time(promisedAt, timeZone)}
    : null;
};
