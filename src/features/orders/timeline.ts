import {awaitsPayment, type OrderStatus} from '@patli/domain';
import type {Order} from '@patli/domain/api';

export const DELIVERY_STEPS: OrderStatus[] = [
  'confirmed',
  'preparing',
  'out_for_delivery',
  'delivered',
];

export type TimelineStep = {
  status: OrderStatus;
  at: string | null;
  state: 'done' | 'current' | 'stopped' | 'ahead';
};

const stateOfLatest = (status: OrderStatus): TimelineStep['state'] => {
  if (status === 'delivered') return 'done';
  return status === 'cancelled' || status === 'payment_failed' ? 'stopped' : 'current';
};

/** What happened and what is still to come. Failed attempts to pay matter only until one works. */
export const timelineOf = ({
  history,
  status,
}: Pick<Order, 'history' | 'status'>): TimelineStep[] => {
  const wasConfirmed = history.some(entry => entry.status === 'confirmed');
  const earlier = history
    .slice(0, -1)
    .filter((entry, index) =>
      wasConfirmed ? !awaitsPayment(entry.status) : index === 0 && entry.status !== status,
    );
  const ahead =
    status === 'cancelled' ? [] : DELIVERY_STEPS.slice(DELIVERY_STEPS.indexOf(status) + 1);
  return [
    ...earlier.map((entry): TimelineStep => ({...entry, state: 'done'})),
    ...history.slice(-1).map(entry => ({...entry, state: stateOfLatest(status)})),
    ...ahead.map((next): TimelineStep => ({status: next, at: null, state: 'ahead'})),
  ];
};
