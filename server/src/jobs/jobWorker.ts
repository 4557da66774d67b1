import {setTimeout as sleep} from 'node:timers/promises';
import {Logger} from '@nestjs/common';
import type PgBoss from 'pg-boss';
import type {Clock} from '../clock.ts';

/** `dueAt` is an instant on the server's clock. */
export type Timed<Data> = Data & {dueAt?: number};

const POLL_MS = 1000;
const BATCH_SIZE = 50;
const CATCH_UP = {batchSize: 10_000, ignoreStartAfter: true};

export const secondsUntil = (dueAt: number | undefined, clock: Clock): number =>
  dueAt === undefined ? 0 : Math.max(0, Math.ceil((dueAt - clock.now()) / 1000));

/** How far the server's clock is ahead of real time, by which pg-boss counts a job's delay. */
export const leadOf = (clock: Clock): number => clock.now() - Date.now();

/**
 * Works through one queue in batches. Unlike pg-boss's own worker it fails jobs one by one, and it
 * goes by the server's clock where that disagrees with the database's.
 */
export class JobWorker<Data extends {id: string}> {
  private readonly logger: Logger;
  private pause = new AbortController();
  private running?: Promise<void>;
  private isStopping = false;
  private lowestLead = 0;

  constructor(
    private readonly boss: PgBoss,
    private readonly clock: Clock,
    private readonly queue: string,
    private readonly handle: (data: Data) => Promise<unknown>,
  ) {
    this.logger = new Logger(queue);
  }

  start(): void {
    this.running = this.loop();
  }

  wake(): void {
    this.pause.abort();
  }

  /** A job's delay was worked out with the clock at this lead. */
  noteLead(lead: number): void {
    this.lowestLead = Math.min(this.lowestLead, lead);
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    this.wake();
    await this.running;
  }

  private async loop(): Promise<void> {
    while (!this.isStopping) {
      this.pause = new AbortController();
      try {
        if ((await this.runBatch()) >= BATCH_SIZE) continue;
      } catch (error) {
        this.logger.error('A batch of jobs could not be closed', error);
      }
      await sleep(POLL_MS, null, {signal: this.pause.signal}).catch(() => {});
    }
  }

  private async runBatch(): Promise<number> {
    const jobs = await this.boss.fetch<Timed<Data>>(this.queue, {
      batchSize: BATCH_SIZE,
      ...(this.hasClockJumped() && CATCH_UP),
      includeMetadata: true,
    });
    const done: string[] = [];
    const failed: string[] = [];
    const lanes = new Map<string, Promise<void>>();
    const runAfter = async (turn: Promise<void> | undefined, job: (typeof jobs)[number]) => {
      await turn;
      try {
        await this.run(job.data);
        done.push(job.id);
      } catch (error) {
        this.logger.warn('A job failed', error);
        failed.push(job.id);
      }
    };
    for (const job of jobs.toSorted((a, b) => a.createdOn.getTime() - b.createdOn.getTime())) {
      lanes.set(job.data.id, runAfter(lanes.get(job.data.id), job));
    }
    await Promise.all(lanes.values());
    if (done.length > 0) await this.boss.deleteJob(this.queue, done);
    if (failed.length > 0) await this.boss.fail(this.queue, failed);
    return jobs.length;
  }

  private run(data: Timed<Data>): Promise<unknown> {
    const startAfter = secondsUntil(data.dueAt, this.clock);
    return startAfter > 0 ? this.boss.send(this.queue, data, {startAfter}) : this.handle(data);
  }

  private hasClockJumped(): boolean {
    const lead = leadOf(this.clock);
    const hasJumped = lead - this.lowestLead > POLL_MS;
    if (hasJumped || lead < this.lowestLead) this.lowestLead = lead;
    return hasJumped;
  }
}
