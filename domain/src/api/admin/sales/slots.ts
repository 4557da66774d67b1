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

export const slotBodySchema = slotSchema
  .omit({id: true, booked: true})
  .refine(({start, end}) => Date.parse(start) < Date.parse(end), {
    path: ['end'],
    error: 'A slot must end after it starts',
  });
export type SlotBody = z.infer<typeof slotBodySchema>;

export const slotPatchSchema = z.object({
  capacity: slotSchema.shape.capacity.nullable().describe("Null goes back to the branch's"),
});
export type SlotPatch = z.infer<typeof slotPatchSchema>;

export const adminSlotsQuerySchema = adminListQuerySchema.extend({
  branchId: idField.optional(),
  date: dateField.optional().describe("On the branch's calendar; without it, what is still ahead"),
});
export type AdminSlotsQuery = z.infer<typeof adminSlotsQuerySchema>;
