import {z} from 'zod';
import {ORDER_STATUSES} from '../../../orders/flow.ts';
import {PAYMENT_METHODS} from '../../../orders/payment.ts';
import {centsField, dateField, idField} from '../../fields.ts';

export const todayQuerySchema = z.object({
  date: dateField.optional().describe("On the shop's calendar; today without it"),
  branchId: idField.optional(),
});
export type TodayQuery = z.infer<typeof todayQuerySchema>;

/** Orders placed on the day that were confirmed and not cancelled. */
const salesSchema = z.object({orders: z.int(), salesCents: centsField});

export const todaySchema = salesSchema.extend({
  date: dateField,
  cancelled: z.int(),
  byHour: z.array(salesSchema.extend({hour: z.int()})).describe('All 24 hours'),
  byPaymentMethod: z.array(salesSchema.extend({paymentMethod: z.enum(PAYMENT_METHODS)})),
  delivered: z.int().describe('Delivered on the day, whenever they were placed'),
  onTimeShare: z.number().nullable().describe('From 0 to 1; null before the first delivery'),
  open: z.partialRecord(z.enum(ORDER_STATUSES), z.int()).describe('Open now, by status'),
  late: z.int(),
  stuckRefunds: z.int(),
  lowStock: z.array(
    z.object({
      productId: idField,
      sku: z.string(),
      name: z.string(),
      branchId: idField,
      branchName: z.string(),
      availableQty: z.int(),
    }),
  ),
});
export type Today = z.infer<typeof todaySchema>;
