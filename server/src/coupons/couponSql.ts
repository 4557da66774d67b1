/** The FROM and WHERE of the orders that use a coupon. Cancelling one is what gives its use back. */
export const couponOrdersSql = (couponId: string): string =>
  `FROM orders WHERE coupon_id = ${couponId} AND status <> 'cancelled'`;
