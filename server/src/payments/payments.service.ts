import {randomUUID} from 'node:crypto';
import {Injectable, Logger} from '@nestjs/common';
import {awaitsPayment} from '@patli/domain';
import type {PaymentMethodBody} from '@patli/domain/api';
import {Adapters} from '../adapters.ts';
import {Database} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import {assertSameRequest, type Attempt} from '../orders/idempotency.ts';
import {OrderEntity} from '../orders/order.entity.ts';
import {OrderFlowService} from '../orders/orderFlow.service.ts';
import {type OrderRecord, type OrderRef, readOrder} from '../orders/orderRecord.ts';
import {checkedChange} from '../orders/orderTerms.ts';
import {ChargeEntity} from './charge.entity.ts';
import {ChargesService} from './charges.service.ts';

const assertPayable = ({status, charge}: OrderRecord): void => {
  if (!awaitsPayment(status)) throw new ApiError('order_changed');
  if (charge) throw new ApiError('payment_in_progress');
};

/** What a customer can do about an order that awaits payment. */
@Injectable()
export class PaymentsService {
  private readonly logger = new Logger(PaymentsService.name);

  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly flow: OrderFlowService,
    private readonly charges: ChargesService,
  ) {}

  /** The order's status tells the outcome; `pending` means that it is not known yet. */
  async pay(ref: OrderRef, attempt: Attempt, cardToken: string): Promise<OrderRecord> {
    const id = randomUUID();
    const opened = await this.flow.change(ref, async (tx, order) => {
      const keyed = {orderId: order.id, idempotencyKey: attempt.key};
      const earlier = await tx.manager.findOneBy(ChargeEntity, keyed);
      if (earlier) assertSameRequest(attempt, earlier);
      if (earlier || order.charge?.state === 'captured') return order;
      assertPayable(order);
      if (!this.adapters.cardProcessor) throw new ApiError('card_unavailable');
      await this.charges.open(tx, {...keyed, id, requestHash: attempt.requestHash, cardToken});
      const charged = await readOrder(tx, ref);
      if (charged.status === 'pending') return charged;
      return this.flow.move(tx, charged, {to: 'pending', actor: 'customer'});
    });
    if (opened.charge?.id !== id) return opened;
    await this.charges
      .send(id)
      .catch(error => this.logger.warn(`${opened.folio} awaits the processor`, error));
    return readOrder(this.database, ref);
  }

  payOnDelivery(ref: OrderRef, payment: PaymentMethodBody): Promise<OrderRecord> {
    return this.flow.change(ref, async (tx, order) => {
      const {paymentMethod} = payment;
      const changeForCents = checkedChange(payment, order.totalCents);
      const isRepeat =
        order.paymentMethod === paymentMethod && order.changeForCents === changeForCents;
      if (isRepeat && order.status !== 'cancelled') return order;
      assertPayable(order);
      const choice = {paymentMethod, changeForCents};
      await tx.manager.update(OrderEntity, order.id, choice);
      return this.flow.move(tx, {...order, ...choice}, {to: 'confirmed', actor: 'customer'});
    });
  }

  /** The customer left the card form without paying. */
  abandon(ref: OrderRef): Promise<OrderRecord> {
    return this.flow.change(ref, (tx, order) => {
      assertPayable(order);
      if (order.status === 'payment_failed') return order;
      return this.flow.move(tx, order, {to: 'payment_failed', actor: 'customer'});
    });
  }
}
