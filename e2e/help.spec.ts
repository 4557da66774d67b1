import {press} from './support/accountForms.ts';
import {expect, test} from './support/fixtures.ts';
import {failRequests} from './support/network.ts';
import {watchLinks} from './support/phoneLinks.ts';
import {expectSaved, openFromAccount, overrideSettings} from './support/services.ts';

const site = page => page.locator('iframe[title="Medical consultation"]');
const siteHeading = page => site(page).contentFrame().getByRole('heading', {level: 1});

test('support opens the dialler and a suggestion the mail composer, offline too', async ({
  app,
  page,
}) => {
  const links = await watchLinks(page);
  await app.open();
  await expectSaved(page, 'suggestionsEmail');
  await app.goOffline();
  await app.restart();
  await openFromAccount(app, 'Help');
  await app.button(/^Call support/).click();
  await app.button(/^Send a suggestion/).click();
  await press(page, 'Call 911');
  await expect
    .poll(() => links)
    .toEqual([
      'tel:+528000000000',
      'mailto:sugerencias@example.com?subject=A%20suggestion%20for%20Patli',
      'tel:911',
    ]);
});

test('a phone that cannot call or write shows the number and the address', async ({app, page}) => {
  await watchLinks(page, {canOpen: false});
  await app.open();
  await openFromAccount(app, 'Help');
  await app.button(/^Call support/).click();
  await expect(page.getByRole('dialog')).toContainText('800 000 0000');
  await press(page, 'Close');
  await app.button(/^Send a suggestion/).click();
  await expect(page.getByRole('dialog', {name: /mail/})).toContainText('sugerencias@example.com');
});

test("answers unfold one at a time, with the shop's own figures", async ({app, page}) => {
  await app.open();
  await openFromAccount(app, 'Help');
  await press(page, 'How soon will my order arrive?');
  await expect(app.text('within 90 minutes')).toBeVisible();
  await press(page, 'Do you ship to all of Mexico?');
  await expect(app.text(/from MXN.1,000 .* 3 to 5 business days/)).toBeVisible();
  await expect(app.text('within 90 minutes')).toBeHidden();
  await press(page, 'How can I pay?');
  await expect(app.text('pay in the app')).toBeVisible();
});

test('Help offers nothing that the shop has not set up', async ({app, page, shop}) => {
  await overrideSettings(page, shop, {
    supportPhone: null,
    suggestionsEmail: null,
    consultationUrl: null,
    cardFormUrl: null,
  });
  await app.open();
  await openFromAccount(app, 'Help');
  await expect(app.text('We have no support line')).toBeVisible();
  await expect(app.button(/Call support|suggestion|consultation|refused/)).toHaveCount(0);
  await press(page, 'How can I pay?');
  await expect(app.text(/^On delivery/)).not.toContainText('in the app');
});

test('the answers stay when the contacts fail to load', async ({app, page, shop}) => {
  await failRequests(page, `${shop.url}/settings`);
  await app.open();
  await openFromAccount(app, 'Help');
  await press(page, 'Can I cancel an order?');
  await expect(app.text('until we start preparing it')).toBeVisible();
  await expect(app.button('Retry')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(app.button(/^Call support/)).toBeVisible();
});

test('the consultation sends emergencies to 911, then opens its site for a call', async ({
  app,
  page,
  shop,
}) => {
  const links = await watchLinks(page);
  await app.open();
  await openFromAccount(app, 'Medical consultation');
  await press(page, 'Call 911');
  await expect.poll(() => links).toEqual(['tel:911']);

  const held = new Promise(hold => page.route(`${shop.url}/dev/consultation`, hold, {times: 1}));
  await press(page, 'Start consultation');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await (await held).continue();
  await expect(siteHeading(page)).toHaveText('Orientación médica por videollamada');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeHidden();
  await expect(site(page)).toHaveAttribute('allow', 'camera; microphone');
  await expect(app.text('Payment is taken by phone')).toBeVisible();

  await app.goOffline();
  await expect(siteHeading(page), 'losing the shop does not end the call').toBeVisible();
});

test('Back asks for confirmation before it closes the consultation site', async ({app, page}) => {
  await app.open();
  await openFromAccount(app, 'Medical consultation');
  await press(page, 'Start consultation');
  await press(page, 'Back');
  await press(page, 'Stay');
  await expect(siteHeading(page)).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Leave');
  await expect(app.tab('Account')).toBeVisible();
});

test('a consultation site that fails offers the browser and Retry', async ({app, page, shop}) => {
  const url = `${shop.url}/dev/consultation`;
  const links = await watchLinks(page);
  await page.route(url, route => route.abort());
  await app.open();
  await openFromAccount(app, 'Medical consultation');
  await press(page, 'Start consultation');
  await expect(app.heading("The consultation site didn't load")).toBeVisible();
  await press(page, 'Open in the browser');
  await expect.poll(() => links).toEqual([url]);

  await app.goOffline();
  await expect(app.text('A video call needs a connection')).toBeVisible();
  await app.goOnline();
  await page.unroute(url);
  await press(page, 'Retry');
  await expect(siteHeading(page)).toBeVisible();
});

test('a shop with no consultation site points to its branches', async ({app, page, shop}) => {
  await failRequests(page, `${shop.url}/settings`);
  await app.open();
  await openFromAccount(app, 'Medical consultation');
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await overrideSettings(page, shop, {consultationUrl: null});
  await press(page, 'Retry');
  await expect(app.heading('No video consultations for now')).toBeVisible();
  await press(page, 'Find a branch');
  await expect(page.getByTestId('map')).toBeVisible();
});
