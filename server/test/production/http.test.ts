import {Reflector} from '@nestjs/core';
import {expect, test} from 'vitest';
import {AccessGuard} from '../../src/http/access.guard.ts';
import {START_TIME, useServer} from '../support/server.ts';

const ORIGIN = 'https://tienda.example.com';
const server = useServer({env: {CORS_ORIGINS: `${ORIGIN}/`}});

test.each([
  ['/health', 200],
  ['/me', 401],
  ['/nowhere', 404],
])('%s carries the time and the security headers', async (path, status) => {
  const reply = await server.get(path);
  expect(reply.status).toBe(status);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'x-server-time': START_TIME,
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'cross-origin',
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("script-src 'self'"),
  });
});

test.each([
  ['undecodable', '%ff'],
  ['overlong', 'a'.repeat(500)],
])('an %s path names nothing', async (_, id) => {
  const {status, body, headers} = await server.get(`/products/${id}`);
  expect([status, body.code, headers.get('x-server-time')]).toEqual([404, 'not_found', START_TIME]);
});

test('only the configured origins may read replies in a browser', async () => {
  const headersFor = async origin => (await server.get('/me', null, {origin})).headers;
  const allowed = await headersFor(ORIGIN);
  expect(allowed.get('access-control-allow-origin')).toBe(ORIGIN);
  expect(allowed.get('access-control-expose-headers')).toContain('X-Server-Time');
  expect((await headersFor('https://example.org')).has('access-control-allow-origin')).toBe(false);
});

test.each([
  ['broken JSON', '{"email":', 400, /JSON/],
  ['a poisoned prototype', '{"__proto__":{"role":"operator"}}', 400, /JSON/],
  ['deep nesting', '['.repeat(40_000) + ']'.repeat(40_000), 400, /at most 10 levels/],
  ['more than 100 kB', JSON.stringify({email: 'a'.repeat(102_400)}), 413, /too_large/],
])('a body with %s is refused, with the cause', async (_, body, status, cause) => {
  const reply = await server.post('/auth/login', body);
  expect([reply.status, JSON.stringify(reply.body)]).toEqual([
    status,
    expect.stringMatching(cause),
  ]);
});

test('a body that is not JSON is refused, with the cause', async () => {
  const reply = await server.post('/auth/login', 'email=a', {
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(reply.body.details).toEqual([{field: '', message: 'Send the body as application/json'}]);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a route without a body takes an empty one labelled %s',
  async type => {
    const customer = await server.customer();
    expect((await customer.post('/auth/logout', '', {'content-type': type})).status).toBe(204);
  },
);

test('a route that declares no access is refused', () => {
  const guard = new AccessGuard(new Reflector(), null);
  expect(() => guard.canActivate({getHandler: () => () => 'secret'})).toThrow(
    'This account may not do that',
  );
});

test('after-commit callbacks see the committed work, and a rollback drops them', async () => {
  const seen = [];
  const rename = (name, finish) =>
    server.database.transaction(async tx => {
      await tx.manager.query('UPDATE shop_details SET seller_name = $1', [name]);
      tx.afterCommit(async () => seen.push((await server.get('/settings')).body.sellerName));
      await finish();
    });
  await rename('kept', () => {});
  await expect(rename('dropped', () => Promise.reject(new Error('no')))).rejects.toThrow('no');
  expect(seen).toEqual(['kept']);
});

test("a deadlock's loser runs again", async () => {
  let holding = 0;
  const lockBoth = (first, second) =>
    server.database.transaction(async ({manager}) => {
      await manager.query('SELECT pg_advisory_xact_lock($1)', [first]);
      holding++;
      await expect.poll(() => holding).toBeGreaterThan(1);
      await manager.query('SELECT pg_advisory_xact_lock($1)', [second]);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
  expect(holding).toBe(3);
});
