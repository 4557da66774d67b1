import type {MigrationInterface, QueryRunner} from 'typeorm';

const SHOPPING = `
  CREATE TABLE cart_lines (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    product_id uuid REFERENCES products,
    qty int NOT NULL CONSTRAINT cart_lines_qty CHECK (qty BETWEEN 1 AND 20),
    unit_price_cents int NOT NULL,
    position int NOT NULL,
    PRIMARY KEY (user_id, product_id)
  );

  CREATE TABLE coupons (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL CONSTRAINT coupons_code UNIQUE
      CONSTRAINT coupons_code_format CHECK (code ~ '^[A-Z0-9_-]{4,16}$'),
    type text NOT NULL CONSTRAINT coupons_type CHECK (type IN ('percent', 'fixed')),
    value int NOT NULL,
    min_subtotal_cents int NOT NULL DEFAULT 0,
    valid_from timestamptz NOT NULL,
    valid_to timestamptz NOT NULL,
    max_uses_per_user int NOT NULL DEFAULT 1,
    active boolean NOT NULL DEFAULT true,
    CONSTRAINT coupons_amounts
      CHECK (value > 0 AND min_subtotal_cents >= 0 AND max_uses_per_user > 0),
    CONSTRAINT coupons_dates CHECK (valid_from <= valid_to)
  );

  CREATE TABLE reward_progress (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    product_id uuid REFERENCES products,
    rule_id uuid NOT NULL REFERENCES reward_rules,
    units_counted int NOT NULL,
    free_available int NOT NULL,
    PRIMARY KEY (user_id, product_id),
    CONSTRAINT reward_progress_units CHECK (units_counted >= 0 AND free_available >= 0)
  )`;

const SLOTS = `
  CREATE TABLE slots (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    branch_id uuid NOT NULL REFERENCES branches,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    capacity int,
    ordered int NOT NULL DEFAULT 0,
    is_extra boolean NOT NULL DEFAULT false,
    CONSTRAINT slots_window UNIQUE (branch_id, starts_at, ends_at),
    CONSTRAINT slots_length CHECK (starts_at < ends_at),
    CONSTRAINT slots_places CHECK (ordered BETWEEN 0 AND coalesce(capacity, ordered))
  );
  CREATE INDEX slots_by_end ON slots (ends_at);

  CREATE TABLE slot_holds (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    slot_id uuid NOT NULL REFERENCES slots,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX slot_holds_by_slot ON slot_holds (slot_id)`;

const ORDERS = `
  CREATE TABLE orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    serial serial CONSTRAINT orders_serial UNIQUE,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text NOT NULL,
    request_hash text NOT NULL,
    status text NOT NULL CONSTRAINT orders_status CHECK (status IN ('pending', 'confirmed',
      'preparing', 'out_for_delivery', 'delivered', 'cancelled', 'payment_failed')),
    address_snapshot jsonb,
    branch_id uuid NOT NULL REFERENCES branches,
    mode text NOT NULL CONSTRAINT orders_mode CHECK (mode IN ('express', 'scheduled', 'national')),
    slot_id uuid REFERENCES slots,
    subtotal_cents bigint NOT NULL,
    discount_cents bigint NOT NULL,
    reward_discount_cents bigint NOT NULL,
    shipping_cents bigint NOT NULL,
    total_cents bigint NOT NULL,
    coupon_id uuid REFERENCES coupons,
    coupon_code text,
    payment_method text NOT NULL CONSTRAINT orders_payment_method CHECK (payment_method IN
      ('card_online', 'cash_on_delivery', 'card_on_delivery', 'voucher_on_delivery')),
    change_for_cents int,
    pay_by timestamptz,
    promised_at timestamptz,
    delivered_at timestamptz,
    tracking jsonb,
    cancel_reason text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    CONSTRAINT orders_totals CHECK (
      total_cents = subtotal_cents - discount_cents - reward_discount_cents + shipping_cents
      AND least(total_cents, discount_cents, reward_discount_cents, shipping_cents) >= 0),
    CONSTRAINT orders_discount CHECK ((coupon_id IS NOT NULL) = (discount_cents > 0)),
    CONSTRAINT orders_scheduled CHECK ((slot_id IS NOT NULL) = (mode = 'scheduled')),
    CONSTRAINT orders_change CHECK (change_for_cents IS NULL
      OR payment_method = 'cash_on_delivery' AND change_for_cents >= total_cents),
    CONSTRAINT orders_deadline
      CHECK ((pay_by IS NOT NULL) = (status IN ('pending', 'payment_failed'))),
    CONSTRAINT orders_delivered CHECK ((delivered_at IS NOT NULL) = (status = 'delivered')),
    CONSTRAINT orders_owner CHECK (user_id IS NOT NULL OR status IN ('delivered', 'cancelled'))
  );
  CREATE UNIQUE INDEX orders_once_per_key ON orders (idempotency_key, user_id);
  CREATE INDEX orders_by_user ON orders (user_id, serial);
  CREATE INDEX orders_by_status ON orders (status, serial);
  CREATE INDEX orders_by_branch ON orders (branch_id, serial);
  CREATE INDEX orders_by_promise ON orders (promised_at);
  CREATE INDEX orders_open_by_promise ON orders (promised_at)
    WHERE status NOT IN ('delivered', 'cancelled');
  CREATE INDEX orders_by_creation ON orders (created_at);
  CREATE INDEX orders_by_phone ON orders ((address_snapshot ->> 'phone'));
  CREATE INDEX orders_by_delivery ON orders (delivered_at) WHERE delivered_at IS NOT NULL;
  CREATE INDEX orders_by_coupon ON orders (coupon_id, user_id) WHERE coupon_id IS NOT NULL;
  CREATE INDEX orders_by_slot ON orders (slot_id) WHERE slot_id IS NOT NULL;

  CREATE TABLE order_lines (
    order_id uuid REFERENCES orders,
    product_id uuid REFERENCES products,
    position int NOT NULL,
    qty int NOT NULL,
    free_qty int NOT NULL,
    unit_price_cents int NOT NULL,
    list_price_cents int NOT NULL,
    requires_prescription boolean NOT NULL,
    name text NOT NULL,
    presentation text NOT NULL,
    PRIMARY KEY (order_id, product_id),
    CONSTRAINT order_lines_quantities CHECK (qty BETWEEN 1 AND 20 AND free_qty BETWEEN 0 AND qty),
    CONSTRAINT order_lines_prices CHECK (unit_price_cents BETWEEN 1 AND list_price_cents)
  );

  CREATE TABLE order_steps (
    order_id uuid REFERENCES orders,
    step int,
    status text NOT NULL,
    at timestamptz NOT NULL,
    actor text NOT NULL
      CONSTRAINT order_steps_actor CHECK (actor IN ('customer', 'operator', 'system')),
    operator_email text,
    PRIMARY KEY (order_id, step)
  );

  CREATE TABLE charges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    order_id uuid NOT NULL REFERENCES orders,
    idempotency_key text NOT NULL,
    request_hash text NOT NULL,
    state text NOT NULL CONSTRAINT charges_state
      CHECK (state IN ('processing', 'refused', 'captured', 'refunding', 'refunded')),
    card_token text,
    reference text,
    refund_failures int NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    CONSTRAINT charges_once_per_key UNIQUE (order_id, idempotency_key),
    CONSTRAINT charges_token CHECK ((card_token IS NOT NULL) = (state = 'processing')),
    CONSTRAINT charges_reference CHECK ((reference IS NULL) = (state IN ('processing', 'refused')))
  );
  CREATE UNIQUE INDEX charges_one_live ON charges (order_id) WHERE state <> 'refused';
  CREATE INDEX charges_refunding ON charges (refund_failures) WHERE state = 'refunding'`;

// Where Socket.IO's adapter passes on an event that is too large for NOTIFY.
const SOCKET_ATTACHMENTS = `
  CREATE TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
  )`;

export class Sales1799000000003 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const sql of [SHOPPING, SLOTS, ORDERS, SOCKET_ATTACHMENTS]) await runner.query(sql);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE socket_io_attachments, charges, order_steps, order_lines, orders, slot_holds,
        slots, reward_progress, coupons, cart_lines`);
  }
}
