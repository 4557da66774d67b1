import {readFileSync} from 'node:fs';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';

export const commaList = z.string().transform(text => text.split(',').filter(Boolean));

export const pesosAsCents = z.coerce
  .number()
  .positive()
  .transform(pesos => Math.round(pesos * 100));

/** The rows of a pipe-separated file in data/, whose first line names its columns. */
export const readTable = <Row>(name: string, rowSchema: z.ZodType<Row>): Row[] => {
  const text = readFileSync(new URL(`./data/${name}.psv`, import.meta.url), 'utf8');
  return z.array(rowSchema).parse(parse(text, {columns: true, delimiter: '|'}));
};
