import {
  field,
  fill,
  fillProfile,
  NEW_PASSWORD,
  openSignIn,
  press,
  signInWith,
  signUp,
} from './support/accountForms.ts';
import {expect, test, uniqueEmail} from './support/fixtures.ts';

test.beforeEach(async ({app}) => {
  await app.open();
  await openSignIn(app);
});

test('signing up takes express consent, then a name and a mobile', async ({app, page, shop}) => {
  const email = uniqueEmail();
  await page.getByRole('tab', {name: 'Create account'}).click();
  await fill(page, {'E-mail': 'ana@correo', Password: 'corta'});
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter an e-mail like name@mail.com',
    'Use at least 8 characters',
    'Accept the privacy notice to create an account',
  ]);
  await expect(field(page, 'E-mail')).toBeFocused();

  await fill(page, {'E-mail': email.toUpperCase(), Password: NEW_PASSWORD});
  await press(page, 'Read the privacy notice');
  await expect(app.heading('Sensitive health data')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('checkbox').click();
  await press(page, 'Create account');

  await fill(page, {'Full name': '  Ana López ', Mobile: '1234 5678'});
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Enter a 10-digit Mexican mobile');
  await fill(page, {Mobile: '044 55 1234 5678'});
  await press(page, 'Continue');

  await expect(app.button(`Ana López ${email}`)).toBeVisible();
  const {user} = await shop.guest.post('/auth/login', {email, password: NEW_PASSWORD});
  expect(user).toMatchObject({name: 'Ana López', phone: '+525512345678', language: 'en'});
});

test('the keyboard alone signs in, and the session outlives a restart', async ({
  app,
  page,
  shop,
}) => {
  const {email, password} = await shop.customer();
  await field(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.insertText(password);
  await page.keyboard.press('Enter');
  await expect(app.button(email)).toBeVisible();

  await app.restart();
  await app.tab('Account').click();
  await expect(app.button(email)).toBeVisible();
});

test('a wrong password or a lost connection is explained, and loses nothing', async ({
  app,
  page,
  shop,
}) => {
  const {email, password} = await shop.customer();
  await signInWith(page, {email, password: 'not this one'});
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await fill(page, {Password: password});
  await expect(page.getByRole('alert')).toBeHidden();

  await app.goOffline();
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await app.goOnline();
  await press(page, 'Sign in');
  await expect(app.button(email)).toBeVisible();
});

test('an e-mail that has an account carries over to signing in', async ({app, page, shop}) => {
  const {email, password} = await shop.customer();
  await signUp(page, email);
  await expect(page.getByRole('alert')).toHaveText('An account with this e-mail already exists');
  await page.getByRole('tab', {name: 'Sign in'}).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await fill(page, {Password: password});
  await press(page, 'Sign in');
  await expect(app.button(email)).toBeVisible();
});

test('an account with no profile is asked for one on signing in', async ({app, page, shop}) => {
  await signInWith(page, await shop.customer({name: null}));
  await expect(app.heading('Complete your profile')).toBeVisible();
  await fillProfile(page);
  await expect(app.button('Ana López')).toBeVisible();
});
