import {z} from 'zod';
import {DELIVERY_MODES} from '../../../delivery/modes.ts';
import {ORDER_ACTORS, ORDER_STATUSES} from '../../../orders/flow.ts';
import {errorReplySchema} from '../../common.ts';
import {centsField, idField, textField} from '../../fields.ts';
import {historyEntrySchema, orderSchema, refundSchema} from '../../orders.ts';
import {adminListQuerySchema, MAX_PER_PAGE} from '../list.ts';

const statusField = z.enum(ORDER_STATUSES);

export const adminOrderSchema = orderSchema.extend({
  branchName: z.string(),
  customer: z
    .object({name: z.string().nullable(), email: z.string(), phone: z.string().nullable()})
    .nullable(),
  isLate: z.boolean(),
  collectCents: centsField.describe('What the courier takes at the door'),
  lines: z.array(orderSchema.shape.lines.element.extend({sku: z.string()})),
  refund: refundSchema.extend({failures: z.int(), isStuck: z.boolean()}).nullable(),
  history: z.array(
    historyEntrySchema.extend({
      actor: z.enum(ORDER_ACTORS),
      operatorEmail: z.string().nullable(),
    }),
  ),
});
export type AdminOrder = z.infer<typeof adminOrderSchema>;

export const adminOrdersQuerySchema = adminListQuerySchema.extend({
  status: statusField.optional(),
  open: z.stringbool().optional().describe('Neither delivered nor cancelled'),
  branchId: idField.optional(),
  couponId: idField.optional(),
  slotId: idField.optional(),
  mode: z.enum(DELIVERY_MODES).optional(),
  late: z.stringbool().optional(),
  stuckRefund: z.stringbool().optional(),
});
export type AdminOrdersQuery = z.infer<typeof adminOrdersQuerySchema>;

export const orderStatusBodySchema = z.object({
  status: statusField,
  reason: textField(240).nullish().describe('Required to cancel; the customer reads it'),
});
export type OrderStatusBody = z.infer<typeof orderStatusBodySchema>;

export const advanceBodySchema = z.object({
  orders: z
    .array(z.object({id: idField, from: statusField.describe('The status that the operator saw')}))
    .min(1)
    .max(MAX_PER_PAGE),
});
export type AdvanceBody = z.infer<typeof advanceBodySchema>;

export const advanceReplySchema = z.object({
  results: z.array(
    z.object({
      id: idField,
      status: statusField.nullable().describe('The new status; null when it did not move'),
      error: errorReplySchema.nullable(),
    }),
  ),
});
export type AdvanceReply = z.infer<typeof advanceReplySchema>;
