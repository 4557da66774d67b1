import {field, signInWith} from './support/accountForms.ts';
import {addFromCard} from './support/cartScreen.ts';
import {
  choosePayment,
  continueTo,
  expectStatus,
  expectStep,
  option,
  ordersOf,
  placeOrder,
  startCheckout,
  toDelivery,
  toReview,
} from './support/checkoutScreen.ts';
import {expect, EXPRESS_ADDRESS, line, NATIONAL_ADDRESS, test} from './support/fixtures.ts';
import {stubResponse} from './support/network.ts';

let product, ana;

test.beforeEach(async ({shop}) => {
  product = await shop.product({priceCents: 10_000});
  ana = await shop.customer({cart: [line(product, 2)]});
});

test('acceptance 5: an express cash order with change for 500 is confirmed and ships free', async ({
  app,
  page,
}) => {
  await app.open({as: ana});
  await toDelivery(app);
  await expect(option(app, /As soon as possible Today by 13:3\d · Free/)).toBeChecked();
  await continueTo(app, 'Payment');
  await option(app, 'Cash on delivery').click();
  await field(page, 'Change for').fill('500');
  await continueTo(app, 'Review');
  await placeOrder(app);

  await expectStatus(app, 'Confirmed');
  await expect(app.text('You pay with MXN 500. Your change: MXN 300')).toBeVisible();
  expect(await ordersOf(ana)).toMatchObject([
    {
      status: 'confirmed',
      mode: 'express',
      shippingCents: 0,
      totalCents: 20_000,
      changeForCents: 50_000,
    },
  ]);
});

test('payment asks for a method and enough cash, and Back loses nothing', async ({app, page}) => {
  await app.open({as: ana});
  await toDelivery(app);
  await continueTo(app, 'Payment');
  await app.button('Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Choose how to pay');

  await option(app, 'Cash on delivery').click();
  for (const [amount, error] of [
    ['150', 'at least the total, MXN 200'],
    ['1.000', 'Write an amount in pesos'],
  ]) {
    await field(page, 'Change for').fill(amount);
    await app.button('Continue').click();
    await expect(page.getByRole('alert')).toContainText(error);
  }
  await field(page, 'Change for').fill('$1,000');
  await app.button('Back').click();
  await continueTo(app, 'Payment');
  await expect(option(app, 'MXN 1,000')).toBeChecked();

  await continueTo(app, 'Review');
  await app.button('Change: Payment').click();
  await option(app, 'Vouchers on delivery').click();
  await continueTo(app, 'Review');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([
    {paymentMethod: 'voucher_on_delivery', changeForCents: null},
  ]);
});

test('a usual order takes five taps from the cart, even on a new phone', async ({app, shop}) => {
  await ana.order([line(await shop.product())], {paymentMethod: 'card_on_delivery'});
  await app.open({as: ana});
  await startCheckout(app);
  await continueTo(app, 'Delivery');
  await continueTo(app, 'Payment');
  await expect(option(app, 'Card on delivery')).toBeChecked();
  await continueTo(app, 'Review');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect((await ordersOf(ana))[0]).toMatchObject({
    paymentMethod: 'card_on_delivery',
    totalCents: 20_000,
  });
});

test('a national address prices the cart again and ships from the minimum up', async ({
  app,
  shop,
}) => {
  await ana.post('/addresses', NATIONAL_ADDRESS);
  await app.open({as: ana});
  await startCheckout(app);
  await option(app, 'Oficina').click();
  await expect(app.text('Add MXN 800 more for national shipping')).toBeVisible();
  await expect(app.button('Continue')).toBeDisabled();

  const medicine = await shop.product({priceCents: 80_000, requiresPrescription: true});
  await ana.put(`/cart/lines/${medicine.id}`, {qty: 1});
  await app.button('Back to cart').click();
  await expect(app.button('Checkout MXN 1,000')).toBeVisible();
  await toReview(app);
  await expect(app.text('3 to 5 business days, by January 14')).toBeVisible();
  await expect(app.text(/courier checks your prescription/)).toBeVisible();
  await placeOrder(app);
  await expect(app.text('By January 14', {exact: true})).toBeVisible();
  expect(await ordersOf(ana)).toMatchObject([{mode: 'national'}]);
});

test('a changed price places nothing until it is accepted', async ({app, shop}) => {
  await app.open({as: ana});
  await toReview(app);
  await app.page.route(
    '**/orders',
    async route => {
      await shop.operator.patch(`/admin/products/${product.id}`, {priceCents: 12_000});
      await route.continue();
    },
    {times: 1},
  );
  await placeOrder(app);
  await expect(app.text('It was MXN 200 and is now MXN 240')).toBeVisible();
  expect(await ordersOf(ana)).toEqual([]);

  await app.button('Accept and order MXN 240').click();
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([{totalCents: 24_000}]);
});

test('stock that ran short is mended from the review with one tap', async ({app, shop}) => {
  await app.open({as: ana});
  await toReview(app);
  await app.page.route(
    '**/orders',
    route => shop.setStock(product, 1).then(() => route.continue()),
    {times: 1},
  );
  await placeOrder(app);
  await expect(app.text('Only 1 available')).toBeVisible();
  await app.button('Keep 1').click();
  await app.button('Accept and order MXN 100').click();
  await expectStatus(app, 'Confirmed');
});

test('an order that a coupon pays for asks for no payment', async ({app, page, shop}) => {
  const {code} = await shop.coupon({value: 100});
  await app.open({as: ana});
  await app.tab('Cart').click();
  await field(page, 'Coupon code').fill(code);
  await app.button('Apply').click();
  await app.button('Checkout MXN 0').click();
  for (const step of ['Delivery', 'Payment', 'Review']) await continueTo(app, step);
  await expect(app.text('Nothing to pay')).toBeVisible();
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([{totalCents: 0, paymentState: 'no_charge'}]);
});

test('a session that expires mid-checkout keeps the cart and resumes at the review', async ({
  app,
  page,
}) => {
  await app.open({as: ana});
  await toReview(app, 'Card on delivery');
  await page.route('**/orders', route => app.expireSession().then(() => route.continue()), {
    times: 1,
  });
  await placeOrder(app);
  await signInWith(page, ana);
  await expectStep(app, 'Review');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([
    {paymentMethod: 'card_on_delivery', totalCents: 20_000},
  ]);
});

test('checkout says that it is offline, and carries on by itself', async ({app}) => {
  await app.open({as: ana});
  await toReview(app);
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await app.goOnline();
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
});

test('the review flags a total that grew when the carts merged at sign-in', async ({
  app,
  page,
  shop,
}) => {
  await app.open();
  await addFromCard(app, await shop.seeded('1001'));
  await startCheckout(app);
  await signInWith(page, ana);
  await expect(app.button('Continue MXN 229')).toBeVisible();
  await continueTo(app, 'Delivery');
  await choosePayment(app);
  await expect(app.text('It was MXN 29 and is now MXN 229')).toBeVisible();
});

test('the order goes to an address chosen from the review', async ({app}) => {
  await ana.post('/addresses', {...EXPRESS_ADDRESS, label: 'Mamá', street: 'Orizaba'});
  await app.open({as: ana});
  await toReview(app);
  await app.button('Change: Address').click();
  await option(app, 'Mamá').click();
  await continueTo(app, 'Review');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([{addressSnapshot: {street: 'Orizaba'}}]);
});

test("the review links to the terms and to the seller's details", async ({app}) => {
  await app.open({as: ana});
  await toReview(app);
  await app.button('Terms of sale').click();
  await expect(app.heading('Terms and conditions')).toBeVisible();
  await app.button('Back').click();
  await app.button("Seller's details").click();
  await expect(app.heading("Seller's details")).toBeVisible();
});

test('a shop with no card processor offers only payment on delivery', async ({app, page, shop}) => {
  const settings = await shop.guest.get('/settings');
  await stubResponse(page, '**/settings', {json: {...settings, cardFormUrl: null}});
  await app.open({as: ana});
  await toDelivery(app);
  await continueTo(app, 'Payment');
  await expect(page.getByRole('radio')).toHaveText([
    /^Cash on delivery/,
    /^Card on delivery/,
    /^Vouchers on delivery/,
  ]);
});
