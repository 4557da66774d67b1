import {priceCart} from '@patli/domain';
import {quoteSchema} from '@patli/domain/api';
import {describe, expect, it} from 'vitest';
import {addOffer} from '../support/catalogue.ts';
import {line, NATIONAL_POSTCODE, ok, refusal, useShop} from '../support/shop.ts';

const shop = useShop();
const {server: guest} = shop;

const guestQuote = (lines, fields = {}) => ok(guest.post('/cart/quote', {lines, ...fields}));

describe('a quote', () => {
  it('charges guests and non-members the public offer, and members theirs', async () => {
    const {id: productId} = await shop.product();
    await addOffer(guest, {productId, offerPriceCents: 9000});
    await addOffer(guest, {productId, offerPriceCents: 8000, membersOnly: true});
    const lines = [{productId, qty: 1}];
    const [shopper, member] = [await shop.shopper(), await shop.member()];
    const quotes = await Promise.all([
      guestQuote(lines),
      shopper.quote(lines),
      member.quote(lines),
    ]);
    expect(quotes.map(quote => quote.totalCents)).toEqual([9000, 9000, 8000]);
    expect((await member.order(lines)).lines).toMatchObject([
      {unitPriceCents: 8000, listPriceCents: 10_000},
    ]);
  });

  it("ends an offer at Mexico City's midnight", async () => {
    const product = await shop.product();
    await addOffer(guest, {productId: product.id, offerPriceCents: 9000, endsAt: '2027-01-10'});
    shop.clock.set('2027-01-11T05:59:59Z');
    expect((await guestQuote([line(product)])).totalCents).toBe(9000);
    shop.clock.set('2027-01-11T06:00:00Z');
    expect((await guestQuote([line(product)])).totalCents).toBe(10_000);
  });

  it('carries the inputs from which the app gets the same result', async () => {
    const [product, {code}] = [await shop.rewardedProduct(), await shop.coupon()];
    const member = await shop.member(product, {freeAvailable: 1});
    const quote = await member.quote([line(product, 5)], {couponCode: code});
    expect(quote).toEqual(quoteSchema.parse(quote));
    expect(quote).toMatchObject(
      priceCart({...quote, useRewards: true, now: Date.parse(quote.serverTime)}),
    );
    expect(quote.totalCents).toBe(35_000);
  });

  it('promises neither mode nor stock without a postcode', async () => {
    const lines = [line(await shop.product({qty: 0}))];
    expect(await guestQuote(lines)).toMatchObject({
      zoneType: null,
      blockers: [],
      products: [{availableQty: null}],
    });
    expect(await guestQuote(lines, {postcode: '06700'})).toMatchObject({
      zoneType: 'express',
      blockers: [{code: 'out_of_stock'}],
    });
  });

  it('flags a product that is no longer sold, and a national cart under the minimum', async () => {
    const product = await shop.product({active: false, priceCents: 85_000});
    expect(
      (await guestQuote([line(product)], {postcode: NATIONAL_POSTCODE})).blockers,
    ).toMatchObject([
      {code: 'product_unavailable', productId: product.id},
      {message: 'Add MXN 150 more for national shipping'},
    ]);
  });
});

describe('checking a coupon', () => {
  const check = async (code, client = guest) =>
    client.post('/coupons/validate', {code, lines: [line(await shop.product({priceCents: 1999}))]});

  it('takes 25% of 19.99 as 5.00, however the code is typed', async () => {
    await shop.coupon({code: 'CUARTO', value: 25});
    expect(await ok(check(' cuarto '))).toMatchObject({
      discountCents: 500,
      totalCents: 1499,
      coupon: {code: 'CUARTO', terms: {usesLeft: null}},
    });
  });

  it('makes an inactive or future coupon look like an unknown code', async () => {
    const hidden = [
      await shop.coupon({active: false}),
      await shop.coupon({validFrom: '2027-02-01T00:00:00Z'}),
    ];
    for (const code of ['UNKNOWN', ...hidden.map(coupon => coupon.code)]) {
      expect(await check(code)).toMatchObject(
        refusal(422, 'coupon_invalid', {message: 'Invalid code'}),
      );
      expect((await guestQuote([], {couponCode: code})).coupon).toEqual({code, terms: null});
    }
    expect(await check(' ')).toMatchObject(refusal(422, 'coupon_invalid'));
  });

  it('says "Expired" before "Already used", and that before the minimum', async () => {
    const [shopper, {id, code}] = [
      await shop.shopper(),
      await shop.coupon({minSubtotalCents: 5000}),
    ];
    const message = async client => (await check(code, client)).body.message;
    await shopper.order([line(await shop.product())], {couponCode: code});
    expect(await message(guest)).toBe('Minimum MXN 50');
    expect(await message(shopper)).toBe('Already used');
    await ok(shop.operator.patch(`/admin/coupons/${id}`, {validTo: '2027-01-02T00:00:00Z'}));
    expect(await message(shopper)).toBe('Expired');
  });
});

describe('coupons in the back office', () => {
  it('show their uses and what those saved', async () => {
    const [shopper, {code}] = [await shop.shopper(), await shop.coupon({maxUsesPerUser: 3})];
    const order = async () => shopper.order([line(await shop.product())], {couponCode: code});
    await Promise.all([order(), order(), order().then(shopper.cancel)]);
    const query = {q: code.toLowerCase(), active: true, sort: 'code'};
    expect(await ok(shop.operator.get('/admin/coupons', query))).toMatchObject({
      items: [{code, uses: 2, discountedCents: 2000}],
      total: 1,
    });
  });

  it('refuse a code that is taken or malformed, and reversed dates', async () => {
    const {code} = await shop.coupon();
    expect(await shop.tryCoupon({code})).toMatchObject(refusal(409, 'coupon_code_taken'));
    expect(await shop.tryCoupon({code: 'A B'})).toMatchObject(refusal(400, 'invalid_input'));
    expect(await shop.tryCoupon({validTo: '2026-01-01T00:00:00Z'})).toMatchObject(
      refusal(422, 'dates_reversed'),
    );
  });

  it('record who changed what', async () => {
    const {id} = await shop.coupon();
    for (const patch of [{value: 15, active: true}, {}])
      await ok(shop.operator.patch(`/admin/coupons/${id}`, patch));
    const {items} = await ok(shop.operator.get('/admin/audit', {subjectId: id}));
    expect(items).toMatchObject([{operatorEmail: shop.operator.user.email}, {action: 'create'}]);
    expect(items[0].changes).toEqual({value: {from: 10, to: 15}});
  });
});
