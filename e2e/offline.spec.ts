import {press} from './support/accountForms.ts';
import {addFromCard, card, cards, cartLine, expectSavedCart} from './support/cartScreen.ts';
import {expectProductPage, search} from './support/finding.ts';
import {expect, line, test} from './support/fixtures.ts';
import {stubResponse} from './support/network.ts';

const CACHE_KEY = 'patli.queries';

const expectCached = (page, text) =>
  expect
    .poll(() =>
      page.evaluate(([key, part]) => localStorage.getItem(key)?.includes(part), [CACHE_KEY, text]),
    )
    .toBe(true);

test('after a restart with no network, what was seen still shows, and the rest recovers', async ({
  app,
  page,
  shop,
}) => {
  const [liked, bought, ana] = await Promise.all([shop.product(), shop.product(), shop.customer()]);
  await ana.put(`/favourites/${liked.id}`);
  await shop.advanceOrder(await ana.order([line(bought)]), 'delivered');
  const {items: aisle} = await shop.guest.get('/products', {category: 'baby', postcode: '06700'});
  await app.open({as: ana});
  await addFromCard(app, bought);
  await press(page, 'Baby');
  await expectCached(page, aisle.findLast(product => product.offers.length === 0).id);

  await app.goOffline();
  await app.restart();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByTestId('offers-carousel')).toContainText('Paracetamol 500 mg');
  await expect(page.getByTestId('buy-again')).toContainText(bought.name);

  await press(page, 'Baby');
  await card(app, aisle[0]).getByText(aisle[0].name).click();
  await expectProductPage(app, aisle[0]);
  await expect(app.text("We'll check stock when you're back online")).toBeVisible();
  await press(page, 'Back');

  await app.tab('Favourites').click();
  await addFromCard(app, liked);
  await app.tab('Cart').click();
  await expect(cartLine(app, bought)).toBeVisible();
  await expect(cartLine(app, liked)).toBeVisible();

  await search(app, 'ketorolaco');
  await expect(app.heading("You're offline")).toBeVisible();
  await app.goOnline();
  await expect(cards(app).first()).toContainText('Ketorolaco');
  await expectSavedCart(ana, [
    [bought, 1],
    [liked, 1],
  ]);
});

test('a new search offline finds products already seen, then all of them', async ({app, page}) => {
  await app.open();
  await expectCached(page, 'Paracetamol 500 mg');
  await app.goOffline();
  await app.restart();
  await search(app, 'parac');
  await expect(app.text("From products you've seen")).toBeVisible();
  await expect(card(app, {name: 'Paracetamol 500 mg'})).toBeVisible();

  await app.goOnline();
  await expect(app.text(/^\d+ products$/)).toBeVisible();
  await expect(card(app, {name: 'Paracetamol 500 mg'}).locator('img')).toBeAttached();
});

test('checkout says it is offline', async ({app, shop}) => {
  await app.open({as: await shop.customer({cart: [line(await shop.product())]})});
  await app.tab('Cart').click();
  await expect(app.button('Checkout')).toContainText('MXN 100');
  await app.goOffline();
  await app.button('Checkout').click();
  await expect(app.text("You're offline")).toHaveCount(2);
});

/** Adds a new product to a guest's cart, then relaunches the app with `corrupt(cache)`. */
const fillCartAndCorruptCache = async (app, shop, corrupt) => {
  const product = await shop.product();
  await app.open();
  await search(app, product.name);
  await addFromCard(app, product);
  await expectCached(app.page, product.id);

  // The running app would overwrite the cache, so it is edited from a blank page.
  const appUrl = app.page.url();
  const blankUrl = new URL('blank', appUrl).href;
  await stubResponse(app.page, blankUrl, {contentType: 'text/html'});
  await app.page.goto(blankUrl);
  const cache = await app.page.evaluate(key => localStorage.getItem(key), CACHE_KEY);
  await app.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [CACHE_KEY, corrupt(cache)],
  );
  await app.page.goto(appUrl);
  return product;
};

for (const [corruption, corrupt] of Object.entries({
  truncated: cache => cache.slice(0, cache.length / 2),
  null: () => 'null',
  'holding invalid entries': cache => cache.replace('"queries":[', '"queries":[7,null,'),
})) {
  test(`a cache that is ${corruption} is discarded, and the cart is kept`, async ({app, shop}) => {
    const product = await fillCartAndCorruptCache(app, shop, corrupt);
    await expect(card(app, {name: 'Paracetamol 500 mg'})).toBeVisible();
    await app.tab('Cart').click();
    await expect(cartLine(app, product)).toBeVisible();
  });
}

test('a cache that crashes a screen is gone by the next launch, and the cart is kept', async ({
  app,
  page,
  shop,
  consoleProblems,
}) => {
  const product = await fillCartAndCorruptCache(app, shop, cache =>
    cache.replaceAll('"items":', '"renamed":'),
  );
  await expect(app.button('Back to Home')).toBeVisible();
  await expect
    .poll(() => page.evaluate(key => localStorage.getItem(key) ?? '', CACHE_KEY))
    .not.toContain('"renamed":');
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('Crash report'));

  await app.restart();
  await app.tab('Cart').click();
  await expect(cartLine(app, product)).toBeVisible();
});
