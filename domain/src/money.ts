import type {Language} from './language.ts';

/** MXN 1,000,000. */
export const MAX_PRICE_CENTS = 100_000_000;

/** English writes `MXN 1,080` and `MXN 89.50`; Spanish writes `$1,080.00`. */
export const formatMoney = (cents: number, language: Language): string => {
  const sign = cents < 0 ? '−' : '';
  const pesos = String(Math.trunc(Math.abs(cents) / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = String(Math.abs(cents) % 100).padStart(2, '0');
  if (language === 'es') return `${sign}$${pesos}.${fraction}`;
  return `${sign}MXN ${pesos}${fraction === '00' ? '' : `.${fraction}`}`;
};

const CURRENCY_MARKS = /mxn?|m\.n\.|pesos?|\$/gi;
const POINT_DECIMALS = /^(\d{1,9}|[1-9]\d{0,2}(?:[,\s']\d{3}){1,2})(?:\.(\d{1,2}))?$/;
const COMMA_DECIMALS = /^(\d{1,9}|[1-9]\d{0,2}(?:[.\s']\d{3}){1,2}),(\d{1,2})$/;

/**
 * Cents in an amount of pesos as people write it ("$1,234.50", "1234,5", "MXN 500").
 * Null for anything else, including "1.234", which could be one peso or a thousand.
 */
export const parsePesos = (text: string): number | null => {
  const amount = text.replace(CURRENCY_MARKS, '').trim();
  const [, pesos, fraction = ''] = POINT_DECIMALS.exec(amount) ?? COMMA_DECIMALS.exec(amount) ?? [];
  if (pesos === undefined) return null;
  return Number(pesos.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
};
