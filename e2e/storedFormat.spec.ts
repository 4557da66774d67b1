import version1 from './storedFormats/version1.json' with {type: 'json'};
import {card, expectBill} from './support/cartScreen.ts';
import {expect, START_TIME, test} from './support/fixtures.ts';
import {stallRequests} from './support/network.ts';

// The files in storedFormats hold what a release wrote to the phone. Never edit them.

// A Spanish device, so that English text can come only from the stored preference.
test.use({locale: 'es-MX'});

test.beforeEach(async ({app, page, shop}) => {
  await page.clock.install({time: START_TIME});
  await stallRequests(page, `${shop.url}/**`);
  const entries = Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
  await app.open({storage: {...Object.fromEntries(entries), 'patli.token': 'stored-token'}});
});

test('version 1 restores the cart with its coupon and destination', async ({app}) => {
  await app.tab('Cart').click();
  await expectBill(app, {Subtotal: 'MXN 600', Total: 'MXN 540'});
  await expect(app.text('to 06700')).toBeVisible();
});

test('version 1 restores the favourites', async ({app}) => {
  await app.tab('Favourites').click();
  await expect(card(app, {name: 'Gel de árnica y mentol'})).toBeVisible();
});

test('version 1 restores the recent searches', async ({app}) => {
  await app.tab('Search').click();
  await expect(app.text('fiebre')).toBeVisible();
});

test('version 1 restores the account', async ({app}) => {
  await app.tab('Account').click();
  await expect(app.text('Cliente de prueba')).toBeVisible();
});
