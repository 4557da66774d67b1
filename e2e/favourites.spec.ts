import {signInWith} from './support/accountForms.ts';
import {addFromCard, card, expectSavedCart} from './support/cartScreen.ts';
import {breakRequests, heart, holdRequests, openProduct} from './support/finding.ts';
import {expect, test} from './support/fixtures.ts';

const expectSaved = (customer, products) =>
  expect
    .poll(() => customer.get('/favourites/ids'))
    .toEqual({productIds: products.map(({id}) => id)});

test('acceptance 11: a hearted product is in Favourites after a restart', async ({app, shop}) => {
  const [product, ana] = await Promise.all([shop.product(), shop.customer()]);
  await app.open({as: ana});
  await openProduct(app, product);
  await heart(app, product).click();
  await expectSaved(ana, [product]);

  await app.restart();
  await app.tab('Favourites').click();
  await expect(heart(app, product)).toBeChecked();
  await addFromCard(app, product);
  await expectSavedCart(ana, [[product, 1]]);

  await heart(app, product).click();
  await expect(app.text('Tap the heart on any product')).toBeVisible();
  await expectSaved(ana, []);
});

test('the heart answers at once, and rolls back when saving fails', async ({app, shop}) => {
  const product = await shop.product();
  await app.open({as: await shop.customer()});
  await openProduct(app, product);
  await breakRequests(app, `**/favourites/${product.id}`);
  const release = await holdRequests(app, `**/favourites/${product.id}`);

  await heart(app, product).click();
  await expect(heart(app, product)).toBeChecked();
  release();
  await expect(app.text("Your favourites didn't change")).toBeVisible();
  await expect(heart(app, product)).not.toBeChecked();
});

test("a guest's heart is set once they have signed in", async ({app, page, shop}) => {
  const [product, ana] = await Promise.all([shop.product(), shop.customer()]);
  await app.open();
  await app.tab('Favourites').click();
  await expect(app.text('Sign in, then tap the heart')).toBeVisible();
  await openProduct(app, product);
  await heart(app, product).click();
  await signInWith(page, ana);
  await expect(heart(app, product)).toBeChecked();
  await expectSaved(ana, [product]);
});

test('favourites that fail to load do not look like none', async ({app, page, shop}) => {
  const [product, ana] = await Promise.all([shop.product(), shop.customer()]);
  await ana.put(`/favourites/${product.id}`);
  await breakRequests(app, /\/favourites/);
  await app.open({as: ana});
  await app.tab('Favourites').click();
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(card(app, product)).toBeVisible();
});

test('rows do not overlap after a removal shifts a shorter card left', async ({app, shop}) => {
  const presentation = 'Frasco con 30 cápsulas de liberación prolongada y un pastillero de viaje';
  const [removed, short, tall, last, customer] = await Promise.all([
    shop.product({presentation}),
    shop.product(),
    shop.product({presentation}),
    shop.product(),
    shop.customer(),
  ]);
  for (const {id} of [last, tall, short, removed]) await customer.put(`/favourites/${id}`);
  await app.open({as: customer});
  await app.tab('Favourites').click();

  await heart(app, removed).click();
  await expect(card(app, removed)).toBeHidden();
  await expect(async () => {
    const upperBox = await card(app, tall).boundingBox();
    const lowerBox = await card(app, last).boundingBox();
    expect(lowerBox.y).toBeGreaterThan(upperBox.y + upperBox.height);
  }).toPass({timeout: 20_000});
});
