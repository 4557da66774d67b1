import {MAX_LINE_QTY, priceProduct, type Shopper} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import {productThumbnail} from '../images/imageUrls.ts';
import {toIso} from '../toIso.ts';

/** The columns of a `ProductRecord`, from the `products` row named `p`. */
export const recordColumnsSql = (p: string): string => `
  ${p}.id, ${p}.sku, ${p}.barcode, ${p}.name, ${p}.brand, ${p}.category, ${p}.presentation,
  ${p}.price_cents AS "priceCents", ${p}.image_urls AS "imageUrls",
  ${p}.requires_prescription AS "requiresPrescription", ${p}.active,
  ${p}.active_ingredient AS "activeIngredient", ${p}.strength, ${p}.form,
  ${p}.is_generic AS "isGeneric", ${p}.express_only AS "expressOnly", ${p}.description, ${p}.tags`;

const isoSql = (instant: string): string =>
  `to_char(${instant} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Each is an SQL expression. */
type ProductScope = {
  /** The name of a `products` row. */
  product: string;
  now: string;
  /** Null when no branch is known. */
  branchId: string;
};

/** One JSON value with all that `toProduct` needs. */
export const productJsonSql = ({product, now, branchId}: ProductScope): string => `(
  SELECT to_json(facts) FROM (
    SELECT ${recordColumnsSql(product)},
      ARRAY(
        SELECT to_json(terms) FROM (
          SELECT offer_price_cents AS "offerPriceCents", members_only AS "membersOnly",
            ${isoSql('live_from')} AS "liveFrom", ${isoSql('live_until')} AS "liveUntil"
          FROM offers
          WHERE offers.product_id = ${product}.id AND offers.live_until > (${now})::timestamptz
            AND offers.live_from - interval '24 hours' <= (${now})::timestamptz
        ) terms
      ) AS offers,
      (
        SELECT json_build_object('buyQty', buy_qty, 'freeQty', free_qty) FROM reward_rules
        WHERE reward_rules.product_id = ${product}.id AND reward_rules.active
      ) AS reward,
      (
        SELECT stock.qty - stock.reserved FROM stock
        WHERE stock.product_id = ${product}.id AND stock.branch_id = ${branchId}
      ) AS "availableQty"
  ) facts)`;

export type ProductJson = Omit<Product, 'thumbnailUrl' | 'unitPriceCents' | 'serverTime'>;

export type Viewer = Shopper & {hasPostcode: boolean; serverTime: string};

export const createViewer = (
  now: number,
  caller: {isMember: boolean} | null,
  postcode?: string,
): Viewer => ({
  now,
  isMember: caller?.isMember ?? false,
  hasPostcode: postcode !== undefined,
  serverTime: toIso(now),
});

/** Completes `json`, in place, as the API's `Product`. */
export const toProduct = (json: ProductJson, viewer: Viewer): Product =>
  Object.assign(json, {
    thumbnailUrl: productThumbnail(json.imageUrls),
    unitPriceCents: priceProduct(json, viewer).unitPriceCents,
    availableQty: viewer.hasPostcode
      ? Math.max(0, Math.min(json.availableQty ?? 0, MAX_LINE_QTY))
      : null,
    serverTime: viewer.serverTime,
  });
