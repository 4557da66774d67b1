import fc from 'fast-check';
import {expect, it} from 'vitest';
import {formatFolio, parseFolio} from './folio.ts';

it('reads back every folio that it writes', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 900_000_000}), serial => {
      expect(parseFolio(formatFolio(serial))).toBe(serial);
    }),
  );
});

it.each(['P-10042', 'p10042', ' P – 10 042', '#10042', 'Pedido P-10042', 'folio: 10,042'])(
  'reads %j',
  text => expect(parseFolio(text)).toBe(42),
);

it.each(['', '42', 'Q-10042', '55 1234 5678'])('finds no folio in %j', text =>
  expect(parseFolio(text)).toBeNull(),
);
