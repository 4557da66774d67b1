import {barcodeKey} from '@patli/domain';
import type {ProductRecord} from '@patli/domain/api';
import {recordColumnsSql} from '../../catalogue/productSql.ts';
import {barcodeKeysOf, newProduct, saveProducts} from '../../catalogue/saveProducts.ts';
import {statement} from '../../database/statement.ts';
import {refusal} from '../faults.ts';
import {type Job, planRows, type SheetFormat, type Step} from '../plan.ts';
import {PRODUCT_COLUMNS, type ProductRow} from './productColumns.ts';
import {barcodeOwners} from './productFinder.ts';

// JSON.parse builds more compact objects than the driver's row parser does.
const CURRENT = statement<{code: string; product: ProductRecord}>(`
  SELECT code, (SELECT to_json(fields) FROM (SELECT ${recordColumnsSql('p')}) fields) AS product
  FROM unnest($1::text[]) code JOIN products p ON upper(p.sku) = upper(code)`);

const ZERO_PADDED = statement<{bare: string; sku: string}>(
  `SELECT ltrim(sku, '0') AS bare, sku FROM products WHERE upper(sku) ~ '^0[0-9]+$'`,
);

const EXPORT = statement<ProductRow>(
  `SELECT ${recordColumnsSql('p')} FROM products p ORDER BY sort_name, id`,
);

const ESSENTIALS = ['name', 'category', 'priceCents'] as const;

/** Judges the catalogue as the whole file would leave it, so that two products can swap codes. */
const checkBarcodes = async (
  {tx, faults}: Job,
  steps: Step<ProductRecord>[],
  column: string,
): Promise<void> => {
  const planned = new Map(steps.map(({after}) => [after.id, barcodeKeysOf(after)]));
  const owners = new Map<string, {id: string; sku: string}>(
    [...(await barcodeOwners(tx, [...planned.values()].flat()))].filter(
      ([key, {id}]) => planned.get(id)?.includes(key) ?? true,
    ),
  );
  for (const {row, after} of steps) {
    for (const value of after.barcode) {
      const key = barcodeKey(value)!;
      const owner = owners.get(key) ?? after;
      if (owner.id !== after.id)
        faults.add('barcode_taken', {row, column, value, other: owner.sku});
      owners.set(key, owner);
    }
  }
};

/** Codes that differ only in case or in leading zeros stay as the catalogue writes them. */
const revised = (before: ProductRecord, fields: Partial<ProductRow>): ProductRecord => {
  const asKnown = (code: string): string =>
    before.barcode.find(known => barcodeKey(known) === barcodeKey(code)) ?? code;
  const after = {...before, ...fields, sku: before.sku};
  const isRecoded = barcodeKeysOf(after).join() !== barcodeKeysOf(before).join();
  return {...after, barcode: isRecoded ? after.barcode.map(asKnown) : before.barcode};
};

export const productsSheet: SheetFormat<ProductRow, ProductRecord> = {
  columns: PRODUCT_COLUMNS,
  needs: [['sku']],
  tables: ['products', 'barcodes', 'search_words'],
  audited: ['sku', 'name', 'priceCents'],
  exported: () => [EXPORT, []],
  save: saveProducts,

  async plan(table, job) {
    const found = await job.tx.query(CURRENT, [table.rows.flatMap(({fields}) => fields.sku ?? [])]);
    const current = new Map(found.map(({code, product}) => [code, product]));
    const padded = new Map((await job.tx.query(ZERO_PADDED)).map(({bare, sku}) => [bare, sku]));

    const steps = planRows(table, {faults: job.faults, keyField: 'sku'}, ({fields, need}) => {
      const sku = need('sku');
      const before = current.get(sku);
      if (!before && padded.has(sku)) throw refusal('sku_lost_zeros', {other: padded.get(sku)});
      ESSENTIALS.filter(table.has).forEach(need);
      const after = before
        ? revised(before, fields)
        : newProduct({
            ...fields,
            name: need('name'),
            category: need('category'),
            priceCents: need('priceCents'),
          });
      return {
        key: sku.toUpperCase(),
        subjectId: after.id,
        label: `${after.sku} · ${after.name}`,
        before,
        after,
      };
    });
    await checkBarcodes(job, steps, table.titleOf('barcode'));
    return steps;
  },
};
