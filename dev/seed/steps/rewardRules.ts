import {z} from 'zod';
import {ProductEntity} from '../../../server/src/catalogue/product.entity.ts';
import {RewardRuleEntity} from '../../../server/src/offers/rewardRule.entity.ts';
import {readTable} from '../readTable.ts';
import type {Shop} from '../shop.ts';

const ruleRow = z.object({sku: z.string(), buyQty: z.coerce.number(), freeQty: z.coerce.number()});

export const seedRewardRules = async ({tables, send}: Shop): Promise<void> => {
  for (const {sku, ...terms} of readTable('rewards', ruleRow)) {
    const {id: productId} = await tables.findOneByOrFail(ProductEntity, {sku});
    if (await tables.existsBy(RewardRuleEntity, {productId})) continue;
    await send('POST', '/admin/reward-rules', {productId, ...terms});
  }
};
