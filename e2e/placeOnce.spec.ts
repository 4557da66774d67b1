import {PAYMENT_WINDOW_MS} from '@patli/domain';
import {
  continueTo,
  expectStatus,
  option,
  ordersOf,
  placeOrder,
  toReview,
} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';
import {failRequests} from './support/network.ts';

let ana, lines, keys;

test.beforeEach(async ({app, page, shop}) => {
  lines = [line(await shop.product())];
  ana = await shop.customer({cart: lines});
  keys = [];
  page.on('request', request => {
    const key = request.headers()['idempotency-key'];
    if (key) keys.push(key);
  });
  await app.open({as: ana});
  await toReview(app);
});

const changePaymentMethod = async (app, method: string) => {
  await app.button('Change: Payment').click();
  await option(app, method).click();
  await continueTo(app, 'Review');
};

/** The server places the order, and the app's request stays pending. Returns the order. */
const placeOrderWithoutResponse = async app => {
  await app.page.route('**/orders', route => route.fetch());
  await placeOrder(app);
  await expect.poll(() => ordersOf(ana)).toHaveLength(1);
  return (await ordersOf(ana))[0];
};

test('a double tap places one order', async ({app}) => {
  await app.button('Place order').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expectStatus(app, 'Confirmed');
  expect(keys).toHaveLength(1);
  expect(await ordersOf(ana)).toHaveLength(1);
});

test('an order whose reply was lost is found without another tap', async ({app, page}) => {
  await page.route('**/orders', route => route.fetch().then(() => route.abort()));
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toHaveLength(1);
});

test('an app killed while placing finds its order on the next start', async ({app}) => {
  const order = await placeOrderWithoutResponse(app);
  await app.restart();
  await expect(app.text(`Order ${order.folio} did go through`)).toBeVisible();
  await app.tab('Cart').click();
  await expect(app.heading('Your cart is empty')).toBeVisible();
  expect(keys).toHaveLength(1);
});

test('a recovered card order says that it is still unpaid', async ({app, page}) => {
  await changePaymentMethod(app, 'Card online');
  const order = await placeOrderWithoutResponse(app);
  await app.restart();
  await expect(page.getByRole('status')).toContainText(
    `Order ${order.folio} is waiting for its payment`,
  );
});

test('a recovered order that expired meanwhile says that it was cancelled', async ({
  app,
  page,
  shop,
}) => {
  await changePaymentMethod(app, 'Card online');
  const order = await placeOrderWithoutResponse(app);
  await shop.advanceClock(PAYMENT_WINDOW_MS);
  await app.restart();
  await expect(page.getByRole('status')).toContainText(`Order ${order.folio} was cancelled`);
});

test('losing the connection while placing warns that the order may exist', async ({app}) => {
  await placeOrderWithoutResponse(app);
  await app.goOffline();
  await expect(app.text('Your order may have gone through')).toBeVisible();
});

test('a retry with other choices opens the order that was already placed', async ({app, page}) => {
  // With no socket and no lookup, the app cannot learn of the first order by itself.
  await page.routeWebSocket(/socket\.io/, () => {});
  await app.restart();
  await toReview(app);
  await failRequests(page, /idempotencyKey=/);
  await page.route('**/orders', route => route.fetch().then(() => route.abort()), {times: 1});
  await placeOrder(app);
  await expect(page.getByRole('alert')).toContainText("it won't be placed twice");

  await changePaymentMethod(app, 'Card on delivery');
  await page.route('**/orders', route =>
    page.unroute(/idempotencyKey=/).then(() => route.continue()),
  );
  await placeOrder(app);
  await expect(page.getByRole('status')).toContainText('without your latest changes');
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([{paymentMethod: 'cash_on_delivery'}]);
});

test('a cart that another phone has just ordered cannot be ordered again', async ({app}) => {
  await ana.order(lines);
  await expect(app.heading('Your cart is empty')).toBeVisible();
  await expect(app.button('Place order')).toBeHidden();
});

test('a request that never arrived is not sent again unasked, and keeps its key', async ({
  app,
  page,
}) => {
  await page.route('**/orders', route => route.abort(), {times: 1});
  await placeOrder(app);
  await expect(page.getByRole('alert')).toContainText("it won't be placed twice");
  await app.restart();
  await toReview(app);
  expect(await ordersOf(ana)).toEqual([]);

  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('the attempt after a refusal has a new key', async ({app, page}) => {
  await page.route(
    '**/orders',
    route => route.continue({postData: {...route.request().postDataJSON(), mode: 'national'}}),
    {times: 1},
  );
  await placeOrder(app);
  await expect(page.getByRole('alert')).toHaveText('This delivery mode does not serve the address');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(new Set(keys).size).toBe(2);
});
