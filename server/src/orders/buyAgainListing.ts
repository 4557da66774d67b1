import type {Listing, ListingContext} from '../catalogue/listing.ts';

const RECENT_ORDERS = 100;
const MAX_PRODUCTS = 1000;

/** What a customer's latest deliveries held and the shop still sells, most recent first. */
export const buyAgainListing = ({bind}: ListingContext, userId: string): Listing => ({
  shared: [
    `bought AS (
      SELECT line.product_id AS id, max(recent.serial) AS latest, count(*) AS times
      FROM (
        SELECT id, serial FROM orders WHERE user_id = ${bind(userId, 'uuid')} AND status = 'delivered'
        ORDER BY serial DESC LIMIT ${RECENT_ORDERS}
      ) recent
      JOIN order_lines line ON line.order_id = recent.id
      GROUP BY 1 HAVING (SELECT active FROM products WHERE products.id = line.product_id))`,
  ],
  ordered: 'SELECT id FROM bought ORDER BY latest DESC, times DESC, id',
  counted: 'SELECT FROM bought',
  cap: MAX_PRODUCTS,
});
