import {awaitsPayment, OPEN_STATUSES, ORDER_STATUSES, type OrderStatus} from '@patli/domain';

const statusIn = (statuses: OrderStatus[]): string =>
  `o.status IN (${statuses.map(status => `'${status}'`).join(', ')})`;

// Conditions on the `orders` row named `o`.

export const IS_OPEN_SQL = statusIn(OPEN_STATUSES);

export const IS_SALE_SQL = statusIn(
  ORDER_STATUSES.filter(status => status !== 'cancelled' && !awaitsPayment(status)),
);

export const isLateSql = (now: string): string => `${IS_OPEN_SQL} AND o.promised_at < ${now}`;
