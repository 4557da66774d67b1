import {DAY_MS} from '@patli/domain';
import {openOrders, orderLink} from '../support/checkoutScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';
import {getOrderableLines, getSampleLines} from './support/sampleCart.ts';

const ORDERS_URL = '**/orders?page=*';

test('Orders in several statuses', async ({app, shop, capture}) => {
  const customer = await shop.customer();
  const lines = await getSampleLines(shop);
  const medicines = await getOrderableLines(shop, [
    ['1027', 1],
    ['1060', 2],
  ]);
  await shop.advanceOrder(await customer.order([...lines, ...medicines]), 'delivered');
  await shop.moveOrder(await customer.order(medicines), 'cancelled', 'nobody_home');
  await shop.advanceClock(2 * DAY_MS);
  await shop.advanceOrder(await customer.order(lines), 'out_for_delivery');
  const unpaid = await customer.order(medicines.slice(1), {paymentMethod: 'card_online'});
  await customer.pay(unpaid, 'tok_refused');
  await app.open({as: customer});
  await openOrders(app);
  await expect(orderLink(app, unpaid)).toContainText('Payment failed');
  await capture('orders');
});

test('Orders when there are none', async ({app, shop, capture}) => {
  await app.open({as: await shop.customer()});
  await openOrders(app);
  await expect(app.heading('No orders yet')).toBeVisible();
  await capture('orders-empty');
});

test('Orders while they load', async ({app, page, shop, capture}) => {
  await stallRequests(page, ORDERS_URL);
  await app.open({as: await shop.customer()});
  await openOrders(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('orders-loading');
});

test('Orders when they fail to load, then offline', async ({app, page, shop, capture}) => {
  await failRequests(page, ORDERS_URL);
  await app.open({as: await shop.customer()});
  await openOrders(app);
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('orders-error');
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('orders-offline');
});
