import {splitWords, wordForms} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import {capitalise} from '../localisation/useFormat';

type ProductText = Pick<
  Product,
  'name' | 'activeIngredient' | 'strength' | 'form' | 'presentation'
>;

/** Its no-break space prevents a line from starting with the dot. */
export const DETAIL_SEPARATOR = '\u00A0· ';

/** A longer `activeIngredient` lists several substances, and would fill a card. */
const MAX_INGREDIENT_LENGTH = 24;

const containsPhrase = (text: string, phrase: string): boolean => {
  const words = new Set(splitWords(text).flatMap(wordForms));
  return splitWords(phrase).every(word => words.has(word));
};

/**
 * Returns `presentation`, preceded by whichever of `activeIngredient`, `strength` and `form` the
 * visible text omits. A truncated `name` does not count as showing `strength` or `form`.
 */
export const formatProductDetail = (
  {name, activeIngredient, strength, form, presentation}: ProductText,
  {isNameTruncated = false} = {},
): string => {
  const visibleTexts = isNameTruncated ? [presentation] : [name, presentation];
  const isOmitted = (value: string | null, texts: string[]): boolean =>
    Boolean(value && !texts.some(text => containsPhrase(text, value)));
  const isIngredientShort = (activeIngredient?.length ?? 0) <= MAX_INGREDIENT_LENGTH;
  const parts = [
    isIngredientShort && isOmitted(activeIngredient, [name]) && activeIngredient,
    isOmitted(strength, visibleTexts) && strength,
    isOmitted(form, visibleTexts) && form,
    presentation,
  ];
  return parts.flatMap(part => (part ? capitalise(part) : [])).join(DETAIL_SEPARATOR);
};

/** Keeps "500 mg" and "FPS 50" on one line each. */
export const bindUnits = (text: string): string =>
  text
    .replace(/(\d) (?=(mg|mcg|ml|g|ui)(\s|[,/]|$))/gi, '$1\u00A0')
    .replace(/\bFPS (?=\d)/g, 'FPS\u00A0');
