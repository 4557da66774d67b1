import {z} from 'zod';
import {idField, instantField} from './fields.ts';
import {productSchema, rewardTermsSchema} from './products.ts';

const rewardSchema = rewardTermsSchema.extend({
  productId: idField,
  unitsCounted: z.int(),
  freeAvailable: z.int(),
  active: z.boolean().describe('False when the rule has ended and only earned units remain'),
  product: productSchema,
});
export type Reward = z.infer<typeof rewardSchema>;

export const membershipSchema = z.object({
  memberSince: instantField.nullable(),
  rewards: z.array(rewardSchema),
});
export type Membership = z.infer<typeof membershipSchema>;
