import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';

const createBranch = (shop, fields) =>
  shop.operator.post('/admin/branches', {
    phone: '+529981234567',
    lat: 21.16,
    lng: -86.85,
    hours: {mon: {open: '08:00', close: '22:00'}},
    ...fields,
  });

const createZone = (shop, postcode: string, branch) =>
  shop.operator.post('/admin/zones', {postcode, zoneType: 'express', branchId: branch.id});

test('a new branch is saved with its hours, time zone and slot capacity', async ({
  office,
  shop,
}) => {
  await office.open('branches/create');
  await office.fill({
    Name: 'Patli Cancún',
    Phone: '(998) 123-4567',
    Latitude: '21.16',
    Longitude: '-86.85',
    'Orders per slot': '4',
  });
  await office.page.getByRole('group', {name: 'Monday'}).getByLabel('Closes').fill('02:00');
  await office.button('Copy Monday to all').click();
  await office.choose('Sunday', 'Closed');
  await office.choose('Time zone', 'Quintana Roo');
  await office.save();
  await expect(office.row('Patli Cancún')).toContainText('Mon–Sat 08:00–02:00 Sun Closed');
  expect((await shop.operator.get('/admin/branches', {q: 'Patli Cancún'})).items).toMatchObject([
    {timeZone: 'America/Cancun', slotCapacity: 4},
  ]);
});

test('an express zone requires a branch', async ({office}) => {
  await office.open('zones/create');
  await office.fill({Postcode: '775'});
  await office.button('Save').click();
  await expect(office.field('Branch')).toHaveAccessibleDescription('This is required');
});

test('a new zone assigns every postcode with its prefix to the branch', async ({office, shop}) => {
  const branch = await createBranch(shop, {name: 'Patli Cozumel'});
  await office.open('zones/create');
  await office.fill({Postcode: '776'});
  await office.choose('Branch', branch.name);
  await office.save();
  expect(await shop.guest.get('/zones/77600')).toMatchObject({
    zoneType: 'express',
    branchId: branch.id,
  });
});

test('an express zone can be changed to national', async ({office, shop}) => {
  const zone = await createZone(shop, '779', await createBranch(shop, {name: 'Patli Bacalar'}));
  await office.open(`zones/${zone.id}`);
  await office.choose('Service', 'National');
  await office.save();
  expect((await shop.guest.get('/zones/77930')).zoneType).toBe('national');
});

test("an extra slot's times are read in its branch's time zone", async ({office, shop}) => {
  const branch = await createBranch(shop, {name: 'Patli Tulum', timeZone: 'America/Cancun'});
  await createZone(shop, '777', branch);
  await office.open('slots');
  await office.link('Extra slot').click();
  await office.fill({Date: '2027-01-08', Starts: '06:00', Ends: '07:00', Capacity: '3'});
  await office.choose('Branch', branch.name);
  await office.save();
  expect((await shop.guest.get('/slots', {postcode: '77760'})).items).toContainEqual(
    expect.objectContaining({start: '2027-01-08T11:00:00.000Z', capacity: 3}),
  );
});

test("a slot's capacity never goes below what is booked", async ({office, shop}) => {
  const ana = await shop.customer();
  const {items} = await ana.get('/slots', {postcode: ana.address.postcode});
  const slotId = items.find(slot => slot.start === '2027-01-08T16:00:00.000Z').id;
  const lines = [line(await shop.product())];
  await ana.order(lines, {slotId});
  await ana.order(lines, {slotId});

  await office.open('slots');
  await office.button('Next day').click();
  await office.choose('Branch', 'Patli Roma Norte');
  const capacity = office.field('Capacity: 10:00–11:00 · Patli Roma Norte');
  await capacity.fill('1');
  await capacity.press('Enter');
  await expect(capacity).toHaveAccessibleDescription("Can't be below what is booked");
  await capacity.fill('2');
  await capacity.press('Enter');
  await expect(office.row('10:00–11:00')).toContainText('2 of 2Full');
  await office.button('Reset').click();
  await expect(office.row('10:00–11:00')).not.toContainText('Full');
});

test("the shop's contacts reach the app, and the change shows in Activity", async ({
  office,
  shop,
}) => {
  await office.open('settings');
  await office.fill({'Support phone': '800 123', 'Suggestions e-mail': ''});
  await office.button('Save').click();
  await expect(office.field('Support phone')).toHaveAccessibleDescription(
    'Enter a 10-digit Mexican number',
  );
  await office.fill({'Support phone': '800 123 4567'});
  await office.save();
  expect(await shop.guest.get('/settings')).toMatchObject({
    supportPhone: '+528001234567',
    suggestionsEmail: null,
  });

  await office.goTo('Activity');
  await expect(office.row('Shop details').first()).toContainText('→ 800 123 4567');
});
