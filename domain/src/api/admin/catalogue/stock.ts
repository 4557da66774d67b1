import {z} from 'zod';
import {idField} from '../../fields.ts';
import {adminListQuerySchema} from '../list.ts';
import {productLabelShape} from './products.ts';

/** Stock is low when this many units, or fewer, are left to sell. */
export const LOW_STOCK_QTY = 5;

export const stockCountSchema = z.object({
  productId: idField,
  branchId: idField,
  qty: z.int().min(0).max(1_000_000_000).describe('Units on hand, reserved ones included'),
});
export type StockCount = z.infer<typeof stockCountSchema>;

export const adminStockSchema = stockCountSchema.extend({
  id: z.string().describe('productId:branchId'),
  ...productLabelShape,
  branchName: z.string(),
  reserved: z.int(),
});
export type AdminStock = z.infer<typeof adminStockSchema>;

export const adminStockQuerySchema = adminListQuerySchema.omit({ids: true}).extend({
  branchId: idField.optional(),
  productId: idField.optional(),
  low: z.stringbool().optional().describe(`Active products with ${LOW_STOCK_QTY} or fewer to sell`),
});
export type AdminStockQuery = z.infer<typeof adminStockQuerySchema>;
