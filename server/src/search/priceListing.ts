import {MAX_PRICE_CENTS} from '@patli/domain';
import type {SearchQuery} from '@patli/domain/api';
import {capPast, directionOf, type Listing, type ListingContext} from '../catalogue/listing.ts';
import {byPriceSql, discountedByPriceSql} from '../catalogue/shelfListings.ts';
import {onOfferSql} from '../offers/offersListing.ts';
import {unitPriceSql} from '../offers/offerSql.ts';
import {LAST_PRICE_BAND, MARK} from './lexemes.ts';
import {batchSizeOf, matchesSql, tieredMatchesSql} from './matchSql.ts';
import type {TextMatch} from './textMatch.ts';

/** Products to try along the price index for each one wanted, before turning to the text index. */
const triesFor = ({isBroad, seeksPrefix}: TextMatch): number =>
  seeksPrefix ? 150 : isBroad ? 15 : 0;

const eitherSql = (condition: string, whenTrue: string, otherwise: string): string =>
  `SELECT id FROM (${whenTrue}) chosen WHERE ${condition}
  UNION ALL SELECT id FROM (${otherwise}) chosen WHERE NOT ${condition}`;

/** The matches in order of list price, read one price band at a time. */
const byListPriceSql = ({bind}: ListingContext, query: SearchQuery, match: TextMatch): string => {
  const direction = directionOf(query.sort);
  const seek = bind(match.seek, 'tsquery');
  const sorted = (sought: string): string =>
    `${matchesSql({seek: sought, keep: bind(match.keep, 'tsquery')})}
    ORDER BY p.price_cents ${direction}, p.id ${direction}`;
  if (match.seeksPrefix) return sorted(seek);
  const bands = direction === 'ASC' ? `0, ${LAST_PRICE_BAND}` : `${LAST_PRICE_BAND}, 0, -1`;
  return `SELECT p.* FROM generate_series(${bands}) band,
    LATERAL (${sorted(`(${seek} && ('${MARK.priceBand}' || band)::tsquery)`)}) p`;
};

/**
 * Matches by what the shopper pays. PostgreSQL runs only the first of three ways that applies: a
 * few matches are simply sorted; very common ones are met along the price index; and the rest are
 * read by price band, then merged with the offers that undercut them.
 */
export const priceListing = (
  context: ListingContext,
  query: SearchQuery,
  match: TextMatch,
): Listing => {
  const {bind, reach} = context;
  const direction = directionOf(query.sort);
  const cap = capPast(reach, batchSizeOf(query));
  const inOrder = `ORDER BY key ${direction}, id ${direction} LIMIT ${reach}`;
  const matches = tieredMatchesSql(context, query, {...match, tiers: [match]});
  const sorted = (source: string): string =>
    `SELECT id, ${unitPriceSql(context)} AS key FROM ${source} p ${inOrder}`;
  const isFew = `(SELECT count(*) FROM hits) <= ${cap}`;

  const listing = (shared: string[], many: string): Listing => ({
    shared: [`hits AS (${matches} LIMIT ${cap + 1})`, ...shared],
    ordered: eitherSql(isFew, sorted('hits'), many),
    counted: 'SELECT FROM hits',
    cap,
  });

  if (query.onOffer && !match.isBroad) return listing([], sorted(`(${matches})`));
  const scope = `p.search @@ ${bind(match.keep, 'tsquery')}`;
  if (query.onOffer) {
    const sort = direction === 'ASC' ? 'price_asc' : 'price_desc';
    return listing([], onOfferSql(context, {category: query.category, sort}, reach, scope));
  }

  const lastPrice = `(SELECT key FROM unreduced OFFSET ${reach - 1})`;
  const undercuts =
    direction === 'ASC'
      ? `<= coalesce(${lastPrice}, ${MAX_PRICE_CENTS})`
      : `>= coalesce(${lastPrice}, 0)`;
  const reduced = discountedByPriceSql(context, query, {
    scope,
    offerScope: `o.offer_price_cents ${undercuts}`,
  });
  return listing(
    [
      `met AS (
        SELECT id FROM (${byPriceSql(context, query, reach * triesFor(match))}) walk
        WHERE (SELECT ${scope} FROM products p WHERE p.id = walk.id) LIMIT ${reach})`,
      `unreduced AS (
        SELECT id, price_cents AS key FROM (${byListPriceSql(context, query, match)} OFFSET 0) p
        WHERE ${unitPriceSql(context)} >= p.price_cents LIMIT ${reach})`,
    ],
    eitherSql(
      `(SELECT count(*) FROM met) = ${reach}`,
      'SELECT id FROM met',
      `SELECT * FROM unreduced UNION ALL (${reduced} LIMIT ${reach}) ${inOrder}`,
    ),
  );
};
