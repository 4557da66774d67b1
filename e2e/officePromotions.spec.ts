import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';

test('an offer is made for the week in view, copied to the next and deleted there', async ({
  office,
  shop,
}) => {
  await shop.setClock('2027-06-14T04:00:00.000Z');
  const product = await shop.product();
  await office.open('offers');
  await expect(office.text('Jun 7 – Jun 13, 2027')).toBeVisible();
  await office.link('New offer').click();
  await office.choose('Product', product.name, product.name);
  await office.fill({'Offer price': '100'});
  await office.button('Save').click();
  await expect(office.field('Offer price')).toHaveAccessibleDescription(
    'It must be below the list price',
  );
  await office.fill({'Offer price': '75'});
  await expect(office.text('−25% · MXN 25')).toBeVisible();
  await office.save();
  expect((await shop.guest.get(`/products/${product.id}`)).unitPriceCents).toBe(75_00);

  await office.button('Next week').click();
  await expect(office.text('This week has no offers')).toBeVisible();
  await office.button('Copy last week').click();
  await office.button('Copy offers').click();
  await expect(office.row(product.name)).toContainText('Jun 14 – Jun 20');

  await office.link(product.name).click();
  await office.fill({'Offer price': '80'});
  await office.save();
  await expect(office.row(product.name)).toContainText('−20%');
  await office.link(product.name).click();
  await office.button('Delete').click();
  await office.page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(office.text('This week has no offers')).toBeVisible();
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
