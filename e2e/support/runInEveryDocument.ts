import type {Page} from '@playwright/test';

/** Runs `script` in the page now, and again after each navigation. */
export const runInEveryDocument = async (page: Page, script, argument) => {
  await page.addInitScript(script, argument);
  await page.evaluate(script, argument);
};
