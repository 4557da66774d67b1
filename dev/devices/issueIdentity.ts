import axios from 'axios';
import type {IdentityCredential} from '../../src/shared/native/deviceServices';

export const PROVIDER_NAMES = {apple: 'Apple', google: 'Google'} as const;

export type TestIdentity = {
  provider: keyof typeof PROVIDER_NAMES;
  email: string;
  name?: string;
  emailVerified?: boolean;
};

/** A token signed by the dev server's own issuer, which its real verifier accepts. */
export const issueIdentity = async (
  apiUrl: string,
  identity: TestIdentity,
): Promise<IdentityCredential> =>
  (await axios.post<IdentityCredential>(`${apiUrl}/dev/identity`, identity)).data;
