import {expect} from '@playwright/test';
import {press} from './accountForms.ts';
import {card} from './cartScreen.ts';

export const searchBox = app => app.page.getByRole('searchbox');
export const chip = (app, name: string) => app.page.getByRole('checkbox', {name, exact: true});
export const heart = (app, {name}) => chip(app, `Favourite: ${name}`);

export const search = async (app, text: string) => {
  await app.tab('Search').click();
  await searchBox(app).fill(text);
  await searchBox(app).press('Enter');
};

export const expectProductPage = (app, {name}) =>
  expect(app.page.getByRole('heading', {name, exact: true})).toBeVisible();

export const openProduct = async (app, product) => {
  await search(app, product.barcode[0] ?? product.name);
  await card(app, product).getByText(product.name).click();
  await expectProductPage(app, product);
};

export const sortBy = async (app, name: string) => {
  await press(app.page, 'Sort by');
  await app.page.getByRole('radio', {name}).click();
};

/** The list fills with the address of each request to a path that starts with `path`. */
export const watchRequests = (app, path: string) => {
  const urls: URL[] = [];
  app.page.on('request', request => {
    const url = new URL(request.url());
    if (`${url.pathname}${url.search}`.startsWith(path)) urls.push(url);
  });
  return urls;
};

/** Holds back the matching requests until the function it gives is called. */
export const holdRequests = async (app, url: string | RegExp) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.page.route(url, route => released.then(() => route.fallback()));
  return release;
};

export const breakRequests = (app, url: string | RegExp) =>
  app.page.route(url, route => route.fulfill({status: 500, json: {code: 'internal'}}));
