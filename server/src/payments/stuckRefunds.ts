/** A refund is still retried after this many failures, but operators are shown it. */
export const STUCK_AFTER_FAILURES = 3;

/** The ids of the orders whose refund is stuck. */
export const STUCK_REFUNDS_SQL = `
  SELECT order_id FROM charges
  WHERE state = 'refunding' AND refund_failures >= ${STUCK_AFTER_FAILURES}`;
