import {weekAhead} from '../weekHours';

const hours = {
  thu: {open: '07:00', close: '02:00'},
  fri: {open: '00:00', close: '00:00'},
  sat: {open: '00:00', close: '24:00'},
  sun: null,
};
const now = Date.parse('2027-01-08T07:00:00Z');

test("the week starts on the branch's own today", () => {
  expect(weekAhead({hours, timeZone: 'America/Cancun'}, now)[0].date).toBe('2027-01-08');
  expect(weekAhead({hours, timeZone: 'America/Tijuana'}, now).map(day => day.hours)).toEqual([
    {open: '7:00', close: '2:00'},
    'allDay',
    'allDay',
    ...Array(4).fill('closed'),
  ]);
});
