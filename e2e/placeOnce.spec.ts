import {expectStatus, ordersOf, placeOrder, toReview} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

let ana, keys;

test.beforeEach(async ({app, page, shop}) => {
  ana = await shop.customer({cart: [line(await shop.product())]});
  keys = [];
  page.on('request', request => {
    const key = request.headers()['idempotency-key'];
    if (key) keys.push(key);
  });
  await app.open({as: ana});
  await toReview(app);
});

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

test('an app killed while placing finds its order on the next start', async ({app, page}) => {
  await page.route('**/orders', route => route.fetch());
  await placeOrder(app);
  await expect.poll(() => ordersOf(ana)).toHaveLength(1);
  await app.restart();
  const [order] = await ordersOf(ana);
  await expect(app.text(`Order ${order.folio} did go through`)).toBeVisible();
  await app.tab('Cart').click();
  await expect(app.heading('Your cart is empty')).toBeVisible();
  expect(keys).toHaveLength(1);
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
