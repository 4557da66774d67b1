import {expect, test} from 'vitest';
import {useServer} from './support/server.ts';

const server = useServer();

test('a new account can sign in', async () => {
  const login = {email: 'nueva@example.com', password: 'una clave larga'};
  expect(
    (await server.post('/auth/register', {...login, acceptsPrivacy: true})).body.user,
  ).toMatchObject({name: null, role: 'customer'});
  expect((await server.post('/auth/login', login)).status).toBe(200);
  expect((await (await server.operator()).get('/admin/audit?q=a&page=')).body.total).toBe(0);
  expect((await server.get('/openapi.json')).status).toBe(200);
});
