import {expect, test} from 'vitest';
import {formatPhone, isEmail, isPostcode, normaliseEmail, normalisePhone} from './contact.ts';

test.each([
  '55 1234 5678',
  '(55) 1234-5678',
  '+52 1 55 1234 5678',
  '044 55 1234 5678',
  '525512345678',
  '\u200e+52 55 1234 5678',
  '\u2066+52 55 1234 5678\u2069',
  '\u202a+52 55 1234\u20115678\u202c',
])('%s is +525512345678', text => {
  expect(normalisePhone(text)).toBe('+525512345678');
});

test.each(['551234567', '55123456789', '+1 415 555 2671', '0512345678', '55 1234 567x'])(
  '%s is no Mexican number',
  text => expect(normalisePhone(text)).toBeNull(),
);

test('numbers are grouped by the length of their area code', () => {
  expect(formatPhone('+525512345678')).toBe('55 1234 5678');
  expect(formatPhone('+524421234567')).toBe('442 123 4567');
});

test('e-mail is trimmed and lower-cased', () => {
  expect(normaliseEmail('  Compras@Example.COM ')).toBe('compras@example.com');
});

test.each([
  ['a.b+c@example.com.mx', true],
  ['a@example', false],
  ['a b@example.com', false],
  ['a@example.com,b@example.com', false],
  ['a@example.com\nBcc: b@example.com', false],
])('%j is an e-mail address: %s', (text, valid) => expect(isEmail(text)).toBe(valid));

test('a postcode is five digits of text', () => {
  expect(['06700', '6700', '067000', '0670a'].map(isPostcode)).toEqual([true, false, false, false]);
});
