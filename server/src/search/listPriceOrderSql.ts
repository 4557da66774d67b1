import type {SearchQuery} from '@patli/domain/api';
import {directionOf, inCategorySql, type ListingContext} from '../catalogue/listing.ts';
import {LAST_PRICE_BAND, MARK} from './lexemes.ts';
import {matchesSql} from './matchSql.ts';
import type {TextMatch} from './textMatch.ts';

/** How many rows of the price index are tested for each result of a prefix search. */
const SCANNED_ROWS_PER_RESULT = 150;

/** The matches' `id` and `price_cents` in order of list price, read only as far as is consumed. */
export const buildListPriceOrderSql = (
  context: ListingContext,
  {category, sort}: SearchQuery,
  match: TextMatch,
): string => {
  const direction = directionOf(sort);
  const orderBy = `ORDER BY p.price_cents ${direction}, p.id ${direction}`;
  const seek = context.bind(match.seek, 'tsquery');
  const keep = context.bind(match.keep, 'tsquery');

  if (!match.seeksPrefix) {
    const bands = direction === 'ASC' ? `0, ${LAST_PRICE_BAND}` : `${LAST_PRICE_BAND}, 0, -1`;
    const seekInBand = `(${seek} && ('${MARK.priceBand}' || band)::tsquery)`;
    return `SELECT p.id, p.price_cents FROM generate_series(${bands}) band,
      LATERAL (${matchesSql({seek: seekInBand, keep})} ${orderBy}) p`;
  }

  // The text index would read the whole prefix for each band, so the price index is tried first.
  return `
    WITH scanned AS (
      SELECT id, price_cents FROM (
        SELECT id, price_cents, search @@ ${keep} AS is_match FROM products p
        WHERE p.active AND ${inCategorySql(context, 'p', category)}
        ${orderBy} LIMIT ${context.reach * SCANNED_ROWS_PER_RESULT}
      ) candidates WHERE is_match)
    SELECT id, price_cents FROM scanned
    UNION ALL
    SELECT id, price_cents FROM (${matchesSql({seek, keep})} ${orderBy} OFFSET 0) sorted
    WHERE id NOT IN (SELECT id FROM scanned)`;
};
