import {press} from '../support/accountForms.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {openFromAccount, overrideSettings} from '../support/services.ts';
import {test} from './support/capture.ts';

const SITE_URL = '**/dev/consultation';

const openConsultation = async app => {
  await app.open();
  await openFromAccount(app, 'Medical consultation');
};

test('The consultation, from its introduction to its site', async ({app, page, capture}) => {
  await openConsultation(app);
  await expect(app.button('Start consultation')).toBeVisible();
  await capture('consultation');

  await press(page, 'Start consultation');
  await expect(page.frameLocator('iframe').getByRole('heading', {level: 1})).toBeVisible();
  await capture('consultation-site');

  await press(page, 'Back');
  await expect(page.getByRole('dialog', {name: 'Leave the consultation?'})).toBeVisible();
  await capture('consultation-leave');
});

test('The consultation while its site loads', async ({app, page, capture}) => {
  await stallRequests(page, SITE_URL);
  await openConsultation(app);
  await press(page, 'Start consultation');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('consultation-loading');
});

test('The consultation when its site fails, online and offline', async ({app, page, capture}) => {
  await page.route(SITE_URL, route => route.abort());
  await openConsultation(app);
  await press(page, 'Start consultation');
  await expect(app.heading("The consultation site didn't load")).toBeVisible();
  await capture('consultation-error');

  await app.goOffline();
  await expect(app.text('A video call needs a connection')).toBeVisible();
  await capture('consultation-offline');
});

test('The consultation with no site configured', async ({app, page, shop, capture}) => {
  // Account hides its row once the settings have loaded, so they must fail first.
  await failRequests(page, '**/settings');
  await openConsultation(app);
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await overrideSettings(page, shop, {consultationUrl: null});
  await press(page, 'Retry');
  await expect(app.heading('No video consultations for now')).toBeVisible();
  await capture('consultation-empty');
});
