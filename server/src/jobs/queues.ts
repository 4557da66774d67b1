import type {OrderStatus} from '@patli/domain';
import type PgBoss from 'pg-boss';

/** What each queue's jobs carry. Jobs with one `id` that wait together run in their order. */
export type JobData = {
  'push-order-status': {
    id: string;
    userId: string;
    folio: string;
    status: OrderStatus;
    step: number;
  };
  'expire-unpaid-order': {id: string};
  'expire-slot-hold': {id: string};
  'reconcile-charge': {id: string};
  'refund-charge': {id: string};
};

export type QueueName = keyof JobData;

const TEN_YEARS_MINUTES = 10 * 365 * 24 * 60;
const UNTIL_DONE = {retryLimit: 2 ** 31 - 1, retentionMinutes: TEN_YEARS_MINUTES};

/** Delays are in seconds. */
export const RETRY_POLICIES: Record<QueueName, Omit<PgBoss.Queue, 'name'>> = {
  'push-order-status': {retryLimit: 5, retryDelay: 2, retryBackoff: true},
  'expire-unpaid-order': {...UNTIL_DONE, retryDelay: 10},
  'expire-slot-hold': {...UNTIL_DONE, retryDelay: 60},
  'reconcile-charge': {...UNTIL_DONE, retryDelay: 5},
  'refund-charge': {...UNTIL_DONE, retryDelay: 2, retryBackoff: true},
};
