import {formatFolio} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import {type Queryable, type Statement, statement} from '../database/database.service.ts';
import {found} from '../http/index.ts';
import type {ChargeEntity} from '../payments/charge.entity.ts';

type Derived = 'lines' | 'paymentRef' | 'paymentState' | 'refund' | 'isLate' | 'collectCents';

/** All that the server knows of an order. Customers and operators each get a view of it. */
export type OrderRecord = Omit<AdminOrder, Derived> & {
  lines: (Omit<AdminOrder['lines'][number], 'thumbnailUrl'> & {imageUrls: string[]})[];
  /** The one charge that was not refused. */
  charge: Pick<ChargeEntity, 'id' | 'state' | 'reference' | 'refundFailures'> | null;
  hasPushToken: boolean;
};

export type OrderRow = {serial: number; record: Omit<OrderRecord, 'folio'>};

/** An `OrderRow` for each order `o`. A statement that inserts an order names its own sources. */
export const orderRowsSql = ({
  orders = 'orders',
  lines = 'order_lines',
  steps = 'order_steps',
}: Partial<Record<'orders' | 'lines' | 'steps', string>> = {}): string => `
  SELECT o.serial, (SELECT to_json(record) FROM (
    SELECT o.id, o.status, o.user_id AS "userId", o.address_snapshot AS "addressSnapshot",
      b.id AS "branchId", b.name AS "branchName", b.time_zone AS "timeZone", o.mode,
      o.slot_id AS "slotId", o.promised_at AS "promisedAt", o.tracking,
      o.subtotal_cents AS "subtotalCents", o.discount_cents AS "discountCents",
      o.reward_discount_cents AS "rewardDiscountCents", o.shipping_cents AS "shippingCents",
      o.total_cents AS "totalCents", o.coupon_code AS "couponCode",
      o.payment_method AS "paymentMethod", o.change_for_cents AS "changeForCents",
      o.pay_by AS "payBy", o.cancel_reason AS "cancelReason", o.created_at AS "createdAt",
      o.updated_at AS "updatedAt",
      (SELECT json_build_object('start', starts_at, 'end', ends_at) FROM slots
        WHERE id = o.slot_id) AS slot,
      (SELECT json_build_object('name', name, 'email', email, 'phone', phone) FROM users
        WHERE id = o.user_id) AS customer,
      (SELECT json_build_object('id', id, 'state', state, 'reference', reference,
          'refundFailures', refund_failures)
        FROM charges WHERE order_id = o.id AND state <> 'refused') AS charge,
      (SELECT true FROM push_tokens WHERE user_id = o.user_id LIMIT 1) IS TRUE AS "hasPushToken",
      ARRAY(SELECT to_json(line) FROM (
        SELECT l.order_id AS "orderId", l.product_id AS "productId", l.name, l.presentation,
          l.qty, l.free_qty AS "freeQty",
          l.unit_price_cents AS "unitPriceCents", l.list_price_cents AS "listPriceCents",
          l.requires_prescription AS "requiresPrescription", p.sku, p.category,
          p.image_urls AS "imageUrls"
        FROM ${lines} l JOIN products p ON p.id = l.product_id
        WHERE l.order_id = o.id ORDER BY l.position) line) AS lines,
      ARRAY(SELECT to_json(entry) FROM (
        SELECT status, at, actor, operator_email AS "operatorEmail"
        FROM ${steps} WHERE order_id = o.id ORDER BY step) entry) AS history
    FROM branches b WHERE b.id = o.branch_id) record) AS record
  FROM ${orders} o`;

const ONE = statement<OrderRow>(`${orderRowsSql()} WHERE o.id = $1`);
const MANY = statement<OrderRow>(
  `${orderRowsSql()} WHERE o.id = ANY ($1) ORDER BY array_position($1, o.id)`,
);

export const queryOrders = async (
  db: Queryable,
  rows: Statement<OrderRow>,
  values: unknown[],
): Promise<OrderRecord[]> =>
  (await db.query(rows, values)).map(({serial, record}) =>
    Object.assign(record, {folio: formatFolio(serial)}),
  );

export const readOrders = (db: Queryable, ids: string[]): Promise<OrderRecord[]> =>
  queryOrders(db, MANY, [ids]);

/** With an `ownerId`, someone else's order is as missing as one that does not exist. */
export type OrderRef = {id: string; ownerId?: string};

export const readOrder = async (db: Queryable, {id, ownerId}: OrderRef): Promise<OrderRecord> => {
  const [order] = await queryOrders(db, ONE, [id]);
  return found(ownerId === undefined || order?.userId === ownerId ? order : null);
};
