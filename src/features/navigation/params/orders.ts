export const CHECKOUT_STEPS = ['address', 'delivery', 'payment', 'review'] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

export type OrdersParams = {
  /** One screen per step. `editing` goes back to the review. `seenCents` is the total on setting out. */
  Checkout: {step: CheckoutStep; editing?: boolean; seenCents?: number} | undefined;
  CardPayment: {orderId: string};
  Orders: undefined;
  Order: {orderId: string};
};
