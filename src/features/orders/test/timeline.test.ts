import {timelineOf} from '../timeline';

test.each([
  [
    'confirmed preparing',
    'confirmed:done preparing:current out_for_delivery:ahead delivered:ahead',
  ],
  [
    'confirmed preparing out_for_delivery delivered',
    'confirmed:done preparing:done out_for_delivery:done delivered:done',
  ],
  [
    'pending payment_failed pending',
    'pending:current confirmed:ahead preparing:ahead out_for_delivery:ahead delivered:ahead',
  ],
  ['pending payment_failed pending payment_failed cancelled', 'pending:done cancelled:stopped'],
  ['pending payment_failed confirmed cancelled', 'confirmed:done cancelled:stopped'],
])('the history "%s" is drawn as "%s"', (statuses, drawn) => {
  const history = statuses.split(' ').map(status => ({status, at: '2027-01-07T18:00:00.000Z'}));
  const steps = timelineOf({history, status: history.at(-1).status});
  expect(steps.map(({status, state}) => `${status}:${state}`).join(' ')).toBe(drawn);
});
