import type {StockCount} from '@patli/domain/api';
import {statement} from '../../database/statement.ts';
import {saveStock, stockId} from '../../stock/saveStock.ts';
import {refusal} from '../faults.ts';
import {planRows, type SheetFormat} from '../plan.ts';
import {quantityCell} from '../sheets/cellTypes.ts';
import {column} from '../sheets/column.ts';
import {BRANCH_NAMES_SQL, branchColumn, branchFinder} from './branchFinder.ts';
import {NAMING_COLUMNS, productFinder, type ProductNaming} from './productFinder.ts';

type StockRow = ProductNaming & {branch: string; qty: number};

const CURRENT = statement<StockCount>(`
  SELECT product_id AS "productId", branch_id AS "branchId", qty
  FROM unnest($1::uuid[], $2::uuid[]) counted (product_id, branch_id)
  JOIN stock USING (product_id, branch_id)`);

const EXPORT = statement<StockRow>(`
  SELECT p.sku, p.barcode, p.name, b.branch, s.qty
  FROM stock s JOIN products p ON p.id = s.product_id JOIN ${BRANCH_NAMES_SQL} b ON b.id = s.branch_id
  WHERE $1::uuid IS NULL OR s.branch_id = $1 ORDER BY p.sort_name, p.id, b.branch`);

export const stockSheet: SheetFormat<StockRow, StockCount> = {
  columns: {
    ...NAMING_COLUMNS,
    branch: branchColumn,
    qty: column(
      [
        'existencia',
        'quantity',
        'existencias',
        'cantidad',
        'qty',
        'stock',
        'inventario',
        'piezas',
        'unidades',
      ],
      quantityCell,
    ),
  },
  needs: [['sku', 'barcode'], ['qty']],
  tables: ['stock'],
  audited: ['qty'],
  exported: ({branchId}) => [EXPORT, [branchId]],

  async plan(table, {tx, faults, options}) {
    if (!options.branchId && !table.has('branch'))
      throw refusal('missing_column', {column: table.titleOf('branch')});
    const {keyField, productOf} = await productFinder(tx, table);
    const branchOf = await branchFinder(tx, table.titleOf('branch'));
    const steps = planRows(table, {faults, keyField}, ({fields, need}) => {
      const product = productOf(fields);
      const branch = branchOf(fields.branch ?? options.branchId ?? need('branch'));
      const after = {productId: product.id, branchId: branch.id, qty: need('qty')};
      const key = stockId(after);
      return {key, subjectId: key, label: `${product.name} · ${branch.name}`, after};
    });
    const found = await tx.query(CURRENT, [
      steps.map(({after}) => after.productId),
      steps.map(({after}) => after.branchId),
    ]);
    const current = new Map(found.map(count => [stockId(count), count]));
    return steps.map(step => ({...step, before: current.get(step.subjectId)}));
  },

  async save(tx, steps) {
    // Orders wait for the existing rows from their update until the commit, so those go last.
    await saveStock(
      tx,
      steps.flatMap(({before, after}) => (before ? [] : [after])),
    );
    await saveStock(
      tx,
      steps.flatMap(({before, after}) => (before ? [after] : [])),
    );
  },
};
