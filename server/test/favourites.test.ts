import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {addProducts} from './support/catalogue.ts';
import {useServer} from './support/server.ts';

const server = useServer();

test("favourites are the account's own, newest first, and repeating a tap changes nothing", async () => {
  const [customer, other] = [await server.customer(), await server.customer()];
  const [first, second] = await addProducts(server, [{}, {active: false}]);
  for (const {id} of [first, second, first])
    expect((await customer.put(`/favourites/${id}`)).status).toBe(204);
  await other.delete(`/favourites/${first.id}`);
  expect((await customer.get('/favourites')).body).toMatchObject({
    items: [{id: second.id, active: false}, {id: first.id}],
    total: 2,
  });
  expect((await other.get('/favourites')).body.items).toEqual([]);

  for (const {id} of [second, second])
    expect((await customer.delete(`/favourites/${id}`)).status).toBe(204);
  expect((await customer.get('/favourites/ids')).body).toEqual({productIds: [first.id]});
  expect((await customer.put(`/favourites/${randomUUID()}`)).status).toBe(404);
});

test('an account keeps at most 500, even with two taps at once', async () => {
  const customer = await server.customer();
  const ids = (await addProducts(server, Array(501).fill({}))).map(({id}) => id);
  await server.sql('INSERT INTO favourites SELECT $1, unnest($2::uuid[])', [
    customer.id,
    ids.slice(2),
  ]);
  const replies = await Promise.all(ids.slice(0, 2).map(id => customer.put(`/favourites/${id}`)));
  expect(replies.map(({status, body}) => body?.code ?? status).sort()).toEqual([
    204,
    'favourites_full',
  ]);
  expect((await customer.get('/favourites?page=25')).body.items).toHaveLength(20);
});
