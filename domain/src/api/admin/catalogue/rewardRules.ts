import {z} from 'zod';
import {idField} from '../../fields.ts';
import {rewardTermsSchema} from '../../products.ts';
import {adminListQuerySchema} from '../list.ts';
import {productLabelShape} from './products.ts';

const ruleFields = rewardTermsSchema.extend({productId: idField, active: z.boolean()});

export const rewardRuleInputSchema = ruleFields.partial({active: true});
export type RewardRuleInput = z.infer<typeof rewardRuleInputSchema>;

export const rewardRulePatchSchema = ruleFields.partial();
export type RewardRulePatch = z.infer<typeof rewardRulePatchSchema>;

export const adminRewardRuleSchema = ruleFields.extend({id: idField, ...productLabelShape});
export type AdminRewardRule = z.infer<typeof adminRewardRuleSchema>;

export const adminRewardRuleQuerySchema = adminListQuerySchema.extend({
  productId: idField.optional(),
  active: z.stringbool().optional(),
});
export type AdminRewardRuleQuery = z.infer<typeof adminRewardRuleQuerySchema>;
