import fc from 'fast-check';
import {expect, test} from 'vitest';
import {NOW, offer, product} from '../../test/pricingFixtures.ts';
import {nextOfferChange, priceProduct, savingPercent} from './offers.ts';

test.each([
  ['2027-01-04T05:59:59Z', 10_000],
  ['2027-01-04T06:00:00Z', 9_000],
  ['2027-01-11T05:59:59Z', 9_000],
  ['2027-01-11T06:00:00Z', 10_000],
])('with an offer for 4 to 10 January, the price at %s is %i', (instant, cents) => {
  const item = product(10_000, {offers: [offer(9_000)]});
  expect(priceProduct(item, {now: Date.parse(instant), isMember: false}).unitPriceCents).toBe(
    cents,
  );
});

test('a member price is shown to everyone and charged to members', () => {
  const club = offer(8_000, {membersOnly: true});
  const item = product(10_000, {offers: [offer(9_500), club, offer(9_000)]});
  expect(priceProduct(item, {now: NOW, isMember: false})).toMatchObject({
    unitPriceCents: 9_000,
    memberOffer: club,
  });
  expect(priceProduct(item, {now: NOW, isMember: true})).toEqual({
    unitPriceCents: 8_000,
    offer: club,
    memberOffer: null,
  });
});

test('an offer never raises a price', () => {
  const item = product(8_000, {offers: [offer(9_000), offer(8_000)]});
  expect(priceProduct(item, {now: NOW, isMember: true})).toMatchObject({
    unitPriceCents: 8_000,
    offer: null,
  });
});

test('the next change is the nearest start or end ahead', () => {
  const end = Date.parse('2027-01-11T06:00:00Z');
  expect(nextOfferChange([offer(1)], NOW)).toBe(end);
  expect(nextOfferChange([offer(1)], end)).toBeNull();
});

test('the percentage is the largest whole one that does not overstate the saving', () => {
  const cents = fc.integer({min: 1, max: 5_000_000});
  fc.assert(
    fc.property(cents, cents, (paid, saved) => {
      const percent = savingPercent(paid + saved, paid);
      expect(percent * (paid + saved)).toBeLessThanOrEqual(saved * 100);
      expect((percent + 1) * (paid + saved)).toBeGreaterThan(saved * 100);
    }),
  );
});
