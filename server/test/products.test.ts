import {randomUUID} from 'node:crypto';
import {offersPageSchema, productSchema} from '@patli/domain/api';
import {beforeAll, describe, expect, test} from 'vitest';
import {addOffer, addProduct, addProducts} from './support/catalogue.ts';
import {line, ok, useShop} from './support/shop.ts';

const shop = useShop();
const {server} = shop;

describe('a product listed at 100, on offer at 90 and at 80 for members, from 4 to 10 January', () => {
  const formula = {activeIngredient: 'Naproxeno', strength: '250 mg', form: 'Tabletas'};
  let product, twin, customer, member;

  beforeAll(async () => {
    product = await shop.product({name: 'Naproxeno', barcode: ['75012345'], ...formula});
    twin = await addProduct(server, {name: 'Flexo', ...formula});
    await addOffer(server, {productId: product.id, offerPriceCents: 9000});
    await addOffer(server, {productId: product.id, offerPriceCents: 8000, membersOnly: true});
    [customer, member] = [await shop.shopper(), await shop.member()];
    for (const client of [customer, member]) await client.put(`/favourites/${product.id}`);
  });

  const pricesSeenBy = async client => {
    const lists = [
      '/products',
      '/products?q=naproxeno',
      '/favourites',
      `/products/${twin.id}/equivalents`,
      '/offers/active',
    ];
    const pages = await Promise.all(lists.map(path => ok(client.get(path))));
    return [
      await ok(client.get(`/products/${product.id}`)),
      await ok(client.get('/products/barcode/75012345')),
      (await client.quote([line(product)])).lines[0],
      (await client.order([line(product)])).lines[0],
      ...pages.flatMap(({items}) => items.filter(({id}) => id === product.id)),
    ].map(({unitPriceCents}) => unitPriceCents);
  };

  test.each([
    ['2027-01-04T05:59:59.999Z', 10_000, 10_000, '2027-01-04T06:00:00.000Z'],
    ['2027-01-04T06:00:00.000Z', 9000, 8000, '2027-01-11T06:00:00.000Z'],
    ['2027-01-11T05:59:59.999Z', 9000, 8000, '2027-01-11T06:00:00.000Z'],
    ['2027-01-11T06:00:00.000Z', 10_000, 10_000, null],
  ])('at %s costs %i, and %i to a member, on every route', async (now, anyone, members, next) => {
    server.clock.set(now);
    const routes = anyone < 10_000 ? 9 : 8;
    expect(await pricesSeenBy(customer)).toEqual(Array(routes).fill(anyone));
    expect(await pricesSeenBy(member)).toEqual(Array(routes).fill(members));
    expect(offersPageSchema.parse(await ok(server.get('/offers/active'))).nextChangeAt).toBe(next);
  });

  test.each([
    ['2027-01-03T05:59:59.999Z', 0],
    ['2027-01-03T06:00:00.000Z', 2],
    ['2027-01-11T06:00:00.000Z', 0],
  ])('at %s carries %i offers for the phone to price with', async (now, count) => {
    server.clock.set(now);
    const {offers, serverTime} = productSchema
      .strict()
      .parse(await ok(server.get(`/products/${product.id}`)));
    expect([offers.length, serverTime]).toEqual([count, now]);
  });
});

test('prescription products stay out of the offers that may be advertised', async () => {
  const products = await addProducts(server, [
    {category: 'vitamin'},
    {category: 'vitamin', requiresPrescription: true},
  ]);
  for (const {id} of products) await addOffer(server, {productId: id, offerPriceCents: 100});
  expect((await ok(server.get('/offers/active?category=vitamin'))).total).toBe(2);
  expect(
    (await ok(server.get('/offers/active?category=vitamin&advertisable=true'))).items,
  ).toMatchObject([{id: products[0].id}]);
});

test.each([{active: false}, {requiresPrescription: true}])(
  'a product edited to %j leaves the advertisable offers at once',
  async patch => {
    const [{id}] = await addProducts(server, [{category: 'natural'}]);
    await addOffer(server, {productId: id, offerPriceCents: 100});
    const listIds = async () =>
      (await ok(server.get('/offers/active?category=natural&advertisable=true'))).items.map(
        product => product.id,
      );
    expect(await listIds()).toContain(id);
    await ok((await server.operator()).patch(`/admin/products/${id}`, patch));
    expect(await listIds()).not.toContain(id);
  },
);

test('a barcode finds its product at any padding and with any check digit, while it is sold', async () => {
  const [{id}] = await addProducts(server, [
    {barcode: ['7501000000017', '036000291452']},
    {barcode: ['75099999'], active: false},
  ]);
  for (const code of ['7501000000017', '036000291452', '0036000291452']) {
    expect((await ok(server.get(`/products/barcode/${code}`))).id).toBe(id);
  }
  for (const code of ['7501000000024', '75099999', 'abc']) {
    expect(await server.get(`/products/barcode/${code}`)).toMatchObject({
      status: 404,
      body: {message: 'Product not in catalogue'},
    });
  }
});

test('equivalents share ingredient, strength and form, and come cheapest first', async () => {
  const formula = {activeIngredient: 'Losartán', strength: '50 mg', form: 'Tabletas'};
  const [brand, generic, reduced, plain] = await addProducts(server, [
    formula,
    {activeIngredient: 'LOSARTAN', strength: '50MG', form: 'TAB', priceCents: 4000},
    formula,
    {},
    {...formula, strength: '500 mg'},
    {...formula, strength: '50 mcg'},
    {...formula, form: 'Cápsulas'},
    {...formula, activeIngredient: 'Losartán / hidroclorotiazida'},
    {...formula, active: false},
  ]);
  await addOffer(server, {productId: reduced.id, offerPriceCents: 3000});
  expect((await ok(server.get(`/products/${brand.id}/equivalents`))).items).toMatchObject([
    {id: reduced.id},
    {id: generic.id},
  ]);
  expect((await ok(server.get(`/products/${plain.id}/equivalents`))).items).toEqual([]);
  expect((await server.get(`/products/${randomUUID()}/equivalents`)).status).toBe(404);
});

test('a page past the end is empty', async () => {
  for (const page of [9, 100_000])
    expect(await ok(server.get('/products', {page}))).toMatchObject({items: [], page});
});
