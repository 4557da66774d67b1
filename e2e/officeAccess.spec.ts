import {apiClient} from './support/apiClient.ts';
import {test} from './support/backOffice.ts';
import {expect} from './support/fixtures.ts';
import {OPERATOR_LOGIN} from './support/shop.ts';

const NEW_PASSWORD = 'otra frase bien larga';

const submitPasswordChange = async (office, currentPassword: string) => {
  await office.fill({'Current password': currentPassword, 'New password': NEW_PASSWORD});
  await office.button('Change password').click();
};

test('signing in continues to the requested page', async ({office}) => {
  await office.page.goto(`${office.url}#/coupons`);
  await office.signIn();
  await expect(office.heading).toHaveText('Coupons');
});

test('a wrong password is rejected', async ({office}) => {
  await office.page.goto(office.url);
  await office.signIn({...OPERATOR_LOGIN, password: 'not the password'});
  await expect(office.page.getByRole('alert')).toHaveText('Wrong e-mail or password');
});

test("a customer's login is rejected, and its token is not stored", async ({office, shop}) => {
  await office.page.goto(office.url);
  await office.signIn(await shop.customer());
  await expect(office.page.getByRole('alert')).toHaveText("This account is not an operator's");
  expect(await office.readToken()).toBeNull();
});

test('signing out ends the session on the server', async ({office, shop}) => {
  await office.open('account');
  const {raw: client} = apiClient(shop.url, await office.readToken());
  await office.button('Sign out').click();
  await expect(office.button('Sign in')).toBeVisible();
  await expect.poll(async () => (await client.get('/admin/orders')).status).toBe(401);
});

test('a password change requires the current password', async ({office}) => {
  await office.open('account');
  await submitPasswordChange(office, 'not the password');
  await expect(office.field('Current password')).toHaveAccessibleDescription(
    'The current password is wrong',
  );
});

test('an operator changes their password', async ({office, shop}) => {
  await office.open('account');
  await submitPasswordChange(office, OPERATOR_LOGIN.password);
  await expect(office.text('Password changed')).toBeVisible();

  // Accepted only with the new password. It also restores the login that later tests use.
  await apiClient(shop.url, await office.readToken()).post('/me/password', {
    currentPassword: NEW_PASSWORD,
    newPassword: OPERATOR_LOGIN.password,
  });
});

test('the chosen language persists across a reload', async ({office}) => {
  await office.open('account');
  await office.button('Español').click();
  await expect(office.button('Cerrar sesión')).toBeVisible();
  await office.page.reload();
  await office.goTo('Cupones');
  await expect(office.row('MENOS50')).toContainText('Desde $400.00');
});
