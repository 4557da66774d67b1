import {Injectable} from '@nestjs/common';
import {type CancelReason, isOpenStatus, ORDER_STATUSES, PAGE_SIZE} from '@patli/domain';
import type {OrdersQuery, Page} from '@patli/domain/api';
import {Database, statement} from '../database/database.service.ts';
import {OrderFlowService} from './orderFlow.service.ts';
import {
  type OrderRecord,
  type OrderRef,
  type OrderRow,
  orderRowsSql,
  queryOrders,
  readOrder,
} from './orderRecord.ts';

const OWN = `FROM orders
  WHERE user_id = $1 AND status = ANY ($2) AND idempotency_key = coalesce($3, idempotency_key)`;
const COUNT = statement<{total: number}>(`SELECT count(*) AS total ${OWN}`);
const PAGE = statement<OrderRow>(`
  ${orderRowsSql({orders: `(SELECT * ${OWN} ORDER BY serial DESC OFFSET $4 LIMIT ${PAGE_SIZE})`})}
  ORDER BY o.serial DESC`);

/** A customer's own orders. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly database: Database,
    private readonly flow: OrderFlowService,
  ) {}

  async list(userId: string, query: OrdersQuery): Promise<Page<OrderRecord>> {
    const {page, open, idempotencyKey} = query;
    const statuses = ORDER_STATUSES.filter(
      status => open === undefined || isOpenStatus(status) === open,
    );
    const [items, [count]] = await Promise.all([
      queryOrders(this.database, PAGE, [userId, statuses, idempotencyKey, (page - 1) * PAGE_SIZE]),
      this.database.query(COUNT, [userId, statuses, idempotencyKey]),
    ]);
    const overdue = items.filter(order => this.flow.isOverdue(order));
    for (const order of overdue) await this.flow.expire(order);
    return overdue.length > 0 ? this.list(userId, query) : {items, total: count!.total, page};
  }

  async get(ref: OrderRef): Promise<OrderRecord> {
    const order = await readOrder(this.database, ref);
    return this.flow.isOverdue(order) ? this.flow.expire(order) : order;
  }

  /** Asking again, as after a lost reply, gets the cancelled order. */
  cancel(ref: OrderRef): Promise<OrderRecord> {
    const reason: CancelReason = 'customer_request';
    return this.flow.change(ref, (tx, order) =>
      order.status === 'cancelled'
        ? order
        : this.flow.move(tx, order, {to: 'cancelled', actor: 'customer', reason}),
    );
  }
}
