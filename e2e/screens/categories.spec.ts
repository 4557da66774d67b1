import {press} from '../support/accountForms.ts';
import {cards} from '../support/cartScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';

const CATEGORY_URL = /category=/;

const openCategory = async (app, name: string) => {
  await app.open();
  await press(app.page, name);
};

test('a category and its brand sheet', async ({app, page, capture}) => {
  await openCategory(app, 'Medicines');
  await expect(app.text(/^\d+ products$/)).toBeVisible();
  await capture('category');
  await press(page, 'Brand');
  await expect(page.getByRole('radio', {name: 'All brands'})).toBeInViewport();
  await capture('category-brands');
});

test('a category with no products', async ({app, page, capture}) => {
  await stubResponse(page, /\/products\?.*category=/, {json: {items: [], total: 0, page: 1}});
  await openCategory(app, 'Baby');
  await expect(app.heading('Nothing in this aisle yet')).toBeVisible();
  await capture('category-empty');
});

test('the dermocosmetics landing', async ({app, page, capture}) => {
  await openCategory(app, 'Dermocosmetics');
  await expect(page.getByTestId('brand-shelf').locator('img').first()).toBeAttached();
  await expect(cards(app).first()).toBeVisible();
  await capture('dermocosmetics');
  await capture('dermocosmetics-scrolled', {scrollFraction: 0.18});
});

for (const [name, screen] of [
  ['Vitamins', 'category'],
  ['Dermocosmetics', 'dermocosmetics'],
]) {
  test(`${name} while loading`, async ({app, page, capture}) => {
    await stallRequests(page, CATEGORY_URL);
    await openCategory(app, name);
    await expect(page.getByRole('progressbar', {name: 'Loading'}).first()).toBeVisible();
    await capture(`${screen}-loading`);
  });

  test(`${name} after a failed request, online and offline`, async ({app, page, capture}) => {
    await failRequests(page, CATEGORY_URL);
    await openCategory(app, name);
    await expect(app.heading("We couldn't load this")).toBeVisible();
    await capture(`${screen}-error`);
    await app.goOffline();
    await expect(cards(app).first()).toBeVisible();
    await capture(`${screen}-offline`);
  });
}
