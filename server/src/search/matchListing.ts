import type {SearchQuery} from '@patli/domain/api';
import {
  capPast,
  directionOf,
  inCategorySql,
  type Listing,
  type ListingContext,
} from '../catalogue/listing.ts';
import {byPriceSql} from '../catalogue/shelfListings.ts';
import {isOnOfferSql, unitPriceSql} from '../offers/offerSql.ts';
import type {Probe, TextMatch} from './textMatch.ts';

/** Matches are read, counted and put in order this many at a time. */
const WINDOW = 200;
const WINDOW_ON_OFFER = 40;

/** With more matches than this, they are sooner met along the price index than all read. */
const BROAD = 3000;

const matchesSql = (context: ListingContext, query: SearchQuery, {seek, keep}: Probe): string => `
  SELECT p.id, p.price_cents, p.sort_name
  FROM (SELECT * FROM products WHERE search @@ ${seek} OFFSET 0) p
  WHERE p.active AND ${inCategorySql(context, 'p', query.category)} AND p.search @@ ${keep}
    AND ${query.onOffer ? isOnOfferSql(context.now) : 'true'}`;

/** Tier by tier, so that a later tier is read only when the earlier ones leave room. */
const byRelevance = (context: ListingContext, query: SearchQuery, {tiers}: TextMatch): Listing => {
  const {bind, reach} = context;
  const window = query.onOffer ? WINDOW_ON_OFFER : WINDOW;
  const cap = capPast(reach, window);
  const seeks = bind(
    tiers.map(tier => tier.seek),
    'tsquery[]',
  );
  const keeps = bind(
    tiers.map(tier => tier.keep),
    'tsquery[]',
  );
  return {
    shared: [
      `hits AS (
        SELECT hit.*, tier.rank, (row_number() OVER () - 1) / ${window} AS batch
        FROM unnest(${seeks}, ${keeps}) WITH ORDINALITY tier (seek, keep, rank),
          LATERAL (${matchesSql(context, query, {seek: 'tier.seek', keep: 'tier.keep'})}) hit
        LIMIT ${cap + 1})`,
    ],
    ordered: `SELECT id FROM hits ORDER BY batch, rank, length(sort_name), sort_name, price_cents, id
      LIMIT ${reach}`,
    counted: 'SELECT FROM hits',
    cap,
  };
};

const byPrice = (context: ListingContext, query: SearchQuery, match: TextMatch): Listing => {
  const {bind, reach} = context;
  const direction = directionOf(query.sort);
  const keep = bind(match.keep, 'tsquery');
  const sorted = `SELECT p.id FROM hits p
    ORDER BY ${unitPriceSql(context)} ${direction}, p.id ${direction} LIMIT ${reach}`;
  const listing = {
    shared: [`hits AS (${matchesSql(context, query, {seek: bind(match.seek, 'tsquery'), keep})})`],
    ordered: sorted,
    counted: 'SELECT FROM hits',
    cap: capPast(reach, query.onOffer ? WINDOW_ON_OFFER : WINDOW),
  };
  if (match.estimate <= BROAD || query.onOffer) return listing;
  const met = `met AS (
    SELECT id FROM (${byPriceSql(context, query, BROAD)}) walk
    WHERE (SELECT search @@ ${keep} FROM products WHERE id = walk.id) LIMIT ${reach})`;
  const metEnough = `(SELECT count(*) FROM met) = ${reach}`;
  return {
    ...listing,
    shared: [...listing.shared, met],
    ordered: `SELECT id FROM met WHERE ${metEnough}
      UNION ALL SELECT id FROM (${sorted}) sorted WHERE NOT ${metEnough}`,
  };
};

export const matchListing = (
  context: ListingContext,
  query: SearchQuery,
  match: TextMatch,
): Listing => (query.sort === 'relevance' ? byRelevance : byPrice)(context, query, match);
