import {afterAll, expect, inject, test} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases.ts';
import {useServer} from '../support/server.ts';
import {uniqueDatabaseUrl} from '../support/templateDatabase.ts';
import {startDatabaseProxy} from './databaseProxy.ts';
import {lockTable} from '../support/tableLock.ts';

const databaseUrl = uniqueDatabaseUrl();
await createDatabase(databaseUrl, inject('templateDatabaseUrl'));
const proxy = await startDatabaseProxy(databaseUrl);
afterAll(async () => {
  proxy.close();
  await dropDatabase(databaseUrl);
});
const server = useServer({env: {DATABASE_URL: proxy.url, LOG_LEVEL: 'silent'}});

const UNAVAILABLE = {status: 503, body: {code: 'unavailable'}};

test.each([
  ['the connection drops', () => proxy.cut()],
  ['PostgreSQL ends the session', lock => lock.terminateWaiters()],
])('requests in flight get a 503 and write nothing when %s', async (_, interrupt) => {
  const operator = await server.operator();
  const lock = await lockTable(databaseUrl, 'shop_details');
  const replies = Promise.all([
    server.get('/health'),
    server.get('/settings'),
    operator.patch('/admin/settings', {sellerName: 'Perdida'}),
  ]);
  await lock.untilWaiting(3);
  await interrupt(lock);
  expect(await replies).toMatchObject(Array(3).fill(UNAVAILABLE));

  await lock.release();
  proxy.restore();
  await expect.poll(async () => (await operator.get('/admin/settings')).body.sellerName).toBeNull();
});

test('outage after outage signs nobody out and leaks no connection', async () => {
  const customer = await server.customer();
  const statuses = async () => {
    const replies = await Promise.all([
      customer.get('/me'),
      server.get('/products', {q: 'paracetamol'}),
      server.post('/auth/login', {email: 'nadie@example.com', password: 'no es esta'}),
    ]);
    return replies.map(reply => reply.status);
  };
  for (let round = 0; round <= server.database.pool.options.max; round++) {
    proxy.cut();
    expect(await statuses()).toEqual([503, 503, 503]);
    proxy.restore();
    await expect.poll(statuses).toEqual([200, 200, 401]);
  }
});
