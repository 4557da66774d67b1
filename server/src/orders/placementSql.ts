import type {AddressSnapshot} from '@patli/domain/api';
import {type PricingFacts, pricingSql} from '../cart/pricingSql.ts';
import {statement, type Transaction} from '../database/database.service.ts';
import type {OrderEntity} from './order.entity.ts';
import type {OrderLineEntity} from './orderLine.entity.ts';
import {type OrderRecord, type OrderRow, orderRowsSql, queryOrders} from './orderRecord.ts';

type PlacementFacts = PricingFacts & {
  address: AddressSnapshot | null;
  /** The order that this key has already placed. */
  earlier: {id: string; requestHash: string} | null;
};

/** Takes `pricingValues`, then the address's id and the idempotency key. */
export const PLACEMENT_FACTS = statement<PlacementFacts>(`
  WITH address AS (
    SELECT label, street, ext_no AS "extNo", int_no AS "intNo", neighbourhood, postcode, city, state,
      a.phone, "references", lat, lng, users.name AS recipient
    FROM addresses a JOIN users ON users.id = a.user_id
    WHERE a.id = $5 AND a.user_id = $2
  )
  SELECT pricing.*, (SELECT to_json(address) FROM address) AS address,
    (
      SELECT json_build_object('id', id, 'requestHash', request_hash) FROM orders
      WHERE idempotency_key = $6 AND user_id = $2
    ) AS earlier
  FROM (${pricingSql('SELECT postcode FROM address')}) pricing`);

type Generated = 'id' | 'serial' | 'deliveredAt' | 'tracking' | 'cancelReason' | 'updatedAt';
type NewLine = Pick<
  OrderLineEntity,
  'productId' | 'qty' | 'freeQty' | 'unitPriceCents' | 'listPriceCents'
>;

const INSERT = statement<OrderRow>(`
  WITH new_order AS (
    INSERT INTO orders (user_id, idempotency_key, request_hash, status, address_snapshot, branch_id,
      mode, slot_id, subtotal_cents, discount_cents, reward_discount_cents, shipping_cents,
      total_cents, coupon_id, coupon_code, payment_method, change_for_cents, pay_by, promised_at,
      created_at, updated_at)
    SELECT *, "createdAt" FROM json_to_record($1) AS fields ("userId" uuid, "idempotencyKey" text,
      "requestHash" text, status text, "addressSnapshot" jsonb, "branchId" uuid, mode text,
      "slotId" uuid, "subtotalCents" bigint, "discountCents" bigint, "rewardDiscountCents" bigint,
      "shippingCents" bigint, "totalCents" bigint, "couponId" uuid, "couponCode" text,
      "paymentMethod" text, "changeForCents" int, "payBy" timestamptz, "promisedAt" timestamptz,
      "createdAt" timestamptz)
    RETURNING *
  ), new_lines AS (
    INSERT INTO order_lines (order_id, product_id, qty, free_qty, unit_price_cents,
      list_price_cents, position, name, presentation, requires_prescription)
    SELECT new_order.id, line.*, product.*
    FROM new_order,
      ROWS FROM (json_to_recordset($2) AS ("productId" uuid, qty int, "freeQty" int,
        "unitPriceCents" int, "listPriceCents" int)) WITH ORDINALITY line,
      LATERAL (
        SELECT name, presentation, requires_prescription FROM products
        WHERE id = line."productId" LIMIT 1) product
    RETURNING *
  ), first_step AS (
    INSERT INTO order_steps (order_id, step, status, at, actor)
    SELECT id, 1, status, created_at, 'customer' FROM new_order
    RETURNING *
  ), out_of_cart AS (
    DELETE FROM cart_lines WHERE user_id = (SELECT user_id FROM new_order)
      AND product_id IN (SELECT product_id FROM new_lines)
  ), hold_ended AS (
    DELETE FROM slot_holds WHERE user_id = (SELECT user_id FROM new_order)
  )
  ${orderRowsSql({orders: 'new_order', lines: 'new_lines', steps: 'first_step'})}`);

/** Writes an order, and takes its lines out of the cart and its customer's hold off the slot. */
export const insertOrder = async (
  tx: Transaction,
  order: Omit<OrderEntity, Generated>,
  lines: NewLine[],
): Promise<OrderRecord> =>
  (await queryOrders(tx, INSERT, [JSON.stringify(order), JSON.stringify(lines)]))[0]!;
