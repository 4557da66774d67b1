import {describe, expect, test} from 'vitest';
import {START_TIME} from './support/server.ts';
import {line, ok, useShop} from './support/shop.ts';

const shop = useShop();

/** For each admin resource, a record with only the fields of the public data model. */
const RECORD_BUILDERS = {
  products: () => ({
    barcode: ['7501000000017'],
    name: 'Paracetamol 500 mg',
    brand: 'Tlalli',
    category: 'medicine',
    presentation: 'Caja con 10 tabletas',
    priceCents: 2500,
    imageUrls: [],
    requiresPrescription: false,
    active: true,
  }),
  offers: ({productId}) => ({
    productId,
    offerPriceCents: 9000,
    startsAt: '2027-01-04',
    endsAt: '2027-01-10',
    membersOnly: false,
  }),
  coupons: () => ({
    code: 'SAVE10',
    type: 'percent',
    value: 10,
    minSubtotalCents: 0,
    validFrom: '2027-01-01T00:00:00.000Z',
    validTo: '2027-02-01T00:00:00.000Z',
    maxUsesPerUser: 1,
    active: true,
  }),
  'reward-rules': ({productId}) => ({productId, buyQty: 4, freeQty: 1, active: true}),
  branches: () => ({
    name: 'Patli Centro',
    lat: 19.43,
    lng: -99.13,
    hours: {mon: {open: '08:00', close: '22:00'}},
    phone: '+525512345678',
  }),
  zones: ({branchId}) => ({postcode: '76000', zoneType: 'express', branchId}),
  slots: ({branchId}) => ({
    branchId,
    start: '2027-01-08T18:30:00.000Z',
    end: '2027-01-08T19:30:00.000Z',
    capacity: 1,
    booked: 0,
  }),
};

test.each(Object.entries(RECORD_BUILDERS))(
  'a record of /admin/%s round-trips through POST, GET and PATCH',
  async (resource, buildRecord) => {
    const record = buildRecord({productId: (await shop.product()).id, branchId: shop.branch.id});
    const {id} = await ok(shop.operator.post(`/admin/${resource}`, record));
    const stored = await ok(shop.operator.get(`/admin/${resource}/${id}`));
    expect(stored).toMatchObject(record);
    expect(await ok(shop.operator.patch(`/admin/${resource}/${id}`, stored))).toEqual(stored);
  },
);

test('an order and its lines have every field of the data model', async () => {
  const [product, shopper] = [await shop.product(), await shop.shopper()];
  const order = await shopper.order([line(product, 2)], {changeForCents: 50_000});
  expect(order).toMatchObject({
    userId: shopper.id,
    addressSnapshot: {street: shopper.address.street, postcode: '06700'},
    mode: 'express',
    slotId: null,
    subtotalCents: 20_000,
    discountCents: 0,
    rewardDiscountCents: 0,
    shippingCents: 0,
    totalCents: 20_000,
    couponCode: null,
    paymentMethod: 'cash_on_delivery',
    changeForCents: 50_000,
    paymentRef: null,
    status: 'confirmed',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    lines: [
      {
        orderId: order.id,
        productId: product.id,
        name: product.name,
        qty: 2,
        unitPriceCents: 10_000,
        freeQty: 0,
      },
    ],
  });
});

test('an unknown day in branch hours is rejected with the valid keys', async () => {
  const hours = {monday: {open: '08:00', close: '22:00'}};
  const {body} = await shop.operator.post('/admin/branches', {
    ...RECORD_BUILDERS.branches(),
    hours,
  });
  expect(body.details).toEqual([{field: 'hours', message: expect.stringContaining('mon, tue')}]);
});

describe('a list that is returned whole', () => {
  test.each(['/addresses', '/branches', '/slots'])('%s has an empty page 2', async path => {
    const shopper = await shop.shopper();
    const {total} = await ok(shopper.get(path, {postcode: '06700'}));
    expect(total).toBeGreaterThan(0);
    expect(await ok(shopper.get(path, {postcode: '06700', page: 2}))).toMatchObject({
      items: [],
      total,
      page: 2,
    });
  });
});
