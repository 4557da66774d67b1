import {type Problem, problem} from '../errors.ts';
import {MINUTE_MS} from '../time.ts';

export const ON_DELIVERY_METHODS = [
  'cash_on_delivery',
  'card_on_delivery',
  'voucher_on_delivery',
] as const;
export const PAYMENT_METHODS = ['card_online', ...ON_DELIVERY_METHODS] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** How long an order waits for its online payment before it is cancelled. */
export const PAYMENT_WINDOW_MS = 30 * MINUTE_MS;

/** A null amount means that the customer pays the exact total. */
export const changeProblem = (changeForCents: number | null, totalCents: number): Problem | null =>
  changeForCents !== null && changeForCents < totalCents
    ? problem('change_too_small', {amountCents: totalCents})
    : null;

const BANKNOTE_CENTS = [5_000, 10_000, 20_000, 50_000, 100_000];

/** Up to three round amounts above the total that someone would hand the courier. */
export const suggestBanknotes = (totalCents: number): number[] => {
  const amounts = BANKNOTE_CENTS.filter(note => note * 2 > totalCents || note >= 50_000).map(
    note => (Math.floor(totalCents / note) + 1) * note,
  );
  return [...new Set(amounts)].sort((a, b) => a - b).slice(0, 3);
};
