import {HOUR_MS, MINUTE_MS, SLOT_HOLD_MS} from '@patli/domain';
import {slotsPageSchema} from '@patli/domain/api';
import {describe, expect, it} from 'vitest';
import {addBranch, addZone, everyDay} from '../support/catalogue.ts';
import {atOnce, line, NATIONAL_POSTCODE, ok, refusal, useShop} from '../support/shop.ts';

const shop = useShop();
const UNAVAILABLE = refusal(409, 'slot_unavailable', {message: 'Slot no longer available'});

/** A branch of its own, open from 9:00 to 15:00, and someone whom it serves. */
const smallBranch = async postcode => {
  const branch = await addBranch(shop.server, {hours: everyDay('09:00', '15:00'), slotCapacity: 2});
  await addZone(shop.server, {postcode, branchId: branch.id});
  const edit = fields => ok(shop.operator.patch(`/admin/branches/${branch.id}`, fields));
  return {branch, edit, shopper: await shop.shopper({postcode})};
};

describe('the slots on offer', () => {
  it('run from 60 minutes to 72 hours ahead, the same for all who ask at once', async () => {
    const [page, ...others] = await atOnce(4, () =>
      ok(shop.server.get('/slots', {postcode: '06700'})),
    );
    expect(page).toEqual(slotsPageSchema.parse(page));
    expect(others).toEqual([page, page, page]);
    expect(page.total).toBe(72);
    expect([page.items[0].start, page.items[71].start]).toEqual([
      '2027-01-07T19:00:00.000Z',
      '2027-01-10T18:00:00.000Z',
    ]);
  });

  it('are none outside the express zones', async () => {
    expect((await (await shop.shopper({postcode: NATIONAL_POSTCODE})).slots()).items).toEqual([]);
  });

  it("follow later changes of the branch's hours and capacity", async () => {
    const {edit, shopper} = await smallBranch('44100');
    const [atOne, atTwo] = (await shopper.slots()).items;
    await ok(shopper.book(atOne));
    await edit({hours: everyDay('09:00', '14:00'), slotCapacity: 5});
    expect((await shopper.slots()).items.slice(0, 2)).toMatchObject([
      {id: atOne.id, capacity: 5, booked: 1},
      {start: '2027-01-08T15:00:00.000Z'},
    ]);
    expect(await shopper.book(atTwo)).toMatchObject(UNAVAILABLE);
    await edit({slotCapacity: 0});
    expect((await shopper.slots()).items[0]).toMatchObject({capacity: 1, booked: 1});
  });
});

describe('a hold', () => {
  it('keeps a place for exactly 10 minutes, and is then cleared away', async () => {
    const [slot, holder, rival] = [await shop.slot(1), await shop.shopper(), await shop.shopper()];
    const hold = await ok(holder.book(slot));
    await shop.pass(SLOT_HOLD_MS - 1);
    expect((await holder.slots()).hold).toEqual(hold);
    expect(await rival.book(slot)).toMatchObject(UNAVAILABLE);
    await shop.pass(1);
    expect((await holder.slots()).hold).toBeNull();
    await ok(rival.book(slot));
    expect(await holder.tryOrder([line(await shop.product())], {slotId: slot.id})).toMatchObject(
      UNAVAILABLE,
    );
    await expect
      .poll(() => shop.server.sql('SELECT user_id FROM slot_holds WHERE slot_id = $1', [slot.id]))
      .toEqual([{user_id: rival.id}]);
  });

  it('moves with a new booking, stays after a refused one, and can be dropped', async () => {
    const [first, second, full] = [await shop.slot(1), await shop.slot(1), await shop.slot(0)];
    const shopper = await shop.shopper();
    for (const slot of [first, second, second]) await ok(shopper.book(slot));
    expect(await shopper.book(full)).toMatchObject(UNAVAILABLE);
    expect([await shop.booked(first), await shop.booked(second)]).toEqual([0, 1]);
    await ok(shopper.delete('/slots/hold'));
    expect(await shop.booked(second)).toBe(0);
  });

  it('passes to the order, even once the slot is less than an hour away', async () => {
    const [holder, late] = [await shop.shopper(), await shop.shopper()];
    const [slot] = (await holder.slots()).items;
    await ok(holder.book(slot));
    await shop.pass(5 * MINUTE_MS);
    expect(await late.book(slot)).toMatchObject(UNAVAILABLE);
    expect(await holder.order([line(await shop.product())], {slotId: slot.id})).toMatchObject({
      mode: 'scheduled',
      slot: {start: slot.start, end: slot.end},
      promisedAt: slot.end,
    });
    expect(await shop.booked(slot)).toBe(1);
    expect((await holder.slots()).hold).toBeNull();
  });

  it('is not made longer by booking its slot again', async () => {
    const [slot, shopper] = [await shop.slot(1), await shop.shopper()];
    const hold = await ok(shopper.book(slot));
    await shop.pass(5 * MINUTE_MS);
    expect(await ok(shopper.book(slot))).toEqual(hold);
  });
});

it("refuses an order for another branch's slot", async () => {
  const {shopper} = await smallBranch('72000');
  const [slot, product] = [await shop.slot(1), await shop.product()];
  expect(await shopper.tryOrder([line(product)], {slotId: slot.id})).toMatchObject(
    refusal(422, 'mode_unavailable'),
  );
  expect(await shop.booked(slot)).toBe(0);
});

describe('slots in the back office', () => {
  it('take no capacity below what is booked, and can go back to following the branch', async () => {
    const slot = await shop.slot(3);
    const setCapacity = capacity => shop.operator.patch(`/admin/slots/${slot.id}`, {capacity});
    await (await shop.shopper()).order([line(await shop.product())], {slotId: slot.id});
    await ok((await shop.shopper()).book(slot));
    expect(await setCapacity(1)).toMatchObject(refusal(422, 'capacity_below_booked'));
    expect(await ok(setCapacity(2))).toMatchObject({capacity: 2, booked: 2, followsBranch: false});
    expect(await ok(setCapacity(null))).toMatchObject({capacity: 6, followsBranch: true});
  });

  it('reject a PATCH that changes their times, and keep their capacity', async () => {
    const slot = await shop.slot(3);
    const end = new Date(Date.parse(slot.end) + HOUR_MS);
    expect(await shop.operator.patch(`/admin/slots/${slot.id}`, {end, capacity: 1})).toMatchObject(
      refusal(422, 'slot_window_fixed'),
    );
    expect(await ok(shop.operator.get(`/admin/slots/${slot.id}`))).toEqual(slot);
  });

  it.each([
    [{end: '2027-01-08T17:00:00Z'}, 422, 'dates_reversed'],
    [{branchId: '00000000-0000-4000-8000-000000000000'}, 422, 'unknown_branch'],
    [{booked: 1}, 400, 'invalid_input'],
  ])('cannot be created with %j', async (fields, status, code) => {
    const body = {
      branchId: shop.branch.id,
      start: '2027-01-08T18:30:00Z',
      end: '2027-01-08T19:30:00Z',
      capacity: 1,
      ...fields,
    };
    expect(await shop.operator.post('/admin/slots', body)).toMatchObject(refusal(status, code));
  });

  it("can be added outside the branch's hours, and listed by its calendar day", async () => {
    const {branch, shopper} = await smallBranch('76000');
    const start = Date.parse('2027-01-07T22:00:00-06:00');
    const body = {
      branchId: branch.id,
      start: new Date(start),
      end: new Date(start + HOUR_MS),
      capacity: 1,
    };
    const extra = await ok(shop.operator.post('/admin/slots', body));
    await ok(shopper.book(extra));
    expect((await shopper.slots()).items[2]).toMatchObject({id: extra.id, booked: 1});
    const {items} = await ok(
      shop.operator.get('/admin/slots', {branchId: branch.id, date: '2027-01-07'}),
    );
    expect(items.map(slot => slot.isExtra)).toEqual([false, false, true]);
  });
});
