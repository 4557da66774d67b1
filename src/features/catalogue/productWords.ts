import {splitWords, wordForms} from '@patli/domain';
import type {Product} from '@patli/domain/api';

type Described = Pick<Product, 'name' | 'strength' | 'form' | 'presentation'>;

const mentions = (text: string, fact: string): boolean => {
  const words = new Set(splitWords(text).flatMap(wordForms));
  return splitWords(fact).every(word => words.has(word));
};

/** The presentation, led by the strength and the form unless the shopper can already read them. */
export const productDetail = (
  {name, strength, form, presentation}: Described,
  isNameWhole: boolean,
): string => {
  const shown = isNameWhole ? [name, presentation] : [presentation];
  const unsaid = [strength, form].filter(fact => fact && !shown.some(text => mentions(text, fact)));
  return [...unsaid, presentation].filter(Boolean).join(' · ');
};

/** Keeps "500 mg" on one line. */
export const bindUnits = (text: string): string =>
  text.replace(/(\d) (?=(mg|mcg|ml|g|ui)(\s|[,/]|$))/gi, '$1\u00A0');
