import {creditReward, type RewardBalance, type RewardTerms} from '@patli/domain';
import {statement, type Transaction} from '../database/database.service.ts';
import {RewardProgressEntity} from './rewardProgress.entity.ts';

/** The `RewardBalance` of the rows named `progress` and `rule`. A new rule starts a new count. */
export const BALANCE_SQL = `
  CASE WHEN progress.rule_id = rule.id AND rule.active THEN progress.units_counted ELSE 0 END
    AS "unitsCounted",
  coalesce(progress.free_available, 0) AS "freeAvailable"`;

type Earning = RewardBalance &
  RewardTerms & {userId: string; productId: string; ruleId: string; paidUnits: number};

// The lock serializes a delivery with `convertCompletedCounts` for the same rule.
const EARNINGS = statement<Earning>(`
  SELECT o.user_id AS "userId", line.product_id AS "productId", rule.id AS "ruleId",
    rule.buy_qty AS "buyQty", rule.free_qty AS "freeQty", line.qty - line.free_qty AS "paidUnits",
    ${BALANCE_SQL}
  FROM orders o
  JOIN users ON users.id = o.user_id AND users.member_since IS NOT NULL
  JOIN order_lines line ON line.order_id = o.id
  JOIN reward_rules rule ON rule.product_id = line.product_id AND rule.active
  LEFT JOIN reward_progress progress
    ON progress.user_id = o.user_id AND progress.product_id = line.product_id
  WHERE o.id = $1
  FOR SHARE OF rule`);

const SHIFT_FREE_UNITS = statement(`
  UPDATE reward_progress progress SET free_available = free_available + $2 * line.free_qty
  FROM orders o JOIN order_lines line ON line.order_id = o.id AND line.free_qty > 0
  WHERE o.id = $1 AND progress.user_id = o.user_id AND progress.product_id = line.product_id`);

const CONVERT_COMPLETED_COUNTS = statement(`
  UPDATE reward_progress
  SET free_available = free_available + units_counted / $2 * $3, units_counted = units_counted % $2
  WHERE rule_id = $1 AND units_counted >= $2`);

export const spendFreeUnits = (tx: Transaction, orderId: string): Promise<unknown> =>
  tx.query(SHIFT_FREE_UNITS, [orderId, -1]);

export const returnFreeUnits = (tx: Transaction, orderId: string): Promise<unknown> =>
  tx.query(SHIFT_FREE_UNITS, [orderId, 1]);

/** Counts a delivered order's paid units, if its customer is a member. */
export const creditDelivery = async (tx: Transaction, orderId: string): Promise<void> => {
  const progress = (await tx.query(EARNINGS, [orderId])).map(earning => {
    const {userId, productId, ruleId, paidUnits} = earning;
    return {userId, productId, ruleId, ...creditReward(earning, earning, paidUnits)};
  });
  await tx.manager.upsert(RewardProgressEntity, progress, ['userId', 'productId']);
};

/** Turns counts that a lowered `buyQty` has completed into free units. The caller locks the rule. */
export const convertCompletedCounts = (
  tx: Transaction,
  {id, buyQty, freeQty}: RewardTerms & {id: string},
): Promise<unknown> => tx.query(CONVERT_COMPLETED_COUNTS, [id, buyQty, freeQty]);
