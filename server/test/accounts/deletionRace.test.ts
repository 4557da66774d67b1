import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {addBranch, addProduct, addZone, setStock} from '../support/catalogue.ts';
import {ADDRESS, useServer} from '../support/server.ts';
import {lockTable} from '../support/tableLock.ts';

const server = useServer();
let lines;

beforeAll(async () => {
  const [{id: branchId}, {id: productId}] = [await addBranch(server), await addProduct(server)];
  await addZone(server, {branchId});
  await setStock(server, {productId, branchId, qty: 10});
  lines = [{productId, qty: 1}];
});

const remove = customer => customer.delete('/me');
const order = (customer, addressId) =>
  customer.post(
    '/orders',
    {
      lines,
      addressId,
      mode: 'express',
      paymentMethod: 'cash_on_delivery',
      expectedTotalCents: 10_000,
    },
    {'idempotency-key': randomUUID()},
  );

test.each([
  ['an order', order, remove],
  ['a deletion', remove, order],
])('when %s is under way as the other arrives, exactly one succeeds', async (_, first, second) => {
  const customer = await server.customer();
  const {id: addressId} = (await customer.post('/addresses', ADDRESS)).body;
  const lock = await lockTable(server.databaseUrl, 'orders');
  const replies = [];
  for (const send of [first, second])
    await lock.untilWaiting(replies.push(send(customer, addressId)));
  await lock.release();

  const statuses = (await Promise.all(replies)).map(reply => reply.status).sort();
  expect(statuses).toBeOneOf([
    [201, 422],
    [204, 401],
    [204, 404],
  ]);
  expect(await server.sql('SELECT id FROM orders WHERE user_id IS NULL')).toEqual([]);
});
