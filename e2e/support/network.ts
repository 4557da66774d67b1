import type {Page} from '@playwright/test';

type UrlPattern = Parameters<Page['route']>[0];

/** Answers matching requests with `response`, in place of the server. */
export const stubResponse = (page: Page, urlPattern: UrlPattern, response) =>
  page.route(urlPattern, route =>
    route.fulfill({headers: {'Access-Control-Allow-Origin': '*'}, ...response}),
  );

/** Answers matching requests as a proxy does while the server is down. */
export const failRequests = (page: Page, urlPattern: UrlPattern) =>
  stubResponse(page, urlPattern, {status: 502, body: '<h1>Bad gateway</h1>'});

/** Leaves matching requests pending. */
export const stallRequests = (page: Page, urlPattern: UrlPattern) =>
  page.route(urlPattern, () => {});

/** Like `failRequests`, until the user presses Retry. A background refetch before that still fails. */
export const failRequestsUntilRetry = async (page: Page, urlPattern: UrlPattern) => {
  await page.addInitScript(() => {
    const recordRetry = ({target}) =>
      (globalThis.wasRetryPressed ||= target.textContent === 'Retry');
    addEventListener('click', recordRetry, {capture: true});
  });
  await failRequests(page, urlPattern);
  await page.route(urlPattern, async route => {
    const wasRetryPressed = await page.evaluate(() => globalThis.wasRetryPressed);
    await (wasRetryPressed ? route.continue() : route.fallback());
  });
};
