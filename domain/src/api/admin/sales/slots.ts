import {z} from 'zod';
import {dateField, idField} from '../../fields.ts';
import {slotSchema} from '../../slots.ts';
import {adminListQuerySchema} from '../list.ts';

export const adminSlotSchema = slotSchema.extend({
  branchName: z.string(),
  timeZone: z.string(),
  followsBranch: z.boolean().describe("Its capacity is the branch's"),
  isExtra: z.boolean().describe("Added by an operator, and offered whatever the branch's hours"),
});
export type AdminSlot = z.infer<typeof adminSlotSchema>;

export const slotBodySchema = slotSchema.omit({id: true}).extend({
  booked: z.literal(0, 'A new slot has booked 0; only orders and holds raise it').optional(),
});
export type SlotBody = z.infer<typeof slotBodySchema>;

export const slotPatchSchema = slotSchema
  .pick({branchId: true, start: true, end: true})
  .extend({
    capacity: slotSchema.shape.capacity.nullable().describe("Null goes back to the branch's"),
  })
  .partial()
  .describe("branchId, start and end must equal the slot's own");
export type SlotPatch = z.infer<typeof slotPatchSchema>;

export const adminSlotsQuerySchema = adminListQuerySchema.extend({
  branchId: idField.optional(),
  date: dateField.optional().describe("On the branch's calendar; without it, what is still ahead"),
});
export type AdminSlotsQuery = z.infer<typeof adminSlotsQuerySchema>;
