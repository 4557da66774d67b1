import type {ExportQuery, ImportOptions, ImportProgress} from '@patli/domain/api';
import type {Session} from '../catalogue/lockCatalogue.ts';
import type {Change} from '../catalogue/saveProducts.ts';
import type {Statement} from '../database/statement.ts';
import {type FaultList, refusal} from './faults.ts';
import type {Columns} from './sheets/column.ts';
import type {Table} from './sheets/readTable.ts';

/** What one row of a file would make of one record. */
export type Step<Value> = Change<Value> & {row: number; subjectId: string; label: string};

export type Job = {
  tx: Session;
  faults: FaultList;
  options: ImportOptions;
  report: (progress: ImportProgress) => void;
};

/** One kind of import. `plan` only reads; `save` gets the steps that change something. */
export type Importer<Value> = {
  /** The tables that `save` fills. */
  tables: string[];
  /** What the audit trail keeps of a new record. With none, it notes only the file's counts. */
  audited: string[];
  plan(bytes: Uint8Array, job: Job): Promise<{steps: Step<Value>[]; ignoredColumns: string[]}>;
  save(tx: Session, steps: Step<Value>[], onProgress: (saved: number) => void): Promise<void>;
};

export type SheetFormat<Row, Value> = Omit<Importer<Value>, 'plan'> & {
  columns: Columns<Row>;
  needs: (keyof Row)[][];
  plan(table: Table<Row>, job: Job): Promise<Step<Value>[]>;
  /** Every row of an export, in order. */
  exported(query: ExportQuery, now: number): [Statement<Row>, values: unknown[]];
};

/** A row's fields, with `need` to take one that may not be blank. */
export type RowReader<Row> = {
  fields: Partial<Row>;
  need: <Field extends keyof Row>(field: Field) => Row[Field];
};

/** Plans each row. Two rows with one `key` are refused, since either could be the one meant. */
export const planRows = <Row, Value>(
  {rows, titleOf}: Table<Row>,
  {faults, keyField}: {faults: FaultList; keyField: keyof Row},
  planRow: (reader: RowReader<Row>) => Omit<Step<Value>, 'row'> & {key: string},
): Step<Value>[] => {
  const firstRows = new Map<string, number>();
  return rows.flatMap(({row, fields}) => {
    const need: RowReader<Row>['need'] = field => {
      if (fields[field] === undefined) throw refusal('required', {column: titleOf(field)});
      return fields[field];
    };
    const step = faults.attempt({row, column: titleOf(keyField)}, () => {
      const {key, subjectId, label, before, after} = planRow({fields, need});
      if (firstRows.has(key)) throw refusal('repeated_row', {other: String(firstRows.get(key))});
      firstRows.set(key, row);
      return {row, subjectId, label, before, after};
    });
    return step ? [step] : [];
  });
};
