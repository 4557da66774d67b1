import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {barcodeKey, foldText} from '@patli/domain';
import type {ProductInput, ProductRecord} from '@patli/domain/api';
import {statement} from '../database/statement.ts';
import {formulaOf, productLexemes} from '../search/lexemes.ts';
import {updateVocabulary} from '../search/updateVocabulary.ts';
import type {Session} from './lockCatalogue.ts';

export type Change<Value> = {before?: Value; after: Value};

export const newProduct = (input: ProductInput): ProductRecord => {
  const id = randomUUID();
  return {
    id,
    sku: `P-${id.slice(-10).toUpperCase()}`,
    barcode: [],
    brand: '',
    presentation: '',
    imageUrls: [],
    requiresPrescription: false,
    active: true,
    activeIngredient: null,
    strength: null,
    form: null,
    isGeneric: false,
    expressOnly: false,
    description: '',
    tags: [],
    ...input,
  };
};

const COLUMNS = `sku, barcode, name, brand, category, presentation, price_cents, image_urls,
  requires_prescription, active, active_ingredient, strength, form, is_generic, express_only,
  description, tags, sort_name, formula, search`;

const UPSERT = statement(`
  INSERT INTO products (id, ${COLUMNS})
  SELECT * FROM json_to_recordset($1) AS given (id uuid, sku text, barcode text[], name text,
    brand text, category text, presentation text, "priceCents" int, "imageUrls" text[],
    "requiresPrescription" boolean, active boolean, "activeIngredient" text, strength text,
    form text, "isGeneric" boolean, "expressOnly" boolean, description text, tags text[],
    "sortName" text, formula text, search tsvector)
  ON CONFLICT (id) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')})`);

const FORGET_BARCODES = statement('DELETE FROM barcodes WHERE key = ANY ($1)');
const ADD_BARCODES = statement(
  'INSERT INTO barcodes (key, product_id) SELECT * FROM unnest($1::text[], $2::uuid[])',
);

export const barcodeKeysOf = (product?: Pick<ProductRecord, 'barcode'>): string[] => [
  ...new Set(product?.barcode.flatMap(code => barcodeKey(code) ?? [])),
];

const saveBarcodes = async (tx: Session, changes: Change<ProductRecord>[]): Promise<void> => {
  const recoded = changes.filter(
    ({before, after}) => before?.barcode.join() !== after.barcode.join(),
  );
  const added = recoded.flatMap(({after}) =>
    barcodeKeysOf(after).map(key => ({key, id: after.id})),
  );
  await tx.query(FORGET_BARCODES, [recoded.flatMap(({before}) => barcodeKeysOf(before))]);
  await tx.query(ADD_BARCODES, [added.map(({key}) => key), added.map(({id}) => id)]);
};

const BATCH_SIZE = 500;

const serializeBatch = (changes: Change<ProductRecord>[], start: number): string =>
  JSON.stringify(
    changes.slice(start, start + BATCH_SIZE).map(({after}) => ({
      sortName: foldText(after.name),
      formula: formulaOf(after),
      search: productLexemes(after).join(' '),
      ...after,
    })),
  );

const changesOnlyPrice = ({before, after}: Change<ProductRecord>): boolean =>
  before !== undefined && isDeepStrictEqual(before, {...after, priceCents: before.priceCents});

/** The only writer of products: it keeps barcodes and search in step. Needs `lockCatalogue`. */
export const saveProducts = async (
  tx: Session,
  changes: Change<ProductRecord>[],
  onProgress?: (saved: number) => void,
): Promise<void> => {
  let batchJson = serializeBatch(changes, 0);
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const upsert = tx.query(UPSERT, [batchJson]);
    // The next batch is serialised while PostgreSQL writes this one.
    batchJson = serializeBatch(changes, start + BATCH_SIZE);
    await upsert;
    onProgress?.(Math.min(start + BATCH_SIZE, changes.length));
  }
  await saveBarcodes(tx, changes);
  await updateVocabulary(
    tx,
    changes.filter(change => !changesOnlyPrice(change)),
  );
};
