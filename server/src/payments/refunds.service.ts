import {Injectable, Logger} from '@nestjs/common';
import {Adapters} from '../adapters.ts';
import {Database, type Transaction} from '../database/database.service.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import {withinPatience} from '../jobs/withinPatience.ts';
import {OrdersGateway} from '../notifications/orders.gateway.ts';
import {type OrderRecord, readOrder} from '../orders/orderRecord.ts';
import {ChargeEntity} from './charge.entity.ts';
import {findChargeIn, processorOf} from './chargeRecord.ts';

@Injectable()
export class RefundsService {
  private readonly logger = new Logger(RefundsService.name);

  constructor(
    private readonly database: Database,
    private readonly adapters: Adapters,
    private readonly jobs: JobsService,
    private readonly gateway: OrdersGateway,
  ) {
    jobs.handle('refund-charge', ({id}) => this.attempt(id));
  }

  async start(tx: Transaction, chargeId: string): Promise<void> {
    await tx.manager.update(ChargeEntity, chargeId, {state: 'refunding'});
    await this.jobs.add(tx, 'refund-charge', {id: chargeId});
  }

  /** One more try, ahead of the job's next. A failure shows in the refund's count. */
  async retryNow({charge}: OrderRecord): Promise<void> {
    if (!charge) return;
    await this.attempt(charge.id).catch(error => this.logger.warn('A refund failed', error));
  }

  private async attempt(chargeId: string): Promise<void> {
    const {manager} = this.database;
    const charge = await findChargeIn(this.database, 'refunding', chargeId);
    if (!charge) return;
    const {orderId, reference, amountCents} = charge;
    try {
      await withinPatience(processorOf(this.adapters).refund({chargeId, reference, amountCents}));
    } catch (error) {
      await manager.increment(ChargeEntity, {id: chargeId}, 'refundFailures', 1);
      this.gateway.tellOperators();
      throw error;
    }
    await manager.update(ChargeEntity, chargeId, {state: 'refunded'});
    this.gateway.tell(await readOrder(this.database, {id: orderId}));
  }
}
