import {expect, test} from 'vitest';
import {ADDRESS, useServer} from '../support/server.ts';
import {logIn, signUp} from './support.ts';

const server = useServer();

test.each(['55 1234 5678', '(55) 1234-5678', '+52 1 55 1234 5678', '044 55 1234 5678'])(
  'the mobile %s is stored as +525512345678',
  async phone => {
    const customer = await server.customer({phone: null});
    await customer.patch('/me', {name: ' Ana ', phone});
    expect((await customer.get('/me')).body).toMatchObject({name: 'Ana', phone: '+525512345678'});
  },
);

test('a refused edit changes nothing, and only profile fields can be edited', async () => {
  const customer = await server.customer();
  expect(await customer.patch('/me', {name: 'Otra', phone: '1234'})).toMatchObject({
    status: 400,
    body: {details: [{field: 'phone'}]},
  });
  const reply = await customer.patch('/me', {
    role: 'operator',
    email: 'x@example.com',
    memberSince: '2020-01-01T00:00:00Z',
  });
  expect(reply.body).toEqual(customer.user);
});

test('deleting an account removes its data and frees its e-mail', async () => {
  const account = await signUp(server);
  await account.post('/addresses', ADDRESS);
  await account.post('/push-tokens', {token: 'phone', platform: 'ios'});

  expect((await account.delete('/me')).status).toBe(204);
  expect((await account.get('/me')).status).toBe(401);
  expect((await logIn(server, account.email)).status).toBe(401);
  expect(await server.sql('SELECT 1 FROM addresses UNION SELECT 1 FROM push_tokens')).toEqual([]);
  expect((await signUp(server, {email: account.email})).email).toBe(account.email);
});

test('an operator cannot delete their own account', async () => {
  expect((await (await server.operator()).delete('/me')).status).toBe(403);
});
