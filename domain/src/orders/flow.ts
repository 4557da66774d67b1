export const ORDER_STATUSES = [
  'pending',
  'confirmed',
  'preparing',
  'out_for_delivery',
  'delivered',
  'cancelled',
  'payment_failed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** `system` stands for payment outcomes and timers. */
export const ORDER_ACTORS = ['customer', 'operator', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

/** From → to → who may make the move. */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderStatus, readonly OrderActor[]>>> = {
  pending: {
    confirmed: ['system', 'customer'],
    payment_failed: ['system', 'customer'],
    cancelled: ['customer', 'operator', 'system'],
  },
  payment_failed: {
    pending: ['customer'],
    confirmed: ['customer'],
    cancelled: ['operator', 'system'],
  },
  confirmed: {preparing: ['operator'], cancelled: ['customer', 'operator']},
  preparing: {out_for_delivery: ['operator'], cancelled: ['operator']},
  out_for_delivery: {delivered: ['operator'], cancelled: ['operator']},
  delivered: {},
  cancelled: {},
};

export const canMove = (from: OrderStatus, to: OrderStatus, actor: OrderActor): boolean =>
  TRANSITIONS[from][to]?.includes(actor) ?? false;

/** The one step forward that an operator can take. */
export const nextStep = (from: OrderStatus): OrderStatus | null =>
  ORDER_STATUSES.find(to => to !== 'cancelled' && canMove(from, to, 'operator')) ?? null;

export const isOpenStatus = (status: OrderStatus): boolean =>
  Object.keys(TRANSITIONS[status]).length > 0;

export const OPEN_STATUSES = ORDER_STATUSES.filter(isOpenStatus);

export const awaitsPayment = (status: OrderStatus): boolean =>
  status === 'pending' || status === 'payment_failed';

export const isLate = (
  order: {status: OrderStatus; promisedAt: string | null},
  now: number,
): boolean =>
  isOpenStatus(order.status) && order.promisedAt !== null && now > Date.parse(order.promisedAt);

/** Reasons that clients translate. An operator may also give one in their own words. */
export const CANCEL_REASONS = [
  'customer_request',
  'unpaid',
  'nobody_home',
  'no_prescription',
  'out_of_stock',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];
