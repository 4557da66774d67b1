import type {KnownWord, SearchTerm} from '@patli/domain';
import {MARK, phraseLexeme} from './lexemes.ts';

/** A word that starts more catalogue words than this is searched as a prefix, not as their list. */
export const MAX_COMPLETIONS = 24;

/** How many completions of a word are read from the vocabulary. */
export const COMPLETION_FETCH_LIMIT = 2 * MAX_COMPLETIONS;

const NARROW = 1000;
const BROAD = 3500;

/** Two tsqueries: `seek` goes to the index, and `keep` is tested on the rows that it returns. */
export type Probe = {seek: string; keep: string};

export type TextMatch = Probe & {
  /** The matches again, split into groups from the most relevant to the least. */
  tiers: Probe[];
  /** Some word is known to be in so few products that reading them all is cheap. */
  isNarrow: boolean;
  /** Every word is one that thousands of products may have. */
  isBroad: boolean;
  /** The index reads every entry under a prefix, however narrow the rest of the query is. */
  seeksPrefix: boolean;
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

const usesOf = ({whole, longer}: SearchTerm): number =>
  [...whole, ...longer].reduce((sum, {uses}) => sum + uses, 0);

const isNarrowTerm = (term: SearchTerm): boolean =>
  term.whole.length + term.longer.length < COMPLETION_FETCH_LIMIT && usesOf(term) <= NARROW;

/** Beside a word this many times rarer, a word is cheaper to test on rows than to look up. */
const TOO_COMMON = 40;

/** Above this many candidate rows, looking up a prefix is cheaper than testing them in each tier. */
const MAX_ROWS_PER_TIER = 200;

/** Products that have all these lexemes. */
export const matchLexemes = (lexemes: string[]): TextMatch => {
  const query = lexemes.map(quoted).join('&');
  const probe = {seek: query, keep: query};
  return {...probe, tiers: [probe], isNarrow: false, isBroad: false, seeksPrefix: false};
};

/** Products that have all the `terms` of `query`, and all the `required` lexemes. */
export const matchTerms = (query: string, terms: SearchTerm[], required: string[]): TextMatch => {
  const closed = terms.filter(term => !isOpenEnded(term));
  const rarest = Math.min(...closed.map(usesOf));
  const seeksPrefix = rarest > BROAD && closed.length < terms.length;
  const isSought = (read: Reading, term: SearchTerm, mark: string): boolean => {
    const isMarked = mark !== MARK.anywhere;
    const isPrefix = read === asWordStart && isOpenEnded(term);
    if (isPrefix) return seeksPrefix || (isMarked && rarest > MAX_ROWS_PER_TIER);
    return isMarked || usesOf(term) <= rarest * TOO_COMMON;
  };

  const probe = (read: Reading, firstMark: string): Probe => {
    const marked = terms.map(
      (term, index) => [term, index === 0 ? firstMark : MARK.anywhere] as const,
    );
    const allOf = (parts: typeof marked): string =>
      [...parts.map(part => read(...part)), ...required.map(quoted)].join('&');
    return {seek: allOf(marked.filter(part => isSought(read, ...part))), keep: allOf(marked)};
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
  const tiers = ranked.map(({seek, keep}, index) => ({
    seek,
    keep: [keep, ...ranked.slice(0, index).map(earlier => `!(${earlier.keep})`)].join('&'),
  }));
  return {
    tiers,
    isNarrow: terms.some(isNarrowTerm),
    isBroad: rarest > BROAD,
    seeksPrefix,
    ...everything,
  };
};
