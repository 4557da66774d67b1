import {isDeepStrictEqual} from 'node:util';
import type {ImportKind, ImportOptions, ImportResult} from '@patli/domain/api';
import type {Client} from 'pg';
import {changedFields} from '../audit/changedFields.ts';
import {lockCatalogue} from '../catalogue/lockCatalogue.ts';
import {queryOn} from '../database/statement.ts';
import {auditImport} from './auditImport.ts';
import {FaultList} from './faults.ts';
import {IMPORTERS} from './kinds/index.ts';
import type {Job} from './plan.ts';

export type ImportRequest = {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  operator: {id: string; email: string};
  now: number;
};

const SAMPLE_SIZE = 100;
/** After this many changes, the planner's statistics no longer describe the tables. */
const ANALYZE_AFTER = 1000;

/** All of a file or none of it. Closing the connection ends a transaction that saved nothing. */
export const runImport = async (
  client: Client,
  request: ImportRequest,
  report: Job['report'],
): Promise<ImportResult> => {
  const {kind, bytes, options} = request;
  const importer = IMPORTERS[kind];
  const tx = {query: queryOn(client)};
  await client.query(options.dryRun ? 'BEGIN READ ONLY' : 'BEGIN');
  if (!options.dryRun) await lockCatalogue(tx);

  report({phase: 'reading', done: 0, total: 0});
  const faults = new FaultList();
  const {steps, ignoredColumns} = await importer.plan(bytes, {tx, faults, options, report});
  faults.throwIfAny();

  const changed = steps.filter(({before, after}) => !isDeepStrictEqual(before, after));
  const updated = changed.filter(step => step.before).length;
  const counts = {
    created: changed.length - updated,
    updated,
    unchanged: steps.length - changed.length,
  };
  const sample = changed.slice(0, SAMPLE_SIZE).map(({row, label, before, after}) => ({
    row,
    label,
    action: before ? ('update' as const) : ('create' as const),
    changes: changedFields(before ?? {}, after),
  }));
  const result = {...counts, ignoredColumns, sample};
  if (options.dryRun || changed.length === 0) return result;

  // The trail is written first, so that rows which orders need are locked for the shortest time.
  await auditImport(tx, request, changed, counts);

  const onProgress = (done: number): void => report({phase: 'saving', done, total: changed.length});
  onProgress(0);
  await importer.save(tx, changed, onProgress);
  await client.query('COMMIT');
  if (changed.length >= ANALYZE_AFTER) {
    await client.query(`ANALYZE (SKIP_LOCKED) ${importer.tables.join()}`);
  }
  return result;
};
