import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in whether "ñ" is one code point or two.
const canonical = (secret: string): string => secret.normalize('NFKC');

/** Argon2id, for passwords and reset codes. */
export const hashSecret = (secret: string): Promise<string> => hash(canonical(secret));

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export const matchesSecret = async (secret: string, stored?: string | null): Promise<boolean> => {
  if (stored) return verify(stored, canonical(secret));
  await hashSecret(secret);
  return false;
};
