import type {SearchQuery} from '@patli/domain/api';
import type {ListingContext} from '../catalogue/listing.ts';
import {isOnOfferSql} from '../offers/offerSql.ts';
import {SAMPLE_LEXEME} from './lexemes.ts';
import type {Probe, TextMatch} from './textMatch.ts';

/** Matches are read, counted and put in order this many at a time. */
export const batchSizeOf = ({onOffer}: SearchQuery): number => (onOffer ? 40 : 200);

/** `seek` and `keep` are SQL expressions. OFFSET 0 keeps the planner to the text index. */
export const matchesSql = ({seek, keep}: Probe): string => `
  SELECT p.id, p.price_cents, p.sort_name
  FROM (SELECT * FROM products WHERE search @@ ${seek} OFFSET 0) p
  WHERE p.active AND p.search @@ ${keep}`;

const sampleFirst = ({seek, keep}: Probe): Probe[] => [
  {seek: `${seek}&${SAMPLE_LEXEME}`, keep},
  {seek, keep: `${keep}&!${SAMPLE_LEXEME}`},
];

/** The matches with their `tier`. A tier is read only when the ones before it leave room. */
export const tieredMatchesSql = (
  {bind, now}: ListingContext,
  {onOffer}: SearchQuery,
  match: TextMatch,
): string => {
  const probes =
    match.isBroad && !match.seeksPrefix ? match.tiers.flatMap(sampleFirst) : match.tiers;
  const column = (part: keyof Probe): string =>
    bind(
      probes.map(probe => probe[part]),
      'tsquery[]',
    );
  return `
    SELECT p.*, (probe.at - 1) / ${bind(probes.length / match.tiers.length, 'int')} AS tier
    FROM unnest(${column('seek')}, ${column('keep')}) WITH ORDINALITY probe (seek, keep, at),
      LATERAL (${matchesSql({seek: 'probe.seek', keep: 'probe.keep'})}) p
    WHERE ${onOffer ? isOnOfferSql(now) : 'true'}`;
};
