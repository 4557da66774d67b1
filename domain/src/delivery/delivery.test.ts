import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {HOUR_MS, WEEKDAYS, weekOf} from '../time.ts';
import {findNextOpening, openState} from './hours.ts';
import {isAsapOffered, nationalPromise, nextAsapChange} from './promise.ts';
import {bookableSlots} from './slots.ts';

const daily = (open, close, timeZone = 'America/Mexico_City') => ({
  hours: Object.fromEntries(WEEKDAYS.map(day => [day, {open, close}])),
  timeZone,
});
// 7 January 2027 is a Thursday.
const at = (day, clock) => Date.parse(`2027-01-${day}T${clock}:00-06:00`);

describe('findNextOpening', () => {
  test.each([
    ['07:00', at('07', '08:00')],
    ['21:45', at('08', '08:00')],
    ['23:00', at('08', '08:00')],
  ])('a day branch at %s', (time, expectedOpening) => {
    expect(findNextOpening(daily('08:00', '22:00'), at('07', time))).toBe(expectedOpening);
  });

  test('returns null for a branch with no hours', () => {
    expect(
      findNextOpening({hours: {}, timeZone: 'America/Mexico_City'}, at('07', '12:00')),
    ).toBeNull();
  });
});

describe('opening hours', () => {
  test.each([
    ['07:59', {isOpen: false, opensAt: at('07', '08:00')}],
    ['08:00', {isOpen: true, closesAt: at('07', '22:00')}],
    ['22:00', {isOpen: false, opensAt: at('08', '08:00')}],
  ])('a day branch at %s', (clock, state) => {
    expect(openState(daily('08:00', '22:00'), at('07', clock))).toEqual(state);
  });

  test('hours run past midnight into a closed day', () => {
    const schedule = {
      hours: {wed: {open: '18:00', close: '02:00'}},
      timeZone: 'America/Mexico_City',
    };
    expect(openState(schedule, at('07', '01:00'))).toEqual({
      isOpen: true,
      closesAt: at('07', '02:00'),
    });
    expect(openState(schedule, at('07', '02:00'))).toEqual({
      isOpen: false,
      opensAt: at('13', '18:00'),
    });
  });

  test.each(['24:00', '00:00'])('00:00–%s never closes', close => {
    expect(openState(daily('00:00', close), at('07', '23:50'))).toEqual({
      isOpen: true,
      closesAt: null,
    });
    expect(isAsapOffered(daily('00:00', close), at('07', '23:50'))).toBe(true);
  });

  test("the branch's own zone decides", () => {
    expect(openState(daily('08:00', '22:00', 'America/Tijuana'), at('07', '23:00')).isOpen).toBe(
      true,
    );
  });
});

test.each([
  ['07:59', false],
  ['21:30', true],
  ['21:31', false],
])('ASAP at %s from a branch open 8 to 22: %s', (clock, offered) => {
  expect(isAsapOffered(daily('08:00', '22:00'), at('07', clock))).toBe(offered);
});

test('ASAP is asked about again at opening, after the last call and at closing', () => {
  const next = clock => nextAsapChange(daily('08:00', '22:00'), at('07', clock));
  expect(['07:00', '12:00', '21:45'].map(next)).toEqual([
    at('07', '08:00'),
    at('07', '21:30') + 1,
    at('07', '22:00'),
  ]);
});

test('the national promise skips the weekend', () => {
  expect(nationalPromise(at('07', '23:00'))).toBe(at('14', '20:00'));
});

test('a week runs from Monday to Sunday', () => {
  expect(weekOf('2027-01-10')).toEqual({startsAt: '2027-01-04', endsAt: '2027-01-10'});
});

describe('slots', () => {
  test('they start between 60 minutes and 72 hours from now', () => {
    const slots = bookableSlots(daily('00:00', '24:00'), at('07', '12:00'));
    expect(slots).toHaveLength(72);
    expect([slots[0].start, slots.at(-1).start]).toEqual([at('07', '13:00'), at('10', '12:00')]);
  });

  test('each lies inside opening hours, across clock changes too', () => {
    const schedule = daily('08:30', '01:30', 'America/Tijuana');
    const aroundSpring = fc.integer({min: Date.parse('2027-03-09'), max: Date.parse('2027-03-17')});
    fc.assert(
      fc.property(aroundSpring, now => {
        const slots = bookableSlots(schedule, now);
        expect(slots.length).toBeGreaterThan(45);
        for (const {start, end} of slots) {
          expect(end - start).toBe(HOUR_MS);
          expect(openState(schedule, start).closesAt).toBeGreaterThanOrEqual(end);
        }
      }),
      {numRuns: 15},
    );
  });
});
