import {AxeBuilder} from '@axe-core/playwright';
import {openSignIn, press} from './support/accountForms.ts';
import {expect, test} from './support/fixtures.ts';

const expectAccessible = async page => {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
    // The city and the state carry Android's autofill hints, which HTML does not have.
    .disableRules('autocomplete-valid')
    .analyze();
  expect.soft(violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`)).toEqual([]);
};

test('the sign-up form passes the WCAG checks with its errors showing', async ({app, page}) => {
  await app.open();
  await openSignIn(app);
  await page.getByRole('tab', {name: 'Create account'}).click();
  await press(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveCount(3);
  await expectAccessible(page);
});

test("the account's screens pass the WCAG checks", async ({app, page, shop}) => {
  await app.open({as: await shop.customer()});
  await app.tab('Account').click();
  await expectAccessible(page);
  for (const row of ['Ana López', 'Change password', 'Privacy notice', 'Delete account']) {
    await app.button(row).click();
    await expect(app.button('Back')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Back');
  }
  await press(page, 'Addresses');
  await expect(app.button('Edit Casa')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Edit Casa');
  await expect(app.button('Save address')).toBeVisible();
  await expectAccessible(page);
});
