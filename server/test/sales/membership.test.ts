import {HOUR_MS} from '@patli/domain';
import {membershipSchema} from '@patli/domain/api';
import {expect, it} from 'vitest';
import {addProducts, addRewardRule} from '../support/catalogue.ts';
import {START_TIME} from '../support/server.ts';
import {atOnce, line, ok, useShop} from '../support/shop.ts';

const shop = useShop();

const deliver = async (shopper, lines, fields?) =>
  shop.advanceTo(await shopper.order(lines, fields), 'delivered');

it('keeps the first date when someone joins twice', async () => {
  const [product, shopper] = [await shop.rewardedProduct(), await shop.shopper()];
  expect((await ok(shopper.get('/membership'))).memberSince).toBeNull();
  await ok(shopper.post('/membership'));
  shop.clock.advance(HOUR_MS);
  const membership = await ok(shopper.post('/membership'));
  expect(membership).toEqual(membershipSchema.parse(membership));
  expect(membership.memberSince).toBe(START_TIME);
  expect(await shopper.reward(product)).toMatchObject({buyQty: 4, freeQty: 1, unitsCounted: 0});
});

it('credits on delivery, once, and offers the free unit in the next cart', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 3});
  const order = await shop.advanceTo(await member.order([line(product)]), 'out_for_delivery');
  expect(await member.reward(product)).toMatchObject({unitsCounted: 3, freeAvailable: 0});
  await atOnce(5, () => shop.move(order, 'delivered'));
  expect(await member.reward(product)).toMatchObject({unitsCounted: 0, freeAvailable: 1});
  expect(await member.quote([])).toMatchObject({
    freeUnits: {[product.id]: 1},
    products: [{id: product.id}],
  });
});

it('turns progress 3 and 9 paid units into 3 free and progress 0', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 3});
  await deliver(member, [line(product, 9)]);
  expect(await member.reward(product)).toMatchObject({unitsCounted: 0, freeAvailable: 3});
});

it('takes 5 from stock and counts 4 for 5 × 100 with 1 free', async () => {
  const product = await shop.rewardedProduct({buyQty: 10});
  const member = await shop.member(product, {freeAvailable: 1});
  expect(await deliver(member, [line(product, 5)])).toMatchObject({
    subtotalCents: 50_000,
    rewardDiscountCents: 10_000,
    totalCents: 40_000,
  });
  expect(await shop.stock(product)).toEqual({qty: 95, reserved: 0});
  expect(await member.reward(product)).toMatchObject({unitsCounted: 4, freeAvailable: 0});
});

it('saves free units for later when asked to', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {freeAvailable: 1});
  expect((await deliver(member, [line(product)], {useRewards: false})).totalCents).toBe(10_000);
  expect(await member.reward(product)).toMatchObject({unitsCounted: 1, freeAvailable: 1});
});

it('erases progress on leaving, and counts nothing until the customer is back', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 2, freeAvailable: 1});
  expect((await ok(member.delete('/membership'))).memberSince).toBeNull();
  await deliver(member, [line(product, 2)]);
  await member.post('/membership');
  await deliver(member, [line(product)]);
  expect(await member.reward(product)).toMatchObject({unitsCounted: 1, freeAvailable: 0});
});

it('keeps earned units when a rule ends, and when another follows it', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 3, freeAvailable: 2});
  await ok(shop.operator.patch(`/admin/reward-rules/${product.rule.id}`, {active: false}));
  expect((await deliver(member, [line(product)])).totalCents).toBe(0);
  expect(await member.reward(product)).toMatchObject({active: false, freeAvailable: 1});
  await addRewardRule(shop.server, {productId: product.id, buyQty: 2});
  expect(await member.reward(product)).toMatchObject({
    active: true,
    buyQty: 2,
    unitsCounted: 0,
    freeAvailable: 1,
  });
});

it('converts a count of 3 into 1 free unit and a count of 1 when buyQty drops to 2', async () => {
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 3});
  await ok(shop.operator.patch(`/admin/reward-rules/${product.rule.id}`, {buyQty: 2}));
  expect(await member.reward(product)).toMatchObject({unitsCounted: 1, freeAvailable: 1});
});

it('credits each unit once when buyQty drops during deliveries', async () => {
  const product = await shop.rewardedProduct({buyQty: 10});
  const members = await atOnce(10, () => shop.member(product, {unitsCounted: 3}));
  const orders = await atOnce(10, async index =>
    shop.advanceTo(await members[index].order([line(product, 2)]), 'out_for_delivery'),
  );
  await atOnce(10, async index => {
    if (index === 3)
      await ok(shop.operator.patch(`/admin/reward-rules/${product.rule.id}`, {buyQty: 2}));
    await ok(shop.move(orders[index], 'delivered'));
  });
  for (const member of members) {
    expect(await member.reward(product)).toMatchObject({unitsCounted: 1, freeAvailable: 2});
  }
});

it("lists 100 rewards at most, the member's own first", async () => {
  const others = await addProducts(shop.server, Array(105).fill({name: 'Aspirina'}));
  await Promise.all(others.map(({id}) => addRewardRule(shop.server, {productId: id})));
  const product = await shop.rewardedProduct();
  const member = await shop.member(product, {unitsCounted: 1});
  const {rewards} = await ok(member.get('/membership', {postcode: '06700'}));
  expect(rewards).toHaveLength(100);
  expect(rewards[0].product).toMatchObject({id: product.id, availableQty: 20});
});
