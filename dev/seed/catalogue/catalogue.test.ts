import {CATEGORIES, CONCERN_TAGS, SKIN_TYPE_TAGS} from '@patli/domain';
import {expect, test} from 'vitest';
import {readCatalogue} from './readCatalogue.ts';

const products = readCatalogue().map(({record}) => record);
const inCategory = name => products.filter(({category}) => category === name);

test('every category fills more than a page', () => {
  expect(products.length).toBeGreaterThanOrEqual(300);
  expect(inCategory('dermocosmetic').length).toBeGreaterThanOrEqual(65);
  for (const category of CATEGORIES) expect(inCategory(category).length).toBeGreaterThan(20);
});

test.each(Object.values({...SKIN_TYPE_TAGS, ...CONCERN_TAGS}))(
  '"%s" has a shelf of dermocosmetics',
  tag => {
    const shelf = inCategory('dermocosmetic').filter(({tags}) => tags.includes(tag));
    expect(shelf.length).toBeGreaterThanOrEqual(5);
  },
);

test('a camera can read every barcode but the one that is meant to be typed', () => {
  const barcodes = products.flatMap(({barcode}) => barcode);
  const checksum = code =>
    [...code.padStart(14, '0')].reduce((sum, digit, place) => sum + digit * (place % 2 ? 1 : 3), 0);
  expect(barcodes.filter(code => checksum(code) % 10 !== 0)).toEqual(['7501000000017']);
  expect(new Set(barcodes.map(code => code.length))).toEqual(new Set([8, 12, 13]));
});

test('one name is long enough to try the layouts', () => {
  expect(Math.max(...products.map(({name}) => name.length))).toBe(90);
});
