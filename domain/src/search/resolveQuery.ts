import {isOneSlipApart, soundKey} from './spelling.ts';
import {isNumberWord, meaningsOf, splitWords} from './words.ts';

/** A word of the catalogue, and the number of products that have it. */
export type KnownWord = {word: string; uses: number};

export type SearchTerm = {
  typed: string;
  /** What is searched for: `typed`, or its correction. */
  word: string;
  /** Catalogue words that mean `word`. */
  whole: KnownWord[];
  /** Other catalogue words that start with it. */
  longer: KnownWord[];
};

// In a shorter word, one slip gives a different word as often as a misspelt one.
const MIN_SLIP_LENGTH = 4;
const MIN_SOUND_LENGTH = 3;
const MIN_SOUND_START_LENGTH = 5;

const correction = (typed: string, known: readonly KnownWord[]): string | undefined => {
  const sound = soundKey(typed);
  const likeliestFirst = known
    .filter(({word}) => !isNumberWord(word))
    .sort((a, b) => b.uses - a.uses || (a.word < b.word ? -1 : 1))
    .map(({word}) => word);
  const find = (minLength: number, fits: (word: string) => boolean): string | undefined =>
    typed.length >= minLength ? likeliestFirst.find(fits) : undefined;
  return (
    find(MIN_SOUND_LENGTH, word => soundKey(word) === sound) ??
    find(MIN_SLIP_LENGTH, word => isOneSlipApart(typed, word)) ??
    (sound.length >= MIN_SOUND_START_LENGTH
      ? likeliestFirst.find(word => soundKey(word).startsWith(sound))
      : undefined)
  );
};

const termFor = (typed: string, word: string, known: readonly KnownWord[]): SearchTerm | null => {
  const forms = meaningsOf(word);
  const whole = known.filter(entry => forms.includes(entry.word));
  const longer = isNumberWord(word)
    ? []
    : known.filter(entry => entry.word.startsWith(word) && !forms.includes(entry.word));
  return whole.length + longer.length > 0 ? {typed, word, whole, longer} : null;
};

/**
 * What a typed word stands for among the catalogue's words, or null when nothing does. Only a word
 * that finds nothing as typed is corrected, and a number never is.
 */
export const resolveWord = (typed: string, known: readonly KnownWord[]): SearchTerm | null => {
  const asTyped = termFor(typed, typed, known);
  if (asTyped || isNumberWord(typed)) return asTyped;
  const corrected = correction(typed, known);
  return corrected ? termFor(typed, corrected, known) : null;
};

/** The query as it was searched, when a word of it was corrected. */
export const correctedQuery = (query: string, terms: readonly SearchTerm[]): string | undefined =>
  terms.some(term => term.word !== term.typed)
    ? splitWords(query)
        .map(word => terms.find(term => term.typed === word)?.word ?? word)
        .join(' ')
    : undefined;
