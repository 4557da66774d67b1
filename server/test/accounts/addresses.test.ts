import {expect, test} from 'vitest';
import {ADDRESS, useServer} from '../support/server.ts';

const server = useServer();

const add = async (customer, label, fields = {}) => {
  server.clock.advance(1000);
  return (await customer.post('/addresses', {...ADDRESS, label, ...fields})).body;
};
const labelsOf = async customer =>
  (await customer.get('/addresses')).body.items.map(({label, isDefault}) =>
    isDefault ? `${label}*` : label,
  );

test('an address is tidied, keeps its leading zero, and is edited field by field', async () => {
  const customer = await server.customer();
  const address = await add(customer, ' Casa ', {
    intNo: ' ',
    phone: '(55) 1234-5678',
    references: 'Entre Orizaba y Córdoba',
  });
  expect(address).toEqual({
    ...ADDRESS,
    id: address.id,
    userId: customer.id,
    intNo: null,
    references: 'Entre Orizaba y Córdoba',
    lat: null,
    lng: null,
    isDefault: true,
  });
  expect((await customer.patch(`/addresses/${address.id}`, {intNo: '4B'})).body).toEqual({
    ...address,
    intNo: '4B',
  });
  expect(await customer.patch(`/addresses/${address.id}`, {postcode: '6700'})).toMatchObject({
    status: 400,
    body: {details: [{field: 'postcode'}]},
  });
});

test('there is always exactly one default, listed first', async () => {
  const customer = await server.customer();
  const a = await add(customer, 'A', {isDefault: false});
  await customer.patch(`/addresses/${a.id}`, {isDefault: false});
  const b = await add(customer, 'B');
  expect(await labelsOf(customer)).toEqual(['A*', 'B']);

  const c = await add(customer, 'C', {isDefault: true});
  expect(await labelsOf(customer)).toEqual(['C*', 'B', 'A']);
  await customer.patch(`/addresses/${a.id}`, {isDefault: true});
  await customer.patch(`/addresses/${b.id}`, {isDefault: false});
  expect(await labelsOf(customer)).toEqual(['A*', 'C', 'B']);
  await customer.patch(`/addresses/${a.id}`, {isDefault: false});
  expect(await labelsOf(customer)).toEqual(['C*', 'B', 'A']);
  await customer.delete(`/addresses/${c.id}`);
  expect(await labelsOf(customer)).toEqual(['B*', 'A']);
});

test('saves that arrive together still leave 20 addresses and one default', async () => {
  const customer = await server.customer();
  const replies = await Promise.all(
    Array.from({length: 22}, () => add(customer, 'Casa', {isDefault: true})),
  );
  expect(replies.filter(reply => reply.code === 'too_many_addresses')).toHaveLength(2);
  expect(await labelsOf(customer)).toEqual(['Casa*', ...Array(19).fill('Casa')]);
});
