import type {StockCount} from '@patli/domain/api';
import type {Session} from '../catalogue/lockCatalogue.ts';
import {statement} from '../database/statement.ts';

// Orders lock stock rows in this order too, so the two cannot deadlock.
const UPSERT = statement(`
  INSERT INTO stock (product_id, branch_id, qty)
  SELECT * FROM json_to_recordset($1) AS given ("productId" uuid, "branchId" uuid, qty int)
  ORDER BY 1, 2
  ON CONFLICT (product_id, branch_id) DO UPDATE SET qty = excluded.qty`);

export const stockId = ({productId, branchId}: Omit<StockCount, 'qty'>): string =>
  `${productId}:${branchId}`;

/** Sets the units on hand, and leaves reservations as they are. */
export const saveStock = async (tx: Session, counts: StockCount[]): Promise<void> => {
  await tx.query(UPSERT, [JSON.stringify(counts)]);
};
