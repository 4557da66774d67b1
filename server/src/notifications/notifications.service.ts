import {Injectable} from '@nestjs/common';
import {type Language, orderNotification} from '@patli/domain';
import {Adapters} from '../adapters.ts';
import {Clock} from '../clock.ts';
import {Database, statement, type Transaction} from '../database/database.service.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import type {JobData} from '../jobs/queues.ts';
import {withinPatience} from '../jobs/withinPatience.ts';
import type {OrderRecord} from '../orders/orderRecord.ts';
import {PushTokenEntity} from '../sessions/pushToken.entity.ts';
import {toIso} from '../toIso.ts';
import {OrdersGateway} from './orders.gateway.ts';
import type {PushSender} from './pushSender.ts';

const PHONES = statement<{token: string; platform: string; language: Language}>(`
  SELECT token, platform, language FROM push_tokens
  JOIN users ON users.id = push_tokens.user_id
  JOIN sessions ON sessions.id = push_tokens.session_id AND sessions.expires_at > $2
  WHERE push_tokens.user_id = $1`);

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly adapters: Adapters,
    private readonly jobs: JobsService,
    private readonly gateway: OrdersGateway,
  ) {
    const {pushSender} = adapters;
    if (pushSender) jobs.handle('push-order-status', change => this.push(pushSender, change));
  }

  /** Tells of the order's latest step, once `tx` has committed. */
  async announce(tx: Transaction, order: OrderRecord): Promise<void> {
    const {id, userId, folio, status, history, hasPushToken} = order;
    if (!userId) return;
    if (this.adapters.pushSender && hasPushToken) {
      await this.jobs.add(tx, 'push-order-status', {
        id,
        userId,
        folio,
        status,
        step: history.length,
      });
    }
    tx.afterCommit(() => this.gateway.tell(order));
  }

  private async push(
    sender: PushSender,
    {id: orderId, userId, ...change}: JobData['push-order-status'],
  ): Promise<void> {
    const phones = await this.database.query(PHONES, [userId, toIso(this.clock.now())]);
    await Promise.all(
      phones.map(async ({language, ...target}) => {
        const notification = orderNotification({orderId, ...change}, language);
        if ((await withinPatience(sender.send(target, notification))) === 'gone') {
          await this.database.manager.delete(PushTokenEntity, {token: target.token});
        }
      }),
    );
  }
}
