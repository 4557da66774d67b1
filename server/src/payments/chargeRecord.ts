import type {OrderStatus} from '@patli/domain';
import type {Adapters} from '../adapters.ts';
import {type Queryable, statement} from '../database/database.service.ts';
import {ApiError} from '../http/index.ts';
import type {CardProcessor} from './cardProcessor.ts';

/** A charge as the processor is told of it. */
type ChargeBasics = {chargeId: string; orderId: string; amountCents: number};

type ChargeIn = {
  processing: ChargeBasics & {cardToken: string; orderStatus: OrderStatus; createdAt: Date};
  refunding: ChargeBasics & {reference: string};
};

const FIND = statement(`
  SELECT c.id AS "chargeId", o.id AS "orderId", o.total_cents AS "amountCents", c.reference,
    c.card_token AS "cardToken", o.status AS "orderStatus", c.created_at AS "createdAt"
  FROM charges c JOIN orders o ON o.id = c.order_id
  WHERE c.id = $1 AND c.state = $2`);

/** Undefined once the charge has left that state. */
export const findChargeIn = async <State extends keyof ChargeIn>(
  db: Queryable,
  state: State,
  id: string,
): Promise<ChargeIn[State] | undefined> => (await db.query(FIND, [id, state]))[0];

export const processorOf = ({cardProcessor}: Adapters): CardProcessor => {
  if (!cardProcessor) throw new ApiError('card_unavailable');
  return cardProcessor;
};
