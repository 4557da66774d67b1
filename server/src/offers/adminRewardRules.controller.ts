import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminRewardRule,
  type AdminRewardRuleQuery,
  adminRewardRuleQuerySchema,
  adminRewardRuleSchema,
  type RewardRuleInput,
  rewardRuleInputSchema,
  type RewardRulePatch,
  rewardRulePatchSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminRewardRulesService} from './adminRewardRules.service.ts';

@Controller('admin/reward-rules')
export class AdminRewardRulesController {
  constructor(private readonly rewardRules: AdminRewardRulesService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminRewardRuleSchema))
  list(
    @Query({schema: adminRewardRuleQuerySchema}) query: AdminRewardRuleQuery,
  ): Promise<Page<AdminRewardRule>> {
    return this.rewardRules.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminRewardRuleSchema)
  get(@IdParam() id: string): Promise<AdminRewardRule> {
    return this.rewardRules.get(id);
  }

  @Post()
  @Endpoint('operator', adminRewardRuleSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: rewardRuleInputSchema}) input: RewardRuleInput,
  ): Promise<AdminRewardRule> {
    return this.rewardRules.create(operator, input);
  }

  @Patch(':id')
  @Endpoint('operator', adminRewardRuleSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: rewardRulePatchSchema}) patch: RewardRulePatch,
  ): Promise<AdminRewardRule> {
    return this.rewardRules.update(operator, id, patch);
  }
}
