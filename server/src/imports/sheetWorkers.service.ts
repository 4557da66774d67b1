import {extname} from 'node:path';
import {Worker} from 'node:worker_threads';
import {Injectable} from '@nestjs/common';
import type {ImportProgress} from '@patli/domain/api';
import {Config} from '../config.ts';
import {ApiError} from '../http/index.ts';
import type {Outcomes, Task, WorkerInput, WorkerMessage} from './sheet.worker.ts';

// .ts when run from source, and .js once built.
const WORKER_URL = new URL(`./sheet.worker${extname(import.meta.url)}`, import.meta.url);
const HEAP_LIMITS = {maxOldGenerationSizeMb: 400, maxYoungGenerationSizeMb: 16};

/** Reads and writes files on a thread with its own connection, so that shoppers never wait for it. */
@Injectable()
export class SheetWorkers {
  private last: Promise<unknown> = Promise.resolve();

  constructor(private readonly config: Config) {}

  /** Tasks run one at a time, which bounds the memory that they take. */
  run<Given extends Task>(
    task: Given,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<Outcomes[Given['type']]> {
    const outcome = this.last.then(() => this.start<Outcomes[Given['type']]>(task, onProgress));
    this.last = outcome.then(
      () => null,
      () => null,
    );
    return outcome;
  }

  private start<Outcome>(
    task: Task,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<Outcome> {
    const workerData: WorkerInput = {task, databaseUrl: this.config.databaseUrl};
    return new Promise((resolve, reject) => {
      new Worker(WORKER_URL, {workerData, resourceLimits: HEAP_LIMITS})
        .on('message', (message: WorkerMessage<Outcome>) => {
          if ('progress' in message) onProgress?.(message.progress);
          else if ('outcome' in message) resolve(message.outcome);
          else reject(new ApiError({status: 422, ...message.refused}, message.refused.details));
        })
        .on('error', (error: NodeJS.ErrnoException) =>
          reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new ApiError('too_large') : error),
        )
        .on('exit', code => reject(new Error(`The sheet worker stopped with code ${code}`)));
    });
  }
}
