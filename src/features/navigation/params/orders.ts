export const CHECKOUT_STEPS = ['address', 'delivery', 'payment', 'review'] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

export type OrdersParams = {
  /** One screen per step. */
  Checkout: {
    step: CheckoutStep;
    /** The total on the cart's Checkout button. The review flags any difference from it. */
    seenCents: number;
    /** The step was opened from the review, and returns to it. */
    editing?: boolean;
  };
  CardPayment: {orderId: string};
  Orders: undefined;
  Order: {orderId: string};
};
