import {
  addFromCard,
  cartLines,
  dragHorizontally,
  enterCoupon,
  expectBill,
  oneLess,
  openCart,
  remove,
} from '../support/cartScreen.ts';
import {expect, line, NATIONAL_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';
import {createRewardedMember, getSampleLines, getSeededLines} from './support/sampleCart.ts';

test('Cart for a member with a free unit and a coupon', async ({app, shop, capture}) => {
  const member = await createRewardedMember(shop);
  await member.put('/cart', {lines: await getSampleLines(shop)});
  await openCart(app, member);
  await enterCoupon(app, 'SALUD10');
  await expectBill(app, {Total: 'MXN 486.70'});
  await capture('cart-member', {scrollFraction: 0});
  await capture('cart-member-end', {scrollFraction: 1});
});

test('Cart for a guest with a refused coupon', async ({app, page, shop, capture}) => {
  await app.open();
  await addFromCard(app, await shop.seeded('1001'));
  await app.tab('Cart').click();
  await enterCoupon(app, 'SAVE10');
  await expect(page.getByRole('alert')).toHaveText('Expired');
  await capture('cart-guest-coupon-error', {scrollFraction: 1});
});

test('Cart with a coupon that stopped qualifying', async ({app, shop, capture}) => {
  const vitamin = await shop.seeded('3001');
  await openCart(app, await shop.customer({cart: [line(vitamin, 3)]}));
  await enterCoupon(app, 'MENOS50');
  await expect(app.button('Remove coupon')).toBeVisible();
  await oneLess(app, vitamin);
  await expect(app.text('Minimum MXN 400')).toBeVisible();
  await capture('cart-coupon-minimum', {scrollFraction: 1});
});

test('Cart with line problems and a 90-character name', async ({app, page, shop, capture}) => {
  const cart = await getSeededLines(shop, [
    ['1022', 3],
    ['1004', 1],
    ['1027', 1],
    ['1060', 2],
  ]);
  await openCart(app, await shop.customer({cart}));
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('cart-line-problems', {scrollFraction: 0});
  await capture('cart-long-name', {scrollFraction: 0.55});
  await app.button('Checkout').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture('cart-blocked', {scrollFraction: 1});
});

test('Cart with changed prices', async ({app, page, shop, capture}) => {
  const [sunscreen, paracetamol] = await getSampleLines(shop);
  const lines = [
    {...sunscreen, unitPriceCents: 489_50},
    {...paracetamol, unitPriceCents: 25_00},
  ];
  await stubResponse(page, '**/cart', {json: {lines}});
  await openCart(app, await shop.customer());
  await expect(app.button('Got it')).toHaveCount(2);
  await capture('cart-price-changes');
});

test('Cart below the national minimum', async ({app, shop, capture}) => {
  const cart = await getSeededLines(shop, [
    ['2004', 1],
    ['1049', 1],
  ]);
  await openCart(app, await shop.customer({address: NATIONAL_ADDRESS, cart}));
  await expect(app.text('more for national shipping')).toBeVisible();
  await capture('cart-national');
});

test('Cart during a swipe', async ({app, shop, capture}) => {
  await openCart(app, await shop.customer({cart: await getSampleLines(shop)}));
  await dragHorizontally(cartLines(app).first().getByLabel('Regular price'), [-100]);
  await expect.poll(async () => (await cartLines(app).first().boundingBox()).x).toBeLessThan(-50);
  await capture('cart-swipe');
});

test('Cart after its last line is removed', async ({app, shop, capture}) => {
  const product = await shop.seeded('1027');
  await openCart(app, await shop.customer({cart: [line(product)]}));
  await remove(app, product);
  await expect(app.button('Undo')).toBeVisible();
  await capture('cart-empty-undo');
});

test('Cart with only a free unit and an unpaid order', async ({app, shop, capture}) => {
  const member = await createRewardedMember(shop);
  await member.order(await getSampleLines(shop), {paymentMethod: 'card_online', useRewards: false});
  await openCart(app, member);
  await expect(app.button('Add free')).toBeVisible();
  await expect(app.button('View order')).toBeVisible();
  await capture('cart-empty-unpaid');
});

test('Cart while it loads', async ({app, page, shop, capture}) => {
  await stallRequests(page, '**/cart/quote');
  await openCart(app, await shop.customer({cart: await getSampleLines(shop)}));
  await expect(app.button('Checkout')).toBeVisible();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('cart-loading');
});

test('Cart when it fails to load', async ({app, page, shop, capture}) => {
  await failRequests(page, '**/cart');
  await openCart(app, await shop.customer());
  await expect(app.button('Retry')).toBeVisible();
  await capture('cart-error');
});

test('Cart when its quote fails', async ({app, page, shop, capture}) => {
  await openCart(app, await shop.customer({cart: await getSampleLines(shop)}));
  await expect(cartLines(app)).toHaveCount(3);
  await failRequests(page, '**/cart/quote');
  await oneLess(app, await shop.seeded('1001'));
  await expect(app.text("We couldn't confirm prices and stock")).toBeVisible();
  await capture('cart-quote-error', {scrollFraction: 1});
});

test('Cart offline', async ({app, page, shop, capture}) => {
  await openCart(app, await shop.customer({cart: await getSampleLines(shop)}));
  await expect(cartLines(app)).toHaveCount(3);
  await app.goOffline();
  await app.button('Checkout').click();
  await expect(page.getByRole('alert')).toContainText('Checkout needs a connection');
  await capture('cart-offline');
});
