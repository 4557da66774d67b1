import type {Direction, ShopperSql} from '../catalogue/listing.ts';

const isLiveSql = (offer: string, now: string): string =>
  `${offer}.live_from <= ${now} AND ${offer}.live_until > ${now}`;

/**
 * What a shopper pays for the `products` row named `p`. It only orders and filters: the prices in
 * replies come from `priceProduct`, and a test holds the two together.
 */
export const unitPriceSql = ({now, isMember}: ShopperSql): string => `least(p.price_cents, (
  SELECT min(usable.offer_price_cents) FROM offers usable
  WHERE usable.product_id = p.id AND ${isLiveSql('usable', now)}
    AND (NOT usable.members_only OR ${isMember})
  GROUP BY usable.product_id))`;

/** Member prices are shown to everyone, so they put a product on offer for everyone. */
export const isOnOfferSql = (now: string): string =>
  `${unitPriceSql({now, isMember: 'true'})} < p.price_cents`;

/** The product of the offer `o`. `products` is read only by a query that uses `search`. */
const OFFERED_PRODUCT_SQL = `(
  SELECT o.product_id AS id, o.list_price_cents AS price_cents, o.product_active AS active,
    o.requires_prescription, (SELECT search FROM products WHERE id = o.product_id) AS search)`;

type OfferWalk = {scope: string; offerScope: string; key: string; direction: Direction};

/**
 * A query of (id, key) over the offers (`o`) that set this shopper's prices, in an index's order.
 * The product (`p`) is tested in a subquery, or the planner would expect few rows and sort them all.
 */
export const discountedSql = (
  shopper: ShopperSql,
  {scope, offerScope, key, direction}: OfferWalk,
): string => `
  SELECT DISTINCT ON (${key}, o.product_id) o.product_id AS id, ${key} AS key FROM offers o
  WHERE ${isLiveSql('o', shopper.now)} AND ${offerScope} AND (
    SELECT ${scope} AND o.offer_price_cents < p.price_cents
      AND o.offer_price_cents = ${unitPriceSql(shopper)}
    FROM ${OFFERED_PRODUCT_SQL} p)
  ORDER BY ${key} ${direction}, o.product_id ${direction}`;
