import {openSignIn, signInWith, signOut} from './support/accountForms.ts';
import {
  addFromCard,
  cartLine,
  cartLines,
  expectBill,
  expectSavedCart,
  oneLess,
  oneMore,
  openCart,
  remove,
} from './support/cartScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

test('offline edits survive a restart and sync later', async ({app, page, shop}) => {
  const [kept, dropped] = [await shop.product(), await shop.product()];
  const customer = await shop.customer({cart: [line(kept), line(dropped)]});
  await openCart(app, customer);
  await expect(cartLines(app)).toHaveCount(2);

  await app.goOffline();
  await oneMore(app, kept);
  await oneMore(app, kept);
  await remove(app, dropped);
  await app.restart();
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 300'});
  await app.button('Checkout').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await app.goOnline();
  await expectSavedCart(customer, [[kept, 3]]);
  await expect(cartLines(app)).toHaveCount(1);
});

test('an edit that the server failed to take is sent again', async ({app, page, shop}) => {
  const product = await shop.product();
  const customer = await shop.customer({cart: [line(product)]});
  await openCart(app, customer);
  await page.route(
    `${shop.url}/cart/lines/*`,
    route => route.fulfill({status: 500, json: {code: 'internal'}}),
    {times: 2},
  );
  await oneMore(app, product);
  await expectSavedCart(customer, [[product, 2]]);
});

test("signing in merges the guest's cart, and signing out clears the phone", async ({
  app,
  page,
  shop,
}) => {
  const [a, b] = [await shop.seeded('1001'), await shop.product()];
  const customer = await shop.customer({cart: [line(a), line(b)]});
  await app.open();
  await addFromCard(app, a);
  await oneMore(app, a);
  await oneMore(app, a);

  await openSignIn(app);
  await signInWith(page, customer);
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 187'});

  await signOut(app);
  await app.tab('Cart').click();
  await expect(app.heading('Your cart is empty')).toBeVisible();
  await expectSavedCart(customer, [
    [a, 3],
    [b, 1],
  ]);
});

test('an expired session keeps the cart, and its edits are sent rather than merged', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.product();
  const customer = await shop.customer({cart: [line(product, 5)]});
  await openCart(app, customer);
  await expectBill(app, {Total: 'MXN 500'});
  await app.goOffline();
  await oneLess(app, product);
  await app.expireSession();
  await app.goOnline();

  await signInWith(page, customer);
  await expectSavedCart(customer, [[product, 4]]);
  await expectBill(app, {Total: 'MXN 400'});
});

test('two phones editing different lines keep both edits', async ({app, otherPhone, shop}) => {
  const [a, b, c] = [await shop.product(), await shop.product(), await shop.product()];
  const customer = await shop.customer({cart: [line(a), line(b), line(c)]});
  await openCart(app, customer);
  await openCart(otherPhone, customer);
  await expect(cartLine(app, c)).toBeVisible();

  await app.goOffline();
  await oneMore(app, a);
  await oneMore(otherPhone, b);
  await remove(otherPhone, c);
  await expectSavedCart(customer, [
    [a, 1],
    [b, 2],
  ]);
  await app.goOnline();
  await expectSavedCart(customer, [
    [a, 2],
    [b, 2],
  ]);

  await otherPhone.tab('Home').click();
  await otherPhone.tab('Cart').click();
  for (const phone of [app, otherPhone]) {
    await expect(cartLines(phone)).toHaveCount(2);
    await expectBill(phone, {Total: 'MXN 400'});
  }
});
