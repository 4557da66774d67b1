import {denyCamera, removeCamera, showBarcode} from '../support/barcodeCamera.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests} from '../support/network.ts';
import {BARCODE_URL, openScanner, submitBarcode} from '../support/scannerScreen.ts';
import {test} from './support/capture.ts';

test.beforeEach(({page}) => showBarcode(page, null));

test('the scanner before and during a lookup', async ({app, page, capture}) => {
  await stallRequests(page, BARCODE_URL);
  await openScanner(app);
  await expect(page.getByRole('switch', {name: 'Torch'})).toBeVisible();
  await capture('scanner');
  await page.getByRole('switch', {name: 'Torch'}).click();
  await showBarcode(page, '7501000000012');
  await expect(app.text('Looking it up')).toBeVisible();
  await capture('scanner-loading');
});

test('the scanner with an unknown barcode', async ({app, page, capture}) => {
  await openScanner(app);
  await submitBarcode(page, '4006381333931');
  await expect(app.heading('Product not in catalogue')).toBeVisible();
  await capture('scanner-no-match');
});

test('the scanner when a lookup fails', async ({app, page, capture}) => {
  await failRequests(page, BARCODE_URL);
  await openScanner(app);
  await submitBarcode(page, '7501000000012');
  await expect(app.button('Retry')).toBeVisible();
  await capture('scanner-error');
});

test('the scanner with the camera denied', async ({app, page, capture}) => {
  await denyCamera(page);
  await openScanner(app);
  await expect(app.button('Open settings')).toBeVisible();
  await capture('scanner-denied');
});

test('the scanner with no camera and an invalid code', async ({app, page, capture}) => {
  await removeCamera(page);
  await openScanner(app);
  await submitBarcode(page, '75010');
  await expect(app.heading('No camera found')).toBeVisible();
  await expect(app.text('Enter the 8 to 14 digits')).toBeVisible();
  await capture('scanner-no-camera');
});

test('the scanner offline', async ({app, page, capture}) => {
  await openScanner(app);
  await expect(page.getByTestId('camera')).toHaveJSProperty('readyState', 4);
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await capture('scanner-offline');
});
