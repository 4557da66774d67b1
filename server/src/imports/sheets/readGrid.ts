import {MAX_SHEET_ROWS} from '@patli/domain/api';
import {CsvError, type Options, parse} from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/universal';
import {refusal} from '../faults.ts';
import type {Cell, Columns} from './column.ts';
import {decodeText, isWorkbook, tooLarge, unzip} from './fileContent.ts';
import {bestHeaded, type Header, HEADER_SEARCH_ROWS} from './findHeader.ts';

/** Every row of the file, empty ones too, so that an index gives the number that a spreadsheet shows. */
type Grid<Row> = {data: Cell[][]; header: Header<Row>};

const DELIMITERS = [',', ';', '\t', '|'];
/** Leaves room for empty rows. */
const MAX_LINES = MAX_SHEET_ROWS * 3;
const ENDLESS_LINE = /^.{100001}/m;

const parseCsv = (text: string, options: Options): string[][] => {
  try {
    return parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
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
  const data = parseCsv(text, {delimiter, to: MAX_LINES + 1});
  if (data.length > MAX_LINES) throw tooLarge();
  return {data, header};
};

const readXlsx = async <Row>(bytes: Uint8Array, columns: Columns<Row>): Promise<Grid<Row>> => {
  // Unpacking nothing still checks the unpacked size.
  unzip(bytes, []);
  const sheets = await readWorkbook(bytes).catch(() => {
    throw refusal('unreadable_workbook');
  });
  const headed = bestHeaded(sheets as {sheet: string; data: Cell[][]}[], columns);
  if (headed.length > 1)
    throw refusal('several_sheets', {other: headed.map(({sheet}) => sheet).join(', ')});
  return headed[0]!;
};

export const readGrid = async <Row>(
  bytes: Uint8Array,
  columns: Columns<Row>,
): Promise<Grid<Row>> => (isWorkbook(bytes) ? readXlsx(bytes, columns) : readCsv(bytes, columns));
