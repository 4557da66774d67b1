import {randomUUID} from 'node:crypto';
import {orderSchema} from '@patli/domain/api';
import {describe, expect, it} from 'vitest';
import {addBranch, addOffer, addZone, everyDay} from '../support/catalogue.ts';
import {ADDRESS, START_TIME} from '../support/server.ts';
import {CARD, line, NATIONAL_POSTCODE, ok, refusal, useShop} from '../support/shop.ts';

const shop = useShop({cardProcessor: null});

describe('placing an order', () => {
  it('confirms an express cash order with a promise 90 minutes on', async () => {
    const [product, shopper] = [await shop.product(), await shop.shopper()];
    const order = await shopper.order([line(product, 2)], {changeForCents: 50_000});
    expect(order).toEqual(orderSchema.parse(order));
    expect(order).toMatchObject({
      folio: expect.stringMatching(/^P-\d{5}$/),
      status: 'confirmed',
      mode: 'express',
      shippingCents: 0,
      totalCents: 20_000,
      changeForCents: 50_000,
      paymentState: 'on_delivery',
      promisedAt: '2027-01-07T19:30:00.000Z',
      addressSnapshot: {...ADDRESS, recipient: shopper.user.name},
      lines: [{name: product.name, qty: 2, unitPriceCents: 10_000, freeQty: 0}],
      history: [{status: 'confirmed', at: START_TIME}],
    });
    expect(await shopper.read(order)).toEqual(order);
    expect(await shop.stock(product)).toEqual({qty: 100, reserved: 2});
  });

  it('takes only the ordered lines out of the cart', async () => {
    const [ordered, kept, shopper] = [
      await shop.product(),
      await shop.product(),
      await shop.shopper(),
    ];
    await shopper.put('/cart', {lines: [line(ordered), line(kept)]});
    await shopper.order([line(ordered)]);
    expect((await ok(shopper.get('/cart'))).lines).toMatchObject([line(kept)]);
  });

  it('is untouched by later edits of the product or the address', async () => {
    const [product, shopper] = [await shop.product(), await shop.shopper()];
    const order = await shopper.order([line(product)]);
    await ok(shop.operator.patch(`/admin/products/${product.id}`, {name: 'Otro', priceCents: 1}));
    await ok(shopper.delete(`/addresses/${shopper.address.id}`));
    expect(await shopper.read(order)).toEqual(order);
  });

  it('places nothing at a total that the shopper did not see, and returns the new quote', async () => {
    const [product, shopper] = [await shop.product(), await shop.shopper()];
    await addOffer(shop.server, {productId: product.id, offerPriceCents: 9000});
    const draft = await shopper.draft([{...line(product), unitPriceCents: 9000}]);
    shop.clock.set('2027-01-11T06:00:00Z');
    expect(await shopper.send(draft)).toMatchObject(
      refusal(409, 'total_changed', {details: {quote: {totalCents: 10_000}}}),
    );
    expect(await shop.stock(product)).toEqual({qty: 100, reserved: 0});
  });

  it('says how many are left once other orders have reserved the rest', async () => {
    const [product, shopper] = [await shop.product({qty: 5}), await shop.shopper()];
    await shopper.order([line(product, 3)]);
    expect(await shopper.tryOrder([line(product, 3)])).toMatchObject(
      refusal(409, 'not_enough_stock', {
        message: 'Only 2 available',
        details: {productId: product.id, qty: 2, quote: {products: [{availableQty: 2}]}},
      }),
    );
  });

  it('confirms a total of 0 with no charge: 2 × 100, 1 free, fixed coupon 150', async () => {
    const product = await shop.rewardedProduct();
    const member = await shop.member(product, {freeAvailable: 1});
    const {code} = await shop.coupon({type: 'fixed', value: 15_000});
    expect(await member.order([line(product, 2)], {...CARD, couponCode: code})).toMatchObject({
      discountCents: 10_000,
      totalCents: 0,
      status: 'confirmed',
      paymentState: 'no_charge',
    });
  });

  it('does not spend a coupon that gives nothing', async () => {
    const product = await shop.rewardedProduct();
    const member = await shop.member(product, {freeAvailable: 1});
    for (const coupon of [await shop.coupon(), await shop.coupon({minSubtotalCents: 50_000})]) {
      const order = await member.order([line(product)], {couponCode: coupon.code});
      expect(order).toMatchObject({couponCode: null, discountCents: 0});
      expect(await shop.uses(coupon)).toBe(0);
    }
  });

  it('holds the largest cart that can be priced', async () => {
    const products = [await shop.product({priceCents: 1e8}), await shop.product({priceCents: 1e8})];
    const order = await (await shop.shopper()).order(products.map(product => line(product, 20)));
    expect(order.totalCents).toBe(4e9);
  });

  it('keeps "change for" with cash only', async () => {
    const fields = {paymentMethod: 'voucher_on_delivery', changeForCents: 1};
    const order = await (await shop.shopper()).order([line(await shop.product())], fields);
    expect(order).toMatchObject({status: 'confirmed', changeForCents: null});
  });

  it.each([
    [{changeForCents: 9999}, 422, 'change_too_small'],
    [{changeForCents: 0}, 422, 'change_too_small'],
    [CARD, 422, 'card_unavailable'],
    [{mode: 'national'}, 422, 'mode_unavailable'],
    [{mode: 'scheduled'}, 400, 'invalid_input'],
    [{lines: []}, 422, 'cart_empty'],
    [{lines: [line({id: randomUUID()})]}, 422, 'product_unavailable'],
  ])('refuses request %#', async (fields, status, code) => {
    const [product, shopper] = [await shop.product(), await shop.shopper()];
    expect(await shopper.tryOrder([line(product)], fields)).toMatchObject(refusal(status, code));
    expect((await ok(shopper.get('/orders'))).total).toBe(0);
  });

  it("needs an idempotency key and the caller's own address", async () => {
    const [shopper, other] = [await shop.shopper(), await shop.shopper()];
    const draft = await shopper.draft([line(await shop.product())]);
    expect(await shopper.post('/orders', draft)).toMatchObject(
      refusal(400, 'invalid_input', {details: [{field: 'Idempotency-Key'}]}),
    );
    expect(await other.send(draft)).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('delivery modes', () => {
  it('ships nationally from the fulfilment centre at exactly MXN 1,000', async () => {
    const [product, shopper] = [
      await shop.product(),
      await shop.shopper({postcode: NATIONAL_POSTCODE}),
    ];
    expect(await shopper.order([line(product, 10)])).toMatchObject({
      mode: 'national',
      branchId: shop.centre.id,
      promisedAt: '2027-01-15T02:00:00.000Z',
    });
    expect(await shop.stock(product, shop.centre)).toEqual({qty: 100, reserved: 10});
    expect(await shop.stock(product)).toEqual({qty: 100, reserved: 0});
  });

  it('tests the national minimum after the coupon', async () => {
    const shopper = await shop.shopper({postcode: NATIONAL_POSTCODE});
    const [product, {code}] = [await shop.product({priceCents: 105_000}), await shop.coupon()];
    expect(await shopper.tryOrder([line(product)], {couponCode: code})).toMatchObject(
      refusal(422, 'national_minimum', {message: 'Add MXN 55 more for national shipping'}),
    );
  });

  it('keeps express-only products out of national orders', async () => {
    const shopper = await shop.shopper({postcode: NATIONAL_POSTCODE});
    const product = await shop.product({expressOnly: true});
    expect(await shopper.tryOrder([line(product, 10)])).toMatchObject(refusal(422, 'express_only'));
  });

  it("offers ASAP until 30 minutes before closing, on the branch's clock", async () => {
    const fields = {hours: everyDay('08:00', '22:00'), timeZone: 'America/Cancun'};
    await addZone(shop.server, {
      postcode: '77',
      branchId: (await addBranch(shop.server, fields)).id,
    });
    const [product, shopper] = [await shop.product(), await shop.shopper({postcode: '77500'})];
    shop.clock.set('2027-01-07T21:30:00-05:00');
    expect((await shopper.tryOrder([line(product)])).status).toBe(201);
    shop.clock.advance(1);
    expect(await shopper.tryOrder([line(product)])).toMatchObject(refusal(422, 'asap_unavailable'));
  });
});
