import {expect, line} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/officeCapture.ts';

const getChartBar = office => office.page.locator('.recharts-bar-rectangle path').first();
const selectOrder = (office, {folio}) => office.row(folio).getByRole('checkbox').check();

test('Today', ({office, capture}) =>
  capture('office-today', '', () => expect(getChartBar(office)).toBeVisible()));

test('Today on a day with no sales', ({office, capture}) =>
  capture('office-today-empty', '', async text => {
    await office.button(text['period.day.next']).click();
    await expect(office.text(text['today.empty'])).toBeVisible();
  }));

test('Today when it fails to load', async ({office, capture}) => {
  await failRequests(office.page, '**/admin/today*');
  await capture('office-today-error', '', text =>
    expect(office.button(text['common.retry'])).toBeVisible(),
  );
});

test('the queue', ({office, capture, sampleOrders}) =>
  capture('office-orders', 'orders', () =>
    expect(office.row(sampleOrders.national.folio)).toBeVisible(),
  ));

test('the queue while it loads', async ({office, capture}) => {
  await stallRequests(office.page, '**/admin/orders?*');
  await capture('office-orders-loading', 'orders', async () => {
    await expect(office.heading).toBeVisible();
    await expect(office.page.getByRole('progressbar')).toBeVisible();
  });
});

test('the queue of a branch with no orders', ({office, capture}) =>
  capture('office-orders-empty', 'orders', async text => {
    await office.choose(text['fields.branchId'], 'Patli Lindavista');
    await expect(office.text(text['orders.empty'])).toBeVisible();
  }));

test('the queue after a search with no match', ({office, capture}) =>
  capture('office-orders-no-match', 'orders', async text => {
    await office.search('P-99999');
    await expect(office.button(text['list.clear'])).toBeVisible();
  }));

test('the queue with orders selected', ({office, capture, sampleOrders}) =>
  capture('office-orders-selected', 'orders', async text => {
    await selectOrder(office, sampleOrders.prescription);
    await selectOrder(office, sampleOrders.national);
    await expect(office.button(text['orders.advance'])).toBeVisible();
  }));

test('an order with a prescription and a coupon', ({office, capture, sampleOrders}) =>
  capture('office-order', `orders/${sampleOrders.prescription.id}/show`, text =>
    expect(office.text(text['orders.checkPrescription'])).toBeVisible(),
  ));

test('a national order', ({office, capture, sampleOrders}) =>
  capture('office-order-national', `orders/${sampleOrders.national.id}/show`, text =>
    expect(office.field(text['fields.carrier'])).toBeVisible(),
  ));

test('an order with a stuck refund', ({office, capture, sampleOrders}) =>
  capture('office-order-stuck-refund', `orders/${sampleOrders.stuckRefund.id}/show`, text =>
    expect(office.button(text['refund.retry'])).toBeVisible(),
  ));

test('the cancel dialog', ({office, capture, sampleOrders}) =>
  capture('office-order-cancel', `orders/${sampleOrders.prescription.id}/show`, async text => {
    await office.button(text['orders.cancel']).click();
    await office.field(text['choices.cancelReason.other']).check();
    await expect(office.field(text['orders.reason'])).toBeVisible();
  }));

test('delivery slips', ({office, capture, sampleOrders: {prescription, stuckRefund}}) =>
  capture('office-slips', `orders/slips/${prescription.id},${stuckRefund.id}`, () =>
    expect(office.page.getByRole('article')).toHaveCount(2),
  ));

test('the results of a bulk advance', async ({office, capture, shop}) => {
  const customer = await shop.customer();
  const lines = [line(await shop.seeded('1001'))];
  const dispatchOrder = async () =>
    shop.advanceOrder(await customer.order(lines), 'out_for_delivery');
  await capture('office-orders-advanced', 'orders', async text => {
    const orders = [await dispatchOrder(), await dispatchOrder()];
    for (const order of orders) await selectOrder(office, order);
    await shop.moveOrder(orders[1], 'delivered');
    await office.button(text['orders.advance']).click();
    await expect(office.dialog).toContainText(text['errors.order_changed']);
  });
});
