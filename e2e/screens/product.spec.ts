import {openOrder} from '../support/checkoutScreen.ts';
import {openProduct} from '../support/finding.ts';
import {expect, line, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {test} from './support/capture.ts';

test('a product on offer, with reward progress', async ({app, page, shop, capture}) => {
  const product = await shop.seeded('1001');
  const member = await shop.customer({member: true});
  await shop.advanceOrder(await member.order([line(product, 3)]), 'delivered');
  await app.open({as: member});
  await openProduct(app, product);
  await expect(app.text('3 of 4 bought')).toBeVisible();
  await expect(page.getByTestId('equivalent').first()).toBeVisible();
  await capture('product');
  await app.button('Add to cart').click();
  await expect(app.text('1 in your cart')).toBeVisible();
  await capture('product-in-cart-end', {scrollFraction: 1});
});

test('a member price, seen by a guest', async ({app, shop, capture}) => {
  await app.open();
  await openProduct(app, await shop.seeded('3001'));
  await expect(app.button('Join Club Patli')).toBeVisible();
  await capture('product-member-price');
});

for (const {state, sku, expectedText, address} of [
  {state: 'prescription', sku: '1060', expectedText: 'The courier checks it on delivery'},
  {state: 'out-of-stock', sku: '1004', expectedText: 'Out of stock'},
  {state: 'low-stock', sku: '1022', expectedText: 'Only 2 available'},
  {state: 'long-name', sku: '1027', expectedText: 'In stock'},
  {state: 'no-picture', sku: '4036', expectedText: 'Ships free', address: NATIONAL_ADDRESS},
  {state: 'express-only', sku: '1049', expectedText: 'Your postcode', address: NATIONAL_ADDRESS},
]) {
  test(`a product: ${state}`, async ({app, page, shop, capture}) => {
    await app.open({as: await shop.customer({address})});
    await openProduct(app, await shop.seeded(sku));
    await expect(page.getByTestId('product-summary')).toContainText(expectedText);
    await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeHidden();
    await capture(`product-${state}`);
  });
}

test('a product whose requests fail, online and offline', async ({app, page, shop, capture}) => {
  const product = await shop.seeded('1002');
  await failRequests(page, new RegExp(`/products/${product.id}`));
  await app.open({as: await shop.customer()});
  await openProduct(app, product);
  await expect(page.getByTestId('equivalents').getByRole('alert')).toBeVisible();
  await capture('product-equivalents-error', {scrollFraction: 0.5});
  await app.goOffline();
  await expect(app.text("We'll check stock when you're back online")).toBeVisible();
  await capture('product-offline', {scrollFraction: 0.3});
});

/** An order line has no product data, so the screen has nothing to show until the server responds. */
const openProductFromOrder = async (app, shop, interceptRequests) => {
  const [product, customer] = await Promise.all([shop.product(), shop.customer()]);
  const order = await customer.order([line(product)]);
  await interceptRequests(app.page, `**/products/${product.id}*`);
  await app.open({as: customer});
  await openOrder(app, order);
  await app.button(product.name).click();
};

test('a product while it loads', async ({app, page, shop, capture}) => {
  await openProductFromOrder(app, shop, stallRequests);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('product-loading');
});

test('a product that fails to load', async ({app, shop, capture}) => {
  await openProductFromOrder(app, shop, failRequests);
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('product-error');
});
