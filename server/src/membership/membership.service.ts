import {Injectable} from '@nestjs/common';
import type {Membership, Reward} from '@patli/domain/api';
import {IsNull} from 'typeorm';
import {UserEntity} from '../accounts/user.entity.ts';
import {
  createViewer,
  type ProductJson,
  productJsonSql,
  toProduct,
} from '../catalogue/productSql.ts';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import type {Caller} from '../http/index.ts';
import {zoneSql} from '../places/zoneSql.ts';
import {toIso} from '../toIso.ts';
import {BALANCE_SQL} from './rewardLedger.ts';
import {RewardProgressEntity} from './rewardProgress.entity.ts';

const MAX_REWARDS = 100;

const MEMBER_SINCE = statement<{since: Date | null}>(
  'SELECT member_since AS since FROM users WHERE id = $1',
);

// Earned units first, then what is under way, then the rest of the programme.
const REWARDS = statement<Omit<Reward, 'product'> & {product: ProductJson}>(`
  WITH zone AS ${zoneSql('SELECT $3::text')}, candidates AS (
    SELECT coalesce(current.id, progress.rule_id) AS id
    FROM reward_progress progress
    LEFT JOIN reward_rules current ON current.product_id = progress.product_id AND current.active
    WHERE progress.user_id = $1
    UNION (
      SELECT rule.id FROM reward_rules rule JOIN products p ON p.id = rule.product_id
      WHERE rule.active AND p.active ORDER BY rule.product_id LIMIT ${MAX_REWARDS})
  )
  SELECT p.id AS "productId", rule.buy_qty AS "buyQty", rule.free_qty AS "freeQty", rule.active,
    ${BALANCE_SQL},
    ${productJsonSql({product: 'p', now: '$2', branchId: '(SELECT branch_id FROM zone)'})} AS product
  FROM candidates JOIN reward_rules rule USING (id)
  JOIN products p ON p.id = rule.product_id
  LEFT JOIN reward_progress progress ON progress.user_id = $1 AND progress.product_id = p.id
  WHERE rule.active AND p.active OR progress.free_available > 0
  ORDER BY "freeAvailable" DESC, "unitsCounted" DESC, p.sort_name, p.id
  LIMIT ${MAX_REWARDS}`);

@Injectable()
export class MembershipService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async read({id}: Caller, postcode?: string): Promise<Membership> {
    const now = this.clock.now();
    const [[user], rewards] = await Promise.all([
      this.database.query(MEMBER_SINCE, [id]),
      this.database.query(REWARDS, [id, toIso(now), postcode]),
    ]);
    const memberSince = user?.since ? toIso(user.since) : null;
    const viewer = createViewer(now, {isMember: memberSince !== null}, postcode);
    return {
      memberSince,
      rewards: rewards.map(reward => ({...reward, product: toProduct(reward.product, viewer)})),
    };
  }

  async join({id}: Caller): Promise<void> {
    const memberSince = new Date(this.clock.now());
    await this.database.manager.update(UserEntity, {id, memberSince: IsNull()}, {memberSince});
  }

  /** Progress is a record of what someone buys, so it goes with the membership. */
  leave({id}: Caller): Promise<void> {
    return this.database.transaction(async ({manager}) => {
      await manager.update(UserEntity, id, {memberSince: null});
      await manager.delete(RewardProgressEntity, {userId: id});
    });
  }
}
