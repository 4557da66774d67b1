import {MINUTE_MS} from '@patli/domain';
import {expect, test, vi} from 'vitest';
import {useServer} from '../support/server.ts';
import {createInbox, logIn, PASSWORD, signUp} from './support.ts';

const NEW_PASSWORD = 'otra clave nueva';
const inbox = createInbox();
const server = useServer({adapters: {mailer: inbox.mailer}, env: {LOG_LEVEL: 'silent'}});

const forgot = email => server.post('/auth/password/forgot', {email});
const reset = (email, code) =>
  server.post('/auth/password/reset', {email, code, password: NEW_PASSWORD});
const mailedCode = async email => {
  await forgot(email);
  return inbox.codeFor(email);
};
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('a mailed code sets a new password, signs in and ends other sessions', async () => {
  const account = await signUp(server);
  const {body} = await reset(account.email, await mailedCode(account.email));
  expect((await server.as(body.token).get('/me')).body.id).toBe(account.id);
  expect((await account.get('/me')).status).toBe(401);
  expect((await logIn(server, account.email)).status).toBe(401);
  expect((await logIn(server, account.email, NEW_PASSWORD)).status).toBe(200);
});

test.each([
  ['es', 'contraseña'],
  ['en', 'password'],
])("the mail is in the account's language: %s", async (language, word) => {
  await forgot((await signUp(server, {language})).email);
  expect(inbox.mails.at(-1).subject).toContain(word);
});

test('no answer shows whether an e-mail has an account', async () => {
  const {email} = await signUp(server);
  const wrong = await reset(email, otherThan(await mailedCode(email)));
  const sent = inbox.mails.length;
  expect((await forgot('nadie@example.com')).status).toBe(204);
  expect(inbox.mails).toHaveLength(sent);
  expect((await reset('nadie@example.com', '123456')).body).toEqual(wrong.body);

  vi.spyOn(inbox.mailer, 'send').mockRejectedValueOnce(new Error('SMTP failed'));
  expect((await forgot(email)).status).toBe(204);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const {email} = await signUp(server);
  const code = await mailedCode(email);
  const replies = await Promise.all([reset(email, code), reset(email, code)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
});

test('a code expires after 15 minutes', async () => {
  const {email} = await signUp(server);
  const code = await mailedCode(email);
  server.clock.advance(15 * MINUTE_MS);
  expect((await reset(email, code)).body.code).toBe('wrong_reset_code');
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong codes the right one gives %i', async (guesses, status) => {
  const {email} = await signUp(server);
  const code = await mailedCode(email);
  await Promise.all(Array.from({length: guesses}, () => reset(email, otherThan(code))));
  expect((await reset(email, code)).status).toBe(status);
});

test('changing the password needs the current one, and ends other sessions and codes', async () => {
  const phone = await signUp(server);
  const tablet = server.as((await logIn(server, phone.email)).body.token);
  const code = await mailedCode(phone.email);
  const change = currentPassword =>
    phone.post('/me/password', {currentPassword, newPassword: NEW_PASSWORD});

  expect(await change('no es esta')).toMatchObject({status: 422, body: {code: 'wrong_password'}});
  expect((await tablet.get('/me')).status).toBe(200);

  expect((await change(PASSWORD)).status).toBe(204);
  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([200, 401]);
  expect((await logIn(server, phone.email, NEW_PASSWORD)).status).toBe(200);
  expect((await reset(phone.email, code)).status).toBe(422);
});
