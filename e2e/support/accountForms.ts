import {expect, type Page} from '@playwright/test';

export const NEW_PASSWORD = 'una frase bien larga';

export const field = (page: Page, name: string) => page.getByRole('textbox', {name, exact: true});

export const press = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true}).click();

/** Types into each field, named by its English label. */
export const fill = async (page: Page, fields: Record<string, string>) => {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
};

export const signInWith = async (page: Page, {email, password}) => {
  await fill(page, {'E-mail': email, Password: password});
  await press(page, 'Sign in');
};

export const signInWithProvider = async (page: Page, provider, {email, verified = true}) => {
  await press(page, `Continue with ${provider}`);
  const chooser = page.getByRole('dialog', {name: `${provider} test account`});
  await chooser.getByLabel('E-mail').fill(email);
  await chooser.getByLabel('Name').fill('Ana López');
  await chooser.getByLabel('Verified address').setChecked(verified);
  await chooser.getByRole('button', {name: 'OK'}).click();
};

export const signUp = async (page: Page, email: string) => {
  await page.getByRole('tab', {name: 'Create account'}).click();
  await fill(page, {'E-mail': email, Password: NEW_PASSWORD});
  await page.getByRole('checkbox', {name: /privacy notice/}).click();
  await press(page, 'Create account');
};

export const fillProfile = async (page: Page) => {
  await fill(page, {'Full name': 'Ana López', Mobile: '55 1234 5678'});
  await press(page, 'Continue');
};

/** Fills in the address form and saves it. By default the address is in an express zone. */
export const fillAddress = async (page: Page, fields = {}) => {
  await fill(page, {
    Postcode: '06700',
    Street: 'Colima',
    'Exterior no.': '214',
    Neighbourhood: 'Roma Norte',
    ...fields,
  });
  await press(page, 'Save address');
  await expect(field(page, 'Street')).toBeHidden();
};

export const openSignIn = async app => {
  await app.tab('Account').click();
  await press(app.page, 'Sign in or create account');
};

export const openAddresses = async (app, customer) => {
  await app.open({as: customer});
  await app.tab('Account').click();
  await press(app.page, 'Addresses');
};

export const signOut = async app => {
  await app.tab('Account').click();
  await press(app.page, 'Sign out');
  await app.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(app.button('Sign in or create account')).toBeVisible();
};

/** Ends the session just as the app next calls `url`, so that this call is the one refused. */
export const expireDuring = (app, url: string) =>
  app.page.route(
    url,
    async route => {
      await app.expireSession();
      await route.continue();
    },
    {times: 1},
  );
