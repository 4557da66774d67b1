import type {KeyObject} from 'node:crypto';
import {createRemoteJWKSet, SignJWT} from 'jose';
import {z} from 'zod';
import {type AppleProvider, ISSUERS} from './identityProviders.ts';

type AppleCredentials = {clientId: string; teamId: string; keyId: string; privateKey: KeyObject};

const [APPLE] = ISSUERS.apple;
const TIMEOUT_MS = 5000;

const tokenReplySchema = z.object({refresh_token: z.string()});

/** Sign in with Apple's REST API. */
export const createAppleProvider = (
  {clientId, teamId, keyId, privateKey}: AppleCredentials,
  origin = APPLE,
): AppleProvider => {
  const signClientSecret = (): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  const post = async (path: string, fields: Record<string, string>): Promise<Response> => {
    const form = {client_id: clientId, client_secret: await signClientSecret(), ...fields};
    const response = await fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams(form),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(`Apple answered ${response.status}: ${await response.text()}`);
    return response;
  };

  return {
    clientIds: [clientId],
    keys: createRemoteJWKSet(new URL('/auth/keys', origin)),
    exchangeCode: async code => {
      const response = await post('/auth/token', {grant_type: 'authorization_code', code});
      return tokenReplySchema.parse(await response.json()).refresh_token;
    },
    revoke: async token => {
      await post('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
};
