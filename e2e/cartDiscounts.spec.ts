import {fill, press, signInWith} from './support/accountForms.ts';
import {
  addFromCard,
  cartLine,
  enterCoupon,
  expectBill,
  oneLess,
  oneMore,
  openCart,
} from './support/cartScreen.ts';
import {choosePayment, continueTo} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

test('acceptance 6: an expired coupon says so and changes no total', async ({app, page, shop}) => {
  await openCart(app, await shop.customer({cart: [line(await shop.product(), 2)]}));
  await enterCoupon(app, 'SAVE10');
  await expect(page.getByRole('alert')).toHaveText('Expired');
  await expectBill(app, {Subtotal: 'MXN 200', Total: 'MXN 200'});
});

test('acceptance 7: a 10% coupon takes MXN 120 off MXN 1,200', async ({app, shop}) => {
  await openCart(app, await shop.customer({cart: [line(await shop.product(), 12)]}));
  await enterCoupon(app, ' salud10 ');
  await expectBill(app, {Subtotal: 'MXN 1,200', 'Coupon SALUD10': '−MXN 120', Total: 'MXN 1,080'});
  await press(app.page, 'Remove coupon');
  await expectBill(app, {Total: 'MXN 1,200'});
});

test('an unknown coupon and a used one are refused', async ({app, page, shop}) => {
  const {code} = await shop.coupon({maxUsesPerUser: 1});
  const customer = await shop.customer({cart: [line(await shop.product())]});
  await customer.order([line(await shop.product())], {couponCode: code});
  await openCart(app, customer);
  await enterCoupon(app, 'NO SUCH CODE');
  await expect(page.getByRole('alert')).toHaveText('Invalid code');
  await enterCoupon(app, code);
  await expect(page.getByRole('alert')).toHaveText('Already used');
});

test('a typed coupon counts when Checkout is tapped instead of Apply', async ({
  app,
  page,
  shop,
}) => {
  await openCart(app, await shop.customer({cart: [line(await shop.product())]}));
  await fill(page, {'Coupon code': 'SALUD10'});
  await app.button('Checkout').click();
  await expect(app.button('Continue MXN 90')).toBeVisible();
});

test("a guest's coupon is checked for earlier uses after sign-in", async ({app, page, shop}) => {
  const {code} = await shop.coupon({maxUsesPerUser: 1});
  const customer = await shop.customer();
  await customer.order([line(await shop.product())], {couponCode: code});
  await app.open();
  await addFromCard(app, await shop.seeded('1001'));
  await app.tab('Cart').click();
  await enterCoupon(app, code);
  await app.button('Checkout MXN 26.10').click();
  await signInWith(page, customer);
  await continueTo(app, 'Delivery');
  await choosePayment(app);
  await expect(app.text(`Coupon ${code} does not apply: Already used`)).toBeVisible();
  await expect(app.button('Accept and order MXN 29')).toBeVisible();
});

test("a coupon's minimum is checked on every change, offline too", async ({app, page, shop}) => {
  const product = await shop.product();
  const {code} = await shop.coupon({type: 'fixed', value: 50_00, minSubtotalCents: 200_00});
  await openCart(app, await shop.customer({cart: [line(product)]}));
  await enterCoupon(app, code);
  await expect(page.getByRole('alert')).toHaveText('Minimum MXN 200');
  await oneMore(app, product);
  await press(page, 'Apply');
  await expectBill(app, {Total: 'MXN 150'});

  await app.goOffline();
  await oneLess(app, product);
  await expect(app.text(`${code} · Minimum MXN 200`)).toBeVisible();
  await expectBill(app, {Total: 'MXN 100'});
  await oneMore(app, product);
  await expectBill(app, {Total: 'MXN 150'});
});

test('an earned unit can be added, and saved for later', async ({app, page, shop}) => {
  const product = await shop.product();
  await shop.rewardRule(product);
  const member = await shop.customer({member: true});
  await shop.advanceOrder(await member.order([line(product, 4)]), 'delivered');
  await openCart(app, member);

  await press(page, `Add free: ${product.name}`);
  await oneMore(app, product);
  await expect(cartLine(app, product)).toContainText('1 free with Club Patli');
  await expectBill(app, {Subtotal: 'MXN 200', 'Free item (1)': '−MXN 100', Total: 'MXN 100'});
  await press(page, 'Save for later');
  await expectBill(app, {Total: 'MXN 200'});
  await press(page, 'Use now');
  await expectBill(app, {Total: 'MXN 100'});
});

test('a member price is shown to everyone and charged to members', async ({app, shop}) => {
  const product = await shop.product();
  await shop.offer(product, {offerPriceCents: 90_00});
  await shop.offer(product, {offerPriceCents: 80_00, membersOnly: true});
  const customer = await shop.customer({cart: [line(product)]});
  await openCart(app, customer);
  await expect(cartLine(app, product)).toContainText('Club price MXN 80');
  await expectBill(app, {Total: 'MXN 90'});
  await expect(app.text('Club Patli members pay MXN 10 less')).toBeVisible();

  await customer.post('/membership');
  await oneMore(app, product);
  await expectBill(app, {Total: 'MXN 160'});
  await expect(app.button('Join free')).toBeHidden();
});
