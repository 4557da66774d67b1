import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {jwtVerify} from 'jose';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {createAppleProvider} from '../../src/identity/appleProvider.ts';
import {productionAdapters} from '../../src/productionAdapters.ts';

const serve = async listener => {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return `127.0.0.1:${listener.address().port}`;
};

test("Apple's calls are forms that carry a client secret signed with the team's key", async () => {
  const calls = [];
  const host = await serve(
    createServer(async (request, response) => {
      const form = Object.fromEntries(new URLSearchParams(await text(request)));
      calls.push({path: request.url, ...form});
      if (form.code === 'used') response.writeHead(400).end('{"error":"invalid_grant"}');
      else response.end(form.code ? '{"refresh_token":"refresh"}' : '');
    }),
  );
  const {privateKey, publicKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const apple = createAppleProvider(
    {clientId: 'mx.patli.app', teamId: 'TEAM', keyId: 'KEY', privateKey},
    `http://${host}`,
  );

  await apple.revoke(await apple.exchangeCode('fresh'));
  expect(calls).toMatchObject([
    {
      path: '/auth/token',
      client_id: 'mx.patli.app',
      grant_type: 'authorization_code',
      code: 'fresh',
    },
    {
      path: '/auth/revoke',
      client_id: 'mx.patli.app',
      token: 'refresh',
      token_type_hint: 'refresh_token',
    },
  ]);
  expect(await jwtVerify(calls[0].client_secret, publicKey)).toMatchObject({
    protectedHeader: {alg: 'ES256', kid: 'KEY'},
    payload: {iss: 'TEAM', sub: 'mx.patli.app', aud: 'https://appleid.apple.com'},
  });
  await expect(apple.exchangeCode('used')).rejects.toThrow('invalid_grant');
});

test('mail goes out by SMTP, and a refusal is reported without the recipient', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, done) =>
      done(address.startsWith('nadie') ? new Error(`No ${address}`) : null),
    onData: async (stream, _session, done) => {
      received.push(await text(stream));
      done();
    },
  });
  const {mailer} = productionAdapters({
    SMTP_URL: `smtp://${await serve(smtp.server)}`,
    MAIL_FROM: 'Patli <hola@example.com>',
  });
  const mail = {to: 'ana@example.com', subject: 'Hola', text: '123456'};

  await mailer.send(mail);
  expect(received).toEqual([
    expect.stringMatching(/From: Patli <hola@example.com>.*To: ana@example.com.*123456/s),
  ]);
  await expect(mailer.send({...mail, to: 'nadie@example.com'})).rejects.toThrow(
    /^SMTP failed: EENVELOPE 550$/,
  );
});
