import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMoney, MAX_PRICE_CENTS, parsePesos} from './money.ts';

test.each([
  [108_000, 'en', 'MXN 1,080'],
  [8_950, 'en', 'MXN 89.50'],
  [108_000, 'es', '$1,080.00'],
  [5, 'es', '$0.05'],
  [-5_730, 'es', '−$57.30'],
  [123_456_789, 'en', 'MXN 1,234,567.89'],
])('%i cents in %s is %s', (cents, language, text) => {
  expect(formatMoney(cents, language)).toBe(text);
});

test.each([
  ['$1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1 234,5', 123_450],
  ['1234,50 MXN', 123_450],
  ['1,234', 123_400],
  [' $ 500 ', 50_000],
  ['19.99', 1_999],
  ['1.234', null],
  ['0,500', null],
  ['12,34,56', null],
  ['-5', null],
  ['1e3', null],
  ['', null],
])('"%s" reads as %s', (text, cents) => {
  expect(parsePesos(text)).toBe(cents);
});

test('whatever is written reads back as the same amount', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE_CENTS), fc.constantFrom('es', 'en'), (cents, language) => {
      expect(parsePesos(formatMoney(cents, language))).toBe(cents);
    }),
  );
});
