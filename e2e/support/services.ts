import {expect, type Page} from '@playwright/test';

export const openFromAccount = async (app, row: string) => {
  await app.tab('Account').click();
  await app.button(new RegExp(`^${row}`)).click();
};

/** Waits until the replies kept for the next start hold `text`. */
export const expectSaved = (page: Page, text: string) =>
  expect
    .poll(() => page.evaluate(part => localStorage.getItem('patli.queries')?.includes(part), text))
    .toBe(true);

/** Changes the settings for this phone alone, since other tests share the shop's. */
export const overrideSettings = async (page: Page, shop, changes) => {
  const json = {...(await shop.guest.get('/settings')), ...changes};
  await page.route(`${shop.url}/settings`, route => route.fulfill({json}));
};
