import {apiClient} from './support/apiClient.ts';
import {test} from './support/backOffice.ts';
import {expect} from './support/fixtures.ts';
import {OPERATOR_LOGIN} from './support/shop.ts';

const savedToken = office =>
  office.page.evaluate(() => localStorage.getItem('patli.backOffice.token'));

test("a wrong password and a customer's login are refused", async ({office, shop}) => {
  await office.page.goto(`${office.url}#/orders`);
  await office.signIn({...OPERATOR_LOGIN, password: 'not the password'});
  await expect(office.page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await office.signIn(await shop.customer());
  await expect(office.page.getByRole('alert')).toHaveText("This account is not an operator's");
  expect(await savedToken(office)).toBeNull();
  await office.expectAccessible();
});

test('typing outlives a stray click, a lost connection and an expired session', async ({
  office,
  shop,
}) => {
  const product = await shop.product();
  await office.open(`products/${product.id}`);
  await office.fill({Description: 'Sin azúcar'});

  const question = office.page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await office.goTo('Orders');
  await question;

  await office.page.route('**/admin/products/*', route => route.abort(), {times: 1});
  await office.button('Save').click();
  await expect(office.text("The server can't be reached")).toBeVisible();

  await apiClient(shop.url, await savedToken(office)).post('/auth/logout');
  await office.field('Name').press('Enter');
  await expect(office.text('Your session has ended')).toBeVisible();
  await office.signIn();
  await office.save();
  expect((await shop.guest.get(`/products/${product.id}`)).description).toBe('Sin azúcar');
});

test('a list that fails says so, and recovers', async ({office}) => {
  await office.open();
  await office.page.route('**/admin/coupons?*', route => route.abort());
  await office.goTo('Coupons');
  await expect(office.text("We couldn't load this")).toBeVisible();
  await office.page.unroute('**/admin/coupons?*');
  await office.button('Retry').click();
  await expect(office.row('SAVE10')).toContainText('Expired');
});

test('an operator changes their password, signs out and switches to Spanish', async ({office}) => {
  const change = async (current: string, next: string) => {
    await office.fill({'Current password': current, 'New password': next});
    await office.button('Change password').click();
  };
  const password = 'otra frase bien larga';
  await office.open('account');
  await change('not the password', password);
  await expect(office.field('Current password')).toHaveAccessibleDescription(
    'The current password is wrong',
  );
  await change(OPERATOR_LOGIN.password, password);
  await expect(office.text('Password changed')).toBeVisible();

  await office.button('Sign out').click();
  await office.signIn({...OPERATOR_LOGIN, password});
  await office.goTo('My account');
  await change(password, OPERATOR_LOGIN.password);
  await expect(office.field('Current password')).toHaveValue('');

  await office.button('Español').click();
  await expect(office.button('Cerrar sesión')).toBeVisible();
  await office.page.reload();
  await office.goTo('Cupones');
  await expect(office.row('MENOS50')).toContainText('Desde $400.00');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every page and its form pass the WCAG checks when ${colorScheme}`, async ({office}) => {
    test.slow();
    await office.page.emulateMedia({colorScheme});
    await office.open();
    const heading = office.page.getByRole('heading', {level: 1});
    for (const link of await office.page
      .getByRole('navigation', {name: 'Menu'})
      .getByRole('link')
      .all()) {
      await link.click();
      await expect(heading).toHaveText(await link.locator('span').first().innerText());
      await office.expectAccessible();

      const create = office.page.locator('a[href$="/create"]');
      if (await create.isVisible()) {
        const title = await create.innerText();
        await create.click();
        await expect(heading).toHaveText(title);
        await office.expectAccessible();
      }
    }
  });
}
