import {createHash} from 'node:crypto';
import {FIELD_LIMITS} from '@patli/domain';
import {emailField, type IdentityBody, requiredText} from '@patli/domain/api';
import {errors, jwtVerify, type JWTVerifyGetKey} from 'jose';
import {z} from 'zod';
import {ApiError} from '../http/index.ts';
import {type IdentityProvider, ISSUERS, type ProviderName} from './identityProviders.ts';

export type VerifiedIdentity = {
  provider: ProviderName;
  subject: string;
  email?: string;
  emailProven: boolean;
  name?: string;
};

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: requiredText(255),
  email: emailField.optional().catch(undefined),
  // Apple sends either a boolean or its text.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  name: requiredText(FIELD_LIMITS.name).optional().catch(undefined),
  nonce: z.string().optional(),
  hd: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

export const hashNonce = (nonce: string): string =>
  createHash('sha256').update(nonce).digest('hex');

/** Google vouches only for mailboxes that it hosts: any other may have changed hands since. */
const provesEmail = (provider: ProviderName, {email, email_verified, hd}: Claims): boolean =>
  email_verified && (provider === 'apple' || Boolean(hd || email?.endsWith('@gmail.com')));

/** Keys that cannot be fetched say nothing about the token. */
const orUnavailable =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const unknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw new ApiError(unknownKey ? 'identity_refused' : 'unavailable');
    }
  };

export const verifyIdentityToken = async (
  provider: ProviderName,
  {keys, clientIds}: IdentityProvider,
  {idToken, nonce}: IdentityBody,
  now: number,
): Promise<VerifiedIdentity> => {
  const {payload} = await jwtVerify(idToken, orUnavailable(keys), {
    algorithms: ['RS256'],
    issuer: ISSUERS[provider],
    audience: clientIds,
    requiredClaims: ['exp'],
    currentDate: new Date(now),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch(error => {
    throw error instanceof ApiError ? error : new ApiError('identity_refused');
  });

  const claims = claimsSchema.safeParse(payload).data;
  if (!claims || (provider === 'apple' && (!nonce || claims.nonce !== hashNonce(nonce)))) {
    throw new ApiError('identity_refused');
  }
  const {sub: subject, email, name} = claims;
  return {provider, subject, email, name, emailProven: provesEmail(provider, claims)};
};
