export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;

/** The longest text that each profile and address field takes. */
export const FIELD_LIMITS = {
  email: 254,
  name: 80,
  label: 40,
  street: 120,
  extNo: 20,
  intNo: 20,
  neighbourhood: 100,
  city: 100,
  state: 60,
  references: 240,
} as const;

export const normaliseEmail = (text: string): string => text.trim().toLowerCase();

export const isEmail = (text: string): boolean =>
  text.length <= FIELD_LIMITS.email &&
  /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i.test(text);

// The country code, and the mobile and long-distance prefixes that people still dial by habit.
const MEXICAN_NUMBER = /^(?:(?:\+|00)?521?|04[45]|01)?([2-9]\d{9})$/;

// Punctuation, and the zero-width and bidirectional marks that contact apps copy with a number.
const PHONE_SEPARATORS = /[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** A 10-digit Mexican number in E.164 (+525512345678), or null when it is not one. */
export const normalisePhone = (text: string): string | null => {
  const national = MEXICAN_NUMBER.exec(text.replace(PHONE_SEPARATORS, ''))?.[1];
  return national ? `+52${national}` : null;
};

/** "55 1234 5678". The three largest cities have two-digit area codes, the rest three. */
export const formatPhone = (e164: string): string =>
  e164.replace(/^\+52(55|56|33|81|\d{3})(\d{3,4})(\d{4})$/, '$1 $2 $3');

export const isPostcode = (text: string): boolean => /^\d{5}$/.test(text);
