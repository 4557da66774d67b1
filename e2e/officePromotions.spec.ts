import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';

const fillNewOffer = async (office, product, price: string) => {
  await office.link('New offer').click();
  await office.choose('Product', product.name, product.name);
  await office.fill({'Offer price': price});
};

const getUnitPrice = async (shop, product) =>
  (await shop.guest.get(`/products/${product.id}`)).unitPriceCents;

test("the list opens on Mexico City's current week", async ({office, shop}) => {
  // Sunday night in Mexico City, and Monday both in UTC and in the browser's zone.
  await shop.setClock('2027-06-14T04:00:00.000Z');
  await office.open('offers');
  await expect(office.text('Jun 7 – Jun 13, 2027')).toBeVisible();
});

test('a new offer takes the dates of the week in view', async ({office, shop}) => {
  await shop.setClock('2027-07-05T18:00:00.000Z');
  const product = await shop.product();
  await office.open('offers');
  await office.button('Next week').click();
  await expect(office.text('Jul 12 – Jul 18, 2027')).toBeVisible();
  await fillNewOffer(office, product, '75');
  await expect(office.field('First day')).toHaveAccessibleDescription('Monday, July 12');
  await office.save();
  await expect(office.row(product.name)).toContainText('Jul 12 – Jul 18');
});

test('the offer form shows the saving as the price is typed', async ({office, shop}) => {
  await office.open('offers');
  await fillNewOffer(office, await shop.product(), '75');
  await expect(office.text('−25% · MXN 25')).toBeVisible();
});

test('an offer price must be below the list price', async ({office, shop}) => {
  await office.open('offers');
  await fillNewOffer(office, await shop.product(), '100');
  await office.button('Save').click();
  await expect(office.field('Offer price')).toHaveAccessibleDescription(
    'It must be below the list price',
  );
});

test('Copy last week repeats its offers in the week in view', async ({office, shop}) => {
  await shop.setClock('2027-08-09T18:00:00.000Z');
  const product = await shop.product();
  await shop.offer(product, {offerPriceCents: 75_00, startsAt: '2027-08-02', endsAt: '2027-08-08'});
  await office.open('offers');
  await expect(office.text('This week has no offers')).toBeVisible();
  await office.button('Copy last week').click();
  await office.button('Copy offers').click();
  await expect(office.row(product.name)).toContainText(/−25%.*Aug 9 – Aug 15/);
});

test("an offer's new price reaches the shop", async ({office, shop}) => {
  const product = await shop.product();
  const offer = await shop.offer(product, {offerPriceCents: 75_00});
  await office.open(`offers/${offer.id}`);
  await office.fill({'Offer price': '80'});
  await office.save();
  expect(await getUnitPrice(shop, product)).toBe(80_00);
});

test('deleting an offer restores the list price', async ({office, shop}) => {
  const product = await shop.product();
  const offer = await shop.offer(product, {offerPriceCents: 75_00});
  await office.open(`offers/${offer.id}`);
  await office.button('Delete').click();
  await office.dialog.getByRole('button', {name: 'Delete'}).click();
  await expect(office.heading).toHaveText('Weekly offers');
  expect(await getUnitPrice(shop, product)).toBe(100_00);
});

test("a coupon takes pesos and the shop's time, and leads to its uses", async ({office, shop}) => {
  await office.open('coupons/create');
  await office.fill({Code: 'invierno', 'Discount (%)': '150'});
  await office.button('Save').click();
  await expect(office.field('Discount (%)')).toHaveAccessibleDescription("It can't be over 100%");
  await office.choose('Type', 'Fixed amount');
  await expect(office.field('Discount')).toHaveValue('');
  await office.fill({Discount: '30', 'Valid until': '2027-01-31T23:59'});
  await office.save();
  const {items} = await shop.operator.get('/admin/coupons', {q: 'INVIERNO'});
  expect(items).toMatchObject([
    {
      type: 'fixed',
      value: 30_00,
      validFrom: '2027-01-07T06:00:00.000Z',
      validTo: '2027-02-01T05:59:59.999Z',
    },
  ]);

  const ana = await shop.customer();
  const order = await ana.order([line(await shop.product())], {couponCode: 'INVIERNO'});
  await office.link('INVIERNO').click();
  await office.page.reload();
  await expect(office.panel('Uses')).toContainText('1 orderMXN 30 discounted');
  await office.link('See orders').click();
  await expect(office.page.getByRole('row')).toHaveText([/Folio/, new RegExp(order.folio)]);
});

test('a reward rule reaches its product', async ({office, shop}) => {
  const product = await shop.product();
  await office.open('reward-rules/create');
  await office.choose('Product', product.name, product.name);
  await office.fill({'Units to buy': '3'});
  await office.save();
  await office.search(product.name);
  await expect(office.row(product.name)).toContainText('Buy 3, get 1');
  expect((await shop.guest.get(`/products/${product.id}`)).reward).toEqual({buyQty: 3, freeQty: 1});
});
