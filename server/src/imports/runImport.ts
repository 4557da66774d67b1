import type {ImportKind, ImportOptions, ImportResult} from '@patli/domain/api';
import type {Client} from 'pg';
import {changedFields} from '../audit/changedFields.ts';
import {lockCatalogue} from '../catalogue/lockCatalogue.ts';
import {queryOn, statement} from '../database/statement.ts';
import {FaultList} from './faults.ts';
import {IMPORTERS} from './kinds/index.ts';
import type {Job, Step} from './plan.ts';

export type ImportRequest = {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  operator: {id: string; email: string};
  now: number;
};

const SAMPLE_SIZE = 100;
const AUDIT_BATCH = 2000;
/** After this many changes, the planner's statistics no longer describe the tables. */
const ANALYZE_AFTER = 1000;

const AUDIT = statement(`
  INSERT INTO audit_entries (at, operator_id, operator_email, subject, subject_id, action, changes)
  SELECT $1, $2, $3, $4, * FROM json_to_recordset($5) AS entry ("subjectId" text, action text, changes jsonb)`);

const describe = ({before, after}: Step<object>) => ({
  action: before ? ('update' as const) : ('create' as const),
  changes: changedFields(before ?? {}, after),
});

/** All of a file or none of it. A refusal leaves the transaction open, to end with the connection. */
export const runImport = async (
  client: Client,
  {kind, bytes, options, operator, now}: ImportRequest,
  report: Job['report'],
): Promise<ImportResult> => {
  const tx = {query: queryOn(client)};
  await client.query(options.dryRun ? 'BEGIN READ ONLY' : 'BEGIN');
  if (!options.dryRun) await lockCatalogue(tx);

  report({phase: 'reading', done: 0, total: 0});
  const faults = new FaultList();
  const {steps, ignoredColumns} = await IMPORTERS[kind].plan(bytes, {tx, faults, options, report});
  faults.throwIfAny();

  const changed = steps.filter(
    step => !step.before || Object.keys(describe(step).changes).length > 0,
  );
  const updated = changed.filter(step => step.before).length;
  const counts = {
    created: changed.length - updated,
    updated,
    unchanged: steps.length - changed.length,
  };
  const sample = changed
    .slice(0, SAMPLE_SIZE)
    .map(step => ({row: step.row, label: step.label, ...describe(step)}));
  const result = {...counts, ignoredColumns, sample};
  if (options.dryRun || changed.length === 0) return result;

  // The trail is written first, so that rows which orders need are locked for the shortest time.
  const audit = (entries: object[]): Promise<unknown> =>
    tx.query(AUDIT, [new Date(now), operator.id, operator.email, kind, JSON.stringify(entries)]);
  for (let start = 0; kind !== 'postcodes' && start < changed.length; start += AUDIT_BATCH) {
    await audit(
      changed
        .slice(start, start + AUDIT_BATCH)
        .map(step => ({subjectId: step.subjectId, ...describe(step)})),
    );
  }
  await audit([{action: 'import', changes: changedFields({}, counts)}]);

  const onProgress = (done: number): void => report({phase: 'saving', done, total: changed.length});
  onProgress(0);
  await IMPORTERS[kind].save(tx, changed, onProgress);
  await client.query('COMMIT');
  if (changed.length >= ANALYZE_AFTER) {
    await client.query(
      `ANALYZE (SKIP_LOCKED) ${kind === 'products' ? 'products, barcodes, search_words' : kind}`,
    );
  }
  return result;
};
