import {press} from '../support/accountForms.ts';
import {getBranchCard, openBranches, POLANCO} from '../support/branchesScreen.ts';
import {enterPostcode} from '../support/cartScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';

test("Branches near the device's position, with a week of hours", async ({app, page, capture}) => {
  await openBranches(app, {position: POLANCO});
  await expect(app.text('Nearest to you')).toBeVisible();
  await capture('branches');

  await getBranchCard(page, 'Polanco').getByRole('button', {name: 'Open now'}).click();
  await expect(page.getByTestId('opening-day')).toHaveCount(7);
  await capture('branches-hours', {scrollFraction: 0.03});
});

test('Branches with location denied', async ({app, page, capture}) => {
  await openBranches(app);
  await expect(page.getByRole('dialog', {name: 'Where are you?'})).toBeVisible();
  await capture('branches-location-denied');

  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('branches-no-origin');
});

test('Branches near a postcode', async ({app, page, capture}) => {
  await openBranches(app);
  await enterPostcode(app, '44100');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.text('Distances are approximate')).toBeVisible();
  await capture('branches-postcode');
});

test('No branches', async ({app, page, capture}) => {
  await stubResponse(page, '**/branches', {json: {items: [], total: 0, page: 1}});
  await openBranches(app);
  await expect(app.heading('No branches to visit yet')).toBeVisible();
  await capture('branches-empty');
});

test('Branches while they load', async ({app, page, capture}) => {
  await stallRequests(page, '**/branches');
  await openBranches(app);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('branches-loading');
});

test('Branches when they fail to load, online and offline', async ({app, page, capture}) => {
  await failRequests(page, '**/branches');
  await openBranches(app);
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await capture('branches-error');

  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('branches-offline');
});
