import {DAY_MS, HOUR_MS, MINUTE_MS} from '@patli/domain';
import {expectStatus, openOrder} from '../support/checkoutScreen.ts';
import {expect, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';
import {createRewardedMember, getOrderableLines, getSampleLines} from './support/sampleCart.ts';

const createOrder = async (shop, fields = {}) => {
  const customer = await shop.customer();
  return {customer, order: await customer.order(await getSampleLines(shop), fields)};
};

/** Opens an order that no list has cached, by tapping its push notification. */
const openUncachedOrder = async (app, shop) => {
  const {customer, order} = await createOrder(shop);
  await Promise.all([app.page.waitForResponse('**/push-tokens'), app.open({as: customer})]);
  await shop.moveOrder(order, 'preparing');
  await app.page.getByTestId('notification').last().dispatchEvent('click');
  await expect(app.heading('Your order')).toBeVisible();
};

test('Order out for delivery', async ({app, shop, capture}) => {
  const member = await createRewardedMember(shop);
  await shop.advanceClock(50 * MINUTE_MS);
  const order = await member.order(await getSampleLines(shop), {
    couponCode: 'SALUD10',
    changeForCents: 500_00,
  });
  await shop.advanceClock(6 * MINUTE_MS);
  await shop.moveOrder(order, 'preparing');
  await shop.advanceClock(22 * MINUTE_MS);
  await shop.moveOrder(order, 'out_for_delivery');
  await app.open({as: member});
  await openOrder(app, order);
  await expectStatus(app, 'On its way');
  await capture('order-out-for-delivery');
  await capture('order-out-for-delivery-end', {scrollFraction: 1});
});

test('Order confirmed for a slot, and its cancel sheets', async ({app, shop, capture}) => {
  const {items} = await shop.guest.get('/slots', {postcode: '06700'});
  const slot = items.find(({start}) => start === '2027-01-09T16:00:00.000Z');
  const {customer, order} = await createOrder(shop, {slotId: slot.id});
  await app.open({as: customer});
  await openOrder(app, order);
  await expectStatus(app, 'Confirmed');
  await capture('order-confirmed');
  await capture('order-confirmed-end', {scrollFraction: 1});
  await app.button('Cancel order').click();
  await expect(app.heading('Cancel this order?')).toBeVisible();
  await capture('order-cancel');
  await shop.moveOrder(order, 'preparing');
  await expect(app.button('Call support')).toBeVisible();
  await capture('order-cancel-too-late');
});

test('Order running late in preparation', async ({app, shop, capture}) => {
  const {customer, order} = await createOrder(shop);
  await shop.moveOrder(order, 'preparing');
  await shop.advanceClock(2 * HOUR_MS);
  await app.open({as: customer});
  await openOrder(app, order);
  await expect(app.text('Running late')).toBeVisible();
  await capture('order-late');
});

test('Order shipped with a tracking number', async ({app, shop, capture}) => {
  const customer = await shop.customer({address: NATIONAL_ADDRESS});
  const order = await customer.order(
    await getOrderableLines(shop, [
      ['1027', 1],
      ['2004', 2],
    ]),
  );
  await shop.advanceOrder(order, 'out_for_delivery');
  await shop.operator.put(`/admin/orders/${order.id}/tracking`, {
    carrier: 'Envíos Norte',
    number: '7051234567890123456789',
  });
  await shop.advanceClock(DAY_MS);
  await app.open({as: customer});
  await openOrder(app, order);
  await expect(app.text('7051234567890123456789')).toBeVisible();
  await capture('order-tracking');
});

test('Order cancelled and refunded', async ({app, shop, capture}) => {
  const {customer, order} = await createOrder(shop, {paymentMethod: 'card_online'});
  await customer.pay(order);
  await shop.moveOrder(order, 'cancelled', 'out_of_stock');
  await app.open({as: customer});
  await openOrder(app, order);
  await expect(app.text('MXN 610 refunded')).toBeVisible();
  await capture('order-refunded');
});

test('Order with a refund under way', async ({app, page, shop, capture}) => {
  const {customer, order} = await createOrder(shop, {paymentMethod: 'card_online'});
  await customer.pay(order);
  // The refund job runs after this response, which therefore still has the refund pending.
  const cancelledOrder = await customer.post(`/orders/${order.id}/cancel`);
  await stubResponse(page, `**/orders/${order.id}`, {json: cancelledOrder});
  await app.open({as: customer});
  await openOrder(app, order);
  await expect(app.text('Refund of MXN 610 under way')).toBeVisible();
  await capture('order-refund-pending');
});

test('Order delivered last week, and its reorder sheet', async ({app, shop, capture}) => {
  const {customer, order} = await createOrder(shop);
  await shop.advanceOrder(order, 'delivered');
  await shop.advanceClock(7 * DAY_MS);
  await app.open({as: customer});
  await openOrder(app, order);
  await expectStatus(app, 'Delivered');
  await capture('order-delivered');
  await app.button('Reorder').click();
  await expect(app.button('View cart')).toBeVisible();
  await capture('order-reorder');
});

test('Order while it loads', async ({app, page, shop, capture}) => {
  await stallRequests(page, /\/orders/);
  await openUncachedOrder(app, shop);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('order-loading');
});

test('Order when it fails to load', async ({app, page, shop, capture}) => {
  await failRequests(page, /\/orders/);
  await openUncachedOrder(app, shop);
  await expect(app.button('Retry')).toBeVisible();
  await capture('order-error');
});

test('Order offline', async ({app, shop, capture}) => {
  const {customer, order} = await createOrder(shop);
  await app.open({as: customer});
  await openOrder(app, order);
  await app.goOffline();
  await expectStatus(app, 'Confirmed');
  await capture('order-offline');
});
