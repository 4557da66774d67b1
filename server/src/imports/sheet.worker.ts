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

/** An `ApiError` is sent as plain data, since serialisation drops an error's class and fields. */
export type TaskResult =
  {outcome: unknown} | {refused: Pick<ApiError, 'code' | 'message' | 'details'>} | {error: unknown};

export type WorkerReply = {result: TaskResult; rssGrowthBytes: number};
export type WorkerMessage = {progress: ImportProgress} | WorkerReply;

const sendMessage = (message: WorkerMessage): void => void process.send!(message);

const runTask = async ({task, databaseUrl}: WorkerInput): Promise<unknown> => {
  if (task.type === 'template') return SHEETS[task.kind].template(task.query);
  const client = new Client({
    connectionString: databaseUrl,
    types: columnParsers,
    options: '-c jit=off',
  });
  await client.connect();
  try {
    return task.type === 'import'
      ? await runImport(client, task, progress => sendMessage({progress}))
      : await SHEETS[task.kind].export({query: queryOn(client)}, task.query, task.now);
  } finally {
    await client.end();
  }
};

const toFailedResult = (error: unknown): TaskResult =>
  error instanceof ApiError
    ? {refused: {code: error.code, message: error.message, details: error.details}}
    : {error};

const initialRssBytes = process.memoryUsage.rss();

process.on('message', async (input: WorkerInput) => {
  const result = await runTask(input).then(outcome => ({outcome}), toFailedResult);
  sendMessage({result, rssGrowthBytes: process.memoryUsage.rss() - initialRssBytes});
});
process.on('disconnect', () => process.exit());
// These signals reach the whole process group. The server stops this process after its requests end.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
