import {MINUTE_MS} from '@patli/domain';
import {Client} from 'pg';
import {test} from './support/backOffice.ts';
import {openOrder} from './support/checkoutScreen.ts';
import {expect, line, NATIONAL_ADDRESS} from './support/fixtures.ts';

test('the queue runs by promise, marks late orders and finds closed ones by folio', async ({
  office,
  shop,
}) => {
  const ana = await shop.customer();
  const lines = [line(await shop.product())];
  const {items: slots} = await ana.get('/slots', {postcode: ana.address.postcode});
  const scheduled = await ana.order(lines, {slotId: slots[5].id});
  const late = await ana.order(lines);
  const delivered = await shop.advanceOrder(await ana.order(lines), 'delivered');
  await shop.advanceClock(100 * MINUTE_MS);

  await office.open('orders');
  await expect(office.page.getByRole('row')).toContainText([late.folio, scheduled.folio]);
  await expect(office.row(late.folio)).toContainText(/13:3\d.*Late/);
  await expect(office.row(scheduled.folio)).not.toContainText('Late');
  await expect(office.row(delivered.folio)).toBeHidden();
  await office.expectAccessible();

  await office.search(delivered.folio.toLowerCase().replace('-', ' '));
  await expect(office.row(delivered.folio)).toContainText('Delivered');
  await office.choose('Branch', 'Patli Polanco');
  await office.button('Clear filters').click();
  await expect(office.page.getByRole('searchbox')).toHaveValue('');
  await expect(office.row(late.folio)).toBeVisible();
});

test('advancing several reports on each, and never moves an order twice', async ({
  office,
  shop,
}) => {
  const ana = await shop.customer();
  const lines = [line(await shop.product())];
  const [mine, theirs] = [await ana.order(lines), await ana.order(lines)];
  await office.open('orders');
  for (const {folio} of [mine, theirs]) await office.row(folio).getByRole('checkbox').click();
  await shop.moveOrder(theirs, 'preparing');
  await expect(office.row(theirs.folio)).toContainText('Preparing');

  await office.button('Advance one step').click();
  await expect(
    office.page.getByRole('dialog', {name: '1 of 2 advanced'}).getByRole('listitem'),
  ).toHaveText([
    `${mine.folio}Preparing`,
    `${theirs.folio}Someone else has already moved this order`,
  ]);
  expect((await ana.get(`/orders/${theirs.id}`)).status).toBe('preparing');
});

test('the slip prints alone, with the amount, the change and the prescription check', async ({
  office,
  shop,
}) => {
  const product = await shop.product({priceCents: 180_50, requiresPrescription: true});
  const order = await (await shop.customer()).order([line(product, 2)], {changeForCents: 500_00});
  await office.open(`orders/${order.id}/show`);
  await office.link('Delivery slip').click();
  const slip = office.page.getByRole('article', {name: order.folio});
  await expect(slip).toContainText(`2 × ${product.name}`);
  await office.expectAccessible();

  await office.page.emulateMedia({media: 'print'});
  for (const text of [
    'Colima 214, int. 3, Roma Norte',
    '55 1234 5678',
    'To collect MXN 361',
    'Change MXN 139',
    'Check the prescription',
  ]) {
    await expect(slip).toContainText(text);
  }
  await expect(office.page.getByRole('article')).toHaveCount(1);
  await expect(office.page.getByRole('navigation')).toBeHidden();
  await expect(office.button('Print')).toBeHidden();
});

test("a national order's tracking number reaches the customer", async ({app, office, shop}) => {
  const ana = await shop.customer({address: NATIONAL_ADDRESS});
  const order = await ana.order([line(await shop.product({priceCents: 1_200_00}))]);
  await app.open({as: ana});
  await openOrder(app, order);

  await office.open(`orders/${order.id}/show`);
  await office.fill({Carrier: 'Estafeta', 'Tracking number': '8055241528464720'});
  await office.expectAccessible();
  await office.button('Save tracking').click();
  await expect(app.text('8055241528464720')).toBeVisible();
});

test('a cancel needs a reason, and its stuck refund stands out until it is retried', async ({
  databaseUrl,
  office,
  shop,
}) => {
  const ana = await shop.customer();
  const order = await ana.order([line(await shop.product())], {paymentMethod: 'card_online'});
  await ana.pay(order);
  const setRefundable = async (captured: boolean) => {
    const processor = new Client(databaseUrl);
    await processor.connect();
    await processor.query('UPDATE card_stand_in.charges SET captured = $1 WHERE order_id = $2', [
      captured,
      order.id,
    ]);
    await processor.end();
  };
  await setRefundable(false);

  await office.open(`orders/${order.id}/show`);
  await office.button('Cancel order').click();
  await expect(office.button('Cancel order')).toBeDisabled();
  await office.page.getByRole('radio', {name: 'Something else'}).check();
  await office.fill({Reason: 'Calle cerrada por obras'});
  await office.button('Cancel order').click();
  await expect(office.text('Reason: Calle cerrada por obras')).toBeVisible();
  await expect
    .poll(
      async () =>
        (await shop.operator.post(`/admin/orders/${order.id}/retry-refund`)).refund.isStuck,
    )
    .toBe(true);

  await office.goTo('Today');
  await office.page
    .getByRole('alert')
    .filter({hasText: '1 refund is stuck'})
    .getByRole('link')
    .click();
  await expect(office.row(order.folio)).toContainText('Refund stuck');
  await office.link(order.folio).click();
  await expect(office.button('Retry refund')).toBeVisible();
  await setRefundable(true);
  await office.button('Retry refund').click();
  await expect(office.text('MXN 100 was refunded')).toBeVisible();
});
