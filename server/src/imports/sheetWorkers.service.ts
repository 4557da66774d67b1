import {extname} from 'node:path';
import {MessageChannel} from 'node:worker_threads';
import {Injectable, type OnApplicationShutdown} from '@nestjs/common';
import type {ImportProgress} from '@patli/domain/api';
import {Piscina} from 'piscina';
import {Config} from '../config.ts';
import {ApiError} from '../http/index.ts';
import type {Outcomes, Task, WorkerInput, WorkerReply} from './sheet.worker.ts';

/** Reads and writes files on a thread with its own connection, so that shoppers never wait for it. */
@Injectable()
export class SheetWorkers implements OnApplicationShutdown {
  // One task at a time bounds the memory, and an idle thread gives it back.
  private readonly pool = new Piscina({
    // .ts when run from source, and .js once built.
    filename: new URL(`./sheet.worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 15_000,
    resourceLimits: {maxOldGenerationSizeMb: 224, maxYoungGenerationSizeMb: 6},
  });

  constructor(private readonly config: Config) {}

  async run<Given extends Task>(
    task: Given,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<Outcomes[Given['type']]> {
    const {port1: notes, port2: progress} = new MessageChannel();
    if (onProgress) notes.on('message', onProgress);
    const input: WorkerInput = {task, databaseUrl: this.config.databaseUrl, progress};
    const reply: WorkerReply<Outcomes[Given['type']]> = await this.pool
      .run(input, {transferList: [progress]})
      .catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new ApiError('too_large') : error;
      })
      .finally(() => notes.removeAllListeners('message').close());
    if ('outcome' in reply) return reply.outcome;
    throw new ApiError({status: 422, ...reply.refused}, reply.refused.details);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
