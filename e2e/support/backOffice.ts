import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {apiClient} from './apiClient.ts';
import {serveBuiltSite} from './builtSite.ts';
import {test as base, expect} from './fixtures.ts';
import {OPERATOR_LOGIN} from './shop.ts';

export const DESKTOP_VIEWPORT = {width: 1280, height: 900};
const TOKEN_STORAGE_KEY = 'patli.backOffice.token';

const createOffice = (page: Page, url: string, apiUrl: string) => {
  const button = (name: string) => page.getByRole('button', {name, exact: true});
  const link = (name: string) => page.getByRole('main').getByRole('link', {name, exact: true});
  const menuLink = (name: string) =>
    page.getByRole('navigation', {name: /^Men[uú]$/}).getByRole('link', {name});
  const field = (label: string) =>
    page.getByLabel(label, {exact: true}).and(page.locator('input, textarea'));
  const fill = async (fields: Record<string, string>) => {
    for (const [label, text] of Object.entries(fields)) await field(label).fill(text);
  };
  const signIn = async ({email, password} = OPERATOR_LOGIN) => {
    await fill({'E-mail': email, Password: password});
    await button('Sign in').click();
  };
  const readToken = () => page.evaluate(key => localStorage.getItem(key), TOKEN_STORAGE_KEY);

  return {
    page,
    url,
    button,
    link,
    menuLink,
    field,
    fill,
    signIn,
    text: (text: string | RegExp) => page.getByText(text),
    row: (hasText: string) => page.getByRole('row').filter({hasText}),
    dialog: page.getByRole('dialog'),
    heading: page.getByRole('heading', {level: 1}),
    panel: (name: string) => page.getByRole('region', {name}),

    /** Loads `path` with a new operator session. */
    open: async (path = '', language = 'en') => {
      const {token} = await apiClient(apiUrl).post('/auth/login', OPERATOR_LOGIN);
      // Any document of the same origin gives access to its localStorage.
      await page.goto(new URL('/health', url).href);
      await page.evaluate(entries => void Object.assign(localStorage, entries), {
        [TOKEN_STORAGE_KEY]: token,
        'patli.backOffice.language': language,
      });
      await page.goto(`${url}#/${path}`);
    },
    goTo: async (name: string) => {
      await menuLink(name).click();
      await expect(page).toHaveTitle(`${name} · Patli`);
    },
    search: async (text: string) => {
      await page.getByRole('searchbox').fill(text);
      await expect(page).toHaveURL(/%22q%22/);
    },
    choose: async (name: string, option: string, typed?: string) => {
      const box = page.getByRole('combobox', {name, exact: true});
      await box.click();
      if (typed) await box.fill(typed);
      await page.getByRole('option', {name: option}).click();
      const readChoice = () => box.evaluate(element => element.value ?? element.textContent);
      await expect.poll(readChoice).toContain(option);
    },
    save: async () => {
      await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeHidden();
      await button('Save').click();
      await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeVisible();
    },
    pickFile: async (name: string, content: string | Buffer) => {
      // The first import also starts the server's worker process, which compiles its sources.
      const uploaded = page.waitForResponse(/\/admin\/(imports\/|images)/, {timeout: 90_000});
      await page
        .locator('input[type=file]')
        .setInputFiles({name, mimeType: '', buffer: Buffer.from(content)});
      await uploaded;
    },
    /** Clicks `buttonName`, picks `format` in its menu and resolves to the downloaded file. */
    download: async (buttonName: string, format: string) => {
      const downloadEvent = page.waitForEvent('download');
      await button(buttonName).click();
      await page.getByRole('menuitem', {name: format}).click();
      const file = await downloadEvent;
      return {name: file.suggestedFilename(), content: await readFile(await file.path())};
    },
    readToken,
    /** Ends the session on the server, leaving its token in the browser. */
    expireSession: async () => apiClient(apiUrl, await readToken()).post('/auth/logout'),
  };
};

/** Adds `office`: the built back office on a desktop, beside the phone. */
export const test = base.extend<{office: ReturnType<typeof createOffice>}, {officeUrl: string}>({
  officeUrl: [
    async ({apiUrl}, use) => {
      process.env.VITE_API_URL = apiUrl;
      // In production the API serves these pages, under its own Content-Security-Policy.
      const policy = (await fetch(`${apiUrl}/health`)).headers.get('content-security-policy');
      expect(policy).toContain("script-src 'self'");
      const site = await serveBuiltSite('backoffice/vite.config.ts', {
        'content-security-policy': policy,
      });
      await use(site.url);
      await site.close();
    },
    {scope: 'worker', timeout: 300_000},
  ],

  office: async ({context, officeUrl, shop}, use) => {
    const page = await context.newPage();
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await use(createOffice(page, officeUrl, shop.url));
  },
});
