import {randomUUID} from 'node:crypto';
import type {ZoneType} from '@patli/domain';
import type {AdminZone} from '@patli/domain/api';
import {statement} from '../../database/statement.ts';
import {refusal} from '../faults.ts';
import {planRows, type SheetFormat} from '../plan.ts';
import {choiceCell} from '../sheets/cellTypes.ts';
import {type CellType, column} from '../sheets/column.ts';
import {BRANCH_NAMES_SQL, branchColumn, branchFinder} from './branchFinder.ts';

type ZoneRow = {postcode: string; zoneType: ZoneType; branch: string};

/** A prefix is written with a star, which keeps a spreadsheet from dropping its zero. */
const postcodeCell: CellType<string> = {
  isCode: true,
  read: text => {
    if (/^[1-9]\d{3}$/.test(text)) return `0${text}`;
    if (!/^(\d{2,5}|\d{1,4}\*+)$/.test(text)) throw refusal('bad_postcode');
    return text.replaceAll('*', '');
  },
  write: postcode => (postcode.length < 5 ? `${postcode}*` : postcode),
};

const CURRENT = statement<AdminZone>(`
  SELECT z.id, postcode, zone_type AS "zoneType", branch_id AS "branchId", b.name AS "branchName"
  FROM zones z LEFT JOIN branches b ON b.id = branch_id`);

const EXPORT = statement<ZoneRow>(`
  SELECT postcode, zone_type AS "zoneType", coalesce(b.branch, '') AS branch
  FROM zones LEFT JOIN ${BRANCH_NAMES_SQL} b ON b.id = branch_id ORDER BY postcode`);

const UPSERT = statement(`
  INSERT INTO zones (id, postcode, zone_type, branch_id)
  SELECT * FROM json_to_recordset($1) AS given (id uuid, postcode text, "zoneType" text, "branchId" uuid)
  ON CONFLICT (postcode) DO UPDATE SET zone_type = excluded.zone_type, branch_id = excluded.branch_id`);

export const zonesSheet: SheetFormat<ZoneRow, AdminZone> = {
  columns: {
    postcode: column(
      ['código postal', 'postcode', 'cp', 'postal code', 'zip', 'prefijo', 'prefix'],
      postcodeCell,
    ),
    zoneType: column(
      ['tipo', 'type', 'tipo de zona', 'zone type', 'zona', 'zone'],
      choiceCell({express: ['exprés', 'express'], national: ['nacional', 'national']}),
    ),
    branch: branchColumn,
  },
  needs: [['postcode'], ['zoneType', 'branch']],
  tables: ['zones'],
  audited: ['postcode', 'zoneType', 'branchId'],
  exported: () => [EXPORT, []],

  async plan(table, {tx, faults}) {
    const branchOf = await branchFinder(tx, table.titleOf('branch'));
    const current = new Map((await tx.query(CURRENT)).map(zone => [zone.postcode, zone]));
    return planRows(table, {faults, keyField: 'postcode'}, ({fields, need}) => {
      const postcode = need('postcode');
      const before = current.get(postcode);
      const zoneType = fields.zoneType ?? (fields.branch ? 'express' : need('zoneType'));
      const branch =
        zoneType === 'express'
          ? branchOf(fields.branch ?? before?.branchId ?? need('branch'))
          : null;
      const id = before?.id ?? randomUUID();
      const after = {
        id,
        postcode,
        zoneType,
        branchId: branch?.id ?? null,
        branchName: branch?.name ?? null,
      };
      return {key: postcode, subjectId: id, label: postcode, before, after};
    });
  },

  async save(tx, steps) {
    await tx.query(UPSERT, [JSON.stringify(steps.map(({after}) => after))]);
  },
};
