import {press, signOut} from './support/accountForms.ts';
import {card, cards} from './support/cartScreen.ts';
import {
  breakRequests,
  chip,
  holdRequests,
  search,
  searchBox,
  sortBy,
  watchRequests,
} from './support/finding.ts';
import {expect, test} from './support/fixtures.ts';

test('each query puts the expected product first', async ({app}) => {
  await app.open();
  for (const [query, expectedText] of [
    ['acido folico', /Ácido fólico/],
    ['panales', /Pañales/],
    ['parac', /Paracetamol/],
    ['ibuprofneo', /Ibuprofeno/],
    ['7501000000017', /Paracetamol 500\smg/],
    [`loratadina % & ' : (`, /Loratadina/i],
    ['fiebre', /Paracetamol|Ibuprofeno|Metamizol/],
    ['loratadina 20 tabletas', /LORATADINA 10MG C\/20 TAB/],
  ]) {
    await search(app, query);
    await expect(cards(app).first()).toContainText(expectedText);
  }
});

test('a query with a strength finds only that strength', async ({app}) => {
  await app.open();
  await search(app, 'IBUPROFENO 400mg');
  await expect(cards(app)).toHaveText([/^Ibuprofeno 400\smg/, /^Ibuvela 400\smg/]);
});

test('a corrected word is pointed out, and only then', async ({app}) => {
  await app.open();
  await search(app, 'parasetamol');
  await expect(app.text('Showing results for “paracetamol”')).toBeVisible();
  await expect(app.text('We found no “parasetamol”')).toBeVisible();
  await search(app, 'paracetamol');
  await expect(cards(app).first()).toContainText('Paracetamol');
  await expect(app.text('Showing results for')).toBeHidden();
});

test('it waits for two characters and a pause of 300 ms', async ({app, page}) => {
  await page.clock.install();
  await app.open();
  await app.button('Medicine, brand or ingredient').click();
  await expect(searchBox(app)).toBeFocused();
  const requests = watchRequests(app, '/products?');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);

  await searchBox(app).fill('p ');
  await page.clock.runFor(1000);
  for (const text of ['pa', 'par', 'para', 'parac']) {
    await searchBox(app).fill(text);
    await page.clock.runFor(299);
  }
  await expect(app.heading('Categories')).toBeVisible();
  await page.clock.runFor(1);
  await expect(chip(app, 'On offer')).toBeVisible();

  await page.clock.resume();
  await expect(cards(app).first()).toContainText('Paracetamol');
  expect(requests.map(url => url.searchParams.get('q'))).toEqual(['parac']);
});

test('a slow reply never replaces a newer one', async ({app, page}) => {
  await app.open();
  const release = await holdRequests(app, /q=paracetamol/);
  await search(app, 'paracetamol');
  await expect(page.getByRole('progressbar')).toBeVisible();

  const dropped = page.waitForEvent('requestfailed', request =>
    request.url().includes('q=paracetamol'),
  );
  await search(app, 'ibuprofeno');
  await expect(cards(app).first()).toContainText('Ibuprofeno');
  release();
  await dropped;
  await expect(cards(app).first()).toContainText('Ibuprofeno');
});

test('results filter by category and offer, and sort by the price paid', async ({
  app,
  page,
  shop,
}) => {
  const [dear] = await Promise.all([
    shop.product({name: 'Quelites caro', priceCents: 30_000}),
    shop.product({name: 'Quelites medio', priceCents: 20_000, category: 'personal_care'}),
    shop.product({name: 'Quelites barato', priceCents: 10_000}),
  ]);
  await shop.offer(dear, {offerPriceCents: 19_000});
  const expectOrder = (...words) =>
    expect(cards(app)).toHaveText(words.map(word => new RegExp(word)));
  await app.open();
  await search(app, 'quelites');

  await sortBy(app, 'Lowest price');
  await expectOrder('barato', 'caro', 'medio');
  await sortBy(app, 'Highest price');
  await expectOrder('medio', 'caro', 'barato');
  await chip(app, 'Personal care').click();
  await expectOrder('medio');
  await chip(app, 'On offer').click();
  await expect(app.heading('No products match')).toBeVisible();
  await press(page, 'Clear filters');
  await expect(cards(app)).toHaveCount(3);
  await chip(app, 'On offer').click();
  await expectOrder('caro');

  await press(page, 'Clear the search');
  await search(app, 'quelites');
  await expect(cards(app)).toHaveCount(3);
});

test('results come twenty at a time, and the mounted cards stay few', async ({app, page, shop}) => {
  const {total, items} = await shop.guest.get('/products', {q: 'caja'});
  const pages = Array.from({length: Math.ceil(total / 20)}, (_, index) => String(index + 1));
  expect([items.length, pages.length > 3]).toEqual([20, true]);
  await app.open();
  const requests = watchRequests(app, '/products?');
  await search(app, 'caja');
  await expect(app.text(`${total} products`)).toBeVisible();
  expect(requests).toHaveLength(1);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2500);
    expect(requests.map(url => url.searchParams.get('page'))).toEqual(pages);
  }).toPass({intervals: [200], timeout: 60_000});
  expect(await cards(app).count()).toBeLessThan(30);
});

test('no match offers the scanner, and a failure offers Retry', async ({app, page}) => {
  await app.open();
  await breakRequests(app, /q=zzqq/);
  await search(app, 'zzqq');
  await expect(app.text('Something went wrong on our side')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(app.heading('No products match')).toBeVisible();
  await press(page, 'Scan its barcode');
  await expect(app.heading('Scan a barcode')).toBeVisible();
});

test('searches that were used are remembered, until cleared or signed out', async ({
  app,
  page,
  shop,
}) => {
  const recent = page.getByTestId('recent-searches').getByRole('button');
  await app.open({as: await shop.customer()});
  await search(app, 'Pañales');
  await searchBox(app).fill('ibu');
  await expect(cards(app).first()).toContainText('Ibuprofeno');
  await searchBox(app).fill('omeprazol');
  await card(app, {name: 'Omeprazol'}).getByText('Omeprazol').click();
  await press(page, 'Back');
  await expect(searchBox(app)).toHaveValue('omeprazol');
  await search(app, 'panales');

  await app.restart();
  await app.tab('Search').click();
  await expect(recent).toHaveText(['Clear', 'panales', 'omeprazol']);
  await press(page, 'omeprazol');
  await expect(cards(app).first()).toContainText('Omeprazol');
  await press(page, 'Clear the search');
  await press(page, 'Clear recent searches');
  await expect(recent).toHaveCount(0);

  await search(app, 'losartan');
  await expect(cards(app).first()).toBeVisible();
  await signOut(app);
  await app.tab('Search').click();
  await expect(app.heading('Categories')).toBeVisible();
  await expect(recent).toHaveCount(0);
});
