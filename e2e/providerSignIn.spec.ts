import {field, fill, openSignIn, press, signInWithProvider} from './support/accountForms.ts';
import {expect, test, uniqueEmail} from './support/fixtures.ts';
import {resetPassword} from './support/outbox.ts';
import {overrideSettings} from './support/services.ts';

for (const provider of ['Apple', 'Google']) {
  test(`a first sign-in with ${provider} asks for consent, then a mobile`, async ({app, page}) => {
    const email = uniqueEmail();
    await app.open();
    await openSignIn(app);
    await signInWithProvider(page, provider, {email});

    const consent = page.getByRole('dialog', {name: 'One more step'});
    await expect(consent.getByRole('button', {name: 'Create account'})).toBeDisabled();
    await press(page, 'Read the privacy notice');
    await expect(app.heading('Your ARCO rights')).toBeVisible();
    await expect(consent).toBeHidden();
    await press(page, 'Back');
    await consent.getByRole('checkbox').click();
    await press(page, 'Create account');

    await expect(field(page, 'Full name')).toHaveValue('Ana López');
    await fill(page, {Mobile: '(55) 1234-5678'});
    await press(page, 'Continue');
    await expect(app.button(email)).toBeVisible();
    await expect(app.button('Set a password')).toBeVisible();
  });
}

test('a password set without proof stops working, and a new one is offered', async ({
  app,
  page,
  shop,
}) => {
  const {email, password} = await shop.customer();
  await app.open();
  await openSignIn(app);
  await signInWithProvider(page, 'Google', {email});
  await expect(app.heading('We secured your account')).toBeVisible();
  expect((await shop.guest.raw.post('/auth/login', {email, password})).status).toBe(401);

  await press(page, 'Set a new password');
  await resetPassword(page, shop, email);
  await expect(app.button('Change password')).toBeVisible();
});

test('backing out says nothing, and an unverified e-mail joins no account', async ({
  app,
  page,
  shop,
}) => {
  const {email} = await shop.customer();
  await app.open();
  await openSignIn(app);
  await press(page, 'Continue with Apple');
  await press(page, 'Cancel');
  await expect(app.button('Continue with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await signInWithProvider(page, 'Google', {email, verified: false});
  await expect(page.getByRole('alert')).toHaveText('An account with this e-mail already exists');
});

test('what the server has not configured is not offered', async ({app, page, shop}) => {
  await overrideSettings(page, shop, {appleSignIn: false, passwordReset: false});
  await app.open();
  await openSignIn(app);
  await expect(app.button('Continue with Google')).toBeVisible();
  await expect(app.button('Continue with Apple')).toBeHidden();
  await expect(app.button('Forgot your password?')).toBeHidden();
});
