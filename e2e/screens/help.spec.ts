import {press} from '../support/accountForms.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {watchLinks} from '../support/phoneLinks.ts';
import {openFromAccount, overrideSettings} from '../support/services.ts';
import {test} from './support/capture.ts';

const openHelp = async app => {
  await app.open();
  await openFromAccount(app, 'Help');
};

test('Help, with an answer expanded', async ({app, page, capture}) => {
  await openHelp(app);
  await expect(app.button(/^Call support/)).toBeVisible();
  await capture('help');

  await press(page, 'Can I cancel an order?');
  await expect(app.text('until we start preparing it')).toBeVisible();
  await capture('help-end', {scrollFraction: 1});
});

test('Help on a device with no dialler or mail app', async ({app, page, capture}) => {
  await watchLinks(page, {canOpen: false});
  await openHelp(app);
  await app.button(/^Call support/).click();
  await expect(page.getByRole('dialog', {name: /call/})).toBeVisible();
  await capture('help-no-dialler');

  await press(page, 'Close');
  await app.button(/^Send a suggestion/).click();
  await expect(page.getByRole('dialog', {name: /mail/})).toBeVisible();
  await capture('help-no-mail-app');
});

test('Help with no contacts configured', async ({app, page, shop, capture}) => {
  await overrideSettings(page, shop, {supportPhone: null, suggestionsEmail: null});
  await openHelp(app);
  await expect(app.text('We have no support line')).toBeVisible();
  await capture('help-empty');
});

test('Help while the contacts load', async ({app, page, capture}) => {
  await stallRequests(page, '**/settings');
  await openHelp(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('help-loading');
});

test('Help when the contacts fail to load, online and offline', async ({app, page, capture}) => {
  await failRequests(page, '**/settings');
  await openHelp(app);
  await expect(app.button('Retry')).toBeVisible();
  await capture('help-error');

  await app.goOffline();
  await expect(app.text('when the connection is back')).toBeVisible();
  await capture('help-offline');
});
