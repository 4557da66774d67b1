import {cards} from '../support/cartScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';

const OFFERS_URL = '**/offers/active*';

test('Home for a guest', async ({app, capture}) => {
  await app.open();
  await expect(cards(app).first()).toBeVisible();
  await capture('home-guest');
  await capture('home-guest-end', {scrollFraction: 1});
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
