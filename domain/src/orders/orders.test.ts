import {expect, test} from 'vitest';
import {canMove, isLate, nextStep, OPEN_STATUSES, ORDER_STATUSES} from './flow.ts';
import {orderNotification} from './notification.ts';
import {changeProblem, suggestBanknotes} from './payment.ts';

const cancellableBy = actor => ORDER_STATUSES.filter(from => canMove(from, 'cancelled', actor));

test('a customer cancels while pending or confirmed, an operator until delivery', () => {
  expect(cancellableBy('customer')).toEqual(['pending', 'confirmed']);
  expect(cancellableBy('operator')).toEqual(OPEN_STATUSES);
});

test('an operator moves one step at a time, and never confirms an unpaid order', () => {
  expect(Object.fromEntries(ORDER_STATUSES.map(from => [from, nextStep(from)]))).toEqual({
    pending: null,
    payment_failed: null,
    confirmed: 'preparing',
    preparing: 'out_for_delivery',
    out_for_delivery: 'delivered',
    delivered: null,
    cancelled: null,
  });
});

test('only an open order past its promise is late', () => {
  const promisedAt = '2027-01-07T20:00:00Z';
  const due = Date.parse(promisedAt);
  expect(isLate({status: 'preparing', promisedAt}, due)).toBe(false);
  expect(isLate({status: 'preparing', promisedAt}, due + 1)).toBe(true);
  expect(isLate({status: 'delivered', promisedAt}, due + 1)).toBe(false);
});

test('"change for" covers the total', () => {
  expect(changeProblem(19_999, 20_000)?.code).toBe('change_too_small');
  expect(changeProblem(20_000, 20_000)).toBeNull();
  expect(changeProblem(null, 20_000)).toBeNull();
});

test.each([
  [2_900, [5_000, 10_000, 20_000]],
  [20_000, [40_000, 50_000, 100_000]],
  [48_670, [50_000, 100_000]],
  [108_000, [150_000, 200_000]],
])('banknotes for %i cents', (total, notes) => expect(suggestBanknotes(total)).toEqual(notes));

test('a notification carries the folio and the status in the language asked for', () => {
  const change = {orderId: 'o', folio: 'P-48213', status: 'out_for_delivery', step: 3};
  expect(orderNotification(change, 'es')).toEqual({
    id: 'o:3',
    orderId: 'o',
    title: 'Pedido P-48213',
    body: 'Tu pedido va en camino.',
  });
});
