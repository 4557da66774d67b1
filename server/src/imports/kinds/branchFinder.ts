import {foldText} from '@patli/domain';
import {branchSchema} from '@patli/domain/api';
import type {Session} from '../../catalogue/lockCatalogue.ts';
import {statement} from '../../database/statement.ts';
import {refusal} from '../faults.ts';
import {textCell} from '../sheets/cellTypes.ts';
import {column} from '../sheets/column.ts';

export const branchColumn = column(
  ['sucursal', 'branch', 'branch id', 'id de sucursal', 'tienda', 'almacén'],
  textCell(branchSchema.shape.name),
);

type Found = {id: string; name: string};

const BRANCHES = statement<Found>('SELECT id, name FROM branches');

/** Branches as an export names them: by name, or by id where two share one. */
export const BRANCH_NAMES_SQL = `(
  SELECT id, CASE WHEN count(*) OVER (PARTITION BY lower(unaccent(name))) = 1
    THEN name ELSE id::text END AS branch
  FROM branches)`;

/** Finds a branch by its id, or by its name in any case. */
export const branchFinder = async (
  tx: Session,
  column: string,
): Promise<(value: string) => Found> => {
  const named = new Map<string, Found[]>();
  for (const branch of await tx.query(BRANCHES)) {
    for (const key of [branch.id, foldText(branch.name)])
      named.set(key, [...(named.get(key) ?? []), branch]);
  }
  return value => {
    const [branch, another] = named.get(foldText(value)) ?? [];
    if (!branch || another)
      throw refusal(branch ? 'ambiguous_branch' : 'unknown_branch', {column, value});
    return branch;
  };
};
