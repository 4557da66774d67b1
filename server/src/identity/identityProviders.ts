import type {JWTVerifyGetKey} from 'jose';

export type ProviderName = 'apple' | 'google';

export type IdentityProvider = {
  /** The provider's public signing keys. */
  keys: JWTVerifyGetKey;
  /** The audiences that a token may name. */
  clientIds: string[];
};

export type AppleProvider = IdentityProvider & {
  /** Trades a sign-in's authorization code for a refresh token. */
  exchangeCode: (authorizationCode: string) => Promise<string>;
  revoke: (refreshToken: string) => Promise<void>;
};

export type IdentityProviders = {apple: AppleProvider | null; google: IdentityProvider | null};

export const ISSUERS: Record<ProviderName, [string, ...string[]]> = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
