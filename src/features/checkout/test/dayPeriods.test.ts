import {groupByDayPeriod} from '../dayPeriods';

const createSlot = time => ({start: new Date(`2027-01-08T${time}:00-08:00`).toISOString()});

test.each([
  ['00:00', 'night'],
  ['05:00', 'night'],
  ['06:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
  ['23:00', 'evening'],
])("a slot at %s in the branch's time zone belongs to the %s", (time, period) => {
  const slots = [createSlot(time)];
  expect(groupByDayPeriod(slots, 'America/Tijuana')).toEqual([{period, slots}]);
});
