import {Injectable} from '@nestjs/common';
import {orderPromise, PAYMENT_WINDOW_MS} from '@patli/domain';
import type {OrderBody} from '@patli/domain/api';
import {Adapters} from '../adapters.ts';
import {pricingValues, toQuote} from '../cart/pricingSql.ts';
import {Clock} from '../clock.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {ApiError, found} from '../http/index.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import {spendFreeUnits} from '../membership/rewardLedger.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {claimPlace, fillPlace} from '../slots/slotPlaces.ts';
import {lockCustomer} from './customerLock.ts';
import {assertSameRequest, type Attempt} from './idempotency.ts';
import {type OrderRecord, readOrder} from './orderRecord.ts';
import {acceptOrder} from './orderTerms.ts';
import {insertOrder, PLACEMENT_FACTS} from './placementSql.ts';
import {moveStock} from './stockMoves.ts';

type Placement = {userId: string; attempt: Attempt; body: OrderBody};

/** Someone took units between the quote and the reservation. */
class StockMoved extends Error {}

@Injectable()
export class PlacementService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
  ) {}

  async place(placement: Placement): Promise<OrderRecord> {
    try {
      return await this.database.transaction(tx => this.placeIn(tx, placement));
    } catch (error) {
      // The next quote sees what is left, and says so.
      if (error instanceof StockMoved) return this.place(placement);
      throw error;
    }
  }

  private async placeIn(tx: Transaction, {userId, attempt, body}: Placement): Promise<OrderRecord> {
    await lockCustomer(tx, userId);
    const now = this.clock.now();
    const request = {cart: body, userId, now};
    const values = [...pricingValues(request), body.addressId, attempt.key];
    const facts = (await tx.query(PLACEMENT_FACTS, values))[0]!;
    if (facts.earlier) {
      assertSameRequest(attempt, facts.earlier);
      return readOrder(tx, facts.earlier);
    }

    const quote = toQuote(facts, request);
    const takesCards = this.adapters.cardProcessor !== null;
    const terms = acceptOrder(body, {quote, zone: found(facts.zone), takesCards, now});
    const {mode, slotId, paymentMethod} = body;
    const slot =
      mode === 'scheduled' && slotId ? (await claimPlace(tx, {userId, slotId}, now)).slot : null;
    if (slot && slot.branchId !== terms.branchId) throw new ApiError('mode_unavailable');

    const payBy = terms.status === 'pending' ? now + PAYMENT_WINDOW_MS : null;
    const usedCoupon = quote.discountCents > 0 ? quote.coupon : null;
    const fields = {
      userId,
      idempotencyKey: attempt.key,
      requestHash: attempt.requestHash,
      addressSnapshot: facts.address,
      mode,
      slotId: slot?.id ?? null,
      subtotalCents: quote.subtotalCents,
      discountCents: quote.discountCents,
      rewardDiscountCents: quote.rewardDiscountCents,
      shippingCents: quote.shippingCents,
      totalCents: quote.totalCents,
      couponId: usedCoupon && facts.couponId,
      couponCode: usedCoupon?.code ?? null,
      paymentMethod,
      payBy: payBy ? new Date(payBy) : null,
      promisedAt: payBy ? null : new Date(orderPromise({mode, slot}, now)),
      createdAt: new Date(now),
      ...terms,
    };
    const order = await insertOrder(tx, fields, quote.lines);

    if (slot) await fillPlace(tx, slot.id);
    if (order.rewardDiscountCents > 0) await spendFreeUnits(tx, order.id);
    if (payBy) await this.jobs.add(tx, 'expire-unpaid-order', {id: order.id, dueAt: payBy});
    await this.notifications.announce(tx, order);
    if (!(await moveStock(tx, order, 'reserve'))) throw new StockMoved();
    return order;
  }
}
