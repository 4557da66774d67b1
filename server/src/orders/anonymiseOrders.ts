import {CANCEL_REASONS, OPEN_STATUSES} from '@patli/domain';
import {In} from 'typeorm';
import {statement, type Transaction} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import {OrderEntity} from './order.entity.ts';

// A tracking number leads to an address, and a reason in an operator's words may name someone.
const STRIP = statement(`
  UPDATE orders SET user_id = NULL, address_snapshot = NULL, tracking = NULL, idempotency_key = '',
    request_hash = '', cancel_reason = CASE WHEN cancel_reason = ANY ($2) THEN cancel_reason END
  WHERE user_id = $1`);

/** The orders' part in deleting an account: past ones stay with no trace of whose they were. */
export const anonymiseOrders = async (tx: Transaction, userId: string): Promise<void> => {
  if (await tx.manager.existsBy(OrderEntity, {userId, status: In(OPEN_STATUSES)})) {
    throw new ApiError('open_orders');
  }
  await tx.query(STRIP, [userId, CANCEL_REASONS]);
};
