import {DAY_MS, SLOT_HOLD_MS} from '@patli/domain';
import {
  choosePayment,
  continueTo,
  expectStatus,
  option,
  ordersOf,
  pickSlot,
  placeOrder,
  toDelivery,
} from './support/checkoutScreen.ts';
import {expect, EXPRESS_ADDRESS, line, test} from './support/fixtures.ts';

const shopper = async (shop, options = {}) =>
  shop.customer({cart: [line(await shop.seeded('5019'))], ...options});

const slotTomorrowAt = async (customer, hour: number) => {
  const start = new Date(`2027-01-08T${hour}:00:00-06:00`).toISOString();
  const {items} = await customer.get('/slots', {postcode: customer.address.postcode});
  return items.find(slot => slot.start === start);
};

const lastPlaceAt = async (shop, customer, hour: number) =>
  shop.operator.patch(`/admin/slots/${(await slotTomorrowAt(customer, hour)).id}`, {capacity: 1});

test('acceptance 8: of two shoppers who book the last place at once, exactly one gets it', async ({
  app,
  otherPhone,
  shop,
}) => {
  const phones = [app, otherPhone];
  const customers = [await shopper(shop), await shopper(shop)];
  await lastPlaceAt(shop, customers[0], 14);
  for (const [index, phone] of phones.entries()) {
    await phone.open({as: customers[index]});
    await toDelivery(phone);
    await pickSlot(phone, 'Tomorrow', '14:00 – 15:00 Last place');
  }

  await Promise.all(phones.map(phone => phone.button('Reserve tomorrow').click()));
  const outcomes = await Promise.all(
    phones.map(phone => phone.text(/Held for you|Slot no longer available/).innerText()),
  );
  expect([...outcomes].sort()).toEqual([
    expect.stringContaining('Held for you'),
    'Slot no longer available',
  ]);
  const loser = phones[outcomes.indexOf('Slot no longer available')];
  await expect(option(loser, '14:00 – 15:00 Full')).toBeDisabled();
  expect((await slotTomorrowAt(customers[0], 14)).booked).toBe(1);
});

test("a slot picked by date is ordered, and shown in the branch's time", async ({
  app,
  page,
  shop,
}) => {
  const ana = await shopper(shop);
  await app.open({as: ana});
  await toDelivery(app);
  await option(app, 'Schedule').click();
  await app.button('Pick a date').click();
  const picker = page.getByRole('dialog', {name: 'Pick a date'});
  await picker.getByLabel('Date').fill('2027-01-09');
  await picker.getByRole('button', {name: 'OK'}).click();
  await option(app, /^11:00/).click();
  await app.button('Reserve Saturday, 11:00 – 12:00').click();
  await expect(app.text(/Held for you: \d+:\d\d/)).toBeVisible();
  await choosePayment(app);
  await placeOrder(app);

  await expect(app.text('Saturday, January 9, 11:00 – 12:00')).toBeVisible();
  expect(await ordersOf(ana)).toMatchObject([
    {mode: 'scheduled', slot: {start: '2027-01-09T17:00:00.000Z'}},
  ]);
});

test('a hold is given back on choosing ASAP or another address', async ({app, shop}) => {
  const ana = await shopper(shop);
  await ana.post('/addresses', {...EXPRESS_ADDRESS, label: 'Mamá'});
  const booked = async () => (await slotTomorrowAt(ana, 16)).booked;
  const hold = async () => {
    await pickSlot(app, 'Tomorrow', '16:00');
    await app.button('Reserve').click();
    await expect(app.text('Held for you')).toBeVisible();
    expect(await booked()).toBe(1);
  };
  await app.open({as: ana});
  await toDelivery(app);

  await hold();
  await option(app, 'As soon as possible').click();
  await expect.poll(booked).toBe(0);

  await hold();
  await app.button('Back').click();
  await option(app, 'Mamá').click();
  await expect.poll(booked).toBe(0);
});

test('choosing ASAP while a booking is in flight ends with ASAP and no hold', async ({
  app,
  page,
  shop,
}) => {
  const customer = await shopper(shop);
  await app.open({as: customer});
  await toDelivery(app);
  await pickSlot(app, 'Tomorrow', '17:00');
  const pendingBooking = new Promise(resolve => page.route('**/slots/*/book', resolve));
  await app.button('Reserve').click();
  await app.button('Close').click();
  await option(app, 'As soon as possible').click();

  await Promise.all([page.waitForResponse('**/slots/hold'), (await pendingBooking).continue()]);
  await expect(option(app, 'As soon as possible')).toBeChecked();
  expect((await slotTomorrowAt(customer, 17)).booked).toBe(0);
});

test('a lapsed hold that someone else took sends the shopper to pick again', async ({
  app,
  page,
  shop,
}) => {
  const ana = await shopper(shop);
  const slot = await lastPlaceAt(shop, ana, 18);
  await app.open({as: ana});
  await toDelivery(app);
  await pickSlot(app, 'Tomorrow', '18:00');
  await app.button('Reserve').click();
  await choosePayment(app);

  await shop.advanceClock(SLOT_HOLD_MS);
  await (await shop.customer()).post(`/slots/${slot.id}/book`);
  await placeOrder(app);
  await expect(page.getByRole('alert')).toContainText('Slot no longer available');
  await page.getByRole('alert').getByRole('button').click();
  await option(app, 'As soon as possible').click();
  await continueTo(app, 'Review');
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
});

test('a closed branch offers its first free slot in place of ASAP', async ({app, shop}) => {
  await shop.setClock('2027-01-08T05:30:00.000Z');
  const ana = await shopper(shop, {address: {...EXPRESS_ADDRESS, postcode: '03100'}});
  const [first] = (await ana.get('/slots', {postcode: '03100'})).items;
  await app.open({as: ana});
  await toDelivery(app);
  await expect(option(app, 'As soon as possible')).toBeDisabled();
  await expect(app.text('First free slot: tomorrow')).toBeVisible();
  await choosePayment(app);
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');
  expect(await ordersOf(ana)).toMatchObject([{slotId: first.id}]);
});

test("yesterday's slot is forgotten", async ({app, shop}) => {
  await app.open({as: await shopper(shop)});
  await toDelivery(app);
  await pickSlot(app, 'Today', '20:00');
  await app.button('Reserve').click();
  await expect(option(app, 'Schedule')).toContainText('20:00');

  await shop.advanceClock(DAY_MS);
  await app.restart();
  await toDelivery(app);
  await expect(option(app, 'Schedule')).toContainText('Pick a day and time');
});
