import {z} from 'zod';
import {MAX_PRICE_CENTS} from '../money.ts';
import {isEmail, isPostcode, normaliseEmail, normalisePhone} from '../people/contact.ts';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (text: string): boolean => !/[\0\p{Surrogate}]/u.test(text);

export const textField = (max: number): z.ZodString =>
  z.string().trim().max(max).refine(isStorable, 'Has characters that are not text');

export const requiredText = (max: number): z.ZodString => textField(max).min(1);

/** Blank text is stored as null. */
export const nullableText = (max: number): z.ZodType<string | null, string | null> =>
  textField(max)
    .nullable()
    .overwrite(text => text || null);

export const idField = z.guid().toLowerCase();
export const centsField = z.int().min(0);
export const priceField = z.int().min(1).max(MAX_PRICE_CENTS);

const isPlausibleYear = (text: string): boolean => text >= '1970' && text < '3000';
const YEAR_RANGE = 'The year must be between 1970 and 2999';
export const dateField = z.iso.date().refine(isPlausibleYear, YEAR_RANGE);
export const instantField = z.iso
  .datetime({offset: true})
  .refine(isPlausibleYear, YEAR_RANGE)
  .refine(text => !/[+-](1[5-9]|2\d):\d\d$/.test(text), 'No time zone has that offset');

export const postcodeField = z.string().trim().refine(isPostcode, 'A postcode has 5 digits');

export const emailField = z
  .string()
  .overwrite(normaliseEmail)
  .refine(isEmail, 'Not an e-mail address');

export const phoneField = z
  .string()
  .max(40)
  .refine(text => normalisePhone(text) !== null, 'A 10-digit Mexican number is required')
  .overwrite(text => normalisePhone(text) ?? text);

export const pageField = z.coerce.number<number>().int().min(1).max(100_000).default(1);
