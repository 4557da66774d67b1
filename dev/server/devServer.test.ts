import {DAY_MS, HOUR_MS} from '@patli/domain';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {addProduct} from '../../server/test/support/catalogue.ts';
import {createClient} from '../../server/test/support/client.ts';
import {START_TIME, useServer} from '../../server/test/support/server.ts';
import {startDevServer} from './startDevServer.ts';

const plain = useServer();
let dev;
const client = createClient(() => dev.url);

beforeAll(async () => {
  // A database that has products is not seeded, which keeps this suite quick.
  await addProduct(plain);
  await (
    await plain.operator()
  ).patch('/admin/settings', {consultationUrl: 'http://localhost:1/dev/consultation'});
  dev = await startDevServer({
    DATABASE_URL: plain.databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    DEV_NOW: START_TIME,
  });
});
afterAll(() => dev?.close());

test('the clock starts at DEV_NOW, moves, keeps running and resets', async () => {
  const time = async () => Date.parse((await client.get('/health')).headers.get('x-server-time'));
  const hoursFrom = async instant => Math.abs(Math.round(((await time()) - instant) / HOUR_MS));
  expect(await hoursFrom(Date.parse(START_TIME))).toBe(0);

  const now = '2040-03-01T12:00:00Z';
  await client.post('/dev/clock', {now});
  await client.post('/dev/clock', {advanceMs: DAY_MS});
  expect(await hoursFrom(Date.parse(now))).toBe(24);
  const earlier = await time();
  await expect.poll(time).toBeGreaterThan(earlier);

  expect((await client.post('/dev/clock', {now: 'tomorrow'})).status).toBe(400);
  await client.post('/dev/clock', {});
  expect(await hoursFrom(Date.now())).toBe(0);
});

test.each(['apple', 'google'])(
  "the local issuer's %s token signs in, and mail reaches the outbox",
  async provider => {
    const email = `${provider}@example.com`;
    const credential = (await client.post('/dev/identity', {provider, email, name: 'Ana'})).body;
    const {body} = await client.post(`/auth/${provider}`, {...credential, acceptsPrivacy: true});
    expect(body.user).toMatchObject({email, name: 'Ana'});

    await client.post('/auth/password/forgot', {email});
    expect((await client.get('/dev/outbox', {to: email})).body.items).toMatchObject([
      {to: email, text: expect.stringMatching(/\d{6}/)},
    ]);
  },
);

test('the consultation link follows the server to its port, and the page may be framed', async () => {
  expect((await client.get('/settings')).body.consultationUrl).toBe(`${dev.url}/dev/consultation`);
  const {status, headers} = await client.get('/dev/consultation');
  expect([status, headers.has('x-frame-options'), headers.has('content-security-policy')]).toEqual([
    200,
    false,
    false,
  ]);
});

test.each([
  ['http://localhost:5173', true],
  ['http://localhost.example.com', false],
])('a page at %s may read the outbox: %s', async (origin, allowed) => {
  expect(
    (await client.get('/dev/outbox', null, {origin})).headers.has('access-control-allow-origin'),
  ).toBe(allowed);
});
