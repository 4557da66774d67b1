import {press} from '../support/accountForms.ts';
import {cards} from '../support/cartScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';
import {OFFERS_URL, TIME_WITHOUT_OFFERS} from './support/offers.ts';

const openOffers = async app => {
  await app.open();
  await app.tab('Search').click();
  await press(app.page, 'Weekly offers');
};

test('Weekly offers and their sort sheet', async ({app, page, capture}) => {
  await openOffers(app);
  await expect(cards(app).first()).toBeVisible();
  await capture('offers');
  await capture('offers-scrolled', {scrollFraction: 0.5});
  await press(page, 'Sort by');
  await expect(page.getByRole('radio', {name: 'Highest price'})).toBeInViewport();
  await capture('offers-sort');
});

test('Weekly offers while they load', async ({app, page, capture}) => {
  await stallRequests(page, OFFERS_URL);
  await openOffers(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('offers-loading');
});

test('Weekly offers that fail to load, online and offline', async ({app, page, capture}) => {
  await failRequests(page, OFFERS_URL);
  await openOffers(app);
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('offers-error');
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('offers-offline');
});

test('a week with no offers', async ({app, shop, capture}) => {
  await shop.setClock(TIME_WITHOUT_OFFERS);
  await openOffers(app);
  await expect(app.heading('New offers are on their way')).toBeVisible();
  await capture('offers-empty');
});
