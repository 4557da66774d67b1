import type {SearchQuery} from '@patli/domain/api';
import {discountedSql, unitPriceSql} from '../offers/offerSql.ts';
import {capPast, directionOf, inCategorySql, type Listing, type ListingContext} from './listing.ts';

const COUNT_STEP = 1000;

type Shelf = Pick<SearchQuery, 'category' | 'sort'>;

export const discountedByPriceSql = (
  context: ListingContext,
  {category, sort}: Shelf,
  {scope, offerScope} = {scope: 'true', offerScope: 'true'},
): string =>
  discountedSql(context, {
    scope: `p.active AND ${scope}`,
    offerScope: `${inCategorySql(context, 'o', category)} AND ${offerScope}`,
    key: 'o.offer_price_cents',
    direction: directionOf(sort),
  });

/** The first `limit` products by what the shopper pays: two indexes, merged as they are read. */
const byPriceSql = (context: ListingContext, {category, sort}: Shelf, limit: number): string => {
  const direction = directionOf(sort);
  return `(${discountedByPriceSql(context, {category, sort})} LIMIT ${limit})
    UNION ALL (
      SELECT p.id, p.price_cents FROM products p
      WHERE p.active AND ${inCategorySql(context, 'p', category)}
        AND ${unitPriceSql(context)} >= p.price_cents
      ORDER BY p.price_cents ${direction}, p.id ${direction} LIMIT ${limit})
    ORDER BY key ${direction}, id ${direction} LIMIT ${limit}`;
};

/** Everything on sale, or one category of it, by name or by price. */
export const browseListing = (context: ListingContext, shelf: Shelf): Listing => {
  const cap = capPast(context.reach, COUNT_STEP);
  const byName = `SELECT p.id FROM products p
    WHERE p.active AND ${inCategorySql(context, 'p', shelf.category)} ORDER BY p.sort_name, p.id`;
  return {
    ordered:
      shelf.sort === 'relevance'
        ? `${byName} LIMIT ${context.reach}`
        : byPriceSql(context, shelf, context.reach),
    counted: `${byName} LIMIT ${cap + 1}`,
    cap,
  };
};

/** Other products with the same active ingredient, strength and form, cheapest first. */
export const equivalentsListing = (context: ListingContext, productId: string): Listing => {
  const id = context.bind(productId, 'uuid');
  return {
    shared: [
      `alike AS (
        SELECT p.id, ${unitPriceSql(context)} AS price FROM products p
        WHERE p.active AND p.formula = (SELECT formula FROM products WHERE id = ${id})
          AND p.id <> ${id})`,
    ],
    ordered: `SELECT id FROM alike ORDER BY price, id LIMIT ${context.reach}`,
    counted: 'SELECT FROM alike',
    cap: capPast(context.reach, COUNT_STEP),
  };
};
