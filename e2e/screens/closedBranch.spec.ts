import {createCustomerAfterHours} from '../support/afterHours.ts';
import {openCart} from '../support/cartScreen.ts';
import {openProduct} from '../support/finding.ts';
import {expect, line} from '../support/fixtures.ts';
import {test} from './support/capture.ts';

test('Cart and Product while the branch is closed', async ({app, shop, capture}) => {
  const product = await shop.seeded('1001');
  await openCart(app, await createCustomerAfterHours(shop, {cart: [line(product)]}));
  await expect(app.button('See map')).toBeVisible();
  await capture('cart-closed-branch');
  await openProduct(app, product);
  await capture('product-closed-branch');
});
