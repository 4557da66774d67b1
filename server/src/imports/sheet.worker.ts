import {parentPort, workerData} from 'node:worker_threads';
import type {
  ExportQuery,
  ImportProgress,
  ImportResult,
  SheetKind,
  TemplateQuery,
} from '@patli/domain/api';
import {Client} from 'pg';
import {columnParsers} from '../database/columnParsers.ts';
import {queryOn} from '../database/statement.ts';
import {ApiError} from '../http/apiError.ts';
import {SHEETS} from './kinds/index.ts';
import {type ImportRequest, runImport} from './runImport.ts';

export type Task =
  | ({type: 'import'} & ImportRequest)
  | {type: 'export'; kind: SheetKind; query: ExportQuery; now: number}
  | {type: 'template'; kind: SheetKind; query: TemplateQuery};

export type Outcomes = {import: ImportResult; export: Uint8Array; template: Uint8Array};

export type WorkerInput = {task: Task; databaseUrl: string};

export type WorkerMessage<Outcome = unknown> =
  | {progress: ImportProgress}
  | {outcome: Outcome}
  | {refused: Pick<ApiError, 'code' | 'message' | 'details'>};

const {task, databaseUrl}: WorkerInput = workerData;
const send = (message: WorkerMessage): void => parentPort?.postMessage(message);

const perform = async (): Promise<Outcomes[Task['type']]> => {
  if (task.type === 'template') return SHEETS[task.kind].template(task.query);
  const client = new Client({
    connectionString: databaseUrl,
    types: columnParsers,
    options: '-c jit=off',
  });
  await client.connect();
  try {
    return task.type === 'import'
      ? await runImport(client, task, progress => send({progress}))
      : await SHEETS[task.kind].export({query: queryOn(client)}, task.query, task.now);
  } finally {
    await client.end();
  }
};

try {
  send({outcome: await perform()});
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  send({refused: {code: error.code, message: error.message, details: error.details}});
}
