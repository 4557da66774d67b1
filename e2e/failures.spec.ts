import {openOrders} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from './support/network.ts';

const ORDERS_PAGE = '**/orders?page=1';

test('a call that gets no answer shows a skeleton, then Retry', async ({app, page, shop}) => {
  await app.open({as: await shop.customer()});
  await stallRequests(page, ORDERS_PAGE);
  await openOrders(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await expect(app.text('The connection is too slow')).toBeVisible({timeout: 60_000});
  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.heading('No orders yet')).toBeVisible();
});

test("a proxy's error page is an error, not an empty list or a sign-out", async ({
  app,
  page,
  shop,
}) => {
  await app.open({as: await shop.customer()});
  await failRequests(page, ORDERS_PAGE);
  await openOrders(app);
  await expect(app.text('The service is unavailable')).toBeVisible();
  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.heading('No orders yet')).toBeVisible();
});

test('a screen that crashes is reported, and leaves a way back to the cart', async ({
  app,
  page,
  shop,
  consoleProblems,
}) => {
  await app.open({as: await shop.customer({cart: [line(await shop.product(), 2)]})});
  await stubResponse(page, ORDERS_PAGE, {json: {items: [{id: 'broken'}], total: 1, page: 1}});
  await openOrders(app);
  await app.button('Back to Home').click();
  await expect(app.tab('Cart')).toHaveAccessibleName('Cart, 2 items');
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('Crash report'));
});
