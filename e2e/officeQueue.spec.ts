import {MINUTE_MS} from '@patli/domain';
import {test} from './support/backOffice.ts';
import {expect, EXPRESS_ADDRESS, line} from './support/fixtures.ts';

const placeOrder = async (shop, addressFields = {}, orderFields = {}) => {
  const customer = await shop.customer({address: {...EXPRESS_ADDRESS, ...addressFields}});
  return customer.order([line(await shop.seeded('1001'))], orderFields);
};

const selectOrder = (office, {folio}) => office.field(`Select ${folio}`).check();

// Orders left open by other tests would push this test's rows off the queue's first page.
test.beforeEach(async ({shop}) => {
  const {items} = await shop.operator.get('/admin/orders', {open: true, perPage: 100});
  for (const order of items) await shop.moveOrder(order, 'cancelled', 'customer_request');
});

test('the queue is sorted by promised time', async ({office, shop}) => {
  const {items: slots} = await shop.guest.get('/slots', {postcode: EXPRESS_ADDRESS.postcode});
  const scheduled = await placeOrder(shop, {}, {slotId: slots[5].id});
  const express = await placeOrder(shop);
  await office.open('orders');
  await expect(office.page.getByRole('row')).toContainText([express.folio, scheduled.folio]);
});

test('only an order past its promised time is marked late', async ({office, shop}) => {
  const late = await placeOrder(shop);
  await shop.advanceClock(100 * MINUTE_MS);
  const recent = await placeOrder(shop);
  await office.open('orders');
  await expect(office.row(late.folio)).toContainText(/13:3\d.*Late/);
  await expect(office.row(recent.folio)).not.toContainText('Late');
});

test('a new order appears through the socket, without polling', async ({office, shop}) => {
  await office.page.addInitScript(() => (window.setInterval = () => 0));
  await office.open('orders');
  await expect(office.text('No orders to work on')).toBeVisible();
  const order = await placeOrder(shop);
  await expect(office.row(order.folio)).toContainText('Confirmed');
});

test('an open order shows the minutes until its promised time', async ({office, shop}) => {
  const order = await placeOrder(shop);
  await shop.advanceClock(61 * MINUTE_MS);
  await office.open('orders');
  await expect(office.row(order.folio)).toContainText(/in 2\d min/);
});

test("the menu counts the chosen branch's new orders", async ({office, shop}) => {
  await placeOrder(shop);
  await placeOrder(shop, {postcode: '11550'});
  await office.open();
  await expect(office.menuLink('Orders')).toContainText('2 new');
  await office.choose('Branch', 'Patli Polanco');
  await expect(office.menuLink('Orders')).toContainText('1 new');
});

test('the queue filters by status', async ({office, shop}) => {
  await placeOrder(shop);
  const preparing = await shop.moveOrder(await placeOrder(shop), 'preparing');
  await office.open('orders');
  await office.button('Preparing 1').click();
  await expect(office.row('P-')).toHaveText([new RegExp(preparing.folio)]);
});

test('the queue filters by branch', async ({office, shop}) => {
  await placeOrder(shop);
  const inPolanco = await placeOrder(shop, {postcode: '11550'});
  await office.open('orders');
  await office.choose('Branch', 'Patli Polanco');
  await expect(office.row('P-')).toHaveText([new RegExp(inPolanco.folio)]);
});

test('a search by folio also finds a closed order', async ({office, shop}) => {
  const {folio} = await shop.advanceOrder(await placeOrder(shop), 'delivered');
  await office.open('orders');
  await expect(office.text('No orders to work on')).toBeVisible();
  await office.search(folio.toLowerCase().replace('-', ' '));
  await expect(office.row(folio)).toContainText('Delivered');
});

test('a search by phone finds only the orders with that number', async ({office, shop}) => {
  await placeOrder(shop);
  const expected = await placeOrder(shop, {phone: '+525587650912'});
  await office.open('orders');
  await office.search('(55) 8765-0912');
  await expect(office.row('P-')).toHaveText([new RegExp(expected.folio)]);
});

test('Clear filters restores the queue after a search with no match', async ({office, shop}) => {
  const order = await placeOrder(shop);
  await office.open('orders');
  await office.search('nadie@example.com');
  await office.button('Clear filters').click();
  await expect(office.page.getByRole('searchbox')).toHaveValue('');
  await expect(office.row(order.folio)).toBeVisible();
});

test("a double click on a row's button advances one step and stays in the queue", async ({
  office,
  shop,
}) => {
  const order = await placeOrder(shop);
  await office.open('orders');
  await office.button('Prepare').dblclick();
  await expect(office.row(order.folio).getByRole('button')).toHaveText('Send out');
  expect((await shop.operator.get(`/admin/orders/${order.id}`)).status).toBe('preparing');
});

test('a bulk advance skips and reports an order that a colleague moved', async ({office, shop}) => {
  const [unmoved, moved] = [await placeOrder(shop), await placeOrder(shop)];
  await office.open('orders');
  await selectOrder(office, unmoved);
  await selectOrder(office, moved);
  await shop.moveOrder(moved, 'preparing');
  await expect(office.row(moved.folio)).toContainText('Preparing');

  await office.button('Advance one step').click();
  await expect(office.dialog).toHaveAccessibleName('1 of 2 advanced');
  await expect(office.dialog.getByRole('listitem')).toHaveText([
    `${unmoved.folio}Preparing`,
    `${moved.folio}Someone else has already moved this order`,
  ]);
  expect((await shop.operator.get(`/admin/orders/${moved.id}`)).status).toBe('preparing');
});

test('Select all gives a slip for each order of the page', async ({office, shop}) => {
  const orders = [await placeOrder(shop), await placeOrder(shop)];
  await office.open('orders');
  await office.field('Select all').check();
  await office.link('Delivery slips').click();
  await expect(office.page.getByRole('article')).toContainText(orders.map(({folio}) => folio));
});
