import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {call, sampleOf} from './routes.ts';
import {furnish, knownFor, openShop} from './shop.ts';

const {server, routes} = await openShop();
const customer = await server.customer();

const withAccess = (...levels) => routes.filter(route => levels.includes(route.access));
const statusFor = async (client, route) =>
  (await call(client, route, sampleOf(route.input, {}))).status;

test('every route declares who may call it, and operators have exactly /admin', () => {
  expect(routes.length).toBeGreaterThan(70);
  expect(routes.filter(route => !route.access)).toEqual([]);
  expect(withAccess('operator')).toEqual(routes.filter(route => route.path.startsWith('/admin/')));
});

test.for(withAccess('optional', 'signedIn', 'operator'))('$name is $access', async route => {
  expect(await statusFor(server.as(randomUUID()), route)).toBe(401);
  expect((await statusFor(server, route)) === 401).toBe(route.access !== 'optional');
  if (route.access === 'operator') expect(await statusFor(customer, route)).toBe(403);
});

const owner = await server.customer();
const {known, address, order, idempotencyKey} = await furnish(server, owner);
const ownersView = async () => {
  const paths = ['/me', '/addresses', '/cart', '/orders', '/favourites', '/membership'];
  const replies = await Promise.all(paths.map(path => owner.get(path)));
  const hold = await server.sql('SELECT * FROM slot_holds WHERE user_id = $1', [owner.id]);
  expect(hold).toHaveLength(1);
  return [hold, ...replies.map(reply => reply.body)];
};
const viewAtFirst = await ownersView();

test.for(withAccess('optional', 'signedIn'))(
  "$name reaches nothing of another customer's",
  async route => {
    const stranger = await server.customer();
    const input = sampleOf(route.input, await knownFor(route, owner, known));
    const namesOwnersRecord = [address.id, order.id].some(id => JSON.stringify(input).includes(id));
    for (const part of [input.query, input.body ?? {}]) part.userId = owner.id;

    const reply = await call(stranger, route, input, {'idempotency-key': idempotencyKey});
    if (namesOwnersRecord) expect(reply.status).toBe(404);
    for (const secret of [owner.id, owner.user.email, address.id, address.street, order.id]) {
      expect(JSON.stringify(reply.body ?? '')).not.toContain(secret);
    }
    expect(await ownersView()).toEqual(viewAtFirst);
  },
);
