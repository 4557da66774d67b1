import {barcodeKeysOf} from '../../catalogue/saveProducts.ts';
import type {Session} from '../../catalogue/lockCatalogue.ts';
import {statement} from '../../database/statement.ts';
import {refusal} from '../faults.ts';
import type {Columns} from '../sheets/column.ts';
import type {Table} from '../sheets/readTable.ts';
import {barcodeColumn, nameColumn, skuColumn} from './codeColumns.ts';

/** How a row of stock or offers names its product. The name is only for people to read. */
export type ProductNaming = {sku: string; barcode: string[]; name: string};

export const NAMING_COLUMNS: Columns<ProductNaming> = {
  sku: skuColumn,
  barcode: barcodeColumn,
  name: nameColumn,
};

type Found = {code: string; id: string; sku: string; name: string; priceCents: number};

const FACTS = 'p.id, p.sku, p.name, p.price_cents AS "priceCents"';
const BY_SKU = statement<Found>(
  `SELECT code, ${FACTS} FROM unnest($1::text[]) code JOIN products p ON upper(p.sku) = upper(code)`,
);
const BY_BARCODE = statement<Found>(
  `SELECT key AS code, ${FACTS} FROM barcodes JOIN products p ON p.id = product_id WHERE key = ANY ($1)`,
);

const byCode = (found: Found[]): Map<string, Found> =>
  new Map(found.map(product => [product.code, product]));

export const barcodeOwners = async (tx: Session, keys: string[]): Promise<Map<string, Found>> =>
  byCode(await tx.query(BY_BARCODE, [keys]));

type Finder = {keyField: 'sku' | 'barcode'; productOf: (fields: Partial<ProductNaming>) => Found};

/** Finds each row's product by its SKU or, in a row without one, by its barcode. */
export const productFinder = async (
  tx: Session,
  {rows, has, titleOf}: Table<ProductNaming>,
): Promise<Finder> => {
  const keyField = has('sku') ? 'sku' : 'barcode';
  const bySku = byCode(await tx.query(BY_SKU, [rows.flatMap(({fields}) => fields.sku ?? [])]));
  const byBarcode = await barcodeOwners(
    tx,
    rows.flatMap(({fields: {sku, barcode = []}}) => (sku ? [] : barcodeKeysOf({barcode}))),
  );

  const productOf: Finder['productOf'] = ({sku, barcode = []}) => {
    const [key] = barcodeKeysOf({barcode});
    if (!sku && !key) throw refusal('required');
    const product = sku ? bySku.get(sku) : byBarcode.get(key!);
    if (product) return product;
    throw refusal('unknown_product', {
      column: titleOf(sku ? 'sku' : 'barcode'),
      value: sku ?? barcode[0],
    });
  };
  return {keyField, productOf};
};
