import {setServerTime} from '../../api/http/serverClock';
import {createFormat} from '../useFormat';

const [en, es] = [createFormat('en'), createFormat('es')];
const PAST_MIDNIGHT = '2027-01-08T06:59:00.000Z';

test('times and dates are those of the given zone', () => {
  expect(es.time(PAST_MIDNIGHT)).toBe('0:59');
  expect(es.time(PAST_MIDNIGHT, 'America/Tijuana')).toBe('22:59');
  expect(es.date(PAST_MIDNIGHT, 'long')).toBe('viernes 8 de enero');
  expect(en.date(PAST_MIDNIGHT, 'long', 'America/Tijuana')).toBe('Thursday, January 7');
  expect(en.calendarDate('2027-01-10', 'withYear')).toBe('Jan 10, 2027');
});

test("near days are named from the server's clock", () => {
  setServerTime(Date.parse('2027-01-07T18:00:00.000Z'));
  expect(en.day(PAST_MIDNIGHT, 'short')).toBe('tomorrow');
  expect(en.day(PAST_MIDNIGHT, 'short', 'America/Tijuana')).toBe('today');
  expect(es.day('2027-01-07T05:59:00.000Z', 'short')).toBe('ayer');
  expect(es.day('2027-01-09T18:00:00.000Z', 'tab')).toBe('sáb 9');
});

test('an amount cannot wrap between its currency code and its figure', () => {
  expect(createFormat('en').money(1080_00)).toBe('MXN\u00A01,080');
});
