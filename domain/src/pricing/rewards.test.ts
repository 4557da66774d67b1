import fc from 'fast-check';
import {expect, test} from 'vitest';
import {creditReward} from './rewards.ts';

const rule = {buyQty: 4, freeQty: 1};

test.each([
  [1, 1],
  [9, 3],
])('at 3 of 4, %i more units earn %i free', (units, freeAvailable) => {
  expect(creditReward({unitsCounted: 3, freeAvailable: 0}, rule, units)).toEqual({
    unitsCounted: 0,
    freeAvailable,
  });
});

test('buying in several orders earns the same as buying in one', () => {
  const start = {unitsCounted: 0, freeAvailable: 0};
  fc.assert(
    fc.property(fc.array(fc.nat(20)), orders => {
      const total = orders.reduce((sum, units) => sum + units, 0);
      expect(orders.reduce((balance, units) => creditReward(balance, rule, units), start)).toEqual(
        creditReward(start, rule, total),
      );
    }),
  );
});
