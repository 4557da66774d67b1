import {type Language, splitWords} from '@patli/domain';

export type Cell = string | number | boolean | Date | null;

/** How one kind of value is read from a cell that is not blank, and written to one. */
export type CellType<Value> = {
  read(text: string, cell: Cell): Value;
  write(value: Value, language: Language): Cell;
  /** Digits that a spreadsheet must not treat as a number. */
  isCode?: boolean;
};

export type Column<Value> = CellType<Value> & {
  header: Record<Language, string>;
  /** Other headers that mean it. Where a file has several, the earliest here is the one read. */
  aliases: string[];
};

export type Columns<Row> = {[Field in keyof Row]-?: Column<Exclude<Row[Field], undefined>>};

export const column = <Value>(
  [es, en, ...aliases]: [string, string, ...string[]],
  type: CellType<Value>,
): Column<Value> => ({...type, header: {es, en}, aliases});

export const columnList = <Row>(columns: Columns<Row>): [keyof Row & string, Column<unknown>][] =>
  Object.entries(columns) as [keyof Row & string, Column<unknown>][];

/** The same for "Código de Barras", "codigo_barras" and "CÓDIGO DE BARRAS". */
export const nameKey = (name: string): string =>
  splitWords(name)
    .filter(word => word !== 'de')
    .join('');
