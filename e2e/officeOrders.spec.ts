import {test} from './support/backOffice.ts';
import {openOrder} from './support/checkoutScreen.ts';
import {expect, line, NATIONAL_ADDRESS} from './support/fixtures.ts';
import {createStuckRefund, setChargeCaptured} from './support/refunds.ts';

const placeOrder = async (shop, fields = {}) =>
  (await shop.customer()).order([line(await shop.product())], fields);

test('the slip has the lines, address, amount, change and prescription check', async ({
  office,
  shop,
}) => {
  const product = await shop.product({priceCents: 180_50, requiresPrescription: true});
  const order = await (await shop.customer()).order([line(product, 2)], {changeForCents: 500_00});
  await office.open(`orders/${order.id}/show`);
  await office.link('Delivery slip').click();
  for (const expected of [
    `2 × ${product.name}`,
    'Colima 214, int. 3, Roma Norte',
    '55 1234 5678',
    'To collect MXN 361',
    'Change MXN 139',
    'Check the prescription',
  ]) {
    await expect(office.page.getByRole('article', {name: order.folio})).toContainText(expected);
  }
});

test('the slip prints without the menu or the buttons', async ({office, shop}) => {
  await office.open(`orders/slips/${(await placeOrder(shop)).id}`);
  await office.page.emulateMedia({media: 'print'});
  await expect(office.page.getByRole('article')).toBeVisible();
  await expect(office.page.getByRole('navigation')).toBeHidden();
  await expect(office.button('Print')).toBeHidden();
});

test("an unpaid order's slip forbids delivery", async ({office, shop}) => {
  const order = await placeOrder(shop, {paymentMethod: 'card_online'});
  await office.open(`orders/slips/${order.id}`);
  await expect(office.page.getByRole('article')).toContainText('DO NOT DELIVER');
});

test("a national order's tracking number reaches the customer", async ({app, office, shop}) => {
  const ana = await shop.customer({address: NATIONAL_ADDRESS});
  const order = await ana.order([line(await shop.product({priceCents: 1_200_00}))]);
  await app.open({as: ana});
  await openOrder(app, order);

  await office.open(`orders/${order.id}/show`);
  await office.fill({Carrier: 'Estafeta', 'Tracking number': '8055241528464720'});
  await office.button('Save tracking').click();
  await expect(app.text('8055241528464720')).toBeVisible();
});

test('cancelling requires a reason, which is stored on the order', async ({office, shop}) => {
  const order = await placeOrder(shop);
  await office.open(`orders/${order.id}/show`);
  await office.button('Cancel order').click();
  await expect(office.button('Cancel order')).toBeDisabled();
  await office.page.getByRole('radio', {name: 'Something else'}).check();
  await office.fill({Reason: 'Calle cerrada por obras'});
  await office.button('Cancel order').click();
  await expect(office.text('Reason: Calle cerrada por obras')).toBeVisible();
});

test.describe('a stuck refund', () => {
  let order;
  test.beforeEach(async ({databaseUrl, shop}) => {
    const lines = [line(await shop.product())];
    order = await createStuckRefund({shop, databaseUrl, customer: await shop.customer(), lines});
  });

  test('raises an alert on Today that links to its order', async ({office}) => {
    await office.open();
    await office.page.getByRole('alert').filter({hasText: 'stuck'}).getByRole('link').click();
    await expect(office.row(order.folio)).toContainText('Refund stuck');
  });

  test('completes on retry once the processor accepts it', async ({databaseUrl, office}) => {
    await office.open(`orders/${order.id}/show`);
    // Unblocked only once the retry is sent, so that the background job cannot refund it first.
    await office.page.route('**/retry-refund', async route => {
      await setChargeCaptured(databaseUrl, order, true);
      await route.continue();
    });
    await office.button('Retry refund').click();
    await expect(office.text('MXN 100 was refunded')).toBeVisible();
  });
});
