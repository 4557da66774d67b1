import type {Today} from '@patli/domain/api';
import type {Query} from '../../api/http';

type QueueView = {filter: Query; count?: (today: Today) => number | undefined; isAlarm?: boolean};

const views = {
  open: {
    filter: {open: true},
    count: ({open}) => Object.values(open).reduce((sum, count) => sum + count, 0),
  },
  confirmed: {filter: {open: true, status: 'confirmed'}, count: ({open}) => open.confirmed},
  preparing: {filter: {open: true, status: 'preparing'}, count: ({open}) => open.preparing},
  out_for_delivery: {
    filter: {open: true, status: 'out_for_delivery'},
    count: ({open}) => open.out_for_delivery,
  },
  late: {filter: {open: true, late: true}, count: today => today.late, isAlarm: true},
  stuckRefund: {filter: {stuckRefund: true}, count: today => today.stuckRefunds, isAlarm: true},
  delivered: {filter: {status: 'delivered'}},
  cancelled: {filter: {status: 'cancelled'}},
  all: {filter: {}},
} satisfies Record<string, QueueView>;

export type QueueViewName = keyof typeof views;
export const QUEUE_VIEWS: Record<QueueViewName, QueueView> = views;

/** Lifts whichever view is chosen. */
export const NO_VIEW: Query = {
  open: undefined,
  status: undefined,
  late: undefined,
  stuckRefund: undefined,
};
