import {offerWindow, priceCart} from '../src/index.ts';

export const NOW = Date.parse('2027-01-07T18:00:00Z');

export const offer = (offerPriceCents, more = {}) => ({
  offerPriceCents,
  membersOnly: false,
  ...offerWindow('2027-01-04', '2027-01-10'),
  ...more,
});

export const product = (priceCents, more = {}) => ({
  id: 'a',
  priceCents,
  offers: [],
  active: true,
  expressOnly: false,
  availableQty: 20,
  ...more,
});

export const coupon = (type, value, more = {}) => ({
  code: 'CODE',
  terms: {
    type,
    value,
    minSubtotalCents: 0,
    validFrom: '2027-01-01T00:00:00Z',
    validTo: '2027-02-01T00:00:00Z',
    active: true,
    usesLeft: 1,
    ...more,
  },
});

/** Prices `[product, qty]` pairs for a non-member in an express zone, unless told otherwise. */
export const price = (pairs, more = {}) =>
  priceCart({
    lines: pairs.map(([{id}, qty]) => ({productId: id, qty})),
    products: pairs.map(([item]) => item),
    now: NOW,
    isMember: false,
    zoneType: 'express',
    coupon: null,
    freeUnits: {},
    useRewards: true,
    ...more,
  });
