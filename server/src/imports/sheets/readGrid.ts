import {MAX_SHEET_ROWS} from '@patli/domain/api';
import {CsvError, type Options, parse} from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/universal';
import {refusal} from '../faults.ts';
import type {Cell, Columns} from './column.ts';
import {convertErrorCellsToText} from './errorCells.ts';
import {decodeText, isWorkbook, LINE_ENDINGS, tooLarge} from './fileContent.ts';
import {bestHeaded, type Header, HEADER_SEARCH_ROWS} from './findHeader.ts';

type Grid<Row> = {
  header: Header<Row>;
  /** Visits empty rows too, so `rowIndex + 1` is the row number that a spreadsheet shows. */
  forEachRow: (visit: (cells: Cell[], rowIndex: number) => void) => void;
};

const DELIMITERS = [',', ';', '\t', '|'];
/** Leaves room for empty rows. */
const MAX_LINES = MAX_SHEET_ROWS * 3;
const ENDLESS_LINE = /^.{100001}/m;

const parseCsv = (content: string | Uint8Array, options: Options): string[][] => {
  try {
    return parse(content, {
      bom: true,
      record_delimiter: LINE_ENDINGS,
      relax_column_count: true,
      relax_quotes: true,
      // A tab counts as a space, so trimming would swallow an empty cell.
      ltrim: options.delimiter !== '\t',
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw refusal('unclosed_quote', {row: Number(error.records) + 1});
  }
};

const readCsv = <Row>(bytes: Uint8Array, columns: Columns<Row>): Grid<Row> => {
  const text = decodeText(bytes);
  if (ENDLESS_LINE.test(text)) throw refusal('out_of_range');
  const openings = DELIMITERS.map(delimiter => ({
    delimiter,
    data: parseCsv(text.slice(0, 100_000), {
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    }),
  }));
  const {delimiter, header} = bestHeaded(openings, columns)[0]!;
  const forEachRow: Grid<Row>['forEachRow'] = visit => {
    let rowIndex = 0;
    parseCsv(bytes, {
      delimiter,
      // Returning null keeps the parser from accumulating the records.
      on_record: cells => {
        if (rowIndex === MAX_LINES) throw tooLarge();
        visit(cells, rowIndex++);
        return null;
      },
    });
  };
  return {header, forEachRow};
};

const readXlsx = async <Row>(bytes: Uint8Array, columns: Columns<Row>): Promise<Grid<Row>> => {
  const sheets = await readWorkbook(convertErrorCellsToText(bytes)).catch(() => {
    throw refusal('unreadable_workbook');
  });
  const headed = bestHeaded(sheets as {sheet: string; data: Cell[][]}[], columns);
  if (headed.length > 1)
    throw refusal('several_sheets', {other: headed.map(({sheet}) => sheet).join(', ')});
  const {header, data} = headed[0]!;
  return {header, forEachRow: visit => data.forEach(visit)};
};

export const readGrid = async <Row>(
  bytes: Uint8Array,
  columns: Columns<Row>,
): Promise<Grid<Row>> => (isWorkbook(bytes) ? readXlsx(bytes, columns) : readCsv(bytes, columns));
