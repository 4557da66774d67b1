import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import {Clock} from '../clock.ts';
import {Database, statement, type Transaction} from '../database/database.service.ts';
import {JobWorker, leadOf, secondsUntil, type Timed} from './jobWorker.ts';
import {type JobData, type QueueName, RETRY_POLICIES} from './queues.ts';

/** A job that a dead server had taken goes back to its queue after this long. */
const ABANDONED_AFTER_SECONDS = 30;
const MAINTENANCE_SECONDS = 15;

/** Durable work. A job may run more than once, so every handler is safe to repeat. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly boss: PgBoss;
  private readonly workers = new Map<QueueName, Pick<JobWorker<never>, keyof JobWorker<never>>>();

  constructor(
    {pool}: Database,
    private readonly clock: Clock,
  ) {
    this.boss = new PgBoss({
      db: {executeSql: (text, values) => pool.query(text, values)},
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_SECONDS,
    });
    this.boss.on('error', error => new Logger(JobsService.name).error('Upkeep failed', error));
  }

  /** A handler that rejects is retried as its queue's policy says. */
  handle<Queue extends QueueName>(
    queue: Queue,
    handler: (data: JobData[Queue]) => Promise<unknown>,
  ): void {
    this.workers.set(queue, new JobWorker(this.boss, this.clock, queue, handler));
  }

  /** The job exists if, and only if, `tx` commits. */
  async add<Queue extends QueueName>(
    tx: Transaction,
    queue: Queue,
    data: Timed<JobData[Queue]>,
  ): Promise<void> {
    const startAfter = secondsUntil(data.dueAt, this.clock);
    const lead = leadOf(this.clock);
    await this.boss.send(queue, data, {
      startAfter,
      db: {executeSql: async (text, values) => ({rows: await tx.query(statement(text), values)})},
    });
    const worker = this.workers.get(queue);
    tx.afterCommit(() => (startAfter === 0 ? worker?.wake() : worker?.noteLead(lead)));
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.boss.start();
    for (const [name, policy] of Object.entries(RETRY_POLICIES)) {
      await this.boss.createQueue(name);
      await this.boss.updateQueue(name, {
        name,
        expireInSeconds: ABANDONED_AFTER_SECONDS,
        ...policy,
      });
    }
    for (const worker of this.workers.values()) worker.start();
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all([...this.workers.values()].map(worker => worker.stop()));
    await this.boss.stop({graceful: false});
  }
}
