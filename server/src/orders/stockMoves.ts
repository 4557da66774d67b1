import type {LineQty} from '@patli/domain';
import {statement, type Transaction} from '../database/database.service.ts';

/** What one unit of an order does to the units on hand and to those reserved. */
const MOVES = {
  reserve: {qty: 0, reserved: 1},
  release: {qty: 0, reserved: -1},
  dispatch: {qty: -1, reserved: -1},
  takeBack: {qty: 1, reserved: 0},
};

// Rows are locked in the order of their product ids, so that no two carts wait for each other.
// The ids sit in a subquery so that one plan serves carts of every size.
// A count may have left fewer on hand than the order takes out.
const MOVE = statement<{isCovered: boolean}>(`
  WITH locked AS (
    SELECT product_id FROM stock
    WHERE branch_id = $1 AND product_id = ANY ((SELECT $2::uuid[])::uuid[])
    ORDER BY product_id FOR NO KEY UPDATE
  )
  UPDATE stock SET
    qty = greatest(0, qty + $4 * ($3::int[])[array_position($2, product_id)]),
    reserved = reserved + $5 * ($3::int[])[array_position($2, product_id)]
  WHERE branch_id = $1 AND product_id = ANY (ARRAY(SELECT product_id FROM locked))
  RETURNING qty >= reserved AS "isCovered"`);

/**
 * Resolves to whether every line's reservations are covered by units on hand. Every shopper wants
 * these rows, so this is the last thing that a transaction does.
 */
export const moveStock = async (
  tx: Transaction,
  {branchId, lines}: {branchId: string; lines: LineQty[]},
  move: keyof typeof MOVES,
): Promise<boolean> => {
  const rows = await tx.query(MOVE, [
    branchId,
    lines.map(line => line.productId),
    lines.map(line => line.qty),
    MOVES[move].qty,
    MOVES[move].reserved,
  ]);
  return rows.filter(row => row.isCovered).length === lines.length;
};
