import {createRemoteJWKSet} from 'jose';
import type {IdentityProvider} from './identityProviders.ts';

export const createGoogleProvider = (clientIds: string[]): IdentityProvider => ({
  clientIds,
  keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
});
