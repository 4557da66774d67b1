import {card, openCart} from './support/cartScreen.ts';
import {openProduct, search} from './support/finding.ts';
import {expect, EXPRESS_ADDRESS, line, NATIONAL_ADDRESS, test} from './support/fixtures.ts';
import {createCustomerAfterHours} from './support/afterHours.ts';

const RESUME_TEXT = 'Deliveries resume: tomorrow, 7:00';
const EXPRESS_ONLY_TEXT = /express delivery/i;

test('a product says when deliveries resume while the branch is closed', async ({app, shop}) => {
  await app.open({as: await createCustomerAfterHours(shop)});
  await openProduct(app, await shop.seeded('1001'));
  await expect(app.text(RESUME_TEXT)).toBeVisible();
});

test('the cart links to the branch finder while the branch is closed', async ({app, shop}) => {
  const cart = [line(await shop.seeded('1001'))];
  await openCart(app, await createCustomerAfterHours(shop, {cart}));
  await app.button('See map').click();
  await expect(app.heading('Branches')).toBeVisible();
});

for (const [address, expectedLabelCount] of [
  [NATIONAL_ADDRESS, 1],
  [EXPRESS_ADDRESS, 0],
] as const) {
  test(`an express-only card has ${expectedLabelCount} warnings in ${address.city}`, async ({
    app,
    shop,
  }) => {
    const product = await shop.product({expressOnly: true});
    await app.open({as: await shop.customer({address})});
    await search(app, product.name);
    await expect(card(app, product)).toBeVisible();
    await expect(card(app, product).getByText(EXPRESS_ONLY_TEXT)).toHaveCount(expectedLabelCount);
  });
}

test('a zone lookup that keeps dropping is repeated until it succeeds', async ({
  app,
  page,
  shop,
}) => {
  await page.route('**/zones/*', route => route.abort('connectionreset'), {times: 3});
  await app.open({as: await shop.customer({address: NATIONAL_ADDRESS})});
  await expect(app.text('Ships free, MXN 1,000 minimum')).toBeVisible();
});
