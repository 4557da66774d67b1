import {PAYMENT_WINDOW_MS} from '@patli/domain';
import {
  cardFormButton,
  expectStatus,
  option,
  ordersOf,
  placeOrder,
  toReview,
} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

const ONCE = [{amountCents: 10_000}];
let ana, ledger;

test.beforeEach(async ({app, shop}) => {
  ana = await shop.customer({cart: [line(await shop.product())]});
  ledger = async () => {
    const orders = await ordersOf(ana);
    expect(orders).toHaveLength(1);
    return shop.guest.get('/dev/payments', {orderId: orders[0].id});
  };
  await app.open({as: ana});
  await toReview(app, 'Card online');
  await placeOrder(app);
});

test('acceptance 9: a refused card fails the payment and offers a retry', async ({app}) => {
  await cardFormButton(app, 'Refused').click();
  await expectStatus(app, 'Payment failed');
  expect(await ordersOf(ana)).toMatchObject([{status: 'payment_failed'}]);

  await app.button('Retry payment').click();
  await cardFormButton(app, 'Approved').click();
  await expectStatus(app, 'Confirmed');
  expect(await ledger()).toEqual({captures: ONCE, refunds: []});
});

test('backing out leaves an order that the cart points to and that can be paid on delivery', async ({
  app,
}) => {
  await cardFormButton(app, 'Cancel').click();
  await expectStatus(app, 'Payment failed');
  await app.button('Back').click();
  await app.button('View order').click();
  await app.button('Pay on delivery').click();
  await option(app, 'Cash on delivery').click();
  await option(app, 'MXN 200').click();
  await app.button('Confirm order').click();
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([
    {paymentMethod: 'cash_on_delivery', changeForCents: 20_000},
  ]);
  expect((await ledger()).captures).toEqual([]);
});

test('a processor that does not answer ends in one capture, refunded on cancelling', async ({
  app,
}) => {
  await cardFormButton(app, 'Lost reply').click();
  await expectStatus(app, 'Confirmed');
  await app.button('Cancel order').click();
  await expect(app.text("We'll refund MXN 100")).toBeVisible();
  await app.button('Yes, cancel it').click();
  await expect(app.text('MXN 100 refunded')).toBeInViewport();
  expect(await ledger()).toEqual({captures: ONCE, refunds: ONCE});
});

test('a payment that never arrived is retried, and one whose reply was lost is found', async ({
  app,
  page,
}) => {
  await page.route('**/pay', route => route.abort(), {times: 1});
  await cardFormButton(app, 'Approved').click();
  await expect(app.text("Retrying won't charge you twice")).toBeVisible();
  await page.route('**/pay', route => route.fetch().then(() => route.abort()));
  await app.button('Retry').click();
  await expectStatus(app, 'Confirmed');
  expect((await ledger()).captures).toEqual(ONCE);
});

test('an app killed while paying is charged once', async ({app, page}) => {
  await page.route('**/pay', route => route.fetch());
  await cardFormButton(app, 'Approved').click();
  await expect.poll(() => ordersOf(ana)).toMatchObject([{status: 'confirmed'}]);
  await app.restart();
  await app.button('Arrives by').click();
  await expect(app.text('Paid', {exact: true})).toBeVisible();
  expect((await ledger()).captures).toEqual(ONCE);
});

test('after a restart, Home leads back to the unpaid order', async ({app}) => {
  await expect(cardFormButton(app, 'Approved')).toBeVisible();
  await app.restart();
  await app.button('Awaiting payment').click();
  await app.button('Pay by card').click();
  await cardFormButton(app, 'Approved').click();
  await expectStatus(app, 'Confirmed');
  expect((await ledger()).captures).toEqual(ONCE);
});

test('an order still unpaid after 30 minutes is cancelled and offers Reorder', async ({
  app,
  shop,
}) => {
  await expect(cardFormButton(app, 'Approved')).toBeVisible();
  await shop.advanceClock(PAYMENT_WINDOW_MS);
  expect(await ordersOf(ana)).toMatchObject([{status: 'cancelled'}]);
  await expectStatus(app, 'Cancelled');
  await expect(app.text("The payment didn't arrive in time.")).toBeVisible();
  await app.button('Reorder').click();
  await expect(app.button('Checkout MXN 100')).toBeVisible();
});
