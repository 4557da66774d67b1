import {changeProblem, MAX_PRICE_CENTS, parsePesos} from '@patli/domain';
import {describeProblem} from '../localisation/describeError';
import {i18n} from '../localisation/i18n';
import type {PaymentDraft} from '../redux/checkoutSlice';

export type PaymentCheck = {changeForCents: number | null; error?: string};

export const checkPayment = (
  {method, changeFor}: PaymentDraft,
  totalCents: number,
): PaymentCheck => {
  if (!method) return {changeForCents: null, error: i18n.t('checkout:payment.missing')};
  if (method !== 'cash_on_delivery' || changeFor.trim() === '') return {changeForCents: null};
  const cents = parsePesos(changeFor);
  if (cents === null || cents > MAX_PRICE_CENTS) {
    return {changeForCents: null, error: i18n.t('checkout:payment.unreadable')};
  }
  const problem = changeProblem(cents, totalCents);
  return problem
    ? {changeForCents: null, error: describeProblem(problem)}
    : {changeForCents: cents};
};
