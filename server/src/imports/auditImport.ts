import {changedFields} from '../audit/changedFields.ts';
import type {Session} from '../catalogue/lockCatalogue.ts';
import {statement} from '../database/statement.ts';
import {IMPORTERS} from './kinds/index.ts';
import type {Step} from './plan.ts';
import type {ImportRequest} from './runImport.ts';

const BATCH_SIZE = 2000;

const AUDIT = statement(`
  INSERT INTO audit_entries (at, operator_id, operator_email, subject, subject_id, action, changes)
  SELECT $1, $2, $3, $4, *
  FROM json_to_recordset($5) AS entry ("subjectId" text, action text, changes jsonb)`);

/** An entry for each record that changed, and one for the file. */
export const auditImport = async (
  tx: Session,
  {kind, operator, now}: ImportRequest,
  changed: Step<object>[],
  counts: object,
): Promise<void> => {
  const {audited} = IMPORTERS[kind];
  const record = (entries: object[]): Promise<unknown> =>
    tx.query(AUDIT, [new Date(now), operator.id, operator.email, kind, JSON.stringify(entries)]);
  const essentials = (created: object): object =>
    Object.fromEntries(audited.map(field => [field, Reflect.get(created, field)]));

  for (let start = 0; audited.length > 0 && start < changed.length; start += BATCH_SIZE) {
    await record(
      changed
        .slice(start, start + BATCH_SIZE)
        .map(({subjectId, before, after}) =>
          before
            ? {subjectId, action: 'update', changes: changedFields(before, after)}
            : {subjectId, action: 'create', changes: changedFields({}, essentials(after))},
        ),
    );
  }
  await record([{action: 'import', changes: changedFields({}, counts)}]);
};
