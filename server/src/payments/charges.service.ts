import {Injectable} from '@nestjs/common';
import {PAYMENT_WINDOW_MS} from '@patli/domain';
import {Adapters} from '../adapters.ts';
import {Clock} from '../clock.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import {withinPatience} from '../jobs/withinPatience.ts';
import {OrderFlowService} from '../orders/orderFlow.service.ts';
import {readOrder} from '../orders/orderRecord.ts';
import type {ChargeOutcome} from './cardProcessor.ts';
import {ChargeEntity} from './charge.entity.ts';
import {findChargeIn, processorOf} from './chargeRecord.ts';
import {RefundsService} from './refunds.service.ts';

type NewCharge = Pick<
  ChargeEntity,
  'id' | 'orderId' | 'idempotencyKey' | 'requestHash' | 'cardToken'
>;

const FIRST_INQUIRY_MS = 3000;

/**
 * A charge is committed, with the job that will ask after it, before the processor hears of it.
 * So a lost reply or a dead server leaves nothing unknown, and no lock is held during the call.
 */
@Injectable()
export class ChargesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly jobs: JobsService,
    private readonly flow: OrderFlowService,
    private readonly refunds: RefundsService,
  ) {
    jobs.handle('reconcile-charge', ({id}) => this.reconcile(id));
  }

  async open(tx: Transaction, charge: NewCharge): Promise<void> {
    const now = this.clock.now();
    await tx.manager.insert(ChargeEntity, {
      ...charge,
      state: 'processing',
      createdAt: new Date(now),
    });
    await this.jobs.add(tx, 'reconcile-charge', {id: charge.id, dueAt: now + FIRST_INQUIRY_MS});
  }

  /** Asks for the money and records the answer. Rejects when there is none. */
  async send(chargeId: string): Promise<void> {
    const charge = await findChargeIn(this.database, 'processing', chargeId);
    if (!charge) return;
    const {orderId, amountCents, cardToken} = charge;
    const call = processorOf(this.adapters).charge({chargeId, orderId, amountCents, cardToken});
    await this.settle(charge, await withinPatience(call));
  }

  private async reconcile(chargeId: string): Promise<void> {
    const charge = await findChargeIn(this.database, 'processing', chargeId);
    if (!charge) return;
    const outcome = await withinPatience(processorOf(this.adapters).findCharge(chargeId));
    if (outcome) return this.settle(charge, outcome);
    if (charge.orderStatus !== 'cancelled') return this.send(chargeId);
    // Nobody wants this charge now, but its first request could still be on the way.
    if (this.clock.now() < charge.createdAt.getTime() + PAYMENT_WINDOW_MS) {
      throw new Error('The processor has not seen the charge');
    }
    return this.settle(charge, {status: 'refused'});
  }

  private async settle(
    {chargeId: id, orderId}: {chargeId: string; orderId: string},
    outcome: ChargeOutcome,
  ): Promise<void> {
    const isCaptured = outcome.status === 'captured';
    await this.flow.change({id: orderId}, async (tx, before) => {
      const {affected} = await tx.manager.update(
        ChargeEntity,
        {id, state: 'processing'},
        {state: outcome.status, reference: isCaptured ? outcome.reference : null, cardToken: null},
      );
      if (!affected) return before;
      if (before.status === 'cancelled') {
        if (isCaptured) await this.refunds.start(tx, id);
        return before;
      }
      const to = isCaptured ? 'confirmed' : 'payment_failed';
      return this.flow.move(tx, await readOrder(tx, before), {to, actor: 'system'});
    });
  }
}
