import {press} from './support/accountForms.ts';
import {
  addFromCard,
  cartLine,
  cartLines,
  dragHorizontally,
  enterPostcode,
  expectBill,
  expectSavedCart,
  oneLess,
  oneMore,
  openCart,
  remove,
} from './support/cartScreen.ts';
import {expect, line, NATIONAL_ADDRESS, test} from './support/fixtures.ts';

test('acceptance 1: an empty cart says so and links to the offers', async ({app}) => {
  await openCart(app, null);
  await expect(app.heading('Your cart is empty')).toBeVisible();
  await app.button("See this week's offers").click();
  await expect(app.heading('Weekly offers')).toBeVisible();
  await expect(app.page.getByRole('radio', {name: 'All'})).toBeChecked();
  await app.button('Add to cart').first().click();
  await app.tab('Cart').click();
  await expect(cartLines(app)).toHaveCount(1);
});

test('acceptance 4: a national cart of MXN 850 cannot check out', async ({app, page, shop}) => {
  const product = await shop.product({priceCents: 850_00});
  await openCart(app, await shop.customer({address: NATIONAL_ADDRESS, cart: [line(product)]}));
  await expect(page.getByRole('progressbar', {name: /MXN 1,000/})).toHaveAttribute(
    'aria-valuenow',
    '85',
  );
  await app.button('Checkout').click();
  await expect(page.getByRole('alert')).toHaveText('Add MXN 150 more for national shipping');
  await expect(app.heading('Cart')).toBeVisible();

  await oneMore(app, product);
  await expect(app.text('Your order qualifies for national shipping')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.button('Checkout').click();
  await expect(app.heading('Cart')).toBeHidden();
});

test("a guest's cart shows its saving and count, and survives a restart", async ({app, shop}) => {
  const paracetamol = await shop.seeded('1001');
  await app.open();
  await addFromCard(app, paracetamol);
  await oneMore(app, paracetamol);
  await expect(app.tab('Cart')).toContainText('2');
  await app.restart();
  await app.tab('Cart').click();
  await expect(cartLine(app, paracetamol).getByLabel('Regular price MXN 84')).toBeVisible();
  await expectBill(app, {Subtotal: 'MXN 58', Shipping: 'Free', Total: 'MXN 58'});
  await expect(app.text('You save MXN 26 on this order')).toBeVisible();
});

test('totals follow a tap without the server, whose late replies change nothing', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.product();
  const customer = await shop.customer({cart: [line(product)]});
  await openCart(app, customer);
  await expectBill(app, {Total: 'MXN 100'});

  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(`${shop.url}/cart/**`, route => released.then(() => route.continue()));
  for (const step of [oneMore, oneMore, oneMore, oneLess]) await step(app, product);
  await expectBill(app, {Total: 'MXN 300'});

  release();
  await expectSavedCart(customer, [[product, 3]]);
  await expectBill(app, {Total: 'MXN 300'});
});

test('a swipe removes a line', async ({app, page, shop}) => {
  const [first, second] = [await shop.product(), await shop.product()];
  const customer = await shop.customer({cart: [line(first, 2), line(second)]});
  await openCart(app, customer);
  await dragHorizontally(cartLine(app, first).getByText(first.name), [-200]);
  await page.mouse.up();
  await expect(cartLines(app)).toHaveCount(1);
  await expectSavedCart(customer, [[second, 1]]);
});

test('a reversed swipe neither removes the line nor opens its product', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.product();
  await openCart(app, await shop.customer({cart: [line(product)]}));
  await dragHorizontally(cartLine(app, product).getByText(product.name), [-100, -20]);
  await page.mouse.up();
  await oneMore(app, product);
  await expectBill(app, {Total: 'MXN 200'});
});

test('Undo restores a removed line at its index', async ({app, page, shop}) => {
  const [first, second] = [await shop.product(), await shop.product()];
  const customer = await shop.customer({cart: [line(first), line(second)]});
  await openCart(app, customer);
  await remove(app, first);
  await press(page, 'Undo');
  await expect(cartLines(app)).toContainText([first.name, second.name]);
  await expectSavedCart(customer, [
    [first, 1],
    [second, 1],
  ]);
});

test('each line says what is wrong and offers its fix', async ({app, page, shop}) => {
  const scarce = await shop.product({stock: 2, priceCents: 600_00});
  const gone = await shop.product({stock: 0});
  const retired = await shop.product();
  const chilled = await shop.product({expressOnly: true});
  const cart = [line(scarce, 3), line(gone), line(retired), line(chilled)];
  const customer = await shop.customer({address: NATIONAL_ADDRESS, cart});
  await shop.operator.patch(`/admin/products/${retired.id}`, {active: false});
  await openCart(app, customer);
  await expect(cartLines(app).getByRole('alert')).toHaveCount(4);
  await app.button('Checkout').click();

  for (const [product, problem, fix] of [
    [scarce, 'Only 2 available', 'Keep 2'],
    [gone, 'Out of stock', 'Remove'],
    [retired, 'No longer sold', 'Remove'],
    [chilled, 'Only available with express delivery', 'Remove'],
  ]) {
    await expect(page.getByRole('alert').filter({hasText: product.name})).toContainText(problem);
    const notice = cartLine(app, product).getByRole('alert');
    await expect(notice).toContainText(problem);
    await notice.getByRole('button', {name: fix}).click();
  }
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectBill(app, {Total: 'MXN 1,200'});
});

test('a changed price and a prescription are pointed out', async ({app, shop}) => {
  const product = await shop.product({requiresPrescription: true});
  const customer = await shop.customer({cart: [line(product)]});
  await shop.operator.patch(`/admin/products/${product.id}`, {priceCents: 120_00});
  await openCart(app, customer);
  await expect(app.text('The courier checks your prescription on delivery')).toBeVisible();
  await expect(app.text('The price rose from MXN 100 to MXN 120')).toBeVisible();
  await app.button('Got it').click();
  await app.restart();
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 120'});
  await expect(app.text('The price rose')).toBeHidden();
});

test("a guest's postcode sets the mode", async ({app, shop}) => {
  await app.open();
  await addFromCard(app, await shop.seeded('1001'));
  await app.button('Where should we deliver?').click();
  await enterPostcode(app, '6700');
  await expect(app.text('A postcode has 5 digits')).toBeVisible();
  await enterPostcode(app, '06700');
  await expect(app.button('Free, in 90 min or less')).toContainText('06700');

  await app.tab('Cart').click();
  await expect(app.text('Free express to 06700')).toBeVisible();
  await press(app.page, 'Change');
  await enterPostcode(app, '22000');
  await expect(app.text('Add MXN 971 more for national shipping')).toBeVisible();
});

test("another address brings its own zone's stock", async ({app, page, shop}) => {
  const product = await shop.product();
  const {branchId} = await shop.guest.get('/zones/06700');
  await shop.operator.put('/admin/stock', {productId: product.id, branchId, qty: 0});
  const customer = await shop.customer({cart: [line(product)]});
  await customer.post('/addresses', NATIONAL_ADDRESS);
  await openCart(app, customer);
  await expect(cartLine(app, product)).toContainText('Out of stock');

  await press(page, 'Change');
  await page.getByRole('radio', {name: 'Oficina'}).click();
  await expect(app.text('National shipping to Oficina, 22000')).toBeVisible();
  await expect(cartLine(app, product)).not.toContainText('Out of stock');
});

test('a cart that cannot be loaded does not look empty', async ({app, page, shop}) => {
  const product = await shop.product();
  const customer = await shop.customer({cart: [line(product)]});
  await page.route(`${shop.url}/cart`, route =>
    route.fulfill({status: 500, json: {code: 'internal'}}),
  );
  await openCart(app, customer);
  await expect(app.text('Something went wrong on our side')).toBeVisible();
  await expect(app.text('Your cart is empty')).toBeHidden();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(cartLine(app, product)).toBeVisible();
});

test('at large text a blocked checkout says why and offers the fix', async ({app, page, shop}) => {
  const product = await shop.product({stock: 2});
  await app.open({as: await shop.customer({cart: [line(product, 3)]}), textScale: 2});
  await app.tab('Cart').click();
  await expect(cartLine(app, product)).toContainText('Only 2 available');
  await app.button('Checkout').click();
  await page.getByRole('status').getByRole('button', {name: 'Keep 2'}).click();
  await expectBill(app, {Total: 'MXN 200'});
});
