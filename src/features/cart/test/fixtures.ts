import {offerWindow} from '@patli/domain';

export const NOW = Date.parse('2027-01-07T18:00:00Z');

export const at = seconds => new Date(NOW + seconds * 1000).toISOString();

export const offer = (offerPriceCents, more = {}) => ({
  offerPriceCents,
  membersOnly: false,
  ...offerWindow('2027-01-04', '2027-01-10'),
  ...more,
});

export const product = (id, more = {}) => ({
  id,
  priceCents: 100_00,
  offers: [],
  active: true,
  expressOnly: false,
  availableQty: 20,
  serverTime: at(0),
  ...more,
});

export const quote = (seconds, products, more = {}) => ({
  lines: products.map(({id}) => ({productId: id, qty: 1})),
  products: products.map(item => ({...item, serverTime: at(seconds)})),
  coupon: null,
  freeUnits: {},
  zoneType: 'express',
  serverTime: at(seconds),
  ...more,
});

export const quantities = lines =>
  Object.fromEntries(lines.map(line => [line.productId, line.qty]));
