import {press} from './support/accountForms.ts';
import {addFromCard, card, cards, cartLine, expectSavedCart} from './support/cartScreen.ts';
import {expectProductPage, search} from './support/finding.ts';
import {expect, line, test} from './support/fixtures.ts';

const CACHE = 'patli.queries';

const expectCached = (page, text) =>
  expect
    .poll(() =>
      page.evaluate(([key, part]) => localStorage.getItem(key)?.includes(part), [CACHE, text]),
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

  await search(app, 'losartan');
  await expect(app.heading("You're offline")).toBeVisible();
  await app.goOnline();
  await expect(cards(app).first()).toContainText('Losartán');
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

test('a damaged cache never costs the cart', async ({app, page, shop}) => {
  const product = await shop.product();
  await app.open();
  await search(app, product.name);
  await addFromCard(app, product);
  await expectCached(page, product.id);
  await app.goOffline();
  const whole = await page.evaluate(key => localStorage.getItem(key), CACHE);

  for (const damaged of [
    whole.slice(0, whole.length / 2),
    'null',
    whole.replace('"queries":[', '"queries":[7,null,'),
    whole.replaceAll('"items":', '"itemz":'),
  ]) {
    await page.addInitScript(([key, text]) => localStorage.setItem(key, text), [CACHE, damaged]);
    await app.restart();
    await app.tab('Cart').click();
    await expect(cartLine(app, product)).toBeVisible();
  }
  await app.goOnline();
  await app.tab('Home').click();
  await expect(page.getByTestId('offers-carousel')).toContainText('Paracetamol 500 mg');
});
