import type {KnownWord, SearchTerm} from '@patli/domain';
import {MARK, phraseLexeme} from './lexemes.ts';

/** A word that starts more catalogue words than this is searched as a prefix, not as their list. */
export const MAX_COMPLETIONS = 24;

/** Two tsqueries: `seek` goes to the index, and `keep` is tested on the rows that it returns. */
export type Probe = {seek: string; keep: string};

export type TextMatch = Probe & {
  /** The matches again, split into groups from the most relevant to the least. */
  tiers: Probe[];
  /** Roughly the most products that can match. */
  estimate: number;
};

// Lexemes hold only a mark, letters, digits, dots and underscores.
const quoted = (lexeme: string): string => `'${lexeme}'`;
const anyOf = (queries: string[]): string => `(${queries.join('|')})`;
const listed = (mark: string, words: KnownWord[]): string[] =>
  words.map(({word}) => quoted(mark + word));

const isOpenEnded = (term: SearchTerm): boolean => term.longer.length > MAX_COMPLETIONS;

type Reading = (term: SearchTerm, mark: string) => string;
const asWholeWord: Reading = (term, mark) => anyOf(listed(mark, term.whole));
const asWordStart: Reading = (term, mark) =>
  anyOf([
    ...listed(mark, term.whole),
    ...(isOpenEnded(term) ? [`${quoted(mark + term.word)}:*`] : listed(mark, term.longer)),
  ]);

const usesOf = (term: SearchTerm): number =>
  isOpenEnded(term)
    ? Infinity
    : [...term.whole, ...term.longer].reduce((sum, {uses}) => sum + uses, 0);

/** Products that have all these lexemes. */
export const matchLexemes = (lexemes: string[], estimate: number): TextMatch => {
  const query = lexemes.map(quoted).join('&');
  const probe = {seek: query, keep: query};
  return {...probe, tiers: [probe], estimate};
};

/** Products that have all the `terms` of `query`, and all the `required` lexemes. */
export const matchTerms = (query: string, terms: SearchTerm[], required: string[]): TextMatch => {
  // The index reads every entry under a prefix, so it is spared those that other words make needless.
  const isSought = (term: SearchTerm, at: number): boolean => at === 0 || !isOpenEnded(term);
  const probe = (read: Reading, firstMark: string): Probe => {
    const parts = terms.map((term, at) => read(term, at === 0 ? firstMark : MARK.anywhere));
    const sought = parts.filter((_, at) => read === asWholeWord || isSought(terms[at]!, at));
    const allOf = (queries: string[]): string => [...queries, ...required.map(quoted)].join('&');
    return {seek: allOf(sought), keep: allOf(parts)};
  };

  const readings = [
    ...(terms.every(term => term.whole.length > 0) ? [asWholeWord] : []),
    ...(terms.some(term => term.longer.length > 0) ? [asWordStart] : []),
  ];
  const everything = probe(asWordStart, MARK.anywhere);
  const wholeName = quoted(phraseLexeme('wholeName', query));
  const ranked = [
    {seek: wholeName, keep: `${wholeName}&${everything.keep}`},
    ...readings.flatMap(read => [probe(read, MARK.startsName), probe(read, MARK.inTitle)]),
    ...readings.map(read => probe(read, MARK.anywhere)),
  ];
  const tiers = ranked.map(({seek, keep}, at) => ({
    seek,
    keep: [keep, ...ranked.slice(0, at).map(earlier => `!(${earlier.keep})`)].join('&'),
  }));
  return {...everything, tiers, estimate: Math.min(...terms.map(usesOf))};
};
