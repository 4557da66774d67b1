import type {Page} from '@playwright/test';
import {runInEveryDocument} from './runInEveryDocument.ts';

/** The list fills with each link that the app hands to the phone. Call it once for a page. */
export const watchLinks = async (page: Page, {canOpen = true} = {}) => {
  const links: string[] = [];
  await page.exposeFunction('recordLink', (url: string) => links.push(url));
  await runInEveryDocument(
    page,
    hasApp =>
      window.addEventListener('patli:link', event => {
        window.recordLink(event.detail);
        if (!hasApp) event.preventDefault();
      }),
    canOpen,
  );
  return links;
};
