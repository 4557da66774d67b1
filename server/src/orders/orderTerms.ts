import {
  changeProblem,
  firstStatus,
  isAsapOffered,
  type OrderStatus,
  type PaymentMethod,
  zoneOffersMode,
} from '@patli/domain';
import type {OrderBody, OrderRefusalDetails, Quote, Zone} from '@patli/domain/api';
import {ApiError} from '../http/index.ts';

type Payment = {paymentMethod: PaymentMethod; changeForCents?: number | null};

type OrderTerms = {branchId: string; status: OrderStatus; changeForCents: number | null};

type Circumstances = {quote: Quote; zone: Zone; takesCards: boolean; now: number};

/** The "change for" amount to keep. Only cash has one. */
export const checkedChange = (payment: Payment, totalCents: number): number | null => {
  const cents =
    payment.paymentMethod === 'cash_on_delivery' ? (payment.changeForCents ?? null) : null;
  const problem = changeProblem(cents, totalCents);
  if (problem) throw ApiError.from(problem);
  return cents;
};

/** The terms on which the shop takes this order. Throws the first reason why it does not. */
export const acceptOrder = (
  body: OrderBody,
  {quote, zone, takesCards, now}: Circumstances,
): OrderTerms => {
  const {branchId, zoneType, schedule} = zone;
  if (!branchId || !zoneOffersMode(zoneType, body.mode)) throw new ApiError('mode_unavailable');
  if (quote.blockers[0]) {
    const {code, message, ...facts} = quote.blockers[0];
    throw new ApiError(code, {...facts, quote} satisfies OrderRefusalDetails);
  }
  if (body.mode === 'express' && !(schedule && isAsapOffered(schedule, now))) {
    throw new ApiError('asap_unavailable');
  }
  if (quote.totalCents !== body.expectedTotalCents) {
    throw new ApiError('total_changed', {quote} satisfies OrderRefusalDetails);
  }
  const status = firstStatus(body.paymentMethod, quote.totalCents);
  if (status === 'pending' && !takesCards) throw new ApiError('card_unavailable');
  return {branchId, status, changeForCents: checkedChange(body, quote.totalCents)};
};
