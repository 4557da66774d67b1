import {randomUUID} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@patli/domain';
import {adminOrderSchema, todaySchema} from '@patli/domain/api';
import {describe, expect, it} from 'vitest';
import {addBranch, addZone} from '../support/catalogue.ts';
import {CARD, line, NATIONAL_POSTCODE, ok, refusal, useShop} from '../support/shop.ts';

const shop = useShop();

const idsFor = async query =>
  (await ok(shop.operator.get('/admin/orders', query))).items.map(order => order.id);

const ownBranch = async postcode => {
  const {id: branchId} = await addBranch(shop.server);
  await addZone(shop.server, {postcode, branchId});
  const [product, shopper] = [await shop.product({qty: 8}), await shop.shopper({postcode})];
  return {branchId, product, shopper, order: (fields?) => shopper.order([line(product)], fields)};
};

describe('the order queue', () => {
  it('sorts open orders by promise, marks the late ones and filters by status', async () => {
    const {branchId, shopper, order} = await ownBranch('44100');
    const scheduled = await order({slotId: (await shopper.slots()).items[5].id});
    const [express, delivered] = [await order(), await shop.advanceTo(await order(), 'delivered')];
    shop.clock.advance(90 * MINUTE_MS);
    expect(await idsFor({branchId, late: true})).toEqual([]);
    shop.clock.advance(1);
    const unpaid = await order(CARD);

    const {items} = await ok(shop.operator.get('/admin/orders', {branchId, open: true}));
    expect(items).toEqual(items.map(item => adminOrderSchema.parse(item)));
    expect(items).toMatchObject([
      {id: express.id, isLate: true, collectCents: 10_000},
      {id: scheduled.id, isLate: false},
      {id: unpaid.id, isLate: false, collectCents: 0},
    ]);
    expect(await idsFor({branchId, late: true})).toEqual([express.id]);
    expect(await idsFor({branchId, late: false})).toEqual([unpaid.id, delivered.id, scheduled.id]);
    expect(await idsFor({branchId, status: 'delivered'})).toEqual([delivered.id]);
  });

  it('finds an order by folio, phone or e-mail, however they are typed', async () => {
    const shopper = await shop.shopper({phone: '+523398765432'});
    const {id, folio} = await shopper.order([line(await shop.product())]);
    const digits = folio.slice(2);
    for (const q of [
      folio,
      `p ${digits}`,
      `#${digits}`,
      '(33) 9876-5432',
      '+52 1 33 9876 5432',
      shopper.user.email.toUpperCase(),
    ]) {
      expect(await idsFor({q}), q).toEqual([id]);
    }
    expect(await idsFor({q: "100% o'clock"})).toEqual([]);
  });

  it('advances many with a result for each, and none twice', async () => {
    const {order} = await ownBranch('72000');
    const [fresh, moved] = [await order(), await shop.advanceTo(await order(), 'preparing')];
    const orders = [fresh, moved, {id: randomUUID()}].map(({id}) => ({id, from: 'confirmed'}));
    orders.push({id: (await order(CARD)).id, from: 'pending'});
    expect((await ok(shop.operator.post('/admin/orders/advance', {orders}))).results).toMatchObject(
      [
        {id: fresh.id, status: 'preparing', error: null},
        {id: moved.id, status: null, error: {code: 'order_changed'}},
        {error: {code: 'not_found'}},
        {error: {code: 'wrong_step'}},
      ],
    );
  });

  it('shows the customer the tracking of a national order', async () => {
    const tracking = {carrier: 'Estafeta', number: '0012345678'};
    const track = order => shop.operator.put(`/admin/orders/${order.id}/tracking`, tracking);
    const [far, near] = [await shop.shopper({postcode: NATIONAL_POSTCODE}), await shop.shopper()];
    const lines = [line(await shop.product(), 10)];
    const order = await far.order(lines);
    await ok(track(order));
    expect((await far.read(order)).tracking).toEqual(tracking);
    expect(await track(await near.order(lines))).toMatchObject(refusal(422, 'not_trackable'));
  });
});

it("reports a day by the shop's calendar", async () => {
  const {branchId, product, shopper, order} = await ownBranch('76000');
  shop.clock.set('2027-01-07T23:30:00-06:00');
  const yesterdays = await order();
  shop.clock.advance(2 * HOUR_MS);
  await shop.advanceTo(yesterdays, 'delivered');
  await shop.advanceTo(await order(), 'delivered');
  await shopper.cancel(await order());
  await ok(shopper.pay(await order(CARD)));
  shop.clock.advance(2 * HOUR_MS);
  await order(CARD);

  const today = await ok(shop.operator.get('/admin/today', {branchId}));
  expect(today).toEqual(todaySchema.parse(today));
  expect(today).toMatchObject({
    date: '2027-01-08',
    orders: 2,
    salesCents: 20_000,
    cancelled: 1,
    delivered: 2,
    onTimeShare: 0.5,
    open: {confirmed: 1, pending: 1},
    late: 1,
    lowStock: [{productId: product.id, availableQty: 4}],
  });
  expect(today.byHour.filter(hour => hour.orders > 0)).toEqual([
    {hour: 1, orders: 2, salesCents: 20_000},
  ]);
  expect(today.byPaymentMethod.map(method => method.salesCents)).toEqual([10_000, 10_000, 0, 0]);
  expect(await ok(shop.operator.get('/admin/today', {branchId, date: '2027-01-07'}))).toMatchObject(
    {orders: 1, onTimeShare: null},
  );
});
