import {press} from './support/accountForms.ts';
import {cards} from './support/cartScreen.ts';
import {breakRequests, chip, sortBy} from './support/finding.ts';
import {expect, test} from './support/fixtures.ts';

const expectListed = async (app, shop, query) => {
  const {items, total} = await shop.guest.get('/products', query);
  await expect(app.text(new RegExp(`^${total} products?$`))).toBeVisible();
  await expect(cards(app).first()).toContainText(items[0].name);
};

test("Home's tiles open their categories", async ({app, page, shop}) => {
  await app.open();
  for (const [name, category] of [
    ['Medicines', 'medicine'],
    ['Natural', 'natural'],
    ['Skin care', 'skincare'],
    ['Vitamins', 'vitamin'],
    ['Baby', 'baby'],
  ]) {
    await press(page, name);
    await expectListed(app, shop, {category});
    await press(page, 'Back');
  }
});

test('a category sorts and narrows by brand', async ({app, page, shop}) => {
  await app.open();
  await press(page, 'Baby');
  await expectListed(app, shop, {category: 'baby'});
  await sortBy(app, 'Highest price');
  await expectListed(app, shop, {category: 'baby', sort: 'price_desc'});
  await press(page, 'Brand');
  await page.getByRole('radio', {name: 'Nubi'}).click();
  await expectListed(app, shop, {category: 'baby', sort: 'price_desc', brand: 'Nubi'});
});

test('a symptom on Search opens the medicines for it', async ({app, page, shop}) => {
  await app.open();
  await app.tab('Search').click();
  await press(page, 'Fever');
  await expect(chip(app, 'Fever')).toBeChecked();
  await expectListed(app, shop, {category: 'medicine', tag: 'fiebre'});
});

test('dermocosmetics opens by skin type, concern, brand and offer', async ({app, page, shop}) => {
  const category = 'dermocosmetic';
  await app.open();
  await press(page, 'Dermocosmetics');
  for (const [label, tag] of [
    ['Oily skin', 'piel grasa'],
    ['Sun protection', 'protección solar'],
  ]) {
    await press(page, label);
    await expect(chip(app, label)).toBeChecked();
    await expectListed(app, shop, {category, tag});
    await press(page, 'Back');
  }

  await page.getByTestId('brand-shelf').getByRole('button', {name: 'Solaria'}).click();
  await expect(app.heading('Solaria')).toBeVisible();
  await expectListed(app, shop, {category, brand: 'Solaria'});
  await press(page, 'Back');

  await press(page, 'See all brands');
  await page.getByRole('radio', {name: 'Capilenza'}).click();
  await expectListed(app, shop, {category, brand: 'Capilenza'});
  await press(page, 'Back');

  await press(page, 'See all offers');
  await expect(page.getByRole('radio', {name: 'Dermocosmetics', checked: true})).toBeInViewport();
});

test('dermocosmetics that fails to load comes back whole on Retry', async ({app, page}) => {
  await app.open();
  await breakRequests(app, /category=dermocosmetic/);
  await press(page, 'Dermocosmetics');
  await expect(app.heading("We couldn't load this")).toBeInViewport();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(page.getByTestId('brand-shelf')).toContainText('Solaria');
  await expect(page.getByTestId('boutique-offers')).toContainText('%');
});
