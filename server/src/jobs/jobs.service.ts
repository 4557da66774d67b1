import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import PgBoss from 'pg-boss';
import {Clock} from '../clock.ts';
import {Database, statement, type Transaction} from '../database/database.service.ts';
import {type JobData, type QueueName, RETRY_POLICIES} from './queues.ts';

/** `dueAt` is an instant on the server's clock. */
type Timed<Queue extends QueueName> = JobData[Queue] & {dueAt?: number};
type Job = PgBoss.JobWithMetadata<Timed<QueueName>>;
type Handler<Queue extends QueueName> = (data: JobData[Queue]) => Promise<unknown>;

/** A job that a dead server had taken goes back to its queue after this long. */
const ABANDONED_AFTER_SECONDS = 30;
const MAINTENANCE_SECONDS = 15;
const WORK = {batchSize: 100, pollingIntervalSeconds: 1, includeMetadata: true} as const;

/** Durable work. A job may run more than once, so every handler is safe to repeat. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly db: PgBoss.Db;
  private readonly boss: PgBoss;
  private readonly handlers = new Map<QueueName, Handler<QueueName>>();
  private readonly workerIds = new Map<QueueName, string>();

  constructor(
    {pool}: Database,
    private readonly clock: Clock,
  ) {
    this.db = {executeSql: (text, values) => pool.query(text, values)};
    this.boss = new PgBoss({
      db: {
        executeSql: (text, values) =>
          this.db.executeSql(text, values).catch(error => this.survive(error)),
      },
      schedule: false,
      maintenanceIntervalSeconds: MAINTENANCE_SECONDS,
    });
    this.boss.on('error', error => this.logger.warn('Upkeep of the job queue failed', error));
  }

  /** A handler that rejects is retried as its queue's policy says. */
  handle<Queue extends QueueName>(queue: Queue, handler: Handler<Queue>): void {
    this.handlers.set(queue, handler as Handler<QueueName>);
  }

  /** The job exists if, and only if, `tx` commits. */
  async add<Queue extends QueueName>(
    tx: Transaction,
    queue: Queue,
    data: Timed<Queue>,
  ): Promise<void> {
    const startAfter = this.secondsUntil(data.dueAt);
    await this.boss.send(queue, data, {
      startAfter,
      db: {executeSql: async (text, values) => ({rows: await tx.query(statement(text), values)})},
    });
    const workerId = this.workerIds.get(queue);
    if (workerId && startAfter === 0) tx.afterCommit(() => this.boss.notifyWorker(workerId));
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
    for (const [queue, handler] of this.handlers) {
      this.workerIds.set(
        queue,
        await this.boss.work(queue, WORK, (jobs: Job[]) => this.runBatch(queue, jobs, handler)),
      );
    }
  }

  async onModuleDestroy(): Promise<void> {
    await this.boss.stop();
  }

  private async runBatch(
    queue: QueueName,
    jobs: Job[],
    handler: Handler<QueueName>,
  ): Promise<void> {
    const failed: string[] = [];
    const run = async ({id, data}: Job, turn?: Promise<void>): Promise<void> => {
      await turn;
      // pg-boss goes by the database's clock, which may be ahead of the server's.
      const startAfter = this.secondsUntil(data.dueAt);
      try {
        await (startAfter > 0
          ? this.boss.send(queue, data, {startAfter, db: this.db})
          : handler(data));
      } catch (error) {
        this.logger.warn(`A ${queue} job failed`, error);
        failed.push(id);
      }
    };
    const lanes = new Map<string, Promise<void>>();
    for (const job of jobs.toSorted((a, b) => a.createdOn.getTime() - b.createdOn.getTime())) {
      lanes.set(job.data.id, run(job, lanes.get(job.data.id)));
    }
    await Promise.all(lanes.values());
    // Only now: closing the batch would complete a retry that another instance had already begun.
    await Promise.all(failed.map(id => this.boss.fail(queue, id, {}, {db: this.db})));
  }

  /**
   * A worker never awaits the query that closes its batch, so a rejection there would end the
   * process. With no result, which pg-boss allows for, the batch is left to count as abandoned.
   */
  private survive(error: Error): never {
    if (this.workerIds.size === 0) throw error;
    this.logger.warn('The job queue could not be reached', error);
    return undefined as never;
  }

  private secondsUntil(dueAt = 0): number {
    return Math.max(0, Math.ceil((dueAt - this.clock.now()) / 1000));
  }
}
