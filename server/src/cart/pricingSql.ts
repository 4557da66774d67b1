import {type CouponTerms, isCouponPublished, priceCart} from '@patli/domain';
import type {Quote, QuoteBody, Zone} from '@patli/domain/api';
import {
  createViewer,
  type ProductJson,
  productJsonSql,
  toProduct,
} from '../catalogue/productSql.ts';
import {couponOrdersSql} from '../coupons/couponSql.ts';
import {zoneJsonSql, zoneSql} from '../places/zoneSql.ts';
import {toIso} from '../toIso.ts';

type PricingRequest = {cart: Omit<QuoteBody, 'postcode'>; userId: string | null; now: number};

export type PricingFacts = {
  zone: Zone | null;
  isMember: boolean;
  products: ProductJson[];
  freeUnits: Quote['freeUnits'];
  coupon: CouponTerms | null;
  couponId: string | null;
};

/**
 * One row of `PricingFacts`, for the SQL expression `postcode`. It takes `pricingValues` as $1 to
 * $4. Products with earned units come along, so that the cart can offer them.
 */
export const pricingSql = (postcode: string): string => `
  SELECT ${zoneJsonSql('zone')} AS zone,
    EXISTS (SELECT FROM users WHERE id = $2 AND member_since IS NOT NULL) AS "isMember",
    (
      SELECT coalesce(
        json_agg(${productJsonSql({product: 'p', now: '$1', branchId: 'zone.branch_id'})}), '[]')
      FROM products p WHERE p.id = ANY ($3::uuid[] || earned.product_ids)
    ) AS products,
    coalesce(earned.units, '{}') AS "freeUnits",
    c.id AS "couponId",
    CASE WHEN c.id IS NOT NULL THEN json_build_object(
      'type', c.type, 'value', c.value, 'minSubtotalCents', c.min_subtotal_cents,
      'validFrom', c.valid_from, 'validTo', c.valid_to, 'active', c.active,
      'usesLeft', CASE WHEN $2::uuid IS NOT NULL THEN greatest(0,
        c.max_uses_per_user - (SELECT count(*) ${couponOrdersSql('c.id')} AND user_id = $2)) END
    ) END AS coupon
  FROM ${zoneSql(postcode)} zone
  CROSS JOIN (
    SELECT array_agg(product_id) AS product_ids,
      json_object_agg(product_id, free_available) AS units
    FROM reward_progress WHERE user_id = $2 AND free_available > 0
  ) earned
  LEFT JOIN coupons c ON c.code = $4`;

export const pricingValues = ({now, userId, cart}: PricingRequest): unknown[] => [
  toIso(now),
  userId,
  cart.lines.map(line => line.productId),
  cart.couponCode ?? '',
];

const getPublishedTerms = (terms: CouponTerms | null, now: number): CouponTerms | null =>
  terms && isCouponPublished(terms, now)
    ? {...terms, validFrom: toIso(terms.validFrom), validTo: toIso(terms.validTo)}
    : null;

export const toQuote = (facts: PricingFacts, {cart, now}: PricingRequest): Quote => {
  const {zone, isMember, freeUnits} = facts;
  const {lines, couponCode, useRewards} = cart;
  const viewer = createViewer(now, facts, zone?.postcode);
  const inputs = {
    products: facts.products.map(product => toProduct(product, viewer)),
    coupon: couponCode ? {code: couponCode, terms: getPublishedTerms(facts.coupon, now)} : null,
    freeUnits,
    isMember,
    zoneType: zone?.zoneType ?? null,
  };
  const pricedCart = priceCart({lines, useRewards, now, ...inputs});
  return {serverTime: viewer.serverTime, ...pricedCart, ...inputs};
};
