import {press} from './support/accountForms.ts';
import {denyCamera, isCameraOn, removeCamera, showBarcode} from './support/barcodeCamera.ts';
import {
  breakRequests,
  expectProductPage,
  holdRequests,
  searchBox,
  watchRequests,
} from './support/finding.ts';
import {expect, test} from './support/fixtures.ts';
import {watchLinks} from './support/phoneLinks.ts';
import {BARCODE_URL, openScanner, submitBarcode} from './support/scannerScreen.ts';

const PARACETAMOL = {name: 'Paracetamol 500 mg'};
const PRINTED = '7501000000012';
const UNKNOWN = '4006381333931';

const expectCamera = (page, isOn) => expect.poll(() => isCameraOn(page)).toBe(isOn);

const setVisibility = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test.beforeEach(({page}) => showBarcode(page, null));

test('acceptance 2: a barcode opens its product, from the camera and typed', async ({
  app,
  page,
}) => {
  await openScanner(app);
  await submitBarcode(page, '7501000000017');
  await expectProductPage(app, PARACETAMOL);
  await press(page, 'Back');
  await expect(app.heading('Scan a barcode')).toBeVisible();
  await showBarcode(page, PRINTED);
  await expectProductPage(app, PARACETAMOL);
});

test('acceptance 3: an unknown barcode says so and offers search, from the camera and typed', async ({
  app,
  page,
}) => {
  await openScanner(app);
  await showBarcode(page, UNKNOWN);
  await expect(app.heading('Product not in catalogue')).toBeVisible();
  await expect(app.text(UNKNOWN)).toBeVisible();
  await showBarcode(page, null);
  await press(page, 'Scan again');
  await expectCamera(page, true);

  await submitBarcode(page, '7509999999999');
  await expect(app.heading('Product not in catalogue')).toBeVisible();
  await press(page, 'Search by name');
  await expect(searchBox(app)).toBeFocused();
});

test('thirty reads of one code make one lookup', async ({app, page}) => {
  await page.clock.install();
  const lookups = watchRequests(app, '/products/barcode/');
  const release = await holdRequests(app, BARCODE_URL);
  await openScanner(app);
  await showBarcode(page, PRINTED);
  await expect(app.text('Looking it up')).toBeVisible();
  // The camera reads ten frames a second.
  await page.clock.runFor(3000);
  expect(await isCameraOn(page)).toBe(true);
  release();
  await expectProductPage(app, PARACETAMOL);
  expect(lookups).toHaveLength(1);
});

test('it scans again after Back: UPC-A, EAN-8, and the same code too', async ({
  app,
  page,
  shop,
}) => {
  const lookups = watchRequests(app, '/products/barcode/');
  await openScanner(app);
  for (const [index, code] of ['040000030058', '75060343', '75060343'].entries()) {
    await showBarcode(page, code);
    await expectProductPage(app, await shop.guest.get(`/products/barcode/${code}`));
    expect(lookups).toHaveLength(index + 1);
    await showBarcode(page, null);
    await press(page, 'Back');
    await expect(app.heading('Scan a barcode')).toBeVisible();
  }
});

test('the camera and the torch are on only while the scanner is seen', async ({app, page}) => {
  await openScanner(app);
  await page.getByRole('switch', {name: 'Torch'}).click();
  await expect(page.getByTestId('camera')).toHaveAttribute('data-torch', 'true');
  await expectCamera(page, true);

  await setVisibility(page, 'hidden');
  await expectCamera(page, false);
  await setVisibility(page, 'visible');
  await expectCamera(page, true);

  await submitBarcode(page, PRINTED);
  await expectProductPage(app, PARACETAMOL);
  await expectCamera(page, false);
  await expect(page.getByTestId('camera')).toHaveAttribute('data-torch', 'false');
  await press(page, 'Back');
  await expectCamera(page, true);
  await press(page, 'Back');
  await expectCamera(page, false);
});

test('a denied camera is explained, and works on return from the settings', async ({app, page}) => {
  const links = await watchLinks(page);
  await denyCamera(page);
  await openScanner(app);
  await expect(app.text('only to read barcodes')).toBeVisible();
  await expect(app.button('Search by name')).toBeVisible();
  await press(page, 'Open settings');
  await expect.poll(() => links).toEqual(['app-settings:']);

  await setVisibility(page, 'hidden');
  await showBarcode(page, PRINTED);
  await setVisibility(page, 'visible');
  await expectProductPage(app, PARACETAMOL);
});

test('without a camera a code is typed, as it is printed', async ({app, page}) => {
  await removeCamera(page);
  await openScanner(app);
  await expect(app.heading('No camera found')).toBeVisible();
  await submitBarcode(page, '75010');
  await expect(app.text('Enter the 8 to 14 digits')).toBeVisible();

  await breakRequests(app, BARCODE_URL);
  await submitBarcode(page, '7 501000 000017');
  await expect(app.text('Something went wrong on our side')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expectProductPage(app, PARACETAMOL);
});

test('offline it says so, and resumes by itself', async ({app, page}) => {
  await openScanner(app);
  await expectCamera(page, true);
  await expect(page.getByTestId('camera')).toHaveJSProperty('readyState', 4);
  await app.goOffline();
  await expect(app.heading("You're offline")).toBeVisible();
  await expectCamera(page, false);
  await submitBarcode(page, UNKNOWN);
  await showBarcode(page, PRINTED);
  await app.goOnline();
  await expectProductPage(app, PARACETAMOL);
});
