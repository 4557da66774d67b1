import {press} from './support/accountForms.ts';
import {getBranchCard, openBranches, POLANCO, setDevicePosition} from './support/branchesScreen.ts';
import {enterPostcode} from './support/cartScreen.ts';
import {expect, test} from './support/fixtures.ts';
import {failRequests} from './support/network.ts';
import {watchLinks} from './support/phoneLinks.ts';
import {expectSaved, openFromAccount} from './support/services.ts';

const SANTA_FE = {latitude: 19.36, longitude: -99.275};

const selectedPin = page => page.locator('[data-testid=map-pin][data-selected=true]');

/** Runs in the page. Code 2 is `POSITION_UNAVAILABLE`. */
const makePositionUnavailable = () => {
  navigator.geolocation.getCurrentPosition = (_onSuccess, onError) =>
    onError({code: 2, PERMISSION_DENIED: 1});
};

test('branches are sorted from a position that never leaves the phone', async ({app, page}) => {
  const sent = [];
  page.on('request', request => sent.push(request.url(), request.postData()));
  const links = await watchLinks(page);
  await openBranches(app, {position: POLANCO});

  await expect(getBranchCard(page, 'Polanco')).toContainText('400 mAv. Horacio 820');
  await expect(getBranchCard(page, 'Roma Norte')).toContainText('3.7 km');
  const top = async name => (await getBranchCard(page, name).boundingBox()).y;
  expect(await top('Polanco')).toBeLessThan(await top('Roma Norte'));
  await expect(selectedPin(page)).toHaveText('Patli Polanco');
  await expect(page.getByTestId('map-origin')).toBeInViewport();
  await expect(page.getByTestId('map')).not.toContainText('Centro de distribución');

  await press(page, 'Directions to Patli Polanco');
  await press(page, 'Call Patli Polanco');
  await expect
    .poll(() => links)
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=19.434%2C-99.1925',
      'tel:+525500000102',
    ]);
  expect(sent.join()).not.toContain(String(POLANCO.latitude));
});

test('the map and the list keep in step', async ({app, page}) => {
  await openBranches(app, {position: POLANCO});
  await expect(selectedPin(page)).toHaveText('Patli Polanco');
  await page.getByRole('radio', {name: /^Patli Roma Norte/}).click();
  await expect(selectedPin(page)).toHaveText('Patli Roma Norte');

  await page.getByTestId('map-pin').filter({hasText: 'Zapopan'}).dispatchEvent('click');
  await expect(selectedPin(page)).toBeInViewport();
  await expect(app.button('Directions to Patli Zapopan')).toBeInViewport();
  await expect(page.getByRole('radio', {name: /^Patli Zapopan/})).toBeChecked();
});

test('with location denied, a postcode gives approximate distances', async ({app, page}) => {
  await openBranches(app);
  const sheet = page.getByRole('dialog', {name: 'Where are you?'});
  await expect(sheet).toContainText("Patli isn't allowed to use your location");
  await enterPostcode(app, '451');
  await expect(sheet).toContainText('A postcode has 5 digits');
  await enterPostcode(app, '18000');
  await expect(sheet).toContainText("We don't know that postcode");

  await enterPostcode(app, ' 76000 ');
  await expect(app.text(/Near 76000, .*Querétaro\s+Distances are approximate/)).toBeVisible();
  await expect(getBranchCard(page, 'Querétaro Centro')).toContainText(/approx\. \d km/);
  await expect(getBranchCard(page, 'Querétaro Centro')).toBeInViewport();
  await expect(selectedPin(page)).toHaveText('Patli Querétaro Centro');

  await setDevicePosition(page, POLANCO);
  await press(page, 'Change location');
  await press(page, 'Use my location');
  await expect(getBranchCard(page, 'Polanco')).toContainText('400 m');
});

test('location allowed in Settings is used on the return from there', async ({app, page}) => {
  const links = await watchLinks(page);
  await openBranches(app);
  await press(page, 'Settings');
  await expect.poll(() => links).toEqual(['app-settings:']);
  await setDevicePosition(page, POLANCO);
  for (const value of ['hidden', 'visible']) {
    await page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {value: state, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
  await expect(app.text('Nearest to you')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('with no position and no postcode, every branch is still listed', async ({app, page}) => {
  await page.addInitScript(makePositionUnavailable);
  await openBranches(app);
  await expect(page.getByRole('dialog')).toContainText("We couldn't get your location");
  await press(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getBranchCard(page, 'Americana')).toBeInViewport();
  await expect(getBranchCard(page, 'Americana')).not.toContainText('km');
  await expect(selectedPin(page)).toHaveCount(0);
});

test("a customer's address stands in for a denied location", async ({app, page, shop}) => {
  await openBranches(app, {as: await shop.customer()});
  await expect(app.text(/^Near 06700/).first()).toBeVisible();
  await expect(selectedPin(page)).toHaveText('Patli Roma Norte');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a failed "Use my location" shows its cause instead of closing the sheet', async ({
  app,
  page,
  shop,
}) => {
  await openBranches(app, {as: await shop.customer()});
  await press(page, 'Change location');
  await expect(page.getByRole('dialog')).toContainText("Patli isn't allowed to use your location");
  await page.evaluate(makePositionUnavailable);
  await press(page, 'Use my location');
  await expect(page.getByRole('dialog')).toContainText("We couldn't get your location");
});

test('hours cover all day, past midnight and a day off', async ({app, page, shop}) => {
  await shop.setClock('2027-01-10T07:00:00Z'); // Sunday, 1:00 in Mexico City
  await openBranches(app, {position: SANTA_FE});
  await expect(getBranchCard(page, 'Polanco')).toContainText('Open nowCloses at 2:00');
  await app.button(/^Closed Opens tomorrow at 8:00/).click();
  await expect(page.getByTestId('opening-day')).toHaveText([
    'SundayClosed',
    ...['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'].map(day => `${day}8:00 – 21:00`),
    'Saturday9:00 – 15:00',
  ]);
  await page.getByTestId('map-pin').filter({hasText: 'Roma Norte'}).dispatchEvent('click');
  await expect(getBranchCard(page, 'Roma Norte')).toContainText('Open now24 hours');
});

test("open now goes by the branch's own zone, and turns as time passes", async ({
  app,
  page,
  shop,
}) => {
  const {id} = await shop.operator.post('/admin/branches', {
    name: 'Patli Tijuana',
    address: 'Av. Revolución 820, Tijuana',
    lat: 32.53,
    lng: -117.04,
    phone: '6640000100',
    timeZone: 'America/Tijuana',
    hours: {thu: {open: '11:00', close: '20:00'}},
  });
  try {
    // It is noon in Mexico City, 10:00 in Tijuana and Friday on the phone.
    await page.clock.install();
    await openBranches(app, {position: {latitude: 32.52, longitude: -117.03}});
    await expect(getBranchCard(page, 'Tijuana')).toContainText('ClosedOpens today at 11:00');
    await app.goOffline();
    await page.clock.fastForward('01:01:00');
    await expect(getBranchCard(page, 'Tijuana')).toContainText('Open nowCloses at 20:00');
  } finally {
    await shop.operator.patch(`/admin/branches/${id}`, {active: false});
  }
});

test('a phone with no dialler or maps app shows the number and the address', async ({
  app,
  page,
}) => {
  await watchLinks(page, {canOpen: false});
  await openBranches(app, {position: POLANCO});
  await press(page, 'Call Patli Polanco');
  await expect(page.getByRole('dialog')).toContainText('55 0000 0102');
  await press(page, 'Close');
  await press(page, 'Directions to Patli Polanco');
  await expect(page.getByRole('dialog', {name: /maps app/})).toContainText('Av. Horacio 820');
});

test('branches seen once can be searched by postcode offline', async ({app, page}) => {
  await openBranches(app);
  await expectSaved(page, 'Patli Zapopan');
  await app.goOffline();
  await app.restart();
  await openFromAccount(app, 'Branches');
  await enterPostcode(app, '48300');
  await expect(getBranchCard(page, 'Puerto Vallarta')).toContainText(/approx\. \d km/);
});

test('Retry loads the branches after a failed request', async ({app, page, shop}) => {
  await failRequests(page, `${shop.url}/branches`);
  await openBranches(app, {position: POLANCO});
  await expect(app.heading("We couldn't load this")).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(getBranchCard(page, 'Polanco')).toBeVisible();
});
