import {barcodeKey, findableWords, splitWords, wordForms} from '@patli/domain';
import type {ProductRecord} from '@patli/domain/api';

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
} as const;

export const phraseLexeme = (kind: 'wholeName' | 'brand' | 'tag', text: string): string =>
  MARK[kind] + splitWords(text).join('_');

const wordsOf = (texts: (string | null)[]): string[] => [
  ...new Set(texts.flatMap(text => (text ? findableWords(text) : []))),
];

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
  ...splitWords(product.name)
    .slice(0, 1)
    .map(word => MARK.startsName + word),
  ...product.barcode.map(code => MARK.barcode + barcodeKey(code)),
  ...product.tags.map(tag => phraseLexeme('tag', tag)),
  phraseLexeme('wholeName', product.name),
  phraseLexeme('brand', product.brand),
];

/** Equal for products with the same active ingredient, strength and form; null if one is unknown. */
export const formulaOf = ({activeIngredient, strength, form}: ProductRecord): string | null =>
  activeIngredient && strength && form
    ? [activeIngredient, strength, form]
        .map(text =>
          splitWords(text)
            .map(word => wordForms(word).sort()[0])
            .join(' '),
        )
        .join('|')
    : null;
