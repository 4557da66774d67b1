import {type OrderStatus, type PaymentMethod, SHOP_TIME_ZONE} from '@patli/domain';
import {LOW_STOCK_QTY, type Today} from '@patli/domain/api';
import {statement} from '../database/database.service.ts';
import {IS_OPEN_SQL, IS_SALE_SQL, isLateSql} from '../orders/statusSql.ts';
import {STUCK_REFUNDS_SQL} from '../payments/stuckRefunds.ts';

// In every statement $1 is a branch's id, or null for the whole shop.
const IN_BRANCH = '($1::uuid IS NULL OR branch_id = $1)';

// A product that is out everywhere takes a row for each branch, and must not hide the others.
const LOW_STOCK_ROWS = 150;

export type SalesGroup = Pick<Today, 'orders' | 'salesCents' | 'cancelled'> & {
  hour: number;
  paymentMethod: PaymentMethod;
};

export const SALES = statement<SalesGroup>(`
  SELECT extract(hour FROM created_at AT TIME ZONE '${SHOP_TIME_ZONE}')::int AS hour,
    payment_method AS "paymentMethod",
    count(*) FILTER (WHERE ${IS_SALE_SQL}) AS orders,
    coalesce(sum(total_cents) FILTER (WHERE ${IS_SALE_SQL}), 0)::bigint AS "salesCents",
    count(*) FILTER (WHERE status = 'cancelled') AS cancelled
  FROM orders o WHERE ${IN_BRANCH} AND created_at >= $2 AND created_at < $3
  GROUP BY 1, 2`);

export const DELIVERIES = statement<Pick<Today, 'delivered' | 'onTimeShare'>>(`
  SELECT count(*) AS delivered, avg((delivered_at <= promised_at)::int)::float8 AS "onTimeShare"
  FROM orders WHERE ${IN_BRANCH} AND delivered_at >= $2 AND delivered_at < $3`);

export const OPEN_ORDERS = statement<{status: OrderStatus; orders: number; late: number}>(`
  SELECT status, count(*) AS orders, count(*) FILTER (WHERE ${isLateSql('$2')}) AS late
  FROM orders o WHERE ${IN_BRANCH} AND ${IS_OPEN_SQL} GROUP BY status`);

export const STUCK_REFUNDS = statement<Pick<Today, 'stuckRefunds'>>(`
  SELECT count(*) AS "stuckRefunds" FROM orders WHERE ${IN_BRANCH} AND id IN (${STUCK_REFUNDS_SQL})`);

export const LOW_STOCK = statement<Today['lowStock'][number]>(`
  SELECT * FROM (
    SELECT p.id AS "productId", p.sku, p.name, b.id AS "branchId", b.name AS "branchName",
      greatest(low_qty, 0) AS "availableQty"
    FROM stock JOIN products p ON p.id = product_id JOIN branches b ON b.id = branch_id
    WHERE ${IN_BRANCH} AND p.active AND b.active AND low_qty <= ${LOW_STOCK_QTY}
    ORDER BY low_qty, product_id, branch_id LIMIT ${LOW_STOCK_ROWS}
  ) lowest
  ORDER BY "availableQty", name, "branchName"`);
