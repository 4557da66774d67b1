import type {Page} from '@playwright/test';
import {expectNoAxeViolations} from './accessibility.ts';
import {serveBuiltSite} from './builtSite.ts';
import {test as base, expect} from './fixtures.ts';
import {OPERATOR_LOGIN} from './shop.ts';

const createOffice = (page: Page, url: string) => {
  const button = (name: string) => page.getByRole('button', {name, exact: true});
  const link = (name: string) => page.getByRole('main').getByRole('link', {name, exact: true});
  const field = (label: string) =>
    page.getByLabel(label, {exact: true}).and(page.locator('input, textarea'));
  const fill = async (fields: Record<string, string>) => {
    for (const [label, text] of Object.entries(fields)) await field(label).fill(text);
  };
  const signIn = async ({email, password} = OPERATOR_LOGIN) => {
    await fill({'E-mail': email, Password: password});
    await button('Sign in').click();
  };

  return {
    page,
    url,
    button,
    link,
    field,
    fill,
    signIn,
    text: (text: string | RegExp) => page.getByText(text),
    row: (hasText: string) => page.getByRole('row').filter({hasText}),
    panel: (name: string) => page.getByRole('region', {name}),

    /** Signs in as the operator on the way to a page. */
    open: async (path = '') => {
      await page.goto(`${url}#/${path}`);
      await signIn();
      await expect(page.getByRole('navigation', {name: 'Menu'})).toBeVisible();
    },
    goTo: (name: string) =>
      page
        .getByRole('navigation', {name: /^Men[uú]$/})
        .getByRole('link', {name})
        .click(),
    search: async (text: string) => {
      await page.getByRole('searchbox').fill(text);
      await expect(page).toHaveURL(/%22q%22/);
    },
    choose: async (name: string, option: string, typed?: string) => {
      const box = page.getByRole('combobox', {name, exact: true});
      await box.click();
      if (typed) await box.fill(typed);
      await page.getByRole('option', {name: option}).click();
    },
    save: async () => {
      await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeHidden();
      await button('Save').click();
      await expect(page.getByRole('alert').filter({hasText: 'Saved'})).toBeVisible();
    },
    pickFile: (name: string, content: string | Buffer) =>
      page
        .getByLabel(/^Choose or drop/)
        .setInputFiles({name, mimeType: '', buffer: Buffer.from(content)}),
    expectAccessible: async () => {
      await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
      await page.waitForFunction(() =>
        document.getAnimations().every(({playState}) => playState !== 'running'),
      );
      await expectNoAxeViolations(page, page.url());
    },
  };
};

/** Adds `office`: the built back office on a desktop, beside the phone. */
export const test = base.extend<{office: ReturnType<typeof createOffice>}, {officeUrl: string}>({
  officeUrl: [
    async ({apiUrl}, use) => {
      process.env.VITE_API_URL = apiUrl;
      const site = await serveBuiltSite('backoffice/vite.config.ts');
      await use(site.url);
      await site.close();
    },
    {scope: 'worker', timeout: 300_000},
  ],

  office: async ({context, officeUrl, shop}, use) => {
    const page = await context.newPage();
    await page.setViewportSize({width: 1280, height: 900});
    // In production the API serves these pages, under its own policy.
    const policy = (await fetch(`${shop.url}/health`)).headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self'");
    await page.route(officeUrl, async route =>
      route.fulfill({
        response: await route.fetch(),
        headers: {'content-type': 'text/html', 'content-security-policy': policy},
      }),
    );
    await use(createOffice(page, officeUrl));
  },
});
