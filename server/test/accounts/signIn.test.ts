import {DAY_MS, HOUR_MS} from '@patli/domain';
import {expect, test} from 'vitest';
import {AccountEvents} from '../../src/accounts/accountEvents.service.ts';
import {HousekeepingService} from '../../src/accounts/housekeeping.service.ts';
import {removeOperator, saveOperator} from '../../src/accounts/saveOperator.ts';
import {SessionsService} from '../../src/sessions/sessions.service.ts';
import {useServer} from '../support/server.ts';
import {logIn, PASSWORD, signUp} from './support.ts';

const server = useServer();
const statusOf = async client => (await client.get('/me')).status;
const pushTokensOf = async ({id}) =>
  (await server.sql('SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY 1', [id])).map(
    row => row.token,
  );

test('an e-mail is one account however it is typed', async () => {
  const account = await signUp(server, {
    email: ' Ana@Example.COM ',
    language: 'en',
    role: 'operator',
  });
  expect(account).toMatchObject({
    email: 'ana@example.com',
    role: 'customer',
    language: 'en',
    name: null,
    hasPassword: true,
  });
  expect((await logIn(server, 'ANA@example.com')).body.user.id).toBe(account.id);
  expect(
    await server.post('/auth/register', {
      email: 'ana@EXAMPLE.com',
      password: PASSWORD,
      acceptsPrivacy: true,
    }),
  ).toMatchObject({status: 409, body: {code: 'email_taken'}});
});

test('signing up needs consent and a long enough password', async () => {
  const form = {email: 'luis@example.com', password: PASSWORD, acceptsPrivacy: true};
  expect((await server.post('/auth/register', {...form, acceptsPrivacy: false})).body.code).toBe(
    'privacy_required',
  );
  expect(await server.post('/auth/register', {...form, password: 'corta'})).toMatchObject({
    status: 400,
    body: {details: [{field: 'password'}]},
  });
  expect((await logIn(server, form.email)).status).toBe(401);
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const wrong = await logIn(server, (await signUp(server)).email, 'otra clave');
  expect(wrong).toMatchObject({status: 401, body: {code: 'wrong_credentials'}});
  expect((await logIn(server, 'nadie@example.com')).body).toEqual(wrong.body);
});

test('a password with ñ works from any keyboard', async () => {
  const {email} = await signUp(server, {password: 'contraseña'.normalize('NFC')});
  expect((await logIn(server, email, 'contraseña'.normalize('NFD'))).status).toBe(200);
});

test('the database holds neither the password nor the token', async () => {
  const {id, token} = await signUp(server);
  const [row] = await server.sql(
    `SELECT password_hash, token_hash = sha256(convert_to($2, 'UTF8')) AS hashed
     FROM users JOIN sessions ON user_id = users.id WHERE users.id = $1`,
    [id, token],
  );
  expect(row).toEqual({password_hash: expect.stringMatching(/^\$argon2id\$/), hashed: true});
});

test('signing out ends that session and its push token, and tells the sockets', async () => {
  const phone = await signUp(server);
  const tablet = server.as((await logIn(server, phone.email)).body.token);
  await phone.post('/push-tokens', {token: 'phone', platform: 'ios'});
  await tablet.post('/push-tokens', {token: 'tablet', platform: 'android'});
  const ended = [];
  server.app.get(AccountEvents).onSessionsEnded(ids => ended.push(...ids));

  expect((await phone.post('/auth/logout')).status).toBe(204);
  expect([await statusOf(phone), await statusOf(tablet)]).toEqual([401, 200]);
  expect(await pushTokensOf(phone)).toEqual(['tablet']);
  expect(ended).toHaveLength(1);
});

test('a push token replaces the last one of its session, and moves to whoever sent it last', async () => {
  const [first, second] = [await server.customer(), await server.customer()];
  await first.post('/push-tokens', {token: 'old', platform: 'ios'});
  await first.post('/push-tokens', {token: 'shared', platform: 'ios'});
  await second.post('/push-tokens', {token: 'shared', platform: 'ios'});
  expect([await pushTokensOf(first), await pushTokensOf(second)]).toEqual([[], ['shared']]);
});

test('a session lasts while it is used, and ends after 60 idle days', async () => {
  const account = await signUp(server);
  await account.post('/push-tokens', {token: 'idle', platform: 'ios'});
  for (const [days, status] of [
    [59, 200],
    [59, 200],
    [60, 401],
  ]) {
    server.clock.advance(days * DAY_MS);
    expect(await statusOf(account)).toBe(status);
  }
  server.clock.advance(HOUR_MS);
  await server.app.get(HousekeepingService).run();
  expect(await pushTokensOf(account)).toEqual([]);
});

test('whoever signed up with an address first does not become its operator', async () => {
  const squatter = await signUp(server);
  const {email} = squatter;
  await saveOperator(
    server.database.manager,
    {email, password: 'del mostrador'},
    server.clock.now(),
  );
  expect([await statusOf(squatter), (await logIn(server, email)).status]).toEqual([401, 401]);

  const operator = server.as((await logIn(server, email, 'del mostrador')).body.token);
  expect((await operator.get('/admin/settings')).status).toBe(200);
  server.clock.advance(12 * HOUR_MS);
  expect(await statusOf(operator)).toBe(401);
});

test('removing an operator signs them out', async () => {
  const operator = await server.operator();
  expect(await removeOperator(server.database.manager, operator.user.email)).toBe(true);
  expect(await statusOf(operator)).toBe(401);
  expect(await removeOperator(server.database.manager, operator.user.email)).toBe(false);
});

test('tokens that are looked up together each get their own caller', async () => {
  const [first, second] = [await server.customer(), await server.customer()];
  const sessions = server.app.get(SessionsService);
  const callers = await Promise.all(
    [second.token, 'unknown', first.token, second.token].map(token => sessions.findCaller(token)),
  );
  expect(callers.map(caller => caller?.id)).toEqual([second.id, undefined, first.id, second.id]);
});
