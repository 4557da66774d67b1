import {splitWords, wordForms} from '@patli/domain';
import type {Product} from '@patli/domain/api';

type Described = Pick<Product, 'name' | 'strength' | 'form' | 'presentation'>;

const LONGEST_WHOLE_NAME = 48;
const SHORTENED_LINES = 3;

const mentions = (text: string, fact: string): boolean => {
  const words = new Set(splitWords(text).flatMap(wordForms));
  return splitWords(fact).every(word => words.has(word));
};

/**
 * How a list names a product. Only a very long name is shortened, and `detail`, which is always
 * shown whole, carries the strength and form wherever the name may not show them.
 */
export const describeProduct = ({
  name,
  strength,
  form,
  presentation,
}: Described): {nameLines: number | undefined; detail: string} => {
  const isWhole = name.length <= LONGEST_WHOLE_NAME;
  const shown = isWhole ? [name, presentation] : [presentation];
  const unsaid = [strength, form].filter(fact => fact && !shown.some(text => mentions(text, fact)));
  return {
    nameLines: isWhole ? undefined : SHORTENED_LINES,
    detail: [...unsaid, presentation].filter(Boolean).join(' · '),
  };
};
