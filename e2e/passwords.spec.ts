import {field, fill, fillProfile, NEW_PASSWORD, openSignIn, press} from './support/accountForms.ts';
import {expect, test, uniqueEmail} from './support/fixtures.ts';
import {mailedCode, resetPassword} from './support/outbox.ts';

const expectOnlyNewPasswordWorks = async (shop, {email, password, raw: otherPhone}) => {
  const tryPassword = async password =>
    (await shop.guest.raw.post('/auth/login', {email, password})).status;
  expect(await tryPassword(password)).toBe(401);
  expect(await tryPassword(NEW_PASSWORD)).toBe(200);
  expect((await otherPhone.get('/me')).status).toBe(401);
};

test('a mailed code sets a new password and signs in', async ({app, page, shop}) => {
  const customer = await shop.customer();
  await app.open();
  await openSignIn(app);
  await fill(page, {'E-mail': customer.email});
  await press(page, 'Forgot your password?');
  await press(page, 'Send code');

  const staleCode = await mailedCode(shop, customer.email);
  await shop.advanceClock(3_600_000);
  await fill(page, {Code: staleCode, 'New password': NEW_PASSWORD});
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveText('The code is wrong or has expired');

  await press(page, 'Send another code');
  const code = await mailedCode(shop, customer.email, 2);
  await fill(page, {Code: ` ${code.slice(0, 3)} ${code.slice(3)}`});
  await press(page, 'Save password');
  await expect(app.button(customer.email)).toBeVisible();
  await expectOnlyNewPasswordWorks(shop, customer);
});

test('an unknown e-mail gets the same answer, and can be corrected', async ({app, page}) => {
  const email = uniqueEmail();
  await app.open();
  await openSignIn(app);
  await press(page, 'Forgot your password?');
  await expect(app.heading('Set a new password')).toBeVisible();
  await fill(page, {'E-mail': email});
  await press(page, 'Send code');
  await expect(app.text(`If ${email} has an account`)).toBeVisible();
  await press(page, 'Use another e-mail');
  await expect(field(page, 'E-mail')).toHaveValue(email);
});

test('changing the password keeps this session and ends the others', async ({app, page, shop}) => {
  const customer = await shop.customer();
  await app.open({as: customer});
  await app.tab('Account').click();
  await press(page, 'Change password');
  await fill(page, {'Current password': 'not this one', 'New password': NEW_PASSWORD});
  await press(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveText('The current password is wrong');

  await fill(page, {'Current password': customer.password});
  await press(page, 'Save password');
  await press(page, 'Addresses');
  await expectOnlyNewPasswordWorks(shop, customer);
  await press(page, 'Delete Casa');
  await press(page, 'Delete address');
  await expect(app.heading('No addresses yet')).toBeVisible();
});

test('whatever asked for sign-in carries on after a reset and the profile form', async ({
  app,
  page,
  shop,
}) => {
  const {email} = await shop.customer({name: null});
  await app.open();
  const heart = page.getByRole('checkbox', {name: /^Favourite:/}).first();
  const name = await heart.getAttribute('aria-label');
  await heart.click();
  await expect(app.text('to keep favourites')).toBeVisible();
  await fill(page, {'E-mail': email});
  await press(page, 'Forgot your password?');
  await resetPassword(page, shop, email);
  await fillProfile(page);
  await expect(page.getByRole('checkbox', {name, exact: true}).first()).toBeChecked();
});
