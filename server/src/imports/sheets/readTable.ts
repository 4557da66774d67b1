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
const textOf = (cell: Cell | undefined): string =>
  (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))
    .normalize()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff\r]/g, '')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '')
    .replace(/^="([^"]*)"$/, '$1');

// What is left of an accent after some program read the text in the wrong encoding.
const GARBLED = /\ufffd|[^\P{Cc}\t\n]|Ã[\u0080-\u00bf‘“‰š]/u;

const readCell = (column: Column<unknown>, text: string, cell: Cell): unknown => {
  if (GARBLED.test(text)) throw refusal('garbled_text');
  return column.read(text, cell);
};

/** `needs` lists groups of fields; the file must have a column of each group. */
export const readTable = async <Row>(
  bytes: Uint8Array,
  {columns, needs}: {columns: Columns<Row>; needs: (keyof Row)[][]},
  faults: FaultList,
): Promise<Table<Row>> => {
  const {data, header} = await readGrid(bytes, columns);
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

  const headerLine = data[rowIndex]!.map(textOf).join('');
  const lines = data.slice(rowIndex + 1).flatMap((cells, at) => {
    const texts = cells.map(textOf);
    return ['', headerLine].includes(texts.join(''))
      ? []
      : [{row: rowIndex + at + 2, cells, texts}];
  });
  if (lines.length > MAX_SHEET_ROWS) throw tooLarge();

  const present = columnList(columns).flatMap(([field, column]) =>
    (positions.get(field) ?? []).map(at => ({field, column, at})),
  );
  const rows = lines.flatMap(({row, cells, texts}): TableRow<Row>[] => {
    if (texts.slice(titles.length).some(Boolean)) {
      faults.add('extra_cells', {row});
      return [];
    }
    const entries = present
      .filter(({at}) => texts[at])
      .map(({field, column, at}) => [
        field,
        faults.attempt({row, column: titles[at], value: texts[at]}, () =>
          readCell(column, texts[at]!, cells[at]!),
        ),
      ]);
    return entries.some(([, value]) => value === undefined)
      ? []
      : [{row, fields: Object.fromEntries(entries)}];
  });

  const ignoredColumns = titles.filter(
    (title, index) => title && !present.some(({at}) => at === index),
  );
  return {rows, titleOf, has, ignoredColumns};
};
