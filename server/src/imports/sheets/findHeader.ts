import {refusal} from '../faults.ts';
import {type Cell, columnList, type Columns, nameKey} from './column.ts';

/** Titles and notes may stand above the header, within this many rows. */
export const HEADER_SEARCH_ROWS = 30;

export type Header<Row> = {
  rowIndex: number;
  titles: string[];
  /** For each field that the file has, every position that names it. */
  positions: Map<keyof Row, number[]>;
};

// A header may carry a hint, as in "Precio (MXN)".
const titleKey = (title: string): string =>
  nameKey(title.slice(0, 100).replace(/\(.*\)|\bmxn\b/gi, ''));

const readHeader = <Row>(cells: Cell[], rowIndex: number, columns: Columns<Row>): Header<Row> => {
  const titles = cells.map(cell => String(cell ?? '').trim());
  const keys = titles.map(titleKey);
  const positions: Header<Row>['positions'] = new Map();
  for (const [field, {header, aliases}] of columnList(columns)) {
    const name = [header.es, header.en, ...aliases].map(nameKey).find(key => keys.includes(key));
    if (name)
      positions.set(
        field,
        keys.flatMap((key, at) => (key === name ? [at] : [])),
      );
  }
  return {rowIndex, titles, positions};
};

/** The first of the rows near the top that names the most columns, if any names one. */
const findHeader = <Row>(rows: Cell[][], columns: Columns<Row>): Header<Row> | undefined =>
  rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells, rowIndex) => readHeader(cells, rowIndex, columns))
    .filter(({positions}) => positions.size > 0)
    .sort((a, b) => b.positions.size - a.positions.size)[0];

/** The candidates whose header names the most columns. */
export const bestHeaded = <Row, Candidate extends {data: Cell[][]}>(
  candidates: Candidate[],
  columns: Columns<Row>,
): (Candidate & {header: Header<Row>})[] => {
  const headed = candidates.flatMap(candidate => {
    const header = findHeader(candidate.data, columns);
    return header ? [{...candidate, header}] : [];
  });
  if (headed.length === 0) {
    throw refusal('no_header', {
      other: columnList(columns)
        .map(([, {header}]) => header.es)
        .join(', '),
    });
  }
  const most = Math.max(...headed.map(({header}) => header.positions.size));
  return headed.filter(({header}) => header.positions.size === most);
};
