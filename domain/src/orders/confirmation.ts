import type {DeliveryMode} from '../delivery/modes.ts';
import {expressPromise, nationalPromise} from '../delivery/promise.ts';
import type {OrderStatus} from './flow.ts';
import type {PaymentMethod} from './payment.ts';

/** Only an order with something to pay online has to wait. */
export const firstStatus = (paymentMethod: PaymentMethod, totalCents: number): OrderStatus =>
  paymentMethod === 'card_online' && totalCents > 0 ? 'pending' : 'confirmed';

/** The instant by which an order confirmed at `confirmedAt` is due. */
export const orderPromise = (
  {mode, slot}: {mode: DeliveryMode; slot: {end: string} | null},
  confirmedAt: number,
): number => {
  if (slot) return Date.parse(slot.end);
  return mode === 'national' ? nationalPromise(confirmedAt) : expressPromise(confirmedAt);
};
