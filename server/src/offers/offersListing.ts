import type {OffersQuery} from '@patli/domain/api';
import {
  capPast,
  directionOf,
  inCategorySql,
  type Listing,
  type ListingContext,
} from '../catalogue/listing.ts';
import {discountedSql, unitPriceSql} from './offerSql.ts';

const COUNT_STEP = 100;
const SHARE_PAID = 'o.offer_price_cents::float8 / o.list_price_cents';

/** The first `count` products on offer. `scope` filters the product `p`, `offerScope` the offer `o`. */
export const onOfferSql = (
  context: ListingContext,
  {category, sort, membersOnly, advertisable}: Omit<OffersQuery, 'page'>,
  count: number,
  {scope, offerScope} = {scope: 'true', offerScope: 'true'},
): string => {
  const {bind, now, isMember} = context;
  // Given the number, the planner expects to need most live offers, and prices and sorts them all.
  const limit = `LIMIT ${bind(count, 'int')}`;
  const direction = directionOf(sort);
  const bySaving = sort === 'saving';
  const walk = {
    scope: `p.active AND ${scope} ${advertisable ? 'AND NOT p.requires_prescription' : ''}`,
    offerScope: `${inCategorySql(context, 'o', category)} AND ${offerScope}`,
    key: bySaving ? SHARE_PAID : 'o.offer_price_cents',
    direction,
  };
  const publicPrice = unitPriceSql({now, isMember: 'false'});
  const memberOffers = (condition: string, key: string): string =>
    discountedSql(
      {now, isMember: 'true'},
      {
        scope: `${walk.scope} AND ${condition}`,
        offerScope: `${walk.offerScope} AND o.members_only`,
        key,
        direction,
      },
    );

  // Where only members save, others pay the list price: they sort at that price, or last by saving.
  const forMembersAlone = memberOffers(
    `${publicPrice} = p.price_cents`,
    bySaving ? SHARE_PAID : 'o.list_price_cents',
  );
  const listed = membersOnly
    ? memberOffers(`${publicPrice} > o.offer_price_cents`, walk.key)
    : `(${discountedSql(context, walk)} ${limit})
      UNION ALL (SELECT * FROM (${forMembersAlone} ${limit}) teasers WHERE NOT ${isMember}
        ORDER BY key ${direction}, id ${direction})
      ${bySaving ? '' : `ORDER BY key ${direction}, id ${direction}`}`;

  return `${listed} ${limit}`;
};

export const offersListing = (
  context: ListingContext,
  query: Omit<OffersQuery, 'page'>,
): Listing => {
  const {now, reach} = context;
  const cap = capPast(reach, COUNT_STEP);
  return {
    shared: [`listed AS (${onOfferSql(context, query, cap + 1)})`],
    ordered: 'SELECT id FROM listed',
    counted: 'SELECT FROM listed',
    cap,
    nextChangeAt: `least((SELECT min(live_from) FROM offers WHERE live_from > ${now}),
      (SELECT min(live_until) FROM offers WHERE live_until > ${now}))`,
  };
};
