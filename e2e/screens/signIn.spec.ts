import {fill, openSignIn, press, signInWith, signInWithProvider} from '../support/accountForms.ts';
import {expect, uniqueEmail} from '../support/fixtures.ts';
import {test} from './support/capture.ts';

test.beforeEach(async ({app}) => {
  await app.open();
  await openSignIn(app);
  await expect(app.button('Continue with Google')).toBeVisible();
});

test('Sign-in, empty and with wrong credentials', async ({page, capture}) => {
  await capture('sign-in');
  await signInWith(page, {email: uniqueEmail(), password: 'not this one'});
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await capture('sign-in-error', {scrollFraction: 1});
});

test('Sign-up with validation errors', async ({page, capture}) => {
  await page.getByRole('tab', {name: 'Create account'}).click();
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture('sign-up-errors', {scrollFraction: 0.6});
});

test('The consent sheet of a first Apple sign-in', async ({page, capture}) => {
  await signInWithProvider(page, 'Apple', {email: uniqueEmail()});
  await expect(page.getByRole('dialog', {name: 'One more step'})).toBeVisible();
  await capture('sign-in-consent');
});

test('Sign-in after the password was revoked', async ({app, page, shop, capture}) => {
  await signInWithProvider(page, 'Google', await shop.customer());
  await expect(app.heading('We secured your account')).toBeVisible();
  await capture('sign-in-password-revoked', {scrollFraction: 0});
});

test('The profile form that follows sign-in', async ({app, page, shop, capture}) => {
  await signInWith(page, await shop.customer({name: null}));
  await expect(app.heading('Complete your profile')).toBeVisible();
  await capture('sign-in-profile');
});

test('Both steps of the password reset', async ({app, page, capture}) => {
  await fill(page, {'E-mail': 'ana.lopez@example.com'});
  await press(page, 'Forgot your password?');
  await expect(app.heading('Set a new password')).toBeVisible();
  await capture('password-reset');

  await press(page, 'Send code');
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture('password-reset-code-errors', {scrollFraction: 0});
});
