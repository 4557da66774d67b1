import type {TemplateQuery} from '@patli/domain/api';
import {stringify} from 'csv-stringify/sync';
import writeWorkbook, {type Cell as WorkbookCell} from 'write-excel-file/node';
import {type Cell, columnList, type Columns} from './column.ts';

/** Rows of a template that come formatted, so that codes typed into them keep their digits. */
const FORMATTED_ROWS = 500;
const AS_TEXT = {type: String, format: '@'};

const toCsv = (lines: Cell[][]): Uint8Array =>
  Buffer.from(
    stringify(lines, {
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[\n;]/,
      escape_formulas: true,
      cast: {date: date => date.toISOString().slice(0, 10)},
    }),
  );

// A cell of type String is never run as a formula.
const toWorkbookCell = (cell: Cell): WorkbookCell =>
  typeof cell === 'string' ? {...AS_TEXT, value: cell} : cell;

export const writeTable = async <Row>(
  columns: Columns<Row>,
  rows: Row[],
  {format, language}: TemplateQuery,
): Promise<Uint8Array> => {
  const list = columnList(columns);
  const titles = list.map(([, {header}]) => header[language]);
  const lines = rows.map(row => list.map(([field, column]) => column.write(row[field], language)));
  if (format === 'csv') return toCsv([titles, ...lines]);

  const blankLine = list.map(([, {isCode}]) => (isCode ? AS_TEXT : null));
  return writeWorkbook(
    [
      titles.map((value): WorkbookCell => ({value, fontWeight: 'bold'})),
      ...lines.map(line => line.map(toWorkbookCell)),
      ...Array.from({length: FORMATTED_ROWS - lines.length}, () => blankLine),
    ],
    {columns: titles.map(() => ({width: 22})), stickyRowsCount: 1, dateFormat: 'dd/mm/yyyy'},
  ).toBuffer();
};
