import {addFromCard, cards, enterPostcode} from '../support/cartScreen.ts';
import {expect, line, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';
import {OFFERS_URL, TIME_WITHOUT_OFFERS} from './support/offers.ts';

test('Home for a guest', async ({app, capture}) => {
  await app.open();
  await expect(cards(app).first()).toBeVisible();
  await capture('home-guest');
  await capture('home-guest-end', {scrollFraction: 1});
});

test('Home for a member with an open order and past orders', async ({app, page, shop, capture}) => {
  const products = await Promise.all(['1060', '3001', '5019'].map(shop.seeded));
  const member = await shop.customer({member: true});
  const lines = products.map(product => line(product));
  await shop.advanceOrder(await member.order(lines), 'delivered');
  await shop.advanceOrder(await member.order(lines), 'preparing');
  await app.open({as: member});
  await expect(page.getByTestId('buy-again')).toBeVisible();
  await addFromCard(app, {name: 'Paracetamol 500 mg'});
  await capture('home-member', {scrollFraction: 0});
  await capture('home-member-buy-again', {scrollFraction: 0.45});
});

test('Home while the offers load', async ({app, page, capture}) => {
  await stallRequests(page, OFFERS_URL);
  await app.open();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('home-loading');
});

test('Home when the offers fail to load', async ({app, page, capture}) => {
  await failRequests(page, OFFERS_URL);
  await app.open();
  await expect(app.button('Retry')).toBeVisible();
  await capture('home-error');
});

test('Home in a week with no offers, for a national address', async ({app, shop, capture}) => {
  await shop.setClock(TIME_WITHOUT_OFFERS);
  await app.open({as: await shop.customer({address: NATIONAL_ADDRESS})});
  await expect(app.button('New offers are on their way')).toBeVisible();
  await expect(app.button('Ships free, MXN 1,000 minimum')).toBeVisible();
  await capture('home-no-offers');
});

test('Home offline', async ({app, capture}) => {
  await app.open();
  await expect(cards(app).first().locator('img')).toBeAttached();
  await app.goOffline();
  await capture('home-offline');
});

test('the destination sheet for a guest', async ({app, capture}) => {
  await app.open();
  await app.button('Where should we deliver?').click();
  await expect(app.button('Use this postcode')).toBeInViewport();
  await capture('destination-guest');
  await enterPostcode(app, '067');
  await expect(app.text('A postcode has 5 digits')).toBeVisible();
  await capture('destination-invalid-postcode');
});

test('the destination sheet with saved addresses', async ({app, page, shop, capture}) => {
  const customer = await shop.customer();
  await customer.post('/addresses', NATIONAL_ADDRESS);
  await app.open({as: customer});
  await app.button('Free, in 90 min or less').click();
  await expect(page.getByRole('radio', {name: NATIONAL_ADDRESS.label})).toBeInViewport();
  await capture('destination-addresses');
});
