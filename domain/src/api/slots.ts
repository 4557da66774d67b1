import {z} from 'zod';
import {pageQuerySchema, pageSchema} from './common.ts';
import {idField, instantField, postcodeField} from './fields.ts';

export const slotSchema = z.object({
  id: idField,
  branchId: idField,
  start: instantField,
  end: instantField,
  capacity: z.int().min(0).max(10_000),
  booked: z.int().describe('Orders and live holds'),
});
export type DeliverySlot = z.infer<typeof slotSchema>;

export const holdSchema = z.object({
  slotId: idField,
  start: instantField,
  end: instantField,
  expiresAt: instantField,
});
export type SlotHold = z.infer<typeof holdSchema>;

export const slotsQuerySchema = pageQuerySchema.extend({postcode: postcodeField});
export type SlotsQuery = z.infer<typeof slotsQuerySchema>;

export const slotsPageSchema = pageSchema(slotSchema).extend({
  hold: holdSchema.nullable().describe("The caller's live hold at this branch"),
});
export type SlotsPage = z.infer<typeof slotsPageSchema>;
