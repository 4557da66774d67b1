import {io} from 'socket.io-client';
import {describe, expect, test} from 'vitest';
import {networkOf} from '../../src/limits/allowance.ts';
import {createTestServer, useServer} from '../support/server.ts';
import {createInbox, logIn, PASSWORD, signUp} from './support.ts';

const from = host => ({'x-forwarded-for': `203.0.113.${host}`});
const statuses = async (times, call) => {
  const seen = [];
  for (let index = 0; index < times; index++) seen.push((await call(index)).status);
  return seen;
};

describe('sign-in and reset', () => {
  const inbox = createInbox();
  const env = {
    TRUSTED_PROXIES: 'loopback',
    RATE_GUESSES_PER_ACCOUNT: '2',
    RATE_RESETS_PER_ACCOUNT: '2',
    RATE_SIGN_INS_PER_ADDRESS: '20',
  };
  const server = useServer({env, adapters: {mailer: inbox.mailer}});
  const guess = (email, host, instance = server) =>
    logIn(instance, email, 'no es esta', from(host));

  test('wrong guesses hold back one account at one address, on every instance', async ({
    onTestFinished,
  }) => {
    const other = createTestServer({env: {...env, DATABASE_URL: server.databaseUrl}});
    onTestFinished(other.stop);
    await other.start();
    const [owner, neighbour] = [await signUp(server), await signUp(server)];

    expect(await statuses(2, () => guess(owner.email, 1))).toEqual([401, 401]);
    const refused = await guess(owner.email, 1, other);
    expect(refused).toMatchObject({status: 429, body: {code: 'too_fast'}});
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await logIn(server, owner.email, PASSWORD, from(2))).status).toBe(200);
    expect((await logIn(server, neighbour.email, PASSWORD, from(1))).status).toBe(200);
  });

  test('an unknown e-mail is limited like a known one', async () => {
    expect(await statuses(3, () => guess('nadie@example.com', 3))).toEqual([401, 401, 429]);
  });

  test('guesses from many addresses meet a ceiling that spares the owner', async () => {
    const {email} = await signUp(server);
    const atHome = () => logIn(server, email, PASSWORD, from(4));
    await atHome();
    expect((await statuses(20, index => guess(email, 100 + index))).slice(-2)).toEqual([401, 429]);
    expect(await statuses(3, atHome)).toEqual([200, 200, 200]);
  });

  test('someone who used up their guesses can still reset, but cannot flood the inbox', async () => {
    const {email} = await signUp(server);
    await statuses(3, () => guess(email, 5));
    expect(await statuses(3, () => server.post('/auth/password/forgot', {email}, from(5)))).toEqual(
      [204, 204, 429],
    );
    const form = {email, code: inbox.codeFor(email), password: PASSWORD};
    expect((await server.post('/auth/password/reset', form, from(5))).status).toBe(200);
  });

  test('one address cannot try account after account', async () => {
    expect((await statuses(21, index => guess(`${index}@example.com`, 6))).slice(-2)).toEqual([
      401, 429,
    ]);
  });
});

describe('floods behind a trusted proxy', () => {
  const server = useServer({
    env: {
      TRUSTED_PROXIES: 'loopback',
      RATE_REQUESTS_PER_ADDRESS: '4',
      RATE_REQUESTS_PER_SESSION: '2',
    },
  });

  test("a runaway phone leaves its neighbours the address's allowance", async () => {
    const [runaway, neighbour] = [await server.customer(), await server.customer()];
    expect(await statuses(5, () => runaway.get('/me', null, from(1)))).toEqual([
      200, 200, 429, 429, 429,
    ]);
    expect((await neighbour.get('/me', null, from(1))).status).toBe(200);
  });

  test('socket handshakes are limited by address too', async () => {
    const refusalAt = host =>
      new Promise(resolve => {
        const options = {transports: ['websocket'], forceNew: true, extraHeaders: from(host)};
        io(server.url, options).on('connect_error', ({message}) => resolve(message));
      });
    const refusals = await Promise.all([4, 4, 4, 4, 4].map(refusalAt));
    expect(refusals.sort()).toEqual([...Array(4).fill('no_session'), 'too_fast']);
    expect(await refusalAt(5)).toBe('no_session');
  });

  test('the address is the one that the proxy saw, whatever the client claims', async () => {
    const claiming = index =>
      server.get('/health', null, {'x-forwarded-for': `198.51.100.${index}, 203.0.113.2`});
    expect(await statuses(5, claiming)).toEqual([200, 200, 200, 200, 429]);
    expect((await server.get('/health', null, from(3))).status).toBe(200);
  });
});

describe('floods with no trusted proxy', () => {
  const server = useServer({env: {RATE_REQUESTS_PER_ADDRESS: '2'}});

  test('X-Forwarded-For is ignored', async () => {
    expect(await statuses(3, index => server.get('/health', null, from(index)))).toEqual([
      200, 200, 429,
    ]);
  });
});

test('an IPv6 /64 is one address, and a mapped IPv4 address is itself', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:203.0.113.9')).toBe('203.0.113.9');
});
