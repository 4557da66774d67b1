import {MAX_SHEET_ROWS} from '@patli/domain/api';
import {type FaultList, refusal} from '../faults.ts';
import {type Cell, type Column, columnList, type Columns} from './column.ts';
import {tooLarge} from './fileContent.ts';
import {readGrid} from './readGrid.ts';

/** A field is absent when its column is, or when its cell is blank. */
export type TableRow<Row> = {row: number; fields: Partial<Row>};

export type Table<Row> = {
  /** The rows whose cells could all be read. */
  rows: TableRow<Row>[];
  /** A field's header as the file writes it. */
  titleOf: (field: keyof Row) => string;
  has: (field: keyof Row) => boolean;
  ignoredColumns: string[];
};

/** A cell's text, without the marks that keep a spreadsheet from taking it for a number or formula. */
export const textOf = (cell: Cell | undefined): string =>
  (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))
    .normalize()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff\r]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '')
    .replace(/^="([^"]*)"$/, '$1');

// What is left of an accent after some program read the text in the wrong encoding.
const GARBLED = /\ufffd|[^\P{Cc}\t\n]|Ã[\u0080-\u00bf‘“‰š]/u;
/** Matches #N/A, #DIV/0!, #NAME? and the like, and their Spanish forms such as #N/D and #¡VALOR!. */
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[\p{Lu}/0]+[!?])$/u;

const readCell = (column: Column<unknown>, text: string, cell: Cell): unknown => {
  if (GARBLED.test(text)) throw refusal('garbled_text');
  if (FORMULA_ERROR.test(text)) throw refusal('formula_error');
  return column.read(text, cell);
};

/** `needs` lists groups of fields; the file must have a column of each group. */
export const readTable = async <Row>(
  bytes: Uint8Array,
  {columns, needs}: {columns: Columns<Row>; needs: (keyof Row)[][]},
  faults: FaultList,
): Promise<Table<Row>> => {
  const {header, forEachRow} = await readGrid(bytes, columns);
  const {rowIndex, titles, positions} = header;
  const has = (field: keyof Row): boolean => positions.has(field);
  const titleOf = (field: keyof Row): string =>
    titles[positions.get(field)?.[0] ?? -1] ?? columns[field].header.es;

  for (const group of needs.filter(fields => !fields.some(has))) {
    faults.add('missing_column', {row: rowIndex + 1, column: titleOf(group[0]!)});
  }
  for (const [field, found] of positions) {
    if (found.length > 1)
      faults.add('repeated_column', {row: rowIndex + 1, column: titleOf(field)});
  }
  faults.throwIfAny();

  const readColumns = columnList(columns).flatMap(([field, column]) =>
    (positions.get(field) ?? []).map(index => ({field, column, index})),
  );

  /** Returns undefined, after adding its faults, for a row with an unreadable cell. */
  const readFields = (row: number, cells: Cell[], texts: string[]): Partial<Row> | undefined => {
    if (texts.slice(titles.length).some(Boolean)) {
      faults.add('extra_cells', {row});
      return undefined;
    }
    const fields: Record<string, unknown> = {};
    for (const {field, column, index} of readColumns) {
      const text = texts[index];
      if (!text) continue;
      fields[field] = faults.attempt({row, column: titles[index], value: text}, () =>
        readCell(column, text, cells[index]!),
      );
    }
    return Object.values(fields).includes(undefined) ? undefined : (fields as Partial<Row>);
  };

  const headerLine = titles.map(textOf).join('');
  const rows: TableRow<Row>[] = [];
  let dataRowCount = 0;
  forEachRow((cells, index) => {
    const texts = cells.map(textOf);
    const line = texts.join('');
    if (index <= rowIndex || line === '' || line === headerLine) return;
    if (++dataRowCount > MAX_SHEET_ROWS) throw tooLarge();
    const fields = readFields(index + 1, cells, texts);
    if (fields) rows.push({row: index + 1, fields});
  });

  const ignoredColumns = titles.filter(
    (title, titleIndex) => title && !readColumns.some(({index}) => index === titleIndex),
  );
  return {rows, titleOf, has, ignoredColumns};
};
