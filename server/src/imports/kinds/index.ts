import {
  type ExportQuery,
  type ImportKind,
  MAX_SHEET_ROWS,
  type SheetKind,
  type TemplateQuery,
} from '@patli/domain/api';
import type {Session} from '../../catalogue/lockCatalogue.ts';
import {statement} from '../../database/statement.ts';
import {ApiError} from '../../http/apiError.ts';
import type {Importer, SheetFormat} from '../plan.ts';
import {readTable} from '../sheets/readTable.ts';
import {writeTable} from '../sheets/writeTable.ts';
import {offersSheet} from './offersSheet.ts';
import {postcodesImporter} from './postcodesImporter.ts';
import {productsSheet} from './productsSheet.ts';
import {stockSheet} from './stockSheet.ts';
import {zonesSheet} from './zonesSheet.ts';

type Sheet<Value> = Importer<Value> & {
  template(query: TemplateQuery): Promise<Uint8Array>;
  export(session: Session, query: ExportQuery, now: number): Promise<Uint8Array>;
};

/** An export is never longer than an import takes. A workbook is built in memory, so it is shorter. */
const PART_ROWS = {csv: MAX_SHEET_ROWS, xlsx: 10_000};

const sheet = <Row, Value>(format: SheetFormat<Row, Value>): Sheet<Value> => ({
  ...format,
  template: query => writeTable(format.columns, [], query),

  async plan(bytes, job) {
    const table = await readTable(bytes, format, job.faults);
    job.report({phase: 'checking', done: 0, total: 0});
    return {steps: await format.plan(table, job), ignoredColumns: table.ignoredColumns};
  },

  async export(session, query, now) {
    const [{text}, values] = format.exported(query, now);
    const [size] = await session.query(
      statement<{rows: number}>(`SELECT count(*) AS rows FROM (${text}) every`),
      values,
    );
    const partRows = PART_ROWS[query.format];
    const parts = Math.ceil(size!.rows / partRows);
    if (parts > 1 && !query.part) {
      const message = `This export has ${parts} parts. Ask for each with part=1 to part=${parts}`;
      throw new ApiError({status: 422, code: 'export_in_parts', message}, {parts});
    }
    const cut = `LIMIT ${partRows} OFFSET ${((query.part ?? 1) - 1) * partRows}`;
    return writeTable(
      format.columns,
      await session.query(statement<Row>(`${text} ${cut}`), values),
      query,
    );
  },
});

export const SHEETS: Record<SheetKind, Sheet<object>> = {
  products: sheet(productsSheet),
  stock: sheet(stockSheet),
  offers: sheet(offersSheet),
  zones: sheet(zonesSheet),
};

export const IMPORTERS: Record<ImportKind, Importer<object>> = {
  ...SHEETS,
  postcodes: postcodesImporter,
};
