import type {Page} from '@playwright/test';
import {openFromAccount} from './services.ts';

export const POLANCO = {latitude: 19.4304, longitude: -99.1925};

export const getBranchCard = (page: Page, name: string) =>
  page.getByTestId('branch').filter({hasText: `Patli ${name}`});

export const setDevicePosition = async (page: Page, position) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
};

/** Without `position`, the location permission is denied. */
export const openBranches = async (app, {position = null, as = null} = {}) => {
  if (position) await setDevicePosition(app.page, position);
  else await app.page.context().grantPermissions([]);
  await app.open({as});
  await openFromAccount(app, 'Branches');
};
