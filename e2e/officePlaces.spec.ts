import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';

test('a new branch gets hours, a zone and an extra slot on its own clock', async ({
  office,
  shop,
}) => {
  await office.open('branches/create');
  await office.fill({
    Name: 'Patli Cancún',
    Phone: '(998) 123-4567',
    Latitude: '21.16',
    Longitude: '-86.85',
  });
  await office.page.getByRole('group', {name: 'Monday'}).getByLabel('Closes').fill('02:00');
  await office.button('Copy Monday to all').click();
  await office.choose('Sunday', 'Closed');
  await office.choose('Time zone', 'Quintana Roo');
  await office.save();
  await expect(office.row('Patli Cancún')).toContainText('Mon–Sat 08:00–02:00 Sun Closed');

  await office.goTo('Zones');
  await office.link('New zone').click();
  await office.fill({Postcode: '775'});
  await office.button('Save').click();
  await expect(office.field('Branch')).toHaveAccessibleDescription('This is required');
  await office.choose('Branch', 'Patli Cancún');
  await office.save();
  expect(await shop.guest.get('/zones/77500')).toMatchObject({
    zoneType: 'express',
    schedule: {timeZone: 'America/Cancun'},
  });

  await office.goTo('Delivery slots');
  await office.link('Extra slot').click();
  await office.fill({Date: '2027-01-08', Starts: '06:00', Ends: '07:00', Capacity: '3'});
  await office.choose('Branch', 'Patli Cancún');
  await office.save();
  expect((await shop.guest.get('/slots', {postcode: '77500'})).items).toContainEqual(
    expect.objectContaining({start: '2027-01-08T11:00:00.000Z', capacity: 3}),
  );

  await office.goTo('Zones');
  await expect(office.link('New zone')).toBeVisible();
  await office.search('775');
  await office.link('775').click();
  await office.choose('Service', 'National');
  await office.save();
  expect((await shop.guest.get('/zones/77500')).zoneType).toBe('national');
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
