import {randomUUID} from 'node:crypto';
import {decodeJwt, UnsecuredJWT} from 'jose';
import {describe, expect, test, vi} from 'vitest';
import {createIdentityIssuer} from '../../../dev/server/identityIssuer.ts';
import {HousekeepingService} from '../../src/accounts/housekeeping.service.ts';
import {START_TIME, useServer} from '../support/server.ts';
import {createInbox, logIn, PASSWORD, signUp} from './support.ts';

const clock = {now: () => Date.parse(START_TIME)};
const [issuer, forger] = await Promise.all([
  createIdentityIssuer(clock),
  createIdentityIssuer(clock),
]);
const inbox = createInbox();
const server = useServer({
  adapters: {identityProviders: issuer.providers, mailer: inbox.mailer},
  env: {LOG_LEVEL: 'silent'},
});

const newEmail = () => `${randomUUID()}@example.com`;
const send = (provider, credential) =>
  server.post(`/auth/${provider}`, {acceptsPrivacy: true, ...credential});
const signIn = async (person, claims?) => send(person.provider, await issuer.issue(person, claims));
const REFUSED = {status: 401, body: {code: 'identity_refused'}};

describe.each(['apple', 'google'])('%s', provider => {
  test('the first sign-in needs consent and creates the account; later ones find it', async () => {
    const email = newEmail();
    const credential = await issuer.issue({provider, email, name: 'Ana'});
    expect((await server.post(`/auth/${provider}`, credential)).body.code).toBe('privacy_required');
    const {user} = (await send(provider, credential)).body;
    expect(user).toMatchObject({email, name: 'Ana', phone: null, hasPassword: false});
    expect((await server.post(`/auth/${provider}`, credential)).body.user).toEqual(user);
    expect((await signIn({provider, email}, {email: newEmail()})).body.user).toEqual(user);
  });

  test('a double tap makes one account', async () => {
    const person = {provider, email: newEmail()};
    const [first, second] = await Promise.all([signIn(person), signIn(person)]);
    expect(first.body.user.id).toBe(second.body.user.id);
  });

  test.each([
    ['has expired', {exp: clock.now() / 1000 - 60}],
    ['never expires', {exp: undefined}],
    ['is for another app', {aud: 'com.example.other'}],
    ['is from another issuer', {iss: 'https://example.com'}],
    ['names nobody', {sub: undefined}],
    ['has no e-mail for a new account', {email: undefined}],
  ])('a token that %s is refused', async (_, claims) => {
    expect(await signIn({provider, email: newEmail()}, claims)).toMatchObject(REFUSED);
  });

  test('forged, unsigned and malformed tokens are refused', async () => {
    const forged = await forger.issue({provider, email: newEmail()});
    const unsigned = new UnsecuredJWT(decodeJwt(forged.idToken)).encode();
    for (const idToken of [forged.idToken, unsigned, 'a.b.c']) {
      expect(await send(provider, {...forged, idToken})).toMatchObject(REFUSED);
    }
  });

  test('a verified e-mail joins its account and stops a password that nobody proved', async () => {
    const squatter = await signUp(server);
    expect((await signIn({provider, email: squatter.email})).body).toMatchObject({
      passwordRevoked: true,
      user: {id: squatter.id, hasPassword: false},
    });
    expect((await squatter.get('/me')).status).toBe(401);
    expect((await logIn(server, squatter.email)).status).toBe(401);
  });

  test('a password set with a mailed code survives the joining', async () => {
    const {email} = await signUp(server);
    await server.post('/auth/password/forgot', {email});
    await server.post('/auth/password/reset', {
      email,
      code: inbox.codeFor(email),
      password: PASSWORD,
    });
    expect((await signIn({provider, email})).body).toEqual({
      token: expect.any(String),
      user: expect.objectContaining({hasPassword: true}),
    });
    expect((await logIn(server, email)).status).toBe(200);
  });

  test.each([false, 'false'])('email_verified %j joins nothing', async verified => {
    const account = await signUp(server);
    expect(
      (await signIn({provider, email: account.email}, {email_verified: verified})).body.code,
    ).toBe('email_taken');
    expect((await account.get('/me')).status).toBe(200);
  });
});

test("Apple's token needs the nonce that the app drew", async () => {
  const credential = await issuer.issue({provider: 'apple', email: newEmail()});
  for (const nonce of [undefined, 'another', decodeJwt(credential.idToken).nonce]) {
    expect(await send('apple', {...credential, nonce})).toMatchObject(REFUSED);
  }
});

test('Google vouches for Gmail, and not for a mailbox hosted elsewhere', async () => {
  const join = async email => {
    await signUp(server, {email});
    return (await signIn({provider: 'google', email}, {hd: undefined})).status;
  };
  expect([await join(`${randomUUID()}@gmail.com`), await join(newEmail())]).toEqual([200, 409]);
});

test("an unverified sign-in loses the account when the address's owner arrives", async () => {
  const squatter = {provider: 'google', email: newEmail(), emailVerified: false};
  const {token} = (await signIn(squatter)).body;
  expect((await signIn({provider: 'apple', email: squatter.email})).status).toBe(200);
  expect((await server.as(token).get('/me')).status).toBe(401);
  expect((await signIn(squatter)).status).toBe(409);
});

test('keys that cannot be fetched give a 503, not a refusal', async () => {
  vi.spyOn(issuer.providers.google, 'keys').mockRejectedValueOnce(new TypeError('fetch failed'));
  expect((await signIn({provider: 'google', email: newEmail()})).status).toBe(503);
});

test('a failed code exchange does not stop an Apple sign-in', async () => {
  vi.spyOn(issuer.providers.apple, 'exchangeCode').mockRejectedValueOnce(
    new Error('Apple is down'),
  );
  expect((await signIn({provider: 'apple', email: newEmail()})).status).toBe(200);
});

test("deleting an account revokes Apple's token, asking again until Apple confirms", async () => {
  const credential = await issuer.issue({provider: 'apple', email: newEmail()});
  const {token} = (await send('apple', credential)).body;
  const revoke = vi
    .spyOn(issuer.providers.apple, 'revoke')
    .mockRejectedValueOnce(new Error('Apple is down'));

  expect((await server.as(token).delete('/me')).status).toBe(204);
  await server.app.get(HousekeepingService).run();
  await server.app.get(HousekeepingService).run();
  expect(revoke.mock.calls).toEqual(Array(2).fill([`refresh-${credential.authorizationCode}`]));
});
