import {fillAddress, fillProfile, signUp} from './support/accountForms.ts';
import {
  choosePayment,
  continueTo,
  expectStatus,
  placeOrder,
  startCheckout,
} from './support/checkoutScreen.ts';
import {expect, test, uniqueEmail} from './support/fixtures.ts';

test('a guest finds a medicine, signs up, orders it and watches it arrive', async ({
  app,
  page,
  shop,
}) => {
  await app.open();
  await app.tab('Search').click();
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('paracetamol 500');
  await app
    .button(/^Paracetamol 500 mg/)
    .first()
    .click();
  await app.button(/^Add to cart/).click();
  await app.button('Back').click();

  await startCheckout(app);
  await signUp(page, uniqueEmail());
  await fillProfile(page);
  await app.button('Add an address').click();
  await fillAddress(page);
  await continueTo(app, 'Delivery');
  await choosePayment(app);
  const reply = page.waitForResponse(
    response => response.url().endsWith('/orders') && response.request().method() === 'POST',
  );
  await placeOrder(app);
  const order = await (await reply).json();
  expect(order).toMatchObject({
    mode: 'express',
    paymentMethod: 'cash_on_delivery',
    lines: [{qty: 1}],
  });
  await expectStatus(app, 'Confirmed');

  for (const [status, shown] of [
    ['preparing', 'Preparing'],
    ['out_for_delivery', 'On its way'],
    ['delivered', 'Delivered'],
  ]) {
    await shop.moveOrder(order, status);
    await expectStatus(app, shown);
  }
  await app.button('Back').click();
  await expect(app.heading('Your cart is empty')).toBeVisible();
});
