import {HOUR_MS, PAGE_SIZE} from '@patli/domain';
import {
  expectStatus,
  openOrder,
  openOrders,
  orderLink,
  ordersOf,
  placeOrder,
  toReview,
} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';
import {watchLinks} from './support/phoneLinks.ts';

test('acceptance 12: an order in preparation has no Cancel button', async ({app, shop}) => {
  const ana = await shop.customer();
  const order = await shop.advanceOrder(await ana.order([line(await shop.product())]), 'preparing');
  await app.open({as: ana});
  await openOrder(app, order);
  await expectStatus(app, 'Preparing');
  await expect(app.button('Cancel')).toHaveCount(0);
});

test('acceptance 10: the fourth delivered unit earns a free one, which the next cart shows', async ({
  app,
  shop,
}) => {
  const product = await shop.product();
  await shop.rewardRule(product, {buyQty: 4, freeQty: 1});
  const ana = await shop.customer({member: true});
  await shop.advanceOrder(await ana.order([line(product, 3)]), 'delivered');
  await ana.put('/cart', {lines: [line(product)]});
  await app.open({as: ana});
  await toReview(app);
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');

  await shop.advanceOrder((await ordersOf(ana))[0], 'delivered');
  await expectStatus(app, 'Delivered');
  const {rewards} = await ana.get('/membership');
  expect(rewards.find(reward => reward.productId === product.id).freeAvailable).toBe(1);
  await app.button('Reorder').click();
  await expect(app.page.getByRole('group', {name: 'Free item (1): −MXN 100'})).toBeVisible();
});

test('cancelling asks first, and says so if the order moves on meanwhile', async ({
  app,
  page,
  shop,
}) => {
  const ana = await shop.customer();
  const lines = [line(await shop.product())];
  const [first, second] = [await ana.order(lines), await ana.order(lines)];
  await app.open({as: ana});
  await openOrder(app, first);
  await app.button('Cancel order').click();
  await app.button('Keep my order').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectStatus(app, 'Confirmed');
  await app.button('Cancel order').click();
  await app.button('Yes, cancel it').click();
  await expectStatus(app, 'Cancelled');

  await app.restart();
  await orderLink(app, second).click();
  await app.button('Cancel order').click();
  await shop.moveOrder(second, 'preparing');
  await expect(app.text('can no longer be cancelled')).toBeVisible();
});

test("Reorder fills the cart at today's prices and says what changed", async ({
  app,
  page,
  shop,
}) => {
  const [dearer, scarce, gone] = [await shop.product(), await shop.product(), await shop.product()];
  const ana = await shop.customer();
  const order = await shop.advanceOrder(
    await ana.order([line(dearer), line(scarce, 3), line(gone)]),
    'delivered',
  );
  await shop.operator.patch(`/admin/products/${dearer.id}`, {priceCents: 15_000});
  await shop.setStock(scarce, 2);
  await shop.operator.patch(`/admin/products/${gone.id}`, {active: false});
  await app.open({as: ana});
  await openOrder(app, order);
  await app.button('Reorder').click();

  const changes = page.getByRole('dialog');
  await expect(changes).toContainText(`${dearer.name}Now MXN 150, was MXN 100`);
  await expect(changes).toContainText(`${scarce.name}Only 2 available`);
  await expect(changes).toContainText(`${gone.name}No longer sold`);
  await app.button('View cart').click();
  await expect(app.button('Checkout MXN 350')).toBeVisible();
});

test('a late order says so and offers the support line', async ({app, page, shop}) => {
  const links = await watchLinks(page);
  const ana = await shop.customer();
  await ana.order([line(await shop.product())]);
  const {supportPhone} = await shop.guest.get('/settings');
  await shop.advanceClock(2 * HOUR_MS);
  await app.open({as: ana});
  await app.button('Running late').click();
  await expect(app.text(/It was due today, 13:3\d/)).toBeVisible();
  await app.button('Call support').click();
  await expect.poll(() => links).toEqual([`tel:${supportPhone}`]);
});

test('the list starts empty, follows new orders and pages back to the oldest', async ({
  app,
  page,
  shop,
}) => {
  const ana = await shop.customer();
  const lines = [line(await shop.product())];
  await app.open({as: ana});
  await openOrders(app);
  await expect(app.heading('No orders yet')).toBeVisible();

  const oldest = await ana.order(lines);
  const card = order => orderLink(app, order);
  await expect(card(oldest)).toContainText('Confirmed');
  let newest;
  for (let count = 0; count < PAGE_SIZE; count++) newest = await ana.order(lines);
  await expect(card(newest)).toBeVisible();
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(oldest)).toBeInViewport({timeout: 500});
  }).toPass();
});
