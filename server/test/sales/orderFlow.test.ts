import {MINUTE_MS} from '@patli/domain';
import {describe, expect, it} from 'vitest';
import {setStock} from '../support/catalogue.ts';
import {START_TIME} from '../support/server.ts';
import {
  ALL_RETURNED,
  ALL_TAKEN,
  atOnce,
  line,
  loadedOrder,
  ok,
  outcomes,
  refusal,
  useShop,
} from '../support/shop.ts';

const shop = useShop();

describe('moving an order', () => {
  it('records who made each step, and shows that to operators only', async () => {
    const shopper = await shop.shopper();
    const order = await shopper.order([line(await shop.product())]);
    shop.clock.advance(MINUTE_MS);
    const at = '2027-01-07T18:01:00.000Z';
    expect((await shop.advanceTo(order, 'preparing')).history).toEqual([
      {status: 'confirmed', at: START_TIME, actor: 'customer', operatorEmail: null},
      {status: 'preparing', at, actor: 'operator', operatorEmail: shop.operator.user.email},
    ]);
    expect((await shopper.read(order)).history[1]).toEqual({status: 'preparing', at});
  });

  it('goes one step at a time, and never back', async () => {
    const order = await (await shop.shopper()).order([line(await shop.product())]);
    expect(await shop.move(order, 'delivered')).toMatchObject(refusal(422, 'wrong_step'));
    await shop.advanceTo(order, 'delivered');
    for (const status of ['preparing', 'delivered', 'cancelled']) {
      expect(await shop.move(order, status, 'why')).toMatchObject(refusal(409, 'order_changed'));
    }
  });

  it('lets one of two changes at once win', async () => {
    const product = await shop.product();
    const order = await shop.advanceTo(
      await (await shop.shopper()).order([line(product, 5)]),
      'preparing',
    );
    const replies = await atOnce(2, () => shop.move(order, 'out_for_delivery'));
    expect(outcomes(replies)).toEqual([200, 'order_changed']);
    expect(await shop.stock(product)).toEqual({qty: 95, reserved: 0});
  });

  it('dispatches even after a count that found fewer units than are reserved', async () => {
    const product = await shop.product();
    const order = await (await shop.shopper()).order([line(product, 5)]);
    await setStock(shop.server, {productId: product.id, branchId: shop.branch.id, qty: 2});
    expect(await shop.stock(product)).toEqual({qty: 2, reserved: 5});
    await shop.advanceTo(order, 'out_for_delivery');
    expect(await shop.stock(product)).toEqual({qty: 0, reserved: 0});
  });
});

describe('cancelling', () => {
  it('gives back stock, slot, coupon use and reward units, once', async () => {
    const {member, order, taken} = await loadedOrder(shop);
    expect(await taken()).toEqual(ALL_TAKEN);
    for (const {body} of await atOnce(5, () => member.cancel(order))) {
      expect(body).toMatchObject({
        status: 'cancelled',
        cancelReason: 'customer_request',
        refund: null,
      });
    }
    expect(await taken()).toEqual(ALL_RETURNED);
  });

  it.each(['preparing', 'out_for_delivery'])(
    'is for operators, with a reason, in %s',
    async status => {
      const {member, order, taken} = await loadedOrder(shop);
      await shop.advanceTo(order, status);
      expect(await member.cancel(order)).toMatchObject(refusal(409, 'order_changed'));
      expect(await shop.move(order, 'cancelled', ' ')).toMatchObject(
        refusal(422, 'reason_required'),
      );
      await ok(shop.move(order, 'cancelled', 'nobody_home'));
      expect(await member.read(order)).toMatchObject({cancelReason: 'nobody_home'});
      expect(await taken()).toEqual(ALL_RETURNED);
    },
  );
});

describe("a customer's orders", () => {
  it('come newest first, 20 to a page, and can be cut to the open ones', async () => {
    const shopper = await shop.shopper();
    const draft = await shopper.draft([line(await shop.product())]);
    const first = await ok(shopper.send(draft));
    await atOnce(20, () => ok(shopper.send(draft)));
    await shopper.cancel(first);
    expect(await ok(shopper.get('/orders', {page: 2}))).toMatchObject({
      items: [{id: first.id}],
      total: 21,
      page: 2,
    });
    expect((await ok(shopper.get('/orders', {open: true}))).total).toBe(20);
  });

  it('can be looked up by the key that placed them', async () => {
    const [shopper, other] = [await shop.shopper(), await shop.shopper()];
    const order = await ok(shopper.send(await shopper.draft([line(await shop.product())]), 'key'));
    const find = async (client, idempotencyKey) =>
      (await ok(client.get('/orders', {idempotencyKey}))).items;
    expect(await find(shopper, 'key')).toEqual([order]);
    expect([await find(shopper, 'unused'), await find(other, 'key')]).toEqual([[], []]);
  });

  it('are missing to everyone else', async () => {
    const order = await (await shop.shopper()).order([line(await shop.product())]);
    const other = await shop.shopper();
    const replies = await Promise.all([
      other.get(`/orders/${order.id}`),
      other.cancel(order),
      other.pay(order),
      other.post(`/orders/${order.id}/abandon-payment`),
      other.post(`/orders/${order.id}/payment-method`, {paymentMethod: 'cash_on_delivery'}),
    ]);
    expect(outcomes(replies)).toEqual(Array(5).fill('not_found'));
    expect((await ok(other.get('/orders'))).items).toEqual([]);
  });

  it('fill "buy again" with what was delivered and is still sold, latest first', async () => {
    const [older, newer, withdrawn, undelivered] = await atOnce(4, () => shop.product());
    const shopper = await shop.shopper();
    for (const products of [[newer, older, withdrawn], [newer]]) {
      await shop.advanceTo(await shopper.order(products.map(one => line(one))), 'delivered');
    }
    await shopper.order([line(undelivered)]);
    await ok(shop.operator.patch(`/admin/products/${withdrawn.id}`, {active: false}));
    expect(await ok(shopper.get('/buy-again', {postcode: '06700'}))).toMatchObject({
      items: [{id: newer.id, availableQty: 20}, {id: older.id}],
      total: 2,
    });
  });

  it('block deleting the account while open, and stay without personal details after', async () => {
    const shopper = await shop.shopper();
    const order = await shopper.order([line(await shop.product())]);
    expect(await shopper.delete('/me')).toMatchObject(refusal(422, 'open_orders'));
    await ok(shop.move(order, 'cancelled', 'No abrieron en Colima 150'));
    await ok(shopper.delete('/me'));
    const kept = await ok(shop.operator.get(`/admin/orders/${order.id}`));
    expect(kept).toMatchObject({userId: null, customer: null, totalCents: 10_000});
    const rows = await shop.server.sql('SELECT * FROM orders WHERE id = $1', [order.id]);
    expect(JSON.stringify(rows)).not.toMatch(/Colima|5512345678|Cliente/);
  });
});
