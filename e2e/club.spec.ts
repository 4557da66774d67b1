import {expireDuring, fillProfile, press, signInWith, signUp} from './support/accountForms.ts';
import {card, expectBill, openCart} from './support/cartScreen.ts';
import {expect, line, test, uniqueEmail} from './support/fixtures.ts';
import {failRequests} from './support/network.ts';
import {expectSaved, openFromAccount} from './support/services.ts';

const openClub = app => openFromAccount(app, 'Club Patli');
const memberCard = app => app.page.getByTestId('member-card');
const rowOf = (app, testId, {name}) =>
  app.page.locator(`[data-testid=${testId}]:not([aria-hidden=true] *)`).filter({hasText: name});

/** A member who has been delivered `units` of a new "buy 4, get 1" product. */
const memberWhoBought = async (shop, units) => {
  const product = await shop.product();
  const rule = await shop.rewardRule(product);
  const ana = await shop.customer({member: true});
  await shop.advanceOrder(await ana.order([line(product, units)]), 'delivered');
  return {ana, product, rule};
};

test("a guest's Join carries on after creating an account", async ({app, page}) => {
  await app.open();
  await openClub(app);
  await press(page, 'Join for free');
  await expect(app.text('Sign in or create an account to join Club Patli.')).toBeVisible();
  await signUp(page, uniqueEmail());
  await fillProfile(page);

  await expect(memberCard(app)).toContainText('Ana López');
  await expect(memberCard(app)).toContainText('Member since January 2027');
  await expect(app.text('Start a stamp card')).toBeVisible();
  await expect(page.getByTestId('reward')).toHaveCount(4);
  await app.button(/^Show all/).click();
  await expect(rowOf(app, 'reward', {name: 'Toallitas húmedas'})).toContainText('Buy 8, get 2');
});

test('backing out of sign-in drops Join, and signing in later joins nobody', async ({
  app,
  page,
  shop,
}) => {
  const ana = await shop.customer();
  await app.open();
  await openClub(app);
  await press(page, 'Join for free');
  await app.button(/^(Back|Close)$/).click();
  await press(page, 'Already a member? Sign in');
  await signInWith(page, ana);

  await app.button(/^Show all/).click();
  await expect(rowOf(app, 'reward', {name: 'Paracetamol'})).toBeVisible();
  await expect(rowOf(app, 'reward', {name: 'Metformina'}), 'is never advertised').toBeHidden();
  await expect(app.button('Join for free')).toBeVisible();
  expect((await ana.get('/membership')).memberSince).toBeNull();
});

test('Join carries on when the session turns out to have ended', async ({app, page, shop}) => {
  const ana = await shop.customer();
  await app.open({as: ana});
  await openClub(app);
  await expect(page.getByTestId('reward').first()).toBeVisible();
  await expireDuring(app, `${shop.url}/membership`);
  await press(page, 'Join for free');
  await signInWith(page, ana);
  await expect(memberCard(app)).toContainText('Member since');
});

test('prices across the app follow joining and leaving', async ({app, page, shop}) => {
  const product = await shop.product({priceCents: 100_000});
  await shop.offer(product, {offerPriceCents: 90_000});
  await shop.offer(product, {offerPriceCents: 20_000, membersOnly: true});
  await openCart(app, await shop.customer({cart: [line(product, 2)]}));
  await expectBill(app, {Total: 'MXN 1,800'});

  await openClub(app);
  await press(page, 'Join for free');
  await expect(card(app, product)).not.toContainText('MXN 900');
  await card(app, product).getByText(product.name).click();
  await expect(app.button('Add to cart · MXN 200')).toBeVisible();
  await press(page, 'View cart');
  await expectBill(app, {Total: 'MXN 400'});

  await openClub(app);
  await press(page, 'Leave Club Patli');
  await press(page, 'Leave the Club');
  await expect(card(app, product)).toContainText('MXN 900');
  await press(page, 'Back');
  await app.tab('Cart').click();
  await expectBill(app, {Total: 'MXN 1,800'});
});

test('progress becomes a free unit on delivery, which Add puts in the cart', async ({
  app,
  page,
  shop,
}) => {
  const {ana, product} = await memberWhoBought(shop, 3);
  await app.open({as: ana});
  await openClub(app);
  await expect(rowOf(app, 'reward', product)).toContainText('3 of 4 bought');

  await shop.advanceOrder(await ana.order([line(product)]), 'delivered');
  await expect(memberCard(app)).toContainText('1 free item');
  await expect(app.text('3 of 4 bought')).toBeHidden();
  await press(page, `Add free: ${product.name}`);
  await app.button(`In cart: ${product.name}`).click();
  await expectBill(app, {Subtotal: 'MXN 100', Total: 'MXN 0'});
});

test("Account shows a member's free units", async ({app, shop}) => {
  const {ana} = await memberWhoBought(shop, 8);
  await app.open({as: ana});
  await app.tab('Account').click();
  await expect(app.button(/^Club Patli/)).toContainText('You have 2 free items');
});

test('a free unit outlives its rule, and says when it is out of stock', async ({app, shop}) => {
  const {ana, product, rule} = await memberWhoBought(shop, 5);
  await shop.operator.patch(`/admin/reward-rules/${rule.id}`, {active: false});
  await shop.setStock(product, 0);
  await app.open({as: ana});
  await openClub(app);
  await expect(rowOf(app, 'free-units', product)).toContainText(/1 free.*Out of stock/);
  await expect(app.button(/^Add free/)).toBeHidden();
  await expect(rowOf(app, 'reward', product)).toBeHidden();
});

test('leaving says what is lost, and can be called off', async ({app, page, shop}) => {
  const {ana} = await memberWhoBought(shop, 9);
  await app.open({as: ana});
  await openClub(app);
  await press(page, 'Leave Club Patli');
  await expect(page.getByRole('dialog')).toContainText('You lose 2 free items');
  await expect(page.getByRole('dialog')).toContainText('your progress on 1 product');
  await press(page, 'Stay a member');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.get('/membership')).memberSince).not.toBeNull();

  await press(page, 'Leave Club Patli');
  await press(page, 'Leave the Club');
  await expect(app.button('Join for free')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.get('/membership')).memberSince).toBeNull();
});

test('the card and progress show offline, where leaving fails and loses nothing', async ({
  app,
  page,
  shop,
}) => {
  const {ana, product} = await memberWhoBought(shop, 2);
  await app.open({as: ana});
  await expectSaved(page, '"unitsCounted":2');
  await app.goOffline();
  await app.restart();
  await openClub(app);
  await expect(rowOf(app, 'reward', product)).toContainText('2 of 4 bought');
  await press(page, 'Leave Club Patli');
  await press(page, 'Leave the Club');
  await expect(page.getByRole('dialog')).toContainText("You're offline");
  await expect(memberCard(app)).toContainText('Ana López');
});

test('a failed Join shows its error and can be retried', async ({app, page, shop}) => {
  await failRequests(page, '**/membership');
  await app.open({as: await shop.customer()});
  await openClub(app);
  await press(page, 'Join for free');
  await expect(page.getByRole('alert')).toContainText('The service is unavailable');

  await page.unrouteAll();
  await press(page, 'Join for free');
  await expect(memberCard(app)).toContainText('Member since');
});

test('progress that fails to load offers Retry and never looks empty', async ({
  app,
  page,
  shop,
}) => {
  await failRequests(page, '**/membership*');
  await app.open({as: await shop.customer({member: true})});
  await openClub(app);
  await expect(app.button('Retry')).toBeVisible();
  await expect(app.text('Start a stamp card')).toBeHidden();

  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(app.text('Start a stamp card')).toBeVisible();
});
