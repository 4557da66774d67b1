import {press} from '../support/accountForms.ts';
import {cards} from '../support/cartScreen.ts';
import {expect, line} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {openFromAccount} from '../support/services.ts';
import {test} from './support/capture.ts';

const CLUB_URLS = /\/(membership|offers\/active)/;

const openClub = async (app, customer?) => {
  await app.open({as: customer});
  await openFromAccount(app, 'Club Patli');
};

test('Club Patli for a guest', async ({app, capture}) => {
  await openClub(app);
  await expect(cards(app).first()).toBeVisible();
  await capture('club-guest');
  await capture('club-guest-end', {scrollFraction: 1});
});

test('Club Patli for a customer whose Join failed', async ({app, page, shop, capture}) => {
  await failRequests(page, '**/membership');
  await openClub(app, await shop.customer());
  await press(page, 'Join for free');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('club-join-error');
});

test('Club Patli for a new member', async ({app, shop, capture}) => {
  await openClub(app, await shop.customer({member: true}));
  await expect(app.text('Start a stamp card')).toBeVisible();
  await capture('club-new-member');
});

test('Club Patli for a member with rewards, with the leave sheet', async ({
  app,
  page,
  shop,
  capture,
}) => {
  const member = await shop.customer({name: 'María Guadalupe Hernández Villaseñor', member: true});
  const lines = [line(await shop.seeded('1001'), 3), line(await shop.seeded('3005'), 4)];
  await shop.advanceOrder(await member.order(lines), 'delivered');
  await openClub(app, member);
  await expect(app.text('3 of 4 bought')).toBeVisible();
  await capture('club-member');
  await capture('club-member-progress', {scrollFraction: 0.3});
  await capture('club-member-end', {scrollFraction: 1});

  await press(page, 'Leave Club Patli');
  await expect(page.getByRole('dialog')).toContainText('You lose 1 free item');
  await capture('club-leave');
});

test('Club Patli with a 90-character product name', async ({app, shop, capture}) => {
  const {name, strength, form, presentation} = await shop.seeded('1027');
  const product = await shop.product({name, strength, form, presentation, category: 'medicine'});
  await shop.rewardRule(product, {buyQty: 8});
  const member = await shop.customer({member: true});
  await shop.advanceOrder(await member.order([line(product, 13)]), 'delivered');
  try {
    await openClub(app, member);
    await expect(app.text('5 of 8 bought')).toBeVisible();
    await capture('club-long-name', {scrollFraction: 0.3});
  } finally {
    // Other tests of this worker search for the seeded product of the same name.
    await shop.operator.patch(`/admin/products/${product.id}`, {active: false});
  }
});

test('Club Patli while it loads', async ({app, page, shop, capture}) => {
  await stallRequests(page, CLUB_URLS);
  await openClub(app, await shop.customer({member: true}));
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(2);
  await capture('club-loading');
});

test('Club Patli when it fails to load, online and offline', async ({app, page, shop, capture}) => {
  await failRequests(page, CLUB_URLS);
  await openClub(app, await shop.customer({member: true}));
  await expect(app.button('Retry')).toHaveCount(2);
  await capture('club-error');

  await app.goOffline();
  await expect(app.text('when the connection is back')).toHaveCount(2);
  await capture('club-offline');
});
