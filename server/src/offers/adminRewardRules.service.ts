import {Injectable} from '@nestjs/common';
import type {
  AdminRewardRule,
  AdminRewardRuleQuery,
  Page,
  RewardRuleInput,
  RewardRulePatch,
} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {namedProduct, productLabel, whereProductIdMatches} from '../catalogue/productReferences.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {Database} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {convertCompletedCounts} from '../membership/rewardLedger.ts';
import {RewardRuleEntity} from './rewardRule.entity.ts';

const subject = 'reward-rules';

const LIST: AdminListOptions = {
  sortable: {
    productName: 'product.sortName',
    buyQty: 'rule.buyQty',
    freeQty: 'rule.freeQty',
    active: 'rule.active',
  },
  defaultSort: ['productName', 'asc'],
  relations: ['product'],
};

const toItem = ({product, ...rule}: RewardRuleEntity): AdminRewardRule => ({
  ...rule,
  ...productLabel(product),
});

@Injectable()
export class AdminRewardRulesService {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
  ) {}

  list(query: AdminRewardRuleQuery): Promise<Page<AdminRewardRule>> {
    const {productId, active} = query;
    const builder = this.database.manager.createQueryBuilder(RewardRuleEntity, 'rule');
    if (productId) builder.andWhere({productId});
    if (active !== undefined) builder.andWhere({active});
    whereProductIdMatches(builder, query.q);
    return adminList(builder, query, LIST, toItem);
  }

  async get(id: string): Promise<AdminRewardRule> {
    const [rule] = await this.database.manager.find(RewardRuleEntity, {
      where: {id},
      relations: {product: true},
    });
    return toItem(found(rule));
  }

  create(operator: Caller, input: RewardRuleInput): Promise<AdminRewardRule> {
    return this.database.transaction(async tx => {
      const product = await namedProduct(tx, input.productId);
      const rule = await tx.manager.save(tx.manager.create(RewardRuleEntity, input));
      await this.audit.record(tx, operator, {subject, subjectId: rule.id, after: rule});
      return toItem({...rule, product});
    });
  }

  async update(operator: Caller, id: string, patch: RewardRulePatch): Promise<AdminRewardRule> {
    await this.database.transaction(async tx => {
      const before = found(
        await tx.manager.findOne(RewardRuleEntity, {
          where: {id},
          lock: {mode: 'for_no_key_update'},
        }),
      );
      const after = {...before, ...patch};
      if (after.productId !== before.productId) {
        throw new ApiError({
          status: 422,
          code: 'rule_product_fixed',
          field: 'productId',
          message: "Members' progress belongs to this product. End the rule and make another",
        });
      }
      await tx.manager.save(RewardRuleEntity, after);
      if (after.active) await convertCompletedCounts(tx, after);
      await this.audit.record(tx, operator, {subject, subjectId: id, before, after});
    });
    return this.get(id);
  }
}
