import {expect, line, test} from './support/fixtures.ts';

test.use({viewport: {width: 1280, height: 900}});

test('a wide window frames the app, beside a panel that advances an order', async ({
  page,
  shop,
}) => {
  const ana = await shop.customer();
  // Later than any order that another test of this worker left open.
  await shop.setClock('2027-02-20T18:00:00.000Z');
  const order = await ana.order([line(await shop.product())]);
  await page.goto(`${process.env.E2E_APP_URL}?api=${shop.url}`);

  const home = page.frameLocator('iframe').getByRole('tab', {name: 'Home'});
  expect(await home.evaluate(() => window.innerWidth)).toBe(390);
  const row = page.locator('.row', {hasText: order.folio});
  await row.getByRole('button', {name: 'Mark preparing'}).click();
  await expect(row.getByRole('button')).toHaveText('Mark out for delivery');
  expect((await ana.get(`/orders/${order.id}`)).status).toBe('preparing');
});
