import {
  expireDuring,
  field,
  fill,
  fillAddress,
  fillProfile,
  openAddresses,
  press,
  signInWith,
  signUp,
} from './support/accountForms.ts';
import {expect, line, NATIONAL_ADDRESS, test, uniqueEmail} from './support/fixtures.ts';
import {failRequestsUntilRetry} from './support/network.ts';

const card = (page, name) => page.getByRole('group', {name});

test('the postcode fills in the state and tells the delivery mode', async ({app, page, shop}) => {
  await openAddresses(app, await shop.customer({address: null}));
  await press(page, 'Add address');
  await fill(page, {Postcode: 'C.P. 44100'});
  await expect(field(page, 'State')).toHaveValue('Jalisco');
  await expect(field(page, 'City')).toHaveValue('Guadalajara');
  await expect(app.text('Free express')).toBeVisible();

  await fill(page, {Postcode: '22000'});
  await expect(field(page, 'State')).toHaveValue('Baja California');
  await expect(field(page, 'City')).toHaveValue('Tijuana');
  await expect(app.text('on purchases of at least MXN 1,000')).toBeVisible();

  await fill(page, {Postcode: '18000'});
  await expect(app.text('We do not recognise this postcode')).toBeVisible();
  await expect(field(page, 'State')).toHaveValue('');

  await fill(page, {City: 'CDMX', Postcode: '06700'});
  await expect(field(page, 'State')).toHaveValue('Ciudad de México');
  await expect(field(page, 'City')).toHaveValue('CDMX');
});

test('neighbourhoods that the server knows are one tap away', async ({app, page, shop}) => {
  await page.route(`${shop.url}/postcodes/03100`, async route => {
    const neighbourhoods = ['Del Valle Centro', 'Insurgentes San Borja'];
    const json = {postcode: '03100', city: 'Benito Juárez', neighbourhoods};
    await route.fulfill({response: await route.fetch(), json});
  });
  await openAddresses(app, await shop.customer());
  await press(page, 'Add address');
  await fill(page, {Postcode: '03100'});
  await page.getByRole('radio', {name: 'Del Valle Centro'}).click();
  await expect(field(page, 'Neighbourhood')).toHaveValue('Del Valle Centro');
  await expect(field(page, 'City')).toHaveValue('Benito Juárez');
});

test('a first address is checked, saved as the default, and edited', async ({app, page, shop}) => {
  const customer = await shop.customer({address: null});
  await openAddresses(app, customer);
  await press(page, 'Add address');
  await fill(page, {Postcode: '6700', Street: '   ', 'Exterior no.': '1'.repeat(21)});
  await press(page, 'Save address');
  await expect(page.getByRole('alert')).toContainText([
    'A postcode has 5 digits',
    'This is required',
    'Use 20 characters or fewer',
  ]);
  await expect(field(page, 'Postcode')).toBeFocused();

  await fillAddress(page, {'Interior no.': '3', 'Cross streets and landmarks': 'Portón azul'});
  await expect(card(page, 'Home')).toContainText('Colima 214, int. 3, Roma Norte');
  await expect(card(page, 'Home')).toContainText('Default');

  await press(page, 'Edit Home');
  await fillAddress(page, {'Exterior no.': '216', 'Interior no.': ''});
  await expect(card(page, 'Home')).toContainText('Colima 216, Roma Norte');
  expect((await customer.get('/addresses')).items).toMatchObject([
    {
      postcode: '06700',
      intNo: null,
      references: 'Portón azul',
      phone: '+525512345678',
      isDefault: true,
    },
  ]);
});

test('the default moves on request, and when it is deleted', async ({app, page, shop}) => {
  const customer = await shop.customer();
  await customer.post('/addresses', NATIONAL_ADDRESS);
  await openAddresses(app, customer);
  await expect(card(page, 'Oficina')).toContainText('National shipping');
  await press(page, 'Make default: Oficina');
  await expect(card(page, 'Oficina')).toContainText('Default');
  await expect(card(page, 'Casa')).not.toContainText('Default');

  await press(page, 'Delete Oficina');
  await press(page, 'Delete address');
  await expect(card(page, 'Oficina')).toBeHidden();
  await expect(card(page, 'Casa')).toContainText('Default');
});

test('an edit outlasts a lost connection and an expired session', async ({app, page, shop}) => {
  const customer = await shop.customer();
  await openAddresses(app, customer);
  await press(page, 'Edit Casa');
  await fill(page, {Street: 'Durango'});
  await app.goOffline();
  await press(page, 'Save address');
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await app.goOnline();
  await expireDuring(app, `${shop.url}/addresses/*`);
  await press(page, 'Save address');
  await expect(field(page, 'E-mail')).toHaveValue(customer.email);
  await signInWith(page, customer);
  await press(page, 'Save address');
  await expect(card(page, 'Casa')).toContainText('Durango 214');
});

test('a list that fails to load offers Retry, and never looks empty', async ({app, page, shop}) => {
  await failRequestsUntilRetry(page, `${shop.url}/addresses`);
  await openAddresses(app, await shop.customer());
  await expect(app.text('The service is unavailable')).toBeVisible();
  await press(page, 'Retry');
  await expect(card(page, 'Casa')).toBeVisible();
});

test("a guest's postcode starts their first address, after signing up", async ({app, page}) => {
  await app.open();
  await app.button('Where should we deliver?').click();
  await fill(page, {Postcode: '44100'});
  await press(page, 'Use this postcode');
  await app.button('44100').click();
  await press(page, 'Sign in to use your addresses');
  await signUp(page, uniqueEmail());
  await fillProfile(page);

  await app.button('44100').click();
  await press(page, 'Add an address');
  await expect(field(page, 'Postcode')).toHaveValue('44100');
  await expect(field(page, 'State')).toHaveValue('Jalisco');
  await expect(field(page, 'Mobile')).toHaveValue('55 1234 5678');

  // Nothing was typed, so there is nothing to ask about.
  await press(page, 'Back');
  await expect(app.tab('Home')).toBeVisible();
});

test("an address added from the cart becomes the cart's destination", async ({app, page, shop}) => {
  await app.open({as: await shop.customer({cart: [line(await shop.product())]})});
  await app.tab('Cart').click();
  await press(page, 'Change');
  await press(page, 'Add an address');
  await page.getByRole('radio', {name: 'Work'}).click();
  await fillAddress(page, {Postcode: '22000'});
  await expect(app.text('National shipping to Work, 22000')).toBeVisible();
});

test('retrying after a lost response saves the address once', async ({app, page, shop}) => {
  const customer = await shop.customer({address: null});
  await openAddresses(app, customer);
  await press(page, 'Add address');
  await fill(page, {
    Postcode: '06700',
    Street: 'Colima',
    'Exterior no.': '214',
    Neighbourhood: 'Roma',
  });
  await page.route('**/addresses', route => route.fetch().then(() => route.abort()), {times: 1});
  await press(page, 'Save address');
  await expect(page.getByRole('alert')).toBeVisible();

  await fillAddress(page);
  expect((await customer.get('/addresses')).items).toMatchObject([{neighbourhood: 'Roma Norte'}]);
});
