import {cards} from '../support/cartScreen.ts';
import {expect, line} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';

const FAVOURITES_URL = /\/favourites/;

const openFavourites = async (app, customer?) => {
  await app.open({as: customer});
  await app.tab('Favourites').click();
};

test('Favourites, online and offline', async ({app, shop, capture}) => {
  const products = await Promise.all(['4036', '1004', '1060', '3001', '1001'].map(shop.seeded));
  const customer = await shop.customer({cart: [line(products.at(-1), 2)]});
  for (const {id} of products) await customer.put(`/favourites/${id}`);
  await openFavourites(app, customer);
  await expect(cards(app)).toHaveCount(products.length);
  await capture('favourites');
  await app.goOffline();
  await capture('favourites-offline', {scrollFraction: 1});
});

test('Favourites for a guest', async ({app, capture}) => {
  await openFavourites(app);
  await expect(app.heading('Keep your regulars at hand')).toBeVisible();
  await capture('favourites-guest');
});

test('Favourites with none saved', async ({app, shop, capture}) => {
  await openFavourites(app, await shop.customer());
  await expect(app.heading('No favourites yet')).toBeVisible();
  await capture('favourites-empty');
});

test('Favourites while they load', async ({app, page, shop, capture}) => {
  await stallRequests(page, FAVOURITES_URL);
  await openFavourites(app, await shop.customer());
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('favourites-loading');
});

test('Favourites that fail to load', async ({app, page, shop, capture}) => {
  await failRequests(page, FAVOURITES_URL);
  await openFavourites(app, await shop.customer());
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('favourites-error');
});
