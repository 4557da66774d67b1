import {NATIONAL_MINIMUM_CENTS, SHIPPING_CENTS, type ZoneType} from '../delivery/modes.ts';
import {type Problem, problem} from '../errors.ts';
import {availabilityProblem, type Stocked} from './availability.ts';
import type {LineQty} from './cartLines.ts';
import {couponProblem, couponValueCents, type EnteredCoupon} from './coupons.ts';
import {type Priceable, priceProduct, type Shopper} from './offers.ts';

export type PricingInput = Shopper & {
  lines: readonly LineQty[];
  products: readonly (Priceable & Stocked)[];
  zoneType: ZoneType | null;
  coupon: EnteredCoupon | null;
  /** Reward units that the shopper has earned, by product id. */
  freeUnits: Readonly<Record<string, number>>;
  useRewards: boolean;
};

export type PricedLine = LineQty & {
  unitPriceCents: number;
  listPriceCents: number;
  /** The part of `qty` that reward units pay for. */
  freeQty: number;
};

export type Totals = {
  subtotalCents: number;
  discountCents: number;
  rewardDiscountCents: number;
  shippingCents: number;
  totalCents: number;
};

export type PricedCart = Totals & {
  lines: PricedLine[];
  /** Offers, coupon and rewards together, against list prices. */
  savingsCents: number;
  /** Why the entered coupon gives nothing. It does not block checkout. */
  couponError: Problem | null;
  blockers: Problem[];
};

/** The one place where a cart gets its price, on the phone and on the server. */
export const priceCart = (input: PricingInput): PricedCart => {
  const {coupon, zoneType, now} = input;
  const products = new Map(input.products.map(product => [product.id, product]));
  const blockers: Problem[] = [];

  const lines = input.lines.map(({productId, qty}): PricedLine => {
    const product = products.get(productId);
    if (!product) {
      blockers.push(problem('product_unavailable', {productId}));
      return {productId, qty, unitPriceCents: 0, listPriceCents: 0, freeQty: 0};
    }
    const blocker = availabilityProblem(product, qty, zoneType);
    if (blocker) blockers.push(blocker);
    return {
      productId,
      qty,
      unitPriceCents: priceProduct(product, input).unitPriceCents,
      listPriceCents: product.priceCents,
      freeQty: input.useRewards ? Math.min(qty, input.freeUnits[productId] ?? 0) : 0,
    };
  });
  const sum = (centsOf: (line: PricedLine) => number): number =>
    lines.reduce((total, line) => total + centsOf(line), 0);

  const subtotalCents = sum(line => line.qty * line.unitPriceCents);
  const rewardDiscountCents = sum(line => line.freeQty * line.unitPriceCents);
  const couponError = coupon && couponProblem(coupon.terms, subtotalCents, now);
  const discountCents =
    coupon?.terms && !couponError
      ? Math.min(couponValueCents(coupon.terms, subtotalCents), subtotalCents - rewardDiscountCents)
      : 0;
  const goodsCents = subtotalCents - rewardDiscountCents - discountCents;

  if (lines.length === 0) {
    blockers.push(problem('cart_empty'));
  } else if (zoneType === 'national' && goodsCents < NATIONAL_MINIMUM_CENTS) {
    blockers.push(problem('national_minimum', {amountCents: NATIONAL_MINIMUM_CENTS - goodsCents}));
  }

  return {
    lines,
    subtotalCents,
    discountCents,
    rewardDiscountCents,
    shippingCents: SHIPPING_CENTS,
    totalCents: goodsCents + SHIPPING_CENTS,
    savingsCents: sum(line => line.qty * line.listPriceCents) - goodsCents,
    couponError,
    blockers,
  };
};
