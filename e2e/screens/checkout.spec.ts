import {field} from '../support/accountForms.ts';
import {
  choosePayment,
  continueTo,
  option,
  placeOrder,
  startCheckout,
  toDelivery,
  toReview,
} from '../support/checkoutScreen.ts';
import {expect, line, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';
import {getSampleLines, getSeededLines} from './support/sampleCart.ts';

const createShopper = async (shop, options = {}) =>
  shop.customer({cart: await getSampleLines(shop), ...options});

test('Checkout, step by step', async ({app, shop, capture}) => {
  const customer = await createShopper(shop);
  await customer.post('/addresses', NATIONAL_ADDRESS);
  await app.open({as: customer});
  await startCheckout(app);
  await expect(app.text('Step 1 of 4')).toBeVisible();
  await capture('checkout-address');
  await continueTo(app, 'Delivery');
  await capture('checkout-delivery');
  await continueTo(app, 'Payment');
  await option(app, 'Cash on delivery').click();
  await option(app, 'MXN 1,000').click();
  await capture('checkout-payment');
  await continueTo(app, 'Review');
  await expect(app.text('Step 4 of 4')).toBeVisible();
  await capture('checkout-review');
});

test('Checkout with no address', async ({app, shop, capture}) => {
  await app.open({as: await createShopper(shop, {address: null})});
  await startCheckout(app);
  await expect(app.heading('Where should we deliver?')).toBeVisible();
  await capture('checkout-address-empty');
});

test('Checkout to an address that blocks the cart', async ({app, shop, capture}) => {
  const customer = await createShopper(shop);
  await customer.post('/addresses', NATIONAL_ADDRESS);
  await app.open({as: customer});
  await startCheckout(app);
  await option(app, 'Oficina').click();
  await expect(app.button('Back to cart')).toBeVisible();
  await capture('checkout-address-blocked');
});

test('Checkout with too little cash', async ({app, page, shop, capture}) => {
  await app.open({as: await createShopper(shop)});
  await toDelivery(app);
  await continueTo(app, 'Payment');
  await option(app, 'Cash on delivery').click();
  await field(page, 'Change for').fill('500');
  await app.button('Continue').click();
  await expect(page.getByRole('alert')).toContainText('at least the total');
  await capture('checkout-payment-error', {scrollFraction: 0.5});
});

test('Checkout for national shipping, with a prescription and a 90-character name', async ({
  app,
  shop,
  capture,
}) => {
  const cart = await getSeededLines(shop, [
    ['1027', 1],
    ['1060', 3],
    ['2004', 2],
  ]);
  await app.open({as: await shop.customer({address: NATIONAL_ADDRESS, cart})});
  await toDelivery(app);
  await expect(option(app, 'National shipping')).toBeChecked();
  await capture('checkout-delivery-national');
  await choosePayment(app, 'Card online');
  await capture('checkout-review-national', {scrollFraction: 0.5});
  await capture('checkout-review-end', {scrollFraction: 1});
});

test('Checkout after a price change', async ({app, page, shop, capture}) => {
  const product = await shop.product({priceCents: 189_00});
  await app.open({as: await shop.customer({cart: [line(product, 2)]})});
  await toReview(app);
  await page.route('**/orders', async route => {
    await shop.operator.patch(`/admin/products/${product.id}`, {priceCents: 205_00});
    await route.continue();
  });
  await placeOrder(app);
  await expect(app.text('The total has changed')).toBeVisible();
  await capture('checkout-review-price-changed');
});

test('Checkout when the order gets no response', async ({app, page, shop, capture}) => {
  await app.open({as: await createShopper(shop)});
  await toReview(app);
  await failRequests(page, '**/orders');
  await placeOrder(app);
  await expect(page.getByRole('alert')).toContainText("it won't be placed twice");
  await capture('checkout-review-error');
});

test('Checkout while it loads', async ({app, page, shop, capture}) => {
  await stallRequests(page, '**/addresses');
  await app.open({as: await createShopper(shop)});
  await startCheckout(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('checkout-loading');
});

test('Checkout when it fails to load', async ({app, page, shop, capture}) => {
  await failRequests(page, '**/addresses');
  await app.open({as: await createShopper(shop)});
  await startCheckout(app);
  await expect(app.button('Retry')).toBeVisible();
  await capture('checkout-error');
});

test('Checkout offline', async ({app, shop, capture}) => {
  await app.open({as: await createShopper(shop)});
  await toDelivery(app);
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('checkout-offline');
});
