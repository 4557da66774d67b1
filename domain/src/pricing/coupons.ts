import {type Problem, problem} from '../errors.ts';

export const COUPON_TYPES = ['percent', 'fixed'] as const;
export type CouponType = (typeof COUPON_TYPES)[number];

export type CouponTerms = {
  type: CouponType;
  /** A percentage, or cents. */
  value: number;
  minSubtotalCents: number;
  validFrom: string;
  validTo: string;
  active: boolean;
  /** For this shopper. Null for a guest, whose uses are checked after signing in. */
  usesLeft: number | null;
};

/** A code that the shopper entered. It has no terms when no usable coupon carries it. */
export type EnteredCoupon = {code: string; terms: CouponTerms | null};

export const normaliseCouponCode = (text: string): string => text.trim().toUpperCase();

export const isCouponCode = (code: string): boolean => /^[A-Z0-9_-]{4,16}$/.test(code);

/** Until this holds, a coupon must look like an unknown code. */
export const isCouponPublished = (terms: CouponTerms, now: number): boolean =>
  terms.active && Date.parse(terms.validFrom) <= now;

export const couponProblem = (
  terms: CouponTerms | null,
  subtotalCents: number,
  now: number,
): Problem | null => {
  if (!terms || !isCouponPublished(terms, now)) return problem('coupon_invalid');
  if (now > Date.parse(terms.validTo)) return problem('coupon_expired');
  if (terms.usesLeft !== null && terms.usesLeft <= 0) return problem('coupon_used');
  if (subtotalCents < terms.minSubtotalCents) {
    return problem('coupon_minimum', {amountCents: terms.minSubtotalCents});
  }
  return null;
};

/** A percentage is taken once, on the whole subtotal, and rounded half up. */
export const couponValueCents = (terms: CouponTerms, subtotalCents: number): number =>
  terms.type === 'fixed'
    ? terms.value
    : Math.floor((subtotalCents * Math.min(terms.value, 100) + 50) / 100);
