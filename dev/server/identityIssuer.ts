import {randomUUID} from 'node:crypto';
import {emailField} from '@patli/domain/api';
import type {FastifyInstance} from 'fastify';
import {createLocalJWKSet, exportJWK, generateKeyPair, type JWTPayload, SignJWT} from 'jose';
import {z} from 'zod';
import type {Clock} from '../../server/src/clock.ts';
import {type IdentityProviders, ISSUERS} from '../../server/src/identity/identityProviders.ts';
import {hashNonce} from '../../server/src/identity/verifyIdentityToken.ts';
import {parseInput} from './parseInput.ts';

const CLIENT_ID = 'mx.patli.app.dev';
const TOKEN_SECONDS = 600;

const personSchema = z.object({
  provider: z.enum(['apple', 'google']),
  email: emailField,
  name: z.string().optional(),
  emailVerified: z.boolean().optional(),
});

type Credential = {idToken: string; nonce?: string; authorizationCode?: string; name?: string};

type IdentityIssuer = {
  providers: IdentityProviders;
  /** What the provider's SDK would hand the app. `claims` replace the token's own. */
  issue: (person: z.infer<typeof personSchema>, claims?: JWTPayload) => Promise<Credential>;
  routes: (fastify: FastifyInstance) => void;
};

/** Signs tokens shaped like Apple's and Google's with a key of its own, for the real verifier. */
export const createIdentityIssuer = async (clock: Clock): Promise<IdentityIssuer> => {
  const header = {alg: 'RS256', kid: 'dev'};
  const {privateKey, publicKey} = await generateKeyPair(header.alg);
  const keys = createLocalJWKSet({keys: [{...(await exportJWK(publicKey)), ...header}]});

  const issue: IdentityIssuer['issue'] = async (
    {provider, email, name, emailVerified = true},
    claims,
  ) => {
    const iat = Math.floor(clock.now() / 1000);
    const sign = (own: JWTPayload): Promise<string> =>
      new SignJWT({
        iss: ISSUERS[provider][0],
        aud: CLIENT_ID,
        sub: `${provider}:${email}`,
        iat,
        exp: iat + TOKEN_SECONDS,
        email,
        email_verified: emailVerified,
        ...own,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey);

    if (provider === 'google') return {idToken: await sign({name, hd: email.split('@')[1]}), name};
    const nonce = randomUUID();
    return {
      idToken: await sign({nonce: hashNonce(nonce)}),
      nonce,
      authorizationCode: randomUUID(),
      name,
    };
  };

  return {
    issue,
    providers: {
      google: {keys, clientIds: [CLIENT_ID]},
      apple: {
        keys,
        clientIds: [CLIENT_ID],
        exchangeCode: async code => `refresh-${code}`,
        revoke: async () => {},
      },
    },
    routes: fastify =>
      fastify.post('/dev/identity', async request => issue(parseInput(personSchema, request.body))),
  };
};
