import {describe, expect, it, vi} from 'vitest';
import {
  ALL_RETURNED,
  ALL_TAKEN,
  atOnce,
  CARD,
  line,
  loadedOrder,
  ok,
  outcomes,
  refusal,
  useShop,
} from '../support/shop.ts';

const shop = useShop();

const oneWinner = (status, losers, code) => [status, ...Array(losers).fill(code)];

describe('50 members, each with a coupon and a free unit', () => {
  const race = async (wanted, fields = {}) => {
    const [rewarded, coupon] = [await shop.rewardedProduct(), await shop.coupon()];
    const members = await atOnce(50, () => shop.member(rewarded, {freeAvailable: 1}));
    const cart = [[line(wanted), line(rewarded)], {couponCode: coupon.code, ...fields}];
    const drafts = await atOnce(50, n => members[n].draft(...cart));
    const replies = await atOnce(50, n => members[n].send(drafts[n]));

    for (const [n, quote] of (await atOnce(50, n => members[n].quote(...cart))).entries()) {
      const left = replies[n].status === 201 ? 0 : 1;
      expect([quote.coupon.terms.usesLeft, quote.freeUnits[rewarded.id] ?? 0]).toEqual([
        left,
        left,
      ]);
    }
    expect((await shop.stock(rewarded)).reserved).toBe(1);
    expect((await shop.stock(wanted)).reserved).toBe(1);
    return outcomes(replies);
  };

  it('order the last unit: one wins, and the others lose nothing', async () => {
    expect(await race(await shop.product({qty: 1}))).toEqual(oneWinner(201, 49, 'out_of_stock'));
  });

  it("order a slot's last place: one wins, and the others lose nothing", async () => {
    const slot = await shop.slot(1);
    expect(await race(await shop.product(), {slotId: slot.id})).toEqual(
      oneWinner(201, 49, 'slot_unavailable'),
    );
    expect(await shop.booked(slot)).toBe(1);
  });
});

it("gives a slot's last place to one of 50 who book it", async () => {
  const [slot, shoppers] = [await shop.slot(1), await atOnce(50, () => shop.shopper())];
  const replies = await atOnce(50, n => shoppers[n].book(slot));
  expect(outcomes(replies)).toEqual(oneWinner(200, 49, 'slot_unavailable'));
});

describe('one customer, 10 requests at once', () => {
  it('spends a one-use coupon once', async () => {
    const [shopper, coupon] = [await shop.shopper(), await shop.coupon()];
    const draft = await shopper.draft([line(await shop.product())], {couponCode: coupon.code});
    expect(outcomes(await atOnce(10, () => shopper.send(draft)))).toEqual(
      oneWinner(201, 9, 'total_changed'),
    );
    expect(await shop.uses(coupon)).toBe(1);
  });

  it('spends a free unit once', async () => {
    const product = await shop.rewardedProduct();
    const member = await shop.member(product, {freeAvailable: 1});
    const draft = await member.draft([line(product, 2)]);
    expect(outcomes(await atOnce(10, () => member.send(draft)))).toEqual(
      oneWinner(201, 9, 'total_changed'),
    );
    expect((await member.reward(product)).freeAvailable).toBe(0);
  });

  it('places one order for one key, and refuses that key for another body', async () => {
    const [product, shopper] = [await shop.product({qty: 1}), await shop.shopper()];
    const draft = await shopper.draft([line(product)]);
    const orders = await atOnce(10, () => ok(shopper.send(draft, 'key')));
    expect(orders).toEqual(Array(10).fill(orders[0]));
    const reordered = Object.fromEntries(Object.entries(draft).reverse());
    expect(await ok(shopper.send(reordered, 'key'))).toEqual(orders[0]);
    expect(await shopper.send({...draft, ...CARD}, 'key')).toMatchObject(
      refusal(422, 'idempotency_mismatch'),
    );
    expect((await ok(shopper.get('/orders'))).total).toBe(1);
  });

  it.each([
    ['one key', () => 'key'],
    ['ten keys', n => `key-${n}`],
  ])('captures one payment for %s', async (_name, keyOf) => {
    const shopper = await shop.shopper();
    const order = await shopper.order([line(await shop.product())], CARD);
    await atOnce(10, n => shopper.pay(order, 'tok_approved', keyOf(n)));
    expect(await shop.money(order)).toEqual({taken: [10_000], returned: []});
    expect((await shopper.read(order)).status).toBe('confirmed');
  });
});

it('never deadlocks on carts with the same products in opposite order', async () => {
  const products = await atOnce(8, () => shop.product());
  const lines = products.map(product => line(product));
  const shoppers = await atOnce(20, () => shop.shopper());

  // A deadlock's loser would run again unnoticed, so the runs are counted.
  const {database} = shop.server;
  const transaction = database.transaction.bind(database);
  let runs = 0;
  const spy = vi.spyOn(database, 'transaction').mockImplementation(work =>
    transaction(tx => {
      runs++;
      return work(tx);
    }),
  );
  await atOnce(20, async n => {
    const cart = n % 2 ? lines : lines.toReversed();
    await ok(shoppers[n].cancel(await shoppers[n].order(cart)));
    await shop.advanceTo(await shoppers[n].order(cart), 'out_for_delivery');
  });
  expect([runs, spy.mock.calls.length]).toEqual([100, 100]);
  spy.mockRestore();
  for (const product of products) expect(await shop.stock(product)).toEqual({qty: 80, reserved: 0});
});

describe.each([1, 2, 3, 4])('a cancel racing, round %i', round => {
  const race = calls => Promise.all((round % 2 ? calls : calls.toReversed()).map(call => call()));

  it('with payment leaves the customer their money and the shop its goods', async () => {
    const {member, order, taken} = await loadedOrder(shop, CARD);
    await race([() => member.pay(order), () => ok(member.cancel(order))]);
    const {status, paymentState} = await member.read(order);
    const amounts = paymentState === 'paid' ? [order.totalCents] : [];
    expect(status).toBe('cancelled');
    await expect.poll(() => shop.money(order)).toEqual({taken: amounts, returned: amounts});
    expect(await taken()).toEqual(ALL_RETURNED);
  });

  it('with "preparing" has one outcome, with which everything agrees', async () => {
    const {member, order, taken} = await loadedOrder(shop, CARD);
    await ok(member.pay(order));
    const replies = await race([() => member.cancel(order), () => shop.move(order, 'preparing')]);
    expect(outcomes(replies)).toEqual([200, 'order_changed']);
    const {status} = await member.read(order);
    expect(status).toBe(replies.find(reply => reply.status === 200).body.status);
    const isCancelled = status === 'cancelled';
    expect(await taken()).toEqual(isCancelled ? ALL_RETURNED : ALL_TAKEN);
    await expect
      .poll(() => shop.money(order))
      .toEqual({taken: [order.totalCents], returned: isCancelled ? [order.totalCents] : []});
  });
});
