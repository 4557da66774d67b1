import {press} from './support/accountForms.ts';
import {card, cartLine, enterPostcode, expectBill, oneMore} from './support/cartScreen.ts';
import {expectProductPage, holdRequests, openProduct, searchBox} from './support/finding.ts';
import {expect, line, NATIONAL_ADDRESS, test} from './support/fixtures.ts';

test('it opens from its card before the server answers, and promises nothing without a postcode', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.seeded('1001');
  await app.open();
  const release = await holdRequests(app, `**/products/${product.id}*`);
  await openProduct(app, product);
  const summary = page.getByTestId('product-summary');
  for (const fact of [
    product.brand,
    product.presentation,
    'MXN 29',
    'MXN 42',
    'Offer until Sunday, January 10',
    'Buy 4, get 1',
    'No prescription',
    'Consulte a su médico',
  ]) {
    await expect(summary).toContainText(fact);
  }
  release();

  await expect(summary).not.toContainText('In stock');
  await press(page, 'Choose');
  await enterPostcode(app, '06700');
  await expect(summary).toContainText(/In stock\. Arrives today by 13:3\d/);

  await app.button(/^Picture 1 of/).click();
  await expect(app.button(/^Picture 2 of/)).toBeVisible();
  await expect(page.getByRole('img', {name: 'Picture 2 of'})).toBeInViewport();
});

test('the stepper runs from 1 to 20, and the cart gets that many', async ({app, page, shop}) => {
  const product = await shop.product();
  await app.open();
  await openProduct(app, product);
  await expect(app.text('Consulte a su médico')).toBeHidden();
  await expect(app.button('One less')).toBeDisabled();
  for (let qty = 1; qty < 20; qty++) await oneMore(app, product);
  await expect(app.button('One more')).toBeDisabled();
  await press(page, 'Add to cart · MXN 2,000');
  await press(page, 'Add to cart · MXN 100');
  await expect(page.getByRole('status')).toContainText('20');
  await expect(app.text('20 in your cart')).toBeVisible();
  await press(page, 'View cart');
  await expect(cartLine(app, product)).toBeVisible();
  await expectBill(app, {Total: 'MXN 2,000'});
});

test("the brand links to that brand's products", async ({app, page, shop}) => {
  const [product, sibling] = await Promise.all([
    shop.product({brand: 'Xochipilli'}),
    shop.product({brand: 'Xochipilli'}),
  ]);
  await app.open();
  await openProduct(app, product);
  await page.getByRole('link', {name: 'Xochipilli'}).click();
  await expect(card(app, sibling)).toBeVisible();
});

test('scarce stock caps the stepper, and a prescription is flagged', async ({app, shop}) => {
  const product = await shop.product({stock: 2, category: 'medicine', requiresPrescription: true});
  await app.open({as: await shop.customer()});
  await openProduct(app, product);
  await expect(app.text('Only 2 available.')).toBeVisible();
  await expect(app.text('The courier checks it on delivery')).toBeVisible();
  await oneMore(app, product);
  await expect(app.button('One more')).toBeDisabled();
});

test('a member sees their price and progress, and anyone else a way to join', async ({
  app,
  otherPhone,
  shop,
}) => {
  const product = await shop.product();
  await shop.offer(product, {offerPriceCents: 8000, membersOnly: true});
  await shop.rewardRule(product);
  const ana = await shop.customer({member: true});
  await shop.advanceOrder(await ana.order([line(product, 7)]), 'delivered');

  await app.open({as: ana});
  await openProduct(app, product);
  await expect(app.button('Add to cart · MXN 80')).toBeVisible();
  await expect(app.text('3 of 4 bought')).toBeVisible();
  await expect(app.text('You have 1 free.')).toBeVisible();

  await otherPhone.open();
  await openProduct(otherPhone, product);
  await expect(otherPhone.button('Add to cart · MXN 100')).toBeVisible();
  await expect(otherPhone.text('Club price MXN 80')).toBeVisible();
  await otherPhone.button('Join Club Patli').click();
  await expect(otherPhone.heading(/^Club/).first()).toBeVisible();
});

test('an out-of-stock medicine leads with its equivalents, cheapest first', async ({
  app,
  page,
  shop,
}) => {
  const product = await shop.seeded('1004');
  const {items} = await shop.guest.get(`/products/${product.id}/equivalents`);
  const cheapestFirst = items.toSorted((a, b) => a.unitPriceCents - b.unitPriceCents);
  await app.open({as: await shop.customer()});
  await openProduct(app, product);
  await expect(app.text('Out of stock')).toBeVisible();
  await expect(app.button('Add to cart')).toBeHidden();

  const rows = page.getByTestId('equivalent');
  await expect(rows).toContainText(cheapestFirst.map(({name}) => name));
  await expect(rows.first()).toBeInViewport({ratio: 1});
  await expect(rows.first().getByText('Generic', {exact: true})).toBeVisible();
  await rows.first().click();
  await expectProductPage(app, cheapestFirst[0]);
  await press(page, 'Back');
  await press(page, 'Find similar products');
  await expect(searchBox(app)).toHaveValue(product.activeIngredient);
});

test('an express-only medicine cannot be added for a national address', async ({app, shop}) => {
  await app.open({as: await shop.customer({address: NATIONAL_ADDRESS})});
  await openProduct(app, await shop.seeded('1049'));
  await expect(app.page.getByTestId('product-summary')).toContainText(
    'Only available with express delivery',
  );
  await expect(app.button('Add to cart')).toBeHidden();
});
