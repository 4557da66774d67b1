import {type ChildProcess, fork} from 'node:child_process';
import {extname} from 'node:path';
import type {ImportProgress} from '@patli/domain/api';
import {ApiError} from '../http/index.ts';
import type {WorkerInput, WorkerMessage, WorkerReply} from './sheet.worker.ts';

// .ts when run from source, and .js once built.
const WORKER_URL = new URL(`./sheet.worker${extname(import.meta.url)}`, import.meta.url);
const HEAP_LIMIT_FLAGS = ['--max-old-space-size=256', '--max-semi-space-size=8'];

export const startSheetProcess = (): ChildProcess =>
  fork(WORKER_URL, {
    execArgv: [...process.execArgv, ...HEAP_LIMIT_FLAGS],
    serialization: 'advanced',
  });

/** V8 aborts a process that reaches its heap limit. */
const toExitError = (exitCode: number | null, signal: NodeJS.Signals | null): Error =>
  signal === 'SIGABRT'
    ? new ApiError('too_large')
    : new Error(`The sheet worker exited during a task: exitCode=${exitCode}, signal=${signal}`);

/** Sends `input` to an idle `worker`. Rejects if the process fails or exits before it replies. */
export const sendTask = (
  worker: ChildProcess,
  input: WorkerInput,
  onProgress?: (progress: ImportProgress) => void,
): Promise<WorkerReply> =>
  new Promise<WorkerReply>((resolve, reject) => {
    worker
      .on('message', (message: WorkerMessage) => {
        if ('progress' in message) onProgress?.(message.progress);
        else resolve(message);
      })
      .on('error', reject)
      .on('exit', (exitCode, signal) => reject(toExitError(exitCode, signal)))
      .send(input);
  }).finally(() => {
    for (const event of ['message', 'error', 'exit']) worker.removeAllListeners(event);
  });
