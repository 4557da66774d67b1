import {statement, type Transaction} from '../database/database.service.ts';
import type {OrderRef} from './orderRecord.ts';

// A customer's row guards all that is theirs: orders, charges, coupon uses, rewards, cart and hold.
// Every transaction locks it first, then a slot, and stock last, so none waits in a circle.

const CUSTOMER = statement('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE');

const OWNER = statement(`
  SELECT FROM users WHERE id = (SELECT user_id FROM orders WHERE id = $1) FOR NO KEY UPDATE`);

export const lockCustomer = (tx: Transaction, userId: string): Promise<unknown> =>
  tx.query(CUSTOMER, [userId]);

export const lockOwner = (tx: Transaction, {id, ownerId}: OrderRef): Promise<unknown> =>
  ownerId ? lockCustomer(tx, ownerId) : tx.query(OWNER, [id]);
