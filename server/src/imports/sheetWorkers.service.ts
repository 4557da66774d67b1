import type {ChildProcess} from 'node:child_process';
import {Injectable, type OnApplicationShutdown} from '@nestjs/common';
import type {ImportProgress} from '@patli/domain/api';
import {Config} from '../config.ts';
import {ApiError} from '../http/index.ts';
import type {Outcomes, Task, TaskResult} from './sheet.worker.ts';
import {sendTask, startSheetProcess} from './sheetProcess.ts';

type ProgressListener = (progress: ImportProgress) => void;

const IDLE_TIMEOUT_MS = 15_000;
/** A worker whose resident memory has grown by more than this is not reused. */
const MAX_RSS_GROWTH_BYTES = 48 * 2 ** 20;

/**
 * Reads and writes files one at a time, in a child process with its own database connection.
 * A thread would also free the event loop, but malloc keeps a thread's memory after it exits.
 */
@Injectable()
export class SheetWorkers implements OnApplicationShutdown {
  private worker?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly config: Config) {}

  async run<Given extends Task>(
    task: Given,
    onProgress?: ProgressListener,
  ): Promise<Outcomes[Given['type']]> {
    const pendingResult = this.queueTail.then(() => this.runInWorker(task, onProgress));
    this.queueTail = Promise.allSettled([pendingResult]).then(() => undefined);
    const result = await pendingResult;
    if ('error' in result) throw result.error;
    if ('refused' in result)
      throw new ApiError({status: 422, ...result.refused}, result.refused.details);
    return result.outcome as Outcomes[Given['type']];
  }

  onApplicationShutdown(): void {
    this.stopWorker();
  }

  private async runInWorker(task: Task, onProgress?: ProgressListener): Promise<TaskResult> {
    clearTimeout(this.idleTimer);
    if (!this.worker?.connected) this.worker = startSheetProcess();
    const input = {task, databaseUrl: this.config.databaseUrl};
    try {
      const {result, rssGrowthBytes} = await sendTask(this.worker, input, onProgress);
      if (rssGrowthBytes > MAX_RSS_GROWTH_BYTES) this.stopWorker();
      else this.idleTimer = setTimeout(() => this.stopWorker(), IDLE_TIMEOUT_MS);
      return result;
    } catch (error) {
      this.stopWorker();
      throw error;
    }
  }

  private stopWorker(): void {
    clearTimeout(this.idleTimer);
    this.worker?.kill('SIGKILL');
    this.worker = undefined;
  }
}
