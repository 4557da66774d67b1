import {isPostcode} from '@patli/domain';
import type {PostcodeInfo} from '@patli/domain/api';
import {parse} from 'csv-parse/sync';
import {statement} from '../../database/statement.ts';
import {type FaultList, refusal} from '../faults.ts';
import type {Importer} from '../plan.ts';
import {decodeText, isZip, LINE_ENDINGS, tooLarge, unzip} from '../sheets/fileContent.ts';
import {textOf} from '../sheets/readTable.ts';

const FILE_NAME = 'MX.txt';
const MAX_LINES = 300_000;
const COLUMN_COUNT = 12;

const CURRENT = statement<PostcodeInfo>('SELECT postcode, city, neighbourhoods FROM postcodes');

const UPSERT = statement(`
  INSERT INTO postcodes (postcode, city, neighbourhoods)
  SELECT * FROM json_to_recordset($1) AS given (postcode text, city text, neighbourhoods text[])
  ON CONFLICT (postcode) DO UPDATE SET city = excluded.city, neighbourhoods = excluded.neighbourhoods`);

type Area = {row: number; city: string | null; names: Set<string>};

/** GeoNames' file has one tab-separated line for each neighbourhood, and no header. */
const readAreas = (bytes: Uint8Array, faults: FaultList): Map<string, Area> => {
  const file = isZip(bytes) ? unzip(bytes, name => name === FILE_NAME)[FILE_NAME] : bytes;
  if (!file?.length) throw refusal('not_geonames');
  const areas = new Map<string, Area>();
  const text = decodeText(file);
  parse(text, {
    delimiter: '\t',
    record_delimiter: LINE_ENDINGS,
    // GeoNames' names may hold bare quotes. A copy that a spreadsheet quoted starts with one.
    quote: text.startsWith('"'),
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (cells, {lines: row}) => {
      if (row > MAX_LINES) throw tooLarge(MAX_LINES);
      const [country, code = '', name, , , municipality] = cells.slice(0, 6).map(textOf);
      const postcode = code.length === 4 ? `0${code}` : code;
      const isWellFormed = cells.length <= COLUMN_COUNT && !cells.join().includes('\0');
      if (isWellFormed && country === 'MX' && isPostcode(postcode) && name) {
        const area = areas.get(postcode) ?? {row, city: municipality || null, names: new Set()};
        areas.set(postcode, area);
        area.names.add(name);
      } else {
        faults.add('not_geonames', {row});
      }
      return null;
    },
  });
  return areas;
};

export const postcodesImporter: Importer<PostcodeInfo> = {
  tables: ['postcodes'],
  audited: [],

  async plan(bytes, {tx, faults}) {
    const areas = readAreas(bytes, faults);
    const current = new Map((await tx.query(CURRENT)).map(info => [info.postcode, info]));
    const {compare} = new Intl.Collator('es');
    const steps = [...areas].map(([postcode, {row, city, names}]) => ({
      row,
      subjectId: postcode,
      label: postcode,
      before: current.get(postcode),
      after: {postcode, city, neighbourhoods: [...names].sort(compare)},
    }));
    return {steps, ignoredColumns: []};
  },

  async save(tx, steps) {
    await tx.query(UPSERT, [JSON.stringify(steps.map(({after}) => after))]);
  },
};
