import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {openFromAccount} from '../support/services.ts';
import {test} from './support/capture.ts';

const openLegalPage = async (app, title: string) => {
  await app.open();
  await openFromAccount(app, title);
};

test('The privacy notice', async ({app, capture}) => {
  await openLegalPage(app, 'Privacy notice');
  await expect(app.text('Legal name')).toBeVisible();
  await capture('legal-privacy');
});

test('The end of the terms', async ({app, capture}) => {
  await openLegalPage(app, 'Terms and conditions');
  await expect(app.text('Legal name')).toBeVisible();
  await capture('legal-terms-end', {scrollFraction: 1});
});

test("The seller's details", async ({app, capture}) => {
  await openLegalPage(app, "Seller's details");
  await expect(app.text('Sanitary licence')).toBeVisible();
  await capture('legal-seller');
});

test("The seller's details while they load", async ({app, page, capture}) => {
  await stallRequests(page, '**/settings');
  await openLegalPage(app, "Seller's details");
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('legal-loading');
});

test("The seller's details when they fail to load", async ({app, page, capture}) => {
  await failRequests(page, '**/settings');
  await openLegalPage(app, "Seller's details");
  await expect(app.button('Retry')).toBeVisible();
  await capture('legal-error');
});
