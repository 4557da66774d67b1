import {MINUTE_MS} from '@patli/domain';
import fc from 'fast-check';
import {beforeAll, describe, expect, it, vi} from 'vitest';
import {atOnce, line, ok, useShop} from '../support/shop.ts';

const shop = useShop();

const INITIAL_QTY = 60;
const SLOT_CAPACITY = 4;
const MAX_COUPON_USES = 2;
const BUY_QTY = 3;
const MEMBER_COUNT = 3;
const WORKER_COUNT = 6;
const STEPS = ['preparing', 'out_for_delivery', 'delivered'];

const advanceOrder = async (order, stepCount) => {
  const replies = [];
  for (const status of STEPS.slice(0, stepCount)) replies.push(await shop.move(order, status));
  return replies;
};

const ACTIONS = {
  pay: (member, order) => member.pay(order),
  payRefused: (member, order) => member.pay(order, 'tok_refused'),
  payWithLostReply: (member, order) => member.pay(order, 'tok_lost_reply'),
  switchToCash: (member, order) =>
    member.post(`/orders/${order.id}/payment-method`, {paymentMethod: 'cash_on_delivery'}),
  cancelAsCustomer: (member, order) => member.cancel(order),
  cancelAsOperator: (_member, order) => shop.move(order, 'cancelled', 'nobody_home'),
  dispatch: (_member, order) => advanceOrder(order, 2),
  deliver: (_member, order) => advanceOrder(order, 3),
};

const scenarios = fc.sample(
  fc.record({
    memberIndex: fc.nat(MEMBER_COUNT - 1),
    qty: fc.integer({min: 1, max: 3}),
    paymentMethod: fc.constantFrom('card_online', 'cash_on_delivery'),
    usesCoupon: fc.boolean(),
    usesSlot: fc.constantFrom(true, false, false),
    actionNames: fc.shuffledSubarray(Object.keys(ACTIONS), {minLength: 2, maxLength: 3}),
    finalStepCount: fc.constantFrom(0, 2, 3, 3),
  }),
  80,
);

const sumBy = (orders, getValue) => orders.reduce((sum, order) => sum + getValue(order), 0);
const withStatus = (orders, ...statuses) => orders.filter(({status}) => statuses.includes(status));
const getQty = order => order.lines[0].qty;
const getFreeQty = order => order.lines[0].freeQty;

describe('after random concurrent orders, payments, cancellations and deliveries', () => {
  const replies = [];
  const orders = [];
  let product, coupon, slot, members, keptOrders;

  const runScenario = async ({memberIndex, qty, paymentMethod, ...scenario}) => {
    const member = members[memberIndex];
    const placement = await member.tryOrder([line(product, qty)], {
      paymentMethod,
      couponCode: scenario.usesCoupon ? coupon.code : null,
      slotId: scenario.usesSlot ? slot.id : null,
    });
    replies.push(placement);
    if (placement.status !== 201) return;
    const actions = scenario.actionNames.map(name => ACTIONS[name](member, placement.body));
    replies.push(await Promise.all(actions));
    replies.push(await advanceOrder(placement.body, scenario.finalStepCount));
  };

  beforeAll(async () => {
    product = await shop.rewardedProduct({buyQty: BUY_QTY});
    const stock = {productId: product.id, branchId: shop.branch.id, qty: INITIAL_QTY};
    await ok(shop.operator.put('/admin/stock', stock));
    coupon = await shop.coupon({maxUsesPerUser: MAX_COUPON_USES});
    slot = await shop.slot(SLOT_CAPACITY);
    members = await atOnce(MEMBER_COUNT, () => shop.member());

    const queue = scenarios.values();
    await atOnce(WORKER_COUNT, async () => {
      for (const scenario of queue) await runScenario(scenario);
    });
    await shop.pass(MINUTE_MS);
    const findUnsettledCharges = () =>
      shop.server.sql(`SELECT id FROM charges WHERE state IN ('processing', 'refunding')`);
    await vi.waitUntil(async () => (await findUnsettledCharges()).length === 0, {timeout: 60_000});

    orders.push(...(await ok(shop.operator.get('/admin/orders', {perPage: 200}))).items);
    keptOrders = orders.filter(order => order.status !== 'cancelled');
  });

  it('every request either succeeded or was refused with 409 or 422', () => {
    for (const {status} of replies.flat(2)) expect(status).toBeOneOf([200, 201, 409, 422]);
  });

  it('stock on hand and reserved equal what the orders took', async () => {
    const shippedQty = sumBy(withStatus(orders, 'out_for_delivery', 'delivered'), getQty);
    const orderedQty = sumBy(keptOrders, getQty);
    expect(orderedQty).toBeLessThanOrEqual(INITIAL_QTY);
    expect(await shop.stock(product)).toEqual({
      qty: INITIAL_QTY - shippedQty,
      reserved: orderedQty - shippedQty,
    });
  });

  it('the slot counts exactly its orders, within its capacity', async () => {
    const orderCount = keptOrders.filter(order => order.slotId).length;
    expect(orderCount).toBeLessThanOrEqual(SLOT_CAPACITY);
    expect(await shop.booked(slot)).toBe(orderCount);
  });

  it("no member exceeds the coupon's limit", () => {
    for (const member of members) {
      const discounted = keptOrders.filter(order => order.userId === member.id && order.couponCode);
      expect(discounted.length).toBeLessThanOrEqual(MAX_COUPON_USES);
    }
  });

  it('each reward balance equals the units earned minus the units spent', async () => {
    expect(sumBy(orders, getFreeQty)).toBeGreaterThan(0);
    for (const member of members) {
      const memberOrders = keptOrders.filter(order => order.userId === member.id);
      const delivered = withStatus(memberOrders, 'delivered');
      const paidQty = sumBy(delivered, getQty) - sumBy(delivered, getFreeQty);
      expect(await member.reward(product)).toMatchObject({
        unitsCounted: paidQty % BUY_QTY,
        freeAvailable: Math.floor(paidQty / BUY_QTY) - sumBy(memberOrders, getFreeQty),
      });
    }
  });

  it('each paid order has one capture, refunded only if the order was cancelled', async () => {
    for (const order of orders) {
      const taken = order.paymentState === 'paid' ? [order.totalCents] : [];
      const returned = order.status === 'cancelled' ? taken : [];
      expect(await shop.money(order)).toEqual({taken, returned});
    }
  });
});
