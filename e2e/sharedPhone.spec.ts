import {
  expireDuring,
  field,
  fill,
  openSignIn,
  press,
  signInWith,
  signOut,
} from './support/accountForms.ts';
import {expect, EXPRESS_ADDRESS, line, test} from './support/fixtures.ts';

/** Opens the app as someone with a bit of everything, and gives a pattern for any trace of them. */
const openAsFirstOwner = async (app, shop) => {
  const [inCart, favourite, ordered] = [
    await shop.product(),
    await shop.product(),
    await shop.product(),
  ];
  const address = {...EXPRESS_ADDRESS, street: 'Privada Secreta'};
  const owner = await shop.customer({name: 'Zenaida Quiroga', address, cart: [line(inCart)]});
  await owner.put(`/favourites/${favourite.id}`);
  const order = await owner.order([line(ordered)]);

  await app.open({as: owner});
  await app.tab('Cart').click();
  await expect(app.text(inCart.name).first()).toBeVisible();
  await app.tab('Account').click();
  await press(app.page, 'Orders');
  await expect(app.text(order.folio)).toBeVisible();
  await press(app.page, 'Back');
  await press(app.page, 'Addresses');
  for (const saved of [address.street, favourite.id, inCart.id]) {
    await expect.poll(() => storageOf(app.page)).toContain(saved);
  }

  const token = await app.page.evaluate(() => localStorage.getItem('patli.token'));
  const products = [inCart, favourite, ordered].flatMap(({id, name}) => [id, name]);
  const personal = [owner.id, owner.email, token, 'Zenaida', address.street, order.id, order.folio];
  return new RegExp([...personal, ...products].join('|'));
};

const storageOf = page => page.evaluate(() => JSON.stringify(localStorage));

// The page's source also holds the screens that lie under the top one.
const expectNoTrace = async (page, trace) => {
  await expect.poll(async () => trace.exec(await page.content())?.[0]).toBeUndefined();
  await expect.poll(async () => trace.exec(await storageOf(page))?.[0]).toBeUndefined();
};

const expectFreshStart = async (app, newcomer, trace) => {
  await expect(field(app.page, 'Password')).toBeHidden();
  await expectNoTrace(app.page, trace);
  await app.tab('Favourites').click();
  await app.tab('Cart').click();
  await expect(app.text('Your cart is empty')).toBeVisible();
  await expect.poll(() => storageOf(app.page)).toContain(newcomer.address.id);
  await expectNoTrace(app.page, trace);
  expect((await newcomer.get('/cart')).lines).toEqual([]);
};

test('signing out leaves nothing for the next account to see', async ({app, page, shop}) => {
  const trace = await openAsFirstOwner(app, shop);
  await press(page, 'Back');
  await signOut(app);
  await expectNoTrace(page, trace);

  const newcomer = await shop.customer();
  await openSignIn(app);
  await signInWith(page, newcomer);
  await expectFreshStart(app, newcomer, trace);
});

test('signing out while offline leaves nothing either', async ({app, page, shop}) => {
  const trace = await openAsFirstOwner(app, shop);
  await press(page, 'Back');
  await app.goOffline();
  await signOut(app);
  await app.restart();
  await expectNoTrace(page, trace);
});

test('another account that signs in after an expiry sees nothing of the first', async ({
  app,
  page,
  shop,
}) => {
  const trace = await openAsFirstOwner(app, shop);
  await press(page, 'Edit Casa');
  await fill(page, {'Exterior no.': '9'});
  await expireDuring(app, `${shop.url}/addresses/*`);
  await press(page, 'Save address');

  const newcomer = await shop.customer();
  await signInWith(page, newcomer);
  await expectFreshStart(app, newcomer, trace);
});
