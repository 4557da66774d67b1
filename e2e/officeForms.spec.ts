import {test} from './support/backOffice.ts';
import {expect} from './support/fixtures.ts';

const DESCRIPTION = 'Sin azúcar';

const openEditedProduct = async (office, shop) => {
  const product = await shop.product();
  await office.open(`products/${product.id}`);
  await office.fill({Description: DESCRIPTION});
  return product;
};

const saveWhileOffline = async office => {
  await office.page.route('**/admin/products/*', route => route.abort(), {times: 1});
  await office.button('Save').click();
  await expect(office.text("The server can't be reached")).toBeVisible();
};

/** Follows a menu link, dismisses the prompt that it raises, and resolves to the prompt's text. */
const dismissNavigationPrompt = async office => {
  const dismissed = office.page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.message();
  });
  await office.menuLink('Orders').click();
  return dismissed;
};

test('saving an edit returns to the list without a prompt', async ({office, shop}) => {
  await openEditedProduct(office, shop);
  await office.save();
  await expect(office.heading).toHaveText('Products');
});

test('leaving a form with unsaved changes asks first', async ({office, shop}) => {
  await openEditedProduct(office, shop);
  expect(await dismissNavigationPrompt(office)).toContain('unsaved changes');
  await expect(office.field('Description')).toHaveValue(DESCRIPTION);
});

test('leaving a form whose save failed asks first', async ({office, shop}) => {
  await openEditedProduct(office, shop);
  await saveWhileOffline(office);
  expect(await dismissNavigationPrompt(office)).toContain('unsaved changes');
});

test('a save that failed offline can be retried', async ({office, shop}) => {
  const product = await openEditedProduct(office, shop);
  await saveWhileOffline(office);
  await office.save();
  expect((await shop.guest.get(`/products/${product.id}`)).description).toBe(DESCRIPTION);
});

test('a form keeps its input while an expired session is renewed', async ({office, shop}) => {
  const product = await openEditedProduct(office, shop);
  await office.expireSession();
  await office.field('Name').press('Enter');
  await expect(office.text('Your session has ended')).toBeVisible();
  await office.signIn();
  await office.save();
  expect((await shop.guest.get(`/products/${product.id}`)).description).toBe(DESCRIPTION);
});

test("an edit keeps a colleague's change to another field", async ({office, shop}) => {
  const product = await openEditedProduct(office, shop);
  await shop.operator.patch(`/admin/products/${product.id}`, {brand: 'Solaria'});
  await office.save();
  expect(await shop.operator.get(`/admin/products/${product.id}`)).toEqual({
    ...product,
    description: DESCRIPTION,
    brand: 'Solaria',
  });
});

test('a list that failed to load recovers on Retry', async ({office}) => {
  await office.open();
  await office.page.route('**/admin/coupons?*', route => route.abort());
  await office.goTo('Coupons');
  await expect(office.text("We couldn't load this")).toBeVisible();
  await office.page.unroute('**/admin/coupons?*');
  await office.button('Retry').click();
  await expect(office.row('SAVE10')).toContainText('Expired');
});
