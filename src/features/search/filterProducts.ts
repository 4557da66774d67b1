import {
  barcodeKey,
  findableWords,
  priceProduct,
  queryWords,
  resolveWord,
  type Shopper,
} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import {liveOffer} from '../catalogue/offerPeriod';
import type {CatalogueFilter} from './catalogueFilter';

// Nothing is corrected: a word that these few products lack may well be another medicine's name.
const hasWords = (product: Product, words: readonly string[]): boolean => {
  const {name, brand, activeIngredient, strength, form, presentation, tags} = product;
  const text = [name, brand, activeIngredient, strength, form, presentation, ...tags].join(' ');
  const known = findableWords(text).map(word => ({word, uses: 1}));
  return words.length > 0 && words.every(word => resolveWord(word, known)?.word === word);
};

const matcherFor = (query: string): ((product: Product) => boolean) => {
  const key = barcodeKey(query);
  const words = queryWords(query);
  return product =>
    key ? product.barcode.some(code => barcodeKey(code) === key) : hasWords(product, words);
};

/** Searches the products that the phone holds, for when the server cannot be asked. */
export const filterProducts = (
  products: readonly Product[],
  {q, category, brand, tag, onOffer, sort = 'relevance'}: CatalogueFilter,
  shopper: Shopper,
): Product[] => {
  const narrowed = products.filter(
    product =>
      product.active &&
      (!category || product.category === category) &&
      (!brand || product.brand === brand) &&
      (!tag || product.tags.includes(tag)) &&
      (!onOffer || liveOffer(product, shopper.now)),
  );
  const found = q ? narrowed.filter(matcherFor(q)) : narrowed;
  if (sort === 'relevance') return found;
  const direction = sort === 'price_asc' ? 1 : -1;
  const price = (product: Product): number => priceProduct(product, shopper).unitPriceCents;
  return found.sort((a, b) => direction * (price(a) - price(b)));
};
