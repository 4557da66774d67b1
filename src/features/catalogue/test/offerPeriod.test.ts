import {offerWindow} from '@patli/domain';
import {NOW, offer, product} from '../../cart/test/fixtures';
import {offerPeriod} from '../offerPeriod';

const running = (startsAt, endsAt) =>
  product('a', {offers: [offer(90_00, offerWindow(startsAt, endsAt))]});
const weekly = running('2027-01-04', '2027-01-10');

test('the period is the one that most offers share', () => {
  expect(offerPeriod([running('2027-01-01', '2027-01-31'), weekly, weekly], NOW)).toEqual({
    startsAt: '2027-01-04',
    endsAt: '2027-01-10',
    daysLeft: 3,
  });
});

test("it ends at midnight on the shop's calendar", () => {
  expect(offerPeriod([weekly], Date.parse('2027-01-11T05:59:59Z')).daysLeft).toBe(0);
  expect(offerPeriod([weekly], Date.parse('2027-01-11T06:00:00Z'))).toBeNull();
});
