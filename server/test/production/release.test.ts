import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import devAccounts from '../../../dev/accounts.json';
import {logIn, PASSWORD, signUp} from '../accounts/support.ts';
import {BRANCH} from '../support/catalogue.ts';
import {createClient} from '../support/client.ts';
import {ADDRESS} from '../support/server.ts';
import {formWith} from '../support/upload.ts';
import {startDatabaseProxy} from './databaseProxy.ts';
import {emptyDatabase} from './emptyDatabase.ts';
import {buildRelease, npm, startRelease} from './release.ts';
import {lockTable} from '../support/tableLock.ts';

const BUILD_TIMEOUT_MS = 600_000;

let scratch, release;
beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'patli-release-'));
  release = await buildRelease(scratch);
}, BUILD_TIMEOUT_MS);
afterAll(() => rm(scratch, {recursive: true}));

const start = async DATABASE_URL => {
  const instance = await startRelease(release, {DATABASE_URL});
  const as = token => createClient(() => instance.url, token);
  return {...instance, ...as(), as};
};

test('on an empty database, an operator loads a catalogue and a customer orders', async () => {
  const DATABASE_URL = await emptyDatabase();
  const [office, shop] = await Promise.all([start(DATABASE_URL), start(DATABASE_URL)]);

  const printed = await npm(release, ['run', 'operator', '--', 'add', 'Jefa@Example.com'], {
    DATABASE_URL,
  });
  const login = await logIn(office, 'jefa@example.com', /Password.*: (\S+)/.exec(printed)[1]);
  const operator = office.as(login.body.token);
  const {id: branchId} = (await operator.post('/admin/branches', BRANCH)).body;
  await operator.post('/admin/zones', {postcode: '06', zoneType: 'express', branchId});
  const sheet = 'sku,name,category,price\n1001,Paracetamol 500 mg,medicine,42.50\n';
  expect((await operator.post('/admin/imports/products', formWith(sheet))).body).toMatchObject({
    created: 1,
  });

  const [{id: productId}] = (await shop.get('/products', {q: 'paracetamol'})).body.items;
  await operator.put('/admin/stock', {productId, branchId, qty: 5});
  const customer = await signUp(shop);
  await customer.patch('/me', {name: 'Ximena', phone: ADDRESS.phone});
  const {id: addressId} = (await customer.post('/addresses', ADDRESS)).body;
  const checkout = {
    addressId,
    mode: 'express',
    paymentMethod: 'cash_on_delivery',
    expectedTotalCents: 8500,
  };
  const {body: order} = await customer.post(
    '/orders',
    {...checkout, lines: [{productId, qty: 2}]},
    {'idempotency-key': randomUUID()},
  );
  expect(order).toMatchObject({status: 'confirmed', totalCents: 8500});
  await operator.post(`/admin/orders/${order.id}/status`, {status: 'preparing'});
  expect((await customer.get(`/orders/${order.id}`)).body.status).toBe('preparing');
  await customer.get(`/products/${productId}`, {postcode: ADDRESS.postcode});
  await customer.get('/paracetamol');

  expect(await Promise.all([office.stop(), shop.stop()])).toEqual([0, 0]);
  const lines = shop
    .output()
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({method: 'GET', route: '/products/:id', status: 200}),
  );
  for (const personal of [
    'aracetamol',
    productId,
    'Ximena',
    customer.email,
    customer.token,
    PASSWORD,
    ADDRESS.street,
    ADDRESS.phone,
  ]) {
    expect(shop.output() + office.output()).not.toContain(personal);
  }
}, 180_000);

test('it serves the back office, and has no stand-ins, test logins or build tools', async () => {
  const server = await start(await emptyDatabase());
  expect((await server.get('/')).headers.get('location')).toBe('/backoffice/');
  const page = await server.get('/backoffice/');
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const script = new URL(/src="([^"]+\.js)"/.exec(page.body)[1], `${server.url}/backoffice/`);
  expect((await server.get(script.pathname)).headers.get('cache-control')).toContain('immutable');

  for (const path of ['/dev/outbox', '/dev/payments', '/backoffice/..%2fpackage.json']) {
    expect((await server.get(path)).status).toBe(404);
  }
  expect((await server.get('/settings')).body.cardFormUrl).toBeNull();
  for (const {email, password} of devAccounts)
    expect((await logIn(server, email, password)).status).toBe(401);
  for (const path of ['dev', 'node_modules/vitest', 'node_modules/react-native']) {
    expect(existsSync(join(release, path))).toBe(false);
  }
});

test('a request in flight at SIGTERM is answered before the process ends', async () => {
  const databaseUrl = await emptyDatabase();
  const server = await start(databaseUrl);
  const lock = await lockTable(databaseUrl, 'shop_details');
  const reply = server.get('/settings');
  await lock.untilWaiting(1);

  const exitCode = server.stop();
  await expect
    .poll(() =>
      server.get('/').then(
        ({status}) => status,
        () => 503,
      ),
    )
    .toBe(503);
  await lock.release();
  expect([(await reply).status, await exitCode]).toEqual([200, 0]);
});

test('the process outlives its database going away', async () => {
  const proxy = await startDatabaseProxy(await emptyDatabase());
  onTestFinished(proxy.close);
  const server = await start(proxy.url);
  const health = async () => (await server.get('/health')).status;

  proxy.cut();
  expect(await health()).toBe(503);
  proxy.restore();
  await expect.poll(health).toBe(200);
  expect(await server.stop()).toBe(0);
});

test('without a database address it says what to set', async () => {
  await expect(npm(release, ['run', 'start:server'])).rejects.toThrow(
    'DATABASE_URL: must be a URL such as postgres://',
  );
});
