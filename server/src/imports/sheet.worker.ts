import type {MessagePort} from 'node:worker_threads';
import type {ExportQuery, ImportResult, SheetKind, TemplateQuery} from '@patli/domain/api';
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

export type WorkerInput = {task: Task; databaseUrl: string; progress: MessagePort};

/** A refusal travels as data, since an error loses its class between threads. */
export type WorkerReply<Outcome = unknown> =
  {outcome: Outcome} | {refused: Pick<ApiError, 'code' | 'message' | 'details'>};

const perform = async ({task, databaseUrl, progress}: WorkerInput): Promise<unknown> => {
  if (task.type === 'template') return SHEETS[task.kind].template(task.query);
  const client = new Client({
    connectionString: databaseUrl,
    types: columnParsers,
    options: '-c jit=off',
  });
  await client.connect();
  try {
    return task.type === 'import'
      ? await runImport(client, task, note => progress.postMessage(note))
      : await SHEETS[task.kind].export({query: queryOn(client)}, task.query, task.now);
  } finally {
    await client.end();
  }
};

export default async (input: WorkerInput): Promise<WorkerReply> => {
  try {
    return {outcome: await perform(input)};
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {refused: {code: error.code, message: error.message, details: error.details}};
  }
};
