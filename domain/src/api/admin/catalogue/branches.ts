import {z} from 'zod';
import {branchSchema} from '../../places.ts';
import {adminListQuerySchema} from '../list.ts';

export const adminBranchSchema = branchSchema.extend({
  slotCapacity: z.int().min(0).max(10_000).describe('Orders in each one-hour slot'),
  isFulfilmentCentre: z.boolean().describe('Holds the stock for national orders; at most one'),
  active: z.boolean().describe("A closed branch's zones are served as national"),
});
export type AdminBranch = z.infer<typeof adminBranchSchema>;

export const branchPatchSchema = adminBranchSchema.omit({id: true}).partial();
export type BranchPatch = z.infer<typeof branchPatchSchema>;

export const branchInputSchema = branchPatchSchema.required({
  name: true,
  lat: true,
  lng: true,
  hours: true,
  phone: true,
});
export type BranchInput = z.infer<typeof branchInputSchema>;

export const adminBranchQuerySchema = adminListQuerySchema.extend({
  active: z.stringbool().optional(),
});
export type AdminBranchQuery = z.infer<typeof adminBranchQuerySchema>;
