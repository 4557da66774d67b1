import {randomBytes, randomUUID} from 'node:crypto';
import {nextStep} from '@patli/domain';
import {afterAll, beforeAll, beforeEach, expect, vi} from 'vitest';
import {hastenJobs} from '../../../dev/server/hastenJobs.ts';
import {openLedger} from '../../../dev/server/payments/ledger.ts';
import {createProcessor} from '../../../dev/server/payments/processor.ts';
import {addBranch, addProduct, addRewardRule, addZone, setStock} from './catalogue.ts';
import {ADDRESS, START_TIME, useServer} from './server.ts';

export const NATIONAL_POSTCODE = '22000';
export const CARD = {paymentMethod: 'card_online'};

export const line = (product, qty = 1) => ({productId: product.id, qty});
export const keyed = (key = randomUUID()) => ({'Idempotency-Key': key});
export const atOnce = (count, call) => Promise.all(Array.from({length: count}, (_, n) => call(n)));
export const outcomes = replies => replies.map(({status, body}) => body.code ?? status).sort();
export const refusal = (status, code, rest = {}) => ({status, body: {code, ...rest}});

/** The body of a reply that has to be a success. */
export const ok = async call => {
  const {status, body} = await call;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
};

/** A signed-in client that checks out as the app does: it quotes, then orders at that total. */
const asShopper = (client, address) => {
  const quote = (lines, fields = {}) =>
    ok(client.post('/cart/quote', {lines, postcode: address.postcode, ...fields}));
  const draft = async (lines, fields = {}) => {
    const {totalCents, zoneType} = await quote(lines, fields);
    return {
      lines,
      addressId: address.id,
      mode: fields.slotId ? 'scheduled' : zoneType,
      paymentMethod: 'cash_on_delivery',
      expectedTotalCents: totalCents,
      ...fields,
    };
  };
  const send = (body, key?) => client.post('/orders', body, keyed(key));
  const tryOrder = async (lines, fields?) => send(await draft(lines, fields));
  return {
    ...client,
    address,
    quote,
    draft,
    send,
    tryOrder,
    order: (lines, fields?) => ok(tryOrder(lines, fields)),
    read: order => ok(client.get(`/orders/${order.id}`)),
    cancel: order => client.post(`/orders/${order.id}/cancel`),
    pay: (order, cardToken = 'tok_approved', key?) =>
      client.post(`/orders/${order.id}/pay`, {cardToken}, keyed(key)),
    slots: () => ok(client.get('/slots', {postcode: address.postcode})),
    book: slot => client.post(`/slots/${slot.id}/book`),
    reward: async product =>
      (await ok(client.get('/membership'))).rewards.find(({productId}) => productId === product.id),
  };
};

/**
 * A server with an all-day branch for 06700, a fulfilment centre and an operator. The card
 * processor and the push sender are spies, which every test starts with anew, as it does the clock.
 */
export const useShop = (adapters = {}) => {
  const standIn = () => createProcessor(shop.ledger);
  const processor = {
    formUrl: '/card-form',
    charge: vi.fn(request => standIn().charge(request)),
    findCharge: vi.fn(id => standIn().findCharge(id)),
    refund: vi.fn(request => standIn().refund(request)),
  };
  const push = vi.fn(async () => 'sent');
  const allAdapters = {cardProcessor: processor, pushSender: {send: push}, ...adapters};
  const server = useServer({adapters: allAdapters});

  const shop = {
    server,
    adapters: {...allAdapters, clock: server.clock},
    clock: server.clock,
    processor,
    standIn,
    push,

    /** Moves the clock on, and waiting jobs with it. */
    pass: ms => {
      server.clock.advance(ms);
      return hastenJobs(server.database.pool, ms);
    },

    product: async ({qty = 100, ...fields} = {}) => {
      const product = await addProduct(server, fields);
      for (const {id: branchId} of await server.sql('SELECT id FROM branches')) {
        await setStock(server, {productId: product.id, branchId, qty});
      }
      return product;
    },

    rewardedProduct: async (rule = {}) => {
      const product = await shop.product();
      return {...product, rule: await addRewardRule(server, {productId: product.id, ...rule})};
    },

    shopper: async ({postcode = ADDRESS.postcode, phone = ADDRESS.phone, ...user} = {}) => {
      const client = await server.customer(user);
      return asShopper(client, await ok(client.post('/addresses', {...ADDRESS, postcode, phone})));
    },

    /** A member, with this balance for a `rewardedProduct` if one is given. */
    member: async (product?, {unitsCounted = 0, freeAvailable = 0} = {}) => {
      const member = await shop.shopper({memberSince: new Date(START_TIME)});
      if (product) {
        await server.sql('INSERT INTO reward_progress VALUES ($1, $2, $3, $4, $5)', [
          member.id,
          product.id,
          product.rule.id,
          unitsCounted,
          freeAvailable,
        ]);
      }
      return member;
    },

    tryCoupon: (fields = {}) =>
      shop.operator.post('/admin/coupons', {
        code: randomBytes(6).toString('hex'),
        type: 'percent',
        value: 10,
        validFrom: '2027-01-01T00:00:00.000Z',
        validTo: '2027-12-31T00:00:00.000Z',
        ...fields,
      }),
    coupon: (fields?) => ok(shop.tryCoupon(fields)),

    /** A slot of the branch that no other test has, with this many places. */
    slot: async capacity => {
      const query = {branchId: shop.branch.id, perPage: 100};
      const {items} = await ok(shop.operator.get('/admin/slots', query));
      const {id} = items.findLast(slot => slot.followsBranch && slot.booked === 0);
      return ok(shop.operator.patch(`/admin/slots/${id}`, {capacity}));
    },

    booked: async slot => (await ok(shop.operator.get(`/admin/slots/${slot.id}`))).booked,
    uses: async coupon => (await ok(shop.operator.get(`/admin/coupons/${coupon.id}`))).uses,

    stock: async (product, branch = shop.branch) => {
      const sql = 'SELECT qty, reserved FROM stock WHERE product_id = $1 AND branch_id = $2';
      return (await server.sql(sql, [product.id, branch.id]))[0];
    },

    /** The amounts that the processor took, and gave back, for an order. */
    money: async order => {
      const captures = await shop.ledger.capturesOf(order.id);
      const amounts = entries => entries.map(entry => entry.amountCents);
      return {taken: amounts(captures), returned: amounts(captures.filter(one => one.refunded))};
    },

    move: (order, status, reason?) =>
      shop.operator.post(`/admin/orders/${order.id}/status`, {status, reason}),

    advanceTo: async (order, status) =>
      order.status === status
        ? order
        : shop.advanceTo(await ok(shop.move(order, nextStep(order.status))), status),
  };

  beforeAll(async () => {
    shop.ledger = await openLedger(server.databaseUrl);
    shop.operator = await server.operator();
    shop.branch = await addBranch(server);
    shop.centre = await addBranch(server, {name: 'Centro de envíos', isFulfilmentCentre: true});
    await addZone(server, {branchId: shop.branch.id});
  });
  afterAll(() => shop.ledger?.close());
  beforeEach(() => {
    server.clock.set(START_TIME);
    vi.resetAllMocks();
  });
  return shop;
};

/** An order that takes stock, a slot, a coupon use and a free unit, and a check on all four. */
export const loadedOrder = async (shop, fields = {}) => {
  const product = await shop.rewardedProduct();
  const [coupon, slot] = [await shop.coupon(), await shop.slot(1)];
  const member = await shop.member(product, {freeAvailable: 1});
  const choices = {couponCode: coupon.code, slotId: slot.id, ...fields};
  const order = await member.order([line(product, 3)], choices);
  const taken = async () => ({
    ...(await shop.stock(product)),
    booked: await shop.booked(slot),
    couponUses: await shop.uses(coupon),
    freeAvailable: (await member.reward(product)).freeAvailable,
  });
  return {member, order, taken};
};

export const ALL_TAKEN = {qty: 100, reserved: 3, booked: 1, couponUses: 1, freeAvailable: 0};
export const ALL_RETURNED = {qty: 100, reserved: 0, booked: 0, couponUses: 0, freeAvailable: 1};
