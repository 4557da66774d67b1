import {SLOT_HOLD_MS} from '@patli/domain';
import {choosePayment, option, pickSlot, toDelivery} from '../support/checkoutScreen.ts';
import {expect, EXPRESS_ADDRESS} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';
import {getSampleLines} from './support/sampleCart.ts';

const SLOTS_URL = '**/slots?*';
// A branch with office hours, at which no other spec books slots.
const POSTCODE = '05348';

const openDeliveryStep = async (app, shop, postcode = POSTCODE) => {
  const address = {...EXPRESS_ADDRESS, postcode};
  await app.open({as: await shop.customer({address, cart: await getSampleLines(shop)})});
  await toDelivery(app);
};

/** Sets the capacity of tomorrow's slot at `time` (HH:mm) to 1, and returns the slot. */
const limitSlot = async (shop, time: string) => {
  const start = new Date(`2027-01-08T${time}:00-06:00`).toISOString();
  const {items} = await shop.guest.get('/slots', {postcode: POSTCODE});
  const {id} = items.find(slot => slot.start === start);
  return shop.operator.patch(`/admin/slots/${id}`, {capacity: 1});
};

const fillSlot = async (shop, time: string) => {
  const {id} = await limitSlot(shop, time);
  await (await shop.customer()).post(`/slots/${id}/book`);
};

test('Slot sheet with a full slot, then a hold', async ({app, shop, capture}) => {
  await fillSlot(shop, '09:00');
  await limitSlot(shop, '14:00');
  await openDeliveryStep(app, shop);
  await pickSlot(app, 'Tomorrow', '11:00');
  await expect(option(app, '9:00 – 10:00 Full')).toBeDisabled();
  await capture('checkout-slots');
  await app.button('Reserve').click();
  await expect(app.text('Held for you')).toBeVisible();
  await capture('checkout-slot-held');
});

test('Slot sheet after a lost race', async ({app, shop, capture}) => {
  await openDeliveryStep(app, shop);
  await pickSlot(app, 'Tomorrow', '12:00');
  await fillSlot(shop, '12:00');
  await app.button('Reserve').click();
  await expect(app.text('Slot no longer available')).toBeVisible();
  await capture('checkout-slots-unavailable');
});

test('Review with an expired hold', async ({app, shop, capture}) => {
  await openDeliveryStep(app, shop);
  await pickSlot(app, 'Tomorrow', '16:00');
  await app.button('Reserve').click();
  await expect(app.text('Held for you')).toBeVisible();
  await shop.advanceClock(SLOT_HOLD_MS);
  await choosePayment(app, 'Vouchers on delivery');
  await expect(app.text('Your hold has ended')).toBeVisible();
  await capture('checkout-hold-expired');
});

test('Delivery from a closed branch', async ({app, shop, capture}) => {
  await shop.setClock('2027-01-08T05:30:00.000Z');
  await openDeliveryStep(app, shop, '03100');
  await expect(app.text('First free slot')).toBeVisible();
  await capture('checkout-delivery-closed');
});

test('Slot sheet while it loads', async ({app, page, shop, capture}) => {
  await stallRequests(page, SLOTS_URL);
  await openDeliveryStep(app, shop);
  await option(app, 'Schedule').click();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await capture('checkout-slots-loading');
});

test('Slot sheet with no slots', async ({app, page, shop, capture}) => {
  await stubResponse(page, SLOTS_URL, {json: {items: [], total: 0, page: 1, hold: null}});
  await openDeliveryStep(app, shop);
  await option(app, 'Schedule').click();
  await expect(app.heading('No slots in the next 3 days')).toBeVisible();
  await capture('checkout-slots-empty');
});

test('Slot sheet when it fails to load', async ({app, page, shop, capture}) => {
  await failRequests(page, SLOTS_URL);
  await openDeliveryStep(app, shop);
  await option(app, 'Schedule').click();
  await expect(app.button('Retry')).toBeVisible();
  await capture('checkout-slots-error');
});
