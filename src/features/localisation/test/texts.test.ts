import {problem, SHOP_ERRORS} from '@patli/domain';
import {ApiError} from '../../api/http/apiError';
import {describeError, describeProblem} from '../describeError';
import {en} from '../en';
import {es} from '../es';
import {i18n} from '../i18n';

const placeholdersOf = texts =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{\w+|<\w+/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, placeholdersOf(text)]));

test('both languages have the same keys and placeholders', () => {
  expect(placeholdersOf(es)).toEqual(placeholdersOf(en));
});

// The server words this one for programmers.
const codes = Object.keys(SHOP_ERRORS).filter(code => code !== 'idempotency_mismatch');

test.each(codes)('%s reads in English as the server words it', async code => {
  await i18n.changeLanguage('en');
  const expected = problem(code, {amountCents: 15_000, qty: 2});
  expect(describeProblem(expected)).toBe(expected.message);
});

test("an error is worded with its details, and a bug's message is never shown", async () => {
  await i18n.changeLanguage('es');
  expect(describeError(new ApiError('coupon_minimum', {amountCents: 40_000}))).toBe(
    'Compra mínima de $400.00',
  );
  expect(describeError(new TypeError('x is undefined'))).toBe('Algo salió mal. Intenta de nuevo');
});

test.each([
  ['1:30', 'la 1:30'],
  ['13:30', 'las 13:30'],
  ['0:15', 'las 0:15'],
])('Spanish writes %s as "%s"', (time, written) => {
  expect(i18n.t('orders:headline.byTime', {lng: 'es', time})).toBe(`Antes de ${written}`);
});
