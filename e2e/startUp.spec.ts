import {expect, test} from './support/fixtures.ts';

for (const [locale, home] of [
  ['en-GB', 'Home'],
  ['es-MX', 'Inicio'],
  ['fr-FR', 'Inicio'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({locale});
    test(`the first tab is ${home}`, async ({app}) => {
      await app.open();
      await expect(app.tab(home)).toHaveAttribute('aria-selected', 'true');
    });
  });
}

test('starts without a network, under a banner that leaves by itself', async ({
  app,
  page,
  shop,
}) => {
  await app.open({as: await shop.customer()});
  await app.goOffline();
  await app.restart();
  await expect(page.getByTestId('offline-banner')).toHaveText("You're offline");
  await Promise.all([page.waitForResponse('**/me'), app.goOnline()]);
});

test('an unreachable server counts as offline until it answers again', async ({
  app,
  page,
  shop,
}) => {
  await app.open({as: await shop.customer()});
  await page.route(`${shop.url}/**`, route => route.abort('connectionrefused'));
  await app.restart();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});
