import {expect, type Page} from '@playwright/test';
import {apiClient} from './apiClient.ts';

/** The app on one phone. */
export const createPhone = (page: Page, apiUrl: string) => {
  const tab = (name: string) => page.getByRole('tab', {name: new RegExp(`^${name}(,|$)`)});
  const started = () => expect(page.getByRole('tab').first()).toBeVisible();
  const banner = page.getByTestId('offline-banner');

  return {
    page,
    tab,

    /** Starts the app as a guest, or `as` someone who signed in earlier. `storage` presets stored entries. */
    open: async ({as = null, language = null, textScale = 1, storage = {}} = {}) => {
      const saved = {...storage};
      const slice = state => JSON.stringify({version: 1, state});
      if (language) saved['patli.preferences'] = slice({language});
      if (as) {
        const {email, password} = as;
        const {token, user} = await apiClient(apiUrl).post('/auth/login', {email, password});
        saved['patli.token'] = token;
        saved['patli.session'] = slice({account: user});
      }
      const blankPage = `${process.env.E2E_APP_URL}blank`;
      await page.route(blankPage, route => route.fulfill({contentType: 'text/html'}), {times: 1});
      await page.goto(blankPage);
      await page.evaluate(entries => void Object.assign(localStorage, entries), saved);
      await page.goto(`${process.env.E2E_APP_URL}?api=${apiUrl}&textScale=${textScale}&notch`);
      await started();
    },

    restart: async () => {
      await page.reload();
      await started();
    },

    /** Cuts the phone off from the API. The app itself still loads, so it can restart offline. */
    goOffline: async () => {
      await page.context().route(`${apiUrl}/**`, route => route.abort('internetdisconnected'));
      await page.context().setOffline(true);
      await expect(banner).toBeVisible();
      // A page served from here counts as remote. An older Chromium has no such permission.
      await Promise.allSettled([page.context().grantPermissions(['local-network-access'])]);
      await page
        .context()
        .route(`${process.env.E2E_APP_URL}**`, async route =>
          route.fulfill({response: await route.fetch()}),
        );
    },

    goOnline: async () => {
      await page.context().unroute(`${apiUrl}/**`);
      await page.context().setOffline(false);
      await expect(banner).toBeHidden();
    },

    /** Ends the phone's session on the server, behind the app's back. */
    expireSession: async () => {
      const token = await page.evaluate(() => localStorage.getItem('patli.token'));
      await apiClient(apiUrl, token).post('/auth/logout');
    },

    button: (name: string | RegExp) => page.getByRole('button', {name}),
    heading: (name: string | RegExp) => page.getByRole('heading', {name}),
    /** Screens under the top one stay in the page, so plain `getByText` finds their text too. */
    text: (text: string | RegExp, options?) =>
      page
        .getByText(text, options)
        .and(page.locator(':not([aria-hidden=true] *)'))
        .filter({visible: true}),
  };
};
