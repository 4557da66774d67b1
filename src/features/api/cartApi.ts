import type {Cart, CouponCheckBody, Quote, QuoteBody} from '@patli/domain/api';
import type {SyncStep} from '../cart/syncRules';
import {api} from './http/client';

export const sendSyncStep = (step: SyncStep): Promise<Cart> => {
  if (step.kind === 'read') return api.get('/cart');
  if (step.kind === 'merge') return api.post('/cart/merge', {lines: step.lines});
  const [{productId, qty}] = step.lines;
  const path = `/cart/lines/${productId}`;
  return qty > 0 ? api.put(path, {qty}) : api.delete(path);
};

export const fetchQuote = (body: QuoteBody, signal: AbortSignal): Promise<Quote> =>
  api.post('/cart/quote', body, {signal});

export const checkCoupon = (body: CouponCheckBody): Promise<Quote> =>
  api.post('/coupons/validate', body);
