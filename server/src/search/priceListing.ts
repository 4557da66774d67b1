import {MAX_PRICE_CENTS} from '@patli/domain';
import type {SearchQuery} from '@patli/domain/api';
import {capPast, directionOf, type Listing, type ListingContext} from '../catalogue/listing.ts';
import {discountedByPriceSql} from '../catalogue/shelfListings.ts';
import {onOfferSql} from '../offers/offersListing.ts';
import {unitPriceSql} from '../offers/offerSql.ts';
import {buildListPriceOrderSql} from './listPriceOrderSql.ts';
import {batchSizeOf, tieredMatchesSql} from './matchSql.ts';
import type {TextMatch} from './textMatch.ts';

/**
 * Matches by what the shopper pays. A few matches are simply sorted. Otherwise those without a
 * discount are read in order of list price, and merged with the offers that sort among them.
 */
export const priceListing = (
  context: ListingContext,
  query: SearchQuery,
  match: TextMatch,
): Listing => {
  const {bind, reach} = context;
  const direction = directionOf(query.sort);
  const isAscending = direction === 'ASC';
  const cap = capPast(reach, batchSizeOf(query));
  const orderAndLimit = `ORDER BY key ${direction}, id ${direction} LIMIT ${reach}`;
  const matches = tieredMatchesSql(context, query, {...match, tiers: [match]});
  const sortByUnitPrice = (source: string): string =>
    `SELECT id, ${unitPriceSql(context)} AS key FROM ${source} p ${orderAndLimit}`;

  if (match.isNarrow || (query.onOffer && !match.isBroad)) {
    const ordered = sortByUnitPrice('hits');
    return {shared: [`hits AS (${matches})`], ordered, counted: 'SELECT FROM hits', cap};
  }

  // Common words may still have few matches together. PostgreSQL runs only the branch that applies.
  const hasFewMatches = `(SELECT count(*) FROM hits) <= ${cap}`;
  const createListing = (shared: string[], manyMatchesSql: string): Listing => ({
    shared: [`hits AS (${matches} LIMIT ${cap + 1})`, ...shared],
    ordered: `SELECT id FROM (${sortByUnitPrice('hits')}) few WHERE ${hasFewMatches}
      UNION ALL SELECT id FROM (${manyMatchesSql}) many WHERE NOT ${hasFewMatches}`,
    counted: 'SELECT FROM hits',
    cap,
  });

  const byListPrice = `by_list_price AS MATERIALIZED (${buildListPriceOrderSql(context, query, match)})`;
  const scope = `p.search @@ ${bind(match.keep, 'tsquery')}`;
  // An offer whose list price sorts before the first match's is skipped without reading its product.
  const mayMatch = `o.list_price_cents ${isAscending ? '>=' : '<='}
    (SELECT price_cents FROM by_list_price LIMIT 1)`;
  if (query.onOffer) {
    const shelf = {
      category: query.category,
      sort: isAscending ? 'price_asc' : 'price_desc',
    } as const;
    return createListing(
      [byListPrice],
      onOfferSql(context, shelf, reach, {scope, offerScope: mayMatch}),
    );
  }

  const undiscounted = `undiscounted AS (
    SELECT id, price_cents AS key FROM by_list_price p
    WHERE ${unitPriceSql(context)} >= p.price_cents LIMIT ${reach})`;
  const lastPrice = `(SELECT key FROM undiscounted OFFSET ${reach - 1})`;
  const isWithinReach = isAscending
    ? `o.offer_price_cents <= coalesce(${lastPrice}, ${MAX_PRICE_CENTS})`
    : `o.offer_price_cents >= coalesce(${lastPrice}, 0)`;
  const discounted = discountedByPriceSql(context, query, {
    scope,
    offerScope: `${mayMatch} AND ${isWithinReach}`,
  });
  return createListing(
    [byListPrice, undiscounted],
    `SELECT * FROM undiscounted UNION ALL (${discounted} LIMIT ${reach}) ${orderAndLimit}`,
  );
};
