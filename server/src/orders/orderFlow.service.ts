import {Injectable} from '@nestjs/common';
import {
  awaitsPayment,
  type CancelReason,
  canMove,
  type OrderActor,
  orderPromise,
  type OrderStatus,
} from '@patli/domain';
import {Clock} from '../clock.ts';
import {Database, statement, type Transaction} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import {creditDelivery, returnFreeUnits} from '../membership/rewardLedger.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {RefundsService} from '../payments/refunds.service.ts';
import {freePlace} from '../slots/slotPlaces.ts';
import {toIso} from '../toIso.ts';
import {lockOwner} from './customerLock.ts';
import {type OrderRecord, type OrderRef, readOrder} from './orderRecord.ts';
import {moveStock} from './stockMoves.ts';

type Move = {to: OrderStatus; actor: OrderActor; operatorEmail?: string; reason?: string | null};

/** Resolves to the order as it leaves it. */
type OrderWork = (tx: Transaction, order: OrderRecord) => OrderRecord | Promise<OrderRecord>;

const EXPIRY: Move = {to: 'cancelled', actor: 'system', reason: 'unpaid' satisfies CancelReason};

const MOVE = statement(`
  WITH step AS (
    INSERT INTO order_steps (order_id, status, at, step, actor, operator_email)
    VALUES ($1, $2, $3, $4, $5, $6)
  )
  UPDATE orders SET status = $2, updated_at = $3, promised_at = $7, pay_by = $8, cancel_reason = $9,
    delivered_at = CASE WHEN $2 = 'delivered' THEN $3 END
  WHERE id = $1`);

/** The one path by which an order changes after it is placed. */
@Injectable()
export class OrderFlowService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly refunds: RefundsService,
    jobs: JobsService,
  ) {
    jobs.handle('expire-unpaid-order', order => this.expire(order));
  }

  /** A charge with no answer yet may have been captured, so its order waits. */
  isOverdue({payBy, charge}: OrderRecord): boolean {
    return payBy !== null && charge === null && Date.parse(payBy) <= this.clock.now();
  }

  /** Cancels the order if it is overdue. */
  expire({id}: OrderRef): Promise<OrderRecord> {
    return this.change({id}, (_tx, order) => order);
  }

  /** Runs `work` with the order locked. It never meets, or leaves, an overdue order. */
  async change(ref: OrderRef, work: OrderWork): Promise<OrderRecord> {
    const {order, hasRun} = await this.database.transaction(async tx => {
      await lockOwner(tx, ref);
      const before = await readOrder(tx, ref);
      const hasRun = !this.isOverdue(before);
      const after = hasRun ? await work(tx, before) : before;
      return {order: this.isOverdue(after) ? await this.move(tx, after, EXPIRY) : after, hasRun};
    });
    // The expiry commits by itself, because `work` may well refuse a cancelled order.
    return hasRun ? order : this.change(ref, work);
  }

  /** Only inside `change`. */
  async move(tx: Transaction, order: OrderRecord, move: Move): Promise<OrderRecord> {
    const {to: status, actor, operatorEmail = null, reason = null} = move;
    if (!canMove(order.status, status, actor)) throw new ApiError('order_changed');
    const now = this.clock.now();
    const at = toIso(now);
    const moved: OrderRecord = {
      ...order,
      status,
      updatedAt: at,
      promisedAt: status === 'confirmed' ? toIso(orderPromise(order, now)) : order.promisedAt,
      payBy: awaitsPayment(status) ? order.payBy : null,
      cancelReason: status === 'cancelled' ? reason : null,
      history: [...order.history, {status, at, actor, operatorEmail}],
    };
    const {id, history, promisedAt, payBy, cancelReason} = moved;
    const step = [id, status, at, history.length, actor, operatorEmail];
    await tx.query(MOVE, [...step, promisedAt, payBy, cancelReason]);
    await this.notifications.announce(tx, moved);

    if (status === 'out_for_delivery') await moveStock(tx, order, 'dispatch');
    if (status === 'delivered') await creditDelivery(tx, id);
    if (status === 'cancelled' && order.charge?.state === 'captured') {
      await this.refunds.start(tx, order.charge.id);
      moved.charge = {...order.charge, state: 'refunding'};
    }
    if (status === 'cancelled') await this.giveBack(tx, order);
    return moved;
  }

  private async giveBack(tx: Transaction, order: OrderRecord): Promise<void> {
    if (order.rewardDiscountCents > 0) await returnFreeUnits(tx, order.id);
    if (order.slotId) await freePlace(tx, order.slotId);
    await moveStock(tx, order, order.status === 'out_for_delivery' ? 'takeBack' : 'release');
  }
}
