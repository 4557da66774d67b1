import type {SearchQuery} from '@patli/domain/api';
import {capPast, type Listing, type ListingContext} from '../catalogue/listing.ts';
import {batchSizeOf, tieredMatchesSql} from './matchSql.ts';
import type {TextMatch} from './textMatch.ts';

/** Each batch is ordered by itself, so reading further never reorders the pages before. */
export const relevanceListing = (
  context: ListingContext,
  query: SearchQuery,
  match: TextMatch,
): Listing => {
  const batchSize = batchSizeOf(query);
  const cap = capPast(context.reach, batchSize);
  return {
    shared: [
      `hits AS (
        SELECT *, (row_number() OVER () - 1) / ${batchSize} AS batch
        FROM (${tieredMatchesSql(context, query, match)} LIMIT ${cap + 1}) found)`,
    ],
    ordered: `SELECT id FROM hits
      ORDER BY batch, tier, length(sort_name), sort_name, price_cents, id LIMIT ${context.reach}`,
    counted: 'SELECT FROM hits',
    cap,
  };
};
