import {field, fill, press, signOut} from './support/accountForms.ts';
import {apiClient} from './support/apiClient.ts';
import {oneMore, openCart} from './support/cartScreen.ts';
import {expect, line, test} from './support/fixtures.ts';
import {openFromAccount} from './support/services.ts';

test('a guest is invited to sign in and sees no account rows', async ({app}) => {
  await app.open();
  await app.tab('Account').click();
  await expect(app.button('Sign in or create account')).toBeVisible();
  await expect(app.button(/Orders|Addresses|Sign out|Delete account/)).toHaveCount(0);
  await expect(app.button(/^(Branches|Help)/)).toHaveCount(2);
});

test("the legal pages carry the seller's settings and the shop's own figures", async ({
  app,
  page,
  shop,
}) => {
  const seller = await shop.guest.get('/settings');
  await app.open();
  await app.tab('Account').click();
  for (const [title, ...facts] of [
    ['Privacy notice', seller.sellerName, seller.privacyEmail, 'sensitive personal data'],
    ['Terms and conditions', 'within 90 minutes', 'at least MXN 1,000', 'after 30 minutes'],
    ["Seller's details", seller.sellerTaxId, seller.sellerAddress, seller.sanitaryLicence],
  ]) {
    await press(page, title);
    for (const fact of facts) await expect(app.text(fact)).toBeVisible();
    await press(page, 'Back');
  }
});

test('the language changes at once, stays, and reaches the account', async ({app, page, shop}) => {
  const customer = await shop.customer();
  await app.open({as: customer});
  await app.tab('Account').click();
  await app.button('Language').click();
  await page.getByRole('radio', {name: 'Español'}).click();
  await expect(app.button('Cerrar sesión')).toBeVisible();
  await expect.poll(async () => (await customer.get('/me')).language).toBe('es');
  await app.restart();
  await expect(app.tab('Cuenta')).toBeVisible();
});

test('an edited profile is saved, or discarded only after a question', async ({
  app,
  page,
  shop,
}) => {
  const customer = await shop.customer();
  await app.open({as: customer});
  await app.tab('Account').click();
  await app.button('Ana López').click();
  await expect(field(page, 'Mobile')).toHaveValue('55 1234 5678');
  await fill(page, {'Full name': 'Ana'});
  await press(page, 'Back');
  await press(page, 'Discard');

  await app.button('Ana López').click();
  await fill(page, {'Full name': 'Ana María López', Mobile: '+52 1 33 8765 4321'});
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save changes');
  await expect(app.button('Ana María López')).toBeVisible();
  expect(await customer.get('/me')).toMatchObject({
    name: 'Ana María López',
    phone: '+523387654321',
  });
});

const deleteAccount = async (app, customer) => {
  await app.open({as: customer});
  await openFromAccount(app, 'Delete account');
  await press(app.page, 'Delete my account');
  await press(app.page, 'Delete for good');
};

test('an open order blocks account deletion, which links to it', async ({app, page, shop}) => {
  const customer = await shop.customer();
  const order = await customer.order([line(await shop.product())]);
  await deleteAccount(app, customer);
  await expect(page.getByRole('dialog', {name: 'You have an open order'})).toBeVisible();
  await press(page, 'See orders');
  await expect(app.text(order.folio)).toBeVisible();
});

test('an account with only delivered orders is deleted', async ({app, shop}) => {
  const customer = await shop.customer();
  await shop.advanceOrder(await customer.order([line(await shop.product())]), 'delivered');
  await deleteAccount(app, customer);
  await expect(app.button('Sign in or create account')).toBeVisible();
  const {email, password} = customer;
  expect((await shop.guest.raw.post('/auth/login', {email, password})).status).toBe(401);
});

test('signing out ends the session on the server', async ({app, page, shop}) => {
  await app.open({as: await shop.customer()});
  const session = apiClient(shop.url, await page.evaluate(() => localStorage['patli.token']));
  expect((await session.raw.get('/me')).status).toBe(200);
  await signOut(app);
  await expect.poll(async () => (await session.raw.get('/me')).status).toBe(401);
});

test('signing out warns of cart edits that have not been sent', async ({app, page, shop}) => {
  const product = await shop.product();
  await openCart(app, await shop.customer({cart: [line(product)]}));
  await expect(app.button(`One more: ${product.name}`)).toBeVisible();
  await app.goOffline();
  await oneMore(app, product);
  await app.tab('Account').click();
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Signing out now loses them');
  await app.goOnline();
  await expect(page.getByRole('dialog')).toContainText('stay in your account');
});
