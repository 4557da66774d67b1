import {fill, press} from '../support/accountForms.ts';
import {expect, line} from '../support/fixtures.ts';
import {openFromAccount} from '../support/services.ts';
import {test} from './support/capture.ts';

test('Account for a guest, with the language sheet', async ({app, page, capture}) => {
  await app.open();
  await app.tab('Account').click();
  await expect(app.button('Sign in or create account')).toBeVisible();
  await capture('account-guest');

  await app.button('Language').click();
  await expect(page.getByRole('dialog', {name: 'Language'})).toBeVisible();
  await capture('account-language');
});

test('Account for a member, with the sign-out sheet', async ({app, page, shop, capture}) => {
  const name = 'María Guadalupe Hernández Villaseñor';
  await app.open({as: await shop.customer({name, member: true})});
  await app.tab('Account').click();
  await expect(app.button(name)).toBeVisible();
  await capture('account-member');
  await capture('account-member-end', {scrollFraction: 1});

  await press(page, 'Sign out');
  await expect(page.getByRole('dialog', {name: 'Sign out?'})).toBeVisible();
  await capture('account-sign-out');
});

test('Profile with a validation error, and the discard sheet', async ({
  app,
  page,
  shop,
  capture,
}) => {
  await app.open({as: await shop.customer()});
  await openFromAccount(app, 'Ana López');
  await fill(page, {Mobile: '1234'});
  await press(page, 'Save changes');
  await expect(page.getByRole('alert')).toHaveText('Enter a 10-digit Mexican mobile');
  await capture('profile-error');

  await press(page, 'Back');
  await expect(page.getByRole('dialog', {name: 'Discard what you typed?'})).toBeVisible();
  await capture('profile-discard');
});

test('Change password with validation errors', async ({app, page, shop, capture}) => {
  await app.open({as: await shop.customer()});
  await openFromAccount(app, 'Change password');
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('password-change-errors');
});

test('Delete account, up to its refusal for an open order', async ({app, page, shop, capture}) => {
  const customer = await shop.customer();
  await customer.order([line(await shop.product())]);
  await app.open({as: customer});
  await openFromAccount(app, 'Delete account');
  await expect(app.heading('This cannot be undone')).toBeVisible();
  await capture('delete-account');

  await press(page, 'Delete my account');
  await expect(page.getByRole('dialog', {name: 'Delete your account?'})).toBeVisible();
  await capture('delete-account-confirm');

  await press(page, 'Delete for good');
  await expect(app.button('See orders')).toBeVisible();
  await capture('delete-account-open-order');
});
