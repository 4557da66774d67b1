import {offerWindow, weekOf} from '@patli/domain';
import {press} from './support/accountForms.ts';
import {addFromCard, card, cards, cartLine, expectBill, openCart} from './support/cartScreen.ts';
import {expectStatus, placeOrder, toReview} from './support/checkoutScreen.ts';
import {search} from './support/finding.ts';
import {expect, line, test} from './support/fixtures.ts';

// Each test that counts offers takes a week of its own, in which the sample shop has none.
const openWeek = async (shop, thursday: string) => {
  await shop.setClock(`${thursday}T18:00:00.000Z`);
  const week = weekOf(thursday);
  return {
    endsAt: Date.parse(offerWindow(week.startsAt, week.endsAt).liveUntil),
    onOffer: async (offerPriceCents, fields = {}) => {
      const product = await shop.product(fields);
      await shop.offer(product, {...week, offerPriceCents});
      return product;
    },
  };
};

const HOUR = 3_600_000;

const firstCard = async app => {
  const shown = await cards(app).evaluateAll(all =>
    all.map(node => ({text: node.textContent, ...node.getBoundingClientRect().toJSON()})),
  );
  return shown.sort((a, b) => a.y - b.y || a.x - b.x)[0]?.text;
};

test('the week shows its dates, and filters and sorts its offers', async ({app, page, shop}) => {
  const {onOffer} = await openWeek(shop, '2027-03-04');
  const best = await onOffer(200_01, {priceCents: 300_00, category: 'baby'});
  const cheapest = await onOffer(90_00);
  const prescribed = await onOffer(95_00, {category: 'medicine', requiresPrescription: true});
  await app.open();
  await expect(cards(app)).toContainText([best.name, cheapest.name]);
  await expect(card(app, prescribed)).toBeHidden();

  await press(page, 'See all 3');
  await expect(app.text('March 1 to 7')).toBeVisible();
  await expect(app.text('3 days left')).toBeVisible();
  await expect(app.text('3 products, up to 33% off')).toBeVisible();
  await expect.poll(() => firstCard(app)).toContain(best.name);

  await press(page, 'Sort by');
  await page.getByRole('radio', {name: 'Lowest price'}).click();
  await expect.poll(() => firstCard(app)).toContain(cheapest.name);

  await page.getByRole('radio', {name: 'Medicines'}).click();
  await expect(cards(app)).toHaveText([new RegExp(prescribed.name)]);
  await page.getByRole('radio', {name: 'Natural'}).click();
  await expect(app.heading('No offers in this category')).toBeVisible();
  await press(page, 'See all offers');

  await addFromCard(app, best);
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 200.01'});
});

test('an offer has one price on its card, in search, and in the product, cart and order', async ({
  app,
  page,
  shop,
}) => {
  const {onOffer} = await openWeek(shop, '2027-04-15');
  const product = await onOffer(80_01);
  const expectedPrice = 'MXN 80.01';
  await app.open({as: await shop.customer()});
  await expect(card(app, product)).toContainText(expectedPrice);

  await search(app, product.name);
  await expect(card(app, product)).toContainText(expectedPrice);

  await card(app, product).getByText(product.name).click();
  await expect(page.getByTestId('product-summary')).toContainText(expectedPrice);
  await press(page, `Add to cart · ${expectedPrice}`);
  await press(page, 'View cart');
  await expect(cartLine(app, product)).toContainText(expectedPrice);

  await toReview(app);
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  await expectBill(app, {Total: expectedPrice});
});

test('a saving of 19.99% is shown as 19%', async ({app, shop}) => {
  const {onOffer} = await openWeek(shop, '2027-04-22');
  const product = await onOffer(80_01);
  await app.open();
  await app.button('See all').click();
  await expect(app.text('1 product, up to 19% off')).toBeVisible();
  await expect(card(app, product)).toContainText('−19%');
});

test('an offer starts while Home is open in a week with no offers', async ({app, page, shop}) => {
  const product = await (await openWeek(shop, '2027-08-12')).onOffer(50_00);
  const {endsAt} = await openWeek(shop, '2027-08-05');
  await shop.setClock(new Date(endsAt - HOUR).toISOString());
  await page.clock.install();
  await app.open();
  await expect(app.button('New offers are on their way')).toBeVisible();

  await shop.advanceClock(HOUR + 5000);
  await page.clock.fastForward(HOUR + 5000);
  await expect(card(app, product)).toContainText('MXN 50');
});

test('scrolling brings the next page', async ({app, page, shop}) => {
  const {items} = await shop.guest.get('/offers/active', {page: 2});
  await app.open();
  await app.button('See all').click();
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 500);
    expect(await card(app, items[0]).count()).toBe(1);
  }).toPass({intervals: [200]});
});

test('Back stays in view after the header scrolls away', async ({app, page}) => {
  await app.open();
  await app.button('See all').click();
  await expect(app.text('3 days left')).toBeVisible();
  await cards(app).first().hover();
  await page.mouse.wheel(0, 800);
  await expect(app.text('3 days left')).not.toBeInViewport();
  await expect(app.button(/^Back$/).last()).toBeInViewport();
});

test('a week with no offers says so and leads to the catalogue', async ({app, page, shop}) => {
  await openWeek(shop, '2027-03-11');
  await app.open();
  await expect(app.button('New offers are on their way')).toBeVisible();
  await app.tab('Cart').click();
  await press(page, "See this week's offers");
  await press(page, 'Browse the catalogue');
  await expect(app.tab('Search')).toHaveAttribute('aria-selected', 'true');
});

test('an offer ends while the cart is open, and the next week takes over', async ({
  app,
  page,
  shop,
}) => {
  const next = await (await openWeek(shop, '2027-03-25')).onOffer(50_00);
  const {onOffer, endsAt} = await openWeek(shop, '2027-03-18');
  const ending = await onOffer(80_00);
  await shop.setClock(new Date(endsAt - HOUR).toISOString());
  await page.clock.install();
  await openCart(app, await shop.customer({cart: [line(ending, 2)]}));
  await expectBill(app, {Total: 'MXN 160'});

  await page.clock.fastForward(HOUR + 5000);
  await shop.advanceClock(HOUR + 5000);
  await expectBill(app, {Total: 'MXN 200'});
  await expect(app.text('The price rose from MXN 80 to MXN 100')).toBeVisible();
  await app.tab('Home').click();
  await expect(cards(app)).toHaveText([new RegExp(next.name)]);
});

test('offline, an offer that has ended is not shown as live', async ({app, page, shop}) => {
  const {onOffer, endsAt} = await openWeek(shop, '2027-04-01');
  const ending = await onOffer(80_00);
  await shop.setClock(new Date(endsAt - HOUR).toISOString());
  await page.clock.install();
  await app.open();
  await addFromCard(app, ending);

  await app.goOffline();
  await page.clock.fastForward(HOUR + 5000);
  await expect(cards(app)).toHaveCount(0);
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 100'});
});

test('offers that fail to load give the cause and Retry', async ({app, page, shop}) => {
  await page.route(`${shop.url}/offers/**`, route =>
    route.fulfill({status: 500, json: {code: 'internal'}}),
  );
  await app.open();
  await expect(page.getByRole('alert')).toContainText('Something went wrong on our side');
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(cards(app).first()).toBeVisible();
});

test('Home offers what was delivered before', async ({app, page, shop}) => {
  const product = await shop.product();
  const customer = await shop.customer();
  await shop.advanceOrder(await customer.order([line(product)]), 'delivered');
  await app.open({as: customer});
  await expect(page.getByTestId('buy-again')).toContainText(product.name);
  await addFromCard(app, product);
  await expect(app.tab('Cart')).toContainText('1');
});
