import {
  type DeliveryMode,
  ON_DELIVERY_METHODS,
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@patli/domain';
import {useOrders} from '../api/ordersApi';
import {useSettings} from '../api/settingsApi';
import {useDeliveryKind} from '../destination/useDeliveryPromise';
import type {HeldSlot, PaymentDraft} from '../redux/checkoutSlice';
import {useAppSelector} from '../redux/store';

/** What the shopper chose, as far as the address and the hour allow. */
export const useDeliveryChoice = (): {mode: DeliveryMode; hold: HeldSlot | null} => {
  const kind = useDeliveryKind();
  const wantsSlot = useAppSelector(state => state.checkout.wantsSlot);
  const hold = useAppSelector(state => state.checkout.hold);
  if (kind === 'national') return {mode: 'national', hold: null};
  return {mode: kind === 'asap' && !wantsSlot && !hold ? 'express' : 'scheduled', hold};
};

// An order names a method even when there is nothing to pay.
const NOTHING_TO_PAY: PaymentDraft = {method: 'cash_on_delivery', changeFor: ''};

/** On a new phone, the choice starts as that of the account's last order. */
export const usePaymentChoice = (
  totalCents: number,
): {draft: PaymentDraft; methods: readonly PaymentMethod[]} => {
  const saved = useAppSelector(state => state.checkout.payment);
  const lastMethod = useOrders().data?.[0]?.paymentMethod;
  const methods = useSettings().data?.cardFormUrl ? PAYMENT_METHODS : ON_DELIVERY_METHODS;
  const method = methods.find(offered => offered === (saved.method ?? lastMethod)) ?? null;
  return {draft: totalCents === 0 ? NOTHING_TO_PAY : {...saved, method}, methods};
};
