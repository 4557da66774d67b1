import {barcodeKey, findableWords, splitWords, wordForms} from '@patli/domain';
import type {ProductRecord} from '@patli/domain/api';
import {LRUCache} from 'lru-cache';

/**
 * A product's tsvector holds its words, and marked lexemes that say more about it. A GIN index
 * keeps no weights or positions, so the marks are what lets it return the best matches first.
 */
export const MARK = {
  anywhere: '',
  startsName: '^',
  inTitle: '+',
  wholeName: '=',
  barcode: '#',
  brand: '@',
  tag: '%',
  category: '/',
  priceBand: '$',
} as const;

/** One product in sixteen has it. For a common word, those alone fill the first pages. */
export const SAMPLE_LEXEME = '~';

export const LAST_PRICE_BAND = 55;

/** Bands are 13% wide, from MXN 10 to about MXN 10,000. */
const priceBand = (priceCents: number): number =>
  Math.max(0, Math.min(Math.floor(8 * Math.log(priceCents / 1000)), LAST_PRICE_BAND));

/** Brands, presentations and tags repeat across thousands of rows of an import. */
const remembered = (split: (text: string) => string[]): ((text: string) => string[]) => {
  const cache = new LRUCache<string, string[]>({max: 4000, memoMethod: split});
  return text => cache.memo(text);
};
const wordsIn = remembered(splitWords);
const findableIn = remembered(findableWords);

export const phraseLexeme = (kind: 'wholeName' | 'brand' | 'tag', text: string): string =>
  MARK[kind] + wordsIn(text).join('_');

const wordsOf = (texts: (string | null)[]): string[] => {
  const words = new Set<string>();
  for (const text of texts) for (const word of findableIn(text ?? '')) words.add(word);
  return [...words];
};

const titleOf = (product: ProductRecord): (string | null)[] => [
  product.name,
  product.brand,
  product.activeIngredient,
];

export const productWords = (product: ProductRecord): string[] =>
  wordsOf([
    ...titleOf(product),
    product.presentation,
    product.strength,
    product.form,
    ...product.tags,
  ]);

export const productLexemes = (product: ProductRecord): string[] => [
  ...productWords(product),
  ...wordsOf(titleOf(product)).map(word => MARK.inTitle + word),
  ...wordsIn(product.name)
    .slice(0, 1)
    .map(word => MARK.startsName + word),
  ...product.barcode.map(code => MARK.barcode + barcodeKey(code)),
  ...product.tags.map(tag => phraseLexeme('tag', tag)),
  phraseLexeme('wholeName', product.name),
  phraseLexeme('brand', product.brand),
  MARK.category + product.category,
  MARK.priceBand + priceBand(product.priceCents),
  ...(product.id.endsWith('0') ? [SAMPLE_LEXEME] : []),
];

/** Equal for products with the same active ingredient, strength and form; null if one is unknown. */
export const formulaOf = ({activeIngredient, strength, form}: ProductRecord): string | null =>
  activeIngredient && strength && form
    ? [activeIngredient, strength, form]
        .map(text =>
          wordsIn(text)
            .map(word => wordForms(word).sort()[0])
            .join(' '),
        )
        .join('|')
    : null;
