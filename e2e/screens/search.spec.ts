import {press} from '../support/accountForms.ts';
import {card, cards} from '../support/cartScreen.ts';
import {search} from '../support/finding.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';

const SEARCH_URL = /\/products\?.*q=/;

test('Search before typing, with recent searches', async ({app, page, capture}) => {
  await app.open();
  for (const query of ['pañales etapa 3', 'omeprazol', 'protector solar']) await search(app, query);
  await press(page, 'Clear the search');
  await expect(app.heading('Recent searches')).toBeVisible();
  await capture('search-start');
});

test('Search results with a long name', async ({app, shop, capture}) => {
  await app.open({as: await shop.customer()});
  await search(app, 'fenilefrina');
  await expect(card(app, {name: 'Antigripal con paracetamol'})).toBeVisible();
  await capture('search-long-name');
});

test('Search results for a corrected query', async ({app, shop, capture}) => {
  await app.open({as: await shop.customer()});
  await search(app, 'parasetamol 500');
  await expect(app.text('Showing results for')).toBeVisible();
  await capture('search-corrected');
  await capture('search-corrected-end', {scrollFraction: 1});
});

test('Search with no match', async ({app, capture}) => {
  await app.open();
  await search(app, 'zzqq');
  await expect(app.heading('No products match')).toBeVisible();
  await capture('search-empty');
});

test('Search while results load', async ({app, page, capture}) => {
  await stallRequests(page, SEARCH_URL);
  await app.open();
  await search(app, 'omeprazol');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('search-loading');
});

test('Search that fails', async ({app, page, capture}) => {
  await failRequests(page, SEARCH_URL);
  await app.open();
  await search(app, 'omeprazol');
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('search-error');
});

test('Search offline', async ({app, capture}) => {
  await app.open();
  await expect(cards(app).first().locator('img')).toBeAttached();
  await app.goOffline();
  await search(app, 'caja');
  await expect(app.text("From products you've seen")).toBeVisible();
  await capture('search-offline');
});
