import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {coupon, offer, price, product} from '../../test/pricingFixtures.ts';

const messages = cart => cart.blockers.map(blocker => blocker.message);

describe('coupons', () => {
  test('10% of 1,200 is 120', () => {
    expect(price([[product(60_000), 2]], {coupon: coupon('percent', 10)})).toMatchObject({
      discountCents: 12_000,
      totalCents: 108_000,
    });
  });

  test('25% of 19.99 rounds half up to 5.00', () => {
    expect(price([[product(1_999), 1]], {coupon: coupon('percent', 25)})).toMatchObject({
      discountCents: 500,
      totalCents: 1_499,
    });
  });

  const short = {minSubtotalCents: 50_000};
  const used = {...short, usesLeft: 0};
  const expired = {...used, validTo: '2027-01-02T00:00:00Z'};
  test.each([
    ['Invalid code', {code: 'NOPE', terms: null}],
    ['Invalid code', coupon('fixed', 100, {...expired, active: false})],
    ['Invalid code', coupon('fixed', 100, {...used, validFrom: '2027-01-08T00:00:00Z'})],
    ['Expired', coupon('fixed', 100, expired)],
    ['Already used', coupon('fixed', 100, used)],
    ['Minimum MXN 500', coupon('fixed', 100, short)],
  ])('the first reason wins: %s', (message, entered) => {
    expect(price([[product(10_000), 1]], {coupon: entered})).toMatchObject({
      couponError: {message},
      totalCents: 10_000,
      blockers: [],
    });
  });

  test("a guest's uses are not checked", () => {
    const entered = coupon('fixed', 100, {usesLeft: null});
    expect(price([[product(10_000), 1]], {coupon: entered}).discountCents).toBe(100);
  });
});

describe('rewards', () => {
  test('5 × 100 with 1 free costs 400', () => {
    expect(price([[product(10_000), 5]], {freeUnits: {a: 1}})).toMatchObject({
      lines: [{qty: 5, freeQty: 1}],
      subtotalCents: 50_000,
      rewardDiscountCents: 10_000,
      totalCents: 40_000,
    });
  });

  test('a coupon takes no more than the rewards leave', () => {
    const more = {freeUnits: {a: 1}, coupon: coupon('fixed', 15_000)};
    expect(price([[product(10_000), 2]], more)).toMatchObject({
      discountCents: 10_000,
      totalCents: 0,
    });
  });

  test('free units stop at the quantity, and can be saved', () => {
    const pairs = [[product(10_000), 2]];
    expect(price(pairs, {freeUnits: {a: 5}}).lines[0].freeQty).toBe(2);
    expect(price(pairs, {freeUnits: {a: 5}, useRewards: false}).totalCents).toBe(20_000);
  });
});

describe('blockers', () => {
  test.each([
    [85_000, {}, ['Add MXN 150 more for national shipping']],
    [105_000, {coupon: coupon('percent', 10)}, ['Add MXN 55 more for national shipping']],
    [100_000, {freeUnits: {a: 1}}, ['Add MXN 1,000 more for national shipping']],
    [100_000, {}, []],
  ])('a national cart of %i cents', (cents, more, expected) => {
    expect(messages(price([[product(cents), 1]], {zoneType: 'national', ...more}))).toEqual(
      expected,
    );
  });

  test.each([
    [{availableQty: 2}, 'express', ['Only 2 available']],
    [{availableQty: 0}, 'express', ['Out of stock']],
    [{active: false}, 'express', ['No longer sold']],
    [{expressOnly: true}, 'national', ['Only available with express delivery']],
    [{expressOnly: true, availableQty: 3}, 'express', []],
    [{expressOnly: true, availableQty: null}, null, []],
  ])('3 of a product with %j in zone %s', (more, zoneType, expected) => {
    expect(messages(price([[product(50_000, more), 3]], {zoneType}))).toEqual(expected);
  });

  test('an unknown product and an empty cart cannot be ordered', () => {
    expect(messages(price([[product(100), 1]], {products: []}))).toEqual(['No longer sold']);
    expect(messages(price([]))).toEqual(['Your cart is empty']);
  });
});

test('totals are whole cents, never negative, add up and ignore the order of lines', () => {
  const cents = fc.integer({min: 1, max: 2_000_000});
  const line = fc.record({
    list: cents,
    offers: fc.array(fc.tuple(cents, fc.boolean()), {maxLength: 3}),
    qty: fc.integer({min: 1, max: 20}),
    free: fc.nat(25),
  });
  const anyCoupon = fc.oneof(
    fc.constant(null),
    fc.integer({min: 1, max: 150}).map(value => coupon('percent', value)),
    cents.map(value => coupon('fixed', value)),
  );
  fc.assert(
    fc.property(
      fc.array(line, {maxLength: 100}),
      anyCoupon,
      fc.boolean(),
      (rows, entered, isMember) => {
        const pairs = rows.map((row, index) => {
          const offers = row.offers.map(([value, membersOnly]) => offer(value, {membersOnly}));
          return [product(row.list, {id: `p${index}`, offers}), row.qty];
        });
        const freeUnits = Object.fromEntries(rows.map((row, index) => [`p${index}`, row.free]));
        const more = {coupon: entered, isMember, freeUnits};
        const {lines, couponError, blockers, ...totals} = price(pairs, more);

        for (const amount of Object.values(totals)) {
          expect(Number.isSafeInteger(amount) && amount >= 0).toBe(true);
        }
        expect(lines.every(each => each.unitPriceCents <= each.listPriceCents)).toBe(true);
        expect(totals.subtotalCents).toBe(
          lines.reduce((sum, each) => sum + each.qty * each.unitPriceCents, 0),
        );
        expect(totals.totalCents + totals.discountCents + totals.rewardDiscountCents).toBe(
          totals.subtotalCents + totals.shippingCents,
        );
        expect(price(pairs.toReversed(), more)).toMatchObject(totals);
      },
    ),
  );
});
