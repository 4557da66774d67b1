import {expireDuring, fill, openAddresses, press} from '../support/accountForms.ts';
import {expect, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';

test('Two addresses, with the delete sheet', async ({app, page, shop, capture}) => {
  const customer = await shop.customer();
  const references = 'Entre Calle 2 y Calle 3, portón azul junto a la panadería';
  await customer.post('/addresses', {...NATIONAL_ADDRESS, references});
  await openAddresses(app, customer);
  await expect(app.text('National shipping')).toBeVisible();
  await capture('addresses');

  await press(page, 'Delete Oficina');
  await expect(app.button('Delete address')).toBeVisible();
  await capture('addresses-delete');
});

test('No addresses', async ({app, shop, capture}) => {
  await openAddresses(app, await shop.customer({address: null}));
  await expect(app.heading('No addresses yet')).toBeVisible();
  await capture('addresses-empty');
});

test('Addresses while they load', async ({app, page, shop, capture}) => {
  await stallRequests(page, '**/addresses');
  await openAddresses(app, await shop.customer());
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('addresses-loading');
});

test('Addresses when they fail to load, online and offline', async ({app, page, shop, capture}) => {
  await failRequests(page, '**/addresses');
  await openAddresses(app, await shop.customer());
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('addresses-error');

  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('addresses-offline');
});

test('Addresses after the session expired', async ({app, page, shop, capture}) => {
  await openAddresses(app, await shop.customer());
  await press(page, 'Delete Casa');
  await expireDuring(app, '**/addresses/*');
  await press(page, 'Delete address');
  await expect(app.text('Sign in again')).toBeVisible();
  await capture('sign-in-session-expired');

  await press(page, 'Back');
  await expect(app.heading('Your session has ended')).toBeVisible();
  await capture('addresses-session-expired');
});

test('The address form with a saved address', async ({app, page, shop, capture}) => {
  const neighbourhoods = ['Roma Norte', 'Roma Sur', 'Centro Urbano Benito Juárez'];
  await stubResponse(page, '**/postcodes/06700', {json: {postcode: '06700', neighbourhoods}});
  await openAddresses(app, await shop.customer());
  await press(page, 'Edit Casa');
  await expect(page.getByRole('radio', {name: 'Roma Norte'})).toBeChecked();
  await capture('address-form');
  await capture('address-form-end', {scrollFraction: 1});
});

test('The address form with validation errors', async ({app, page, shop, capture}) => {
  await openAddresses(app, await shop.customer());
  await press(page, 'Add address');
  await fill(page, {Postcode: '18000'});
  await press(page, 'Save address');
  await expect(page.getByRole('alert')).toHaveCount(6);
  await capture('address-form-errors', {scrollFraction: 0.1});
});

test('The address form when saving fails offline', async ({app, page, shop, capture}) => {
  await openAddresses(app, await shop.customer());
  await press(page, 'Edit Casa');
  await app.goOffline();
  await fill(page, {Postcode: '03100', Neighbourhood: 'Del Valle'});
  await press(page, 'Save address');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await capture('address-form-offline', {scrollFraction: 0});
});
