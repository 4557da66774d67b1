import {randomUUID} from 'node:crypto';
import {afterAll} from 'vitest';
import {
  addBranch,
  addOffer,
  addProduct,
  addRewardRule,
  addZone,
  BRANCH,
  setStock,
} from '../support/catalogue.ts';
import {createIdentityIssuer} from '../../../dev/server/identityIssuer.ts';
import {createInbox} from '../accounts/support.ts';
import {ADDRESS, createTestServer} from '../support/server.ts';
import {ok} from '../support/shop.ts';
import {readRoutes} from './routes.ts';

const COUPON = {
  code: 'PRUEBA10',
  type: 'percent',
  value: 10,
  validFrom: '2027-01-01T00:00:00Z',
  validTo: '2028-01-01T00:00:00Z',
};

/** A server with every feature on, started at once so that its routes can name the tests. */
export const openShop = async () => {
  const {providers} = await createIdentityIssuer({now: Date.now});
  const cardProcessor = {
    formUrl: '/card',
    charge: async () => ({status: 'captured', reference: randomUUID()}),
    findCharge: async () => null,
    refund: async () => {},
  };
  const server = createTestServer({
    adapters: {identityProviders: providers, mailer: createInbox().mailer, cardProcessor},
  });
  afterAll(server.stop);
  await server.start();
  await ok((await server.operator()).post('/admin/coupons', COUPON));
  return {server, routes: await readRoutes(server)};
};

let lastPostcode = 10_000;

/**
 * Gives a user one of everything, at a branch and with a product of their own, so that no route's
 * test is spoilt by what another changed. The result holds a valid value for each field name.
 */
export const furnish = async (server, client) => {
  const postcode = String(++lastPostcode);
  const {id: branchId} = await addBranch(server, {name: `Sucursal ${postcode}`});
  const {id: productId} = await addProduct(server);
  await addZone(server, {postcode, branchId});
  await setStock(server, {productId, branchId, qty: 10_000});
  await addOffer(server, {productId, offerPriceCents: 9000});
  await addRewardRule(server, {productId});

  const lines = [{productId, qty: 1}];
  const idempotencyKey = randomUUID();
  const address = await ok(client.post('/addresses', {...ADDRESS, postcode, street: randomUUID()}));
  const checkout = {
    addressId: address.id,
    mode: 'express',
    paymentMethod: 'card_online',
    expectedTotalCents: 9000,
  };
  const order = await ok(
    client.post('/orders', {...checkout, lines}, {'idempotency-key': idempotencyKey}),
  );
  const [slot] = (await ok(client.get('/slots', {postcode}))).items;
  await ok(client.post(`/slots/${slot.id}/book`));
  await ok(client.put('/cart', {lines}));
  await ok(client.put(`/favourites/${productId}`));
  await ok(client.post('/membership'));

  return {
    address,
    order,
    idempotencyKey,
    known: {
      ...COUPON,
      ...checkout,
      hours: BRANCH.hours,
      phone: ADDRESS.phone,
      email: client.user.email,
      couponCode: COUPON.code,
      end: '2027-01-08T18:30:00Z',
      postcode,
      branchId,
      productId,
      slotId: slot.id,
      id: order.id,
    },
  };
};

/** Adds the id that the route's path takes: that of the first item in the list above it. */
export const knownFor = async (route, client, known) => {
  if (!route.path.includes('{id}')) return known;
  const list = route.path.split('/{id}')[0];
  const {body} = await client.get(list, list === '/slots' ? {postcode: known.postcode} : null);
  return {...known, id: body.items?.[0]?.id ?? randomUUID()};
};
