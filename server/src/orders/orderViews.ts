import {isLate} from '@patli/domain';
import type {AdminOrder, Order, OrderLine} from '@patli/domain/api';
import {productThumbnail} from '../images/imageUrls.ts';
import {STUCK_AFTER_FAILURES} from '../payments/stuckRefunds.ts';
import {toIso} from '../toIso.ts';
import type {OrderRecord} from './orderRecord.ts';

const paymentState = ({charge, paymentMethod, totalCents}: OrderRecord): Order['paymentState'] => {
  if (totalCents === 0) return 'no_charge';
  if (paymentMethod !== 'card_online') return 'on_delivery';
  if (!charge) return 'unpaid';
  return charge.state === 'processing' ? 'processing' : 'paid';
};

const refundOf = ({charge, totalCents: amountCents}: OrderRecord): Order['refund'] => {
  if (charge?.state === 'refunding') return {state: 'pending', amountCents};
  return charge?.state === 'refunded' ? {state: 'refunded', amountCents} : null;
};

const toLine = ({sku, imageUrls, ...line}: OrderRecord['lines'][number]): OrderLine => ({
  thumbnailUrl: productThumbnail(imageUrls),
  ...line,
});

export const toOrder = (record: OrderRecord): Order => {
  const {branchName, customer, charge, hasPushToken, slot, promisedAt, payBy, ...order} = record;
  return {
    ...order,
    slot: slot && {start: toIso(slot.start), end: toIso(slot.end)},
    promisedAt: promisedAt && toIso(promisedAt),
    payBy: payBy && toIso(payBy),
    lines: order.lines.map(toLine),
    paymentRef: charge?.reference ?? null,
    paymentState: paymentState(record),
    refund: refundOf(record),
    history: order.history.map(({status, at}) => ({status, at: toIso(at)})),
    createdAt: toIso(order.createdAt),
    updatedAt: toIso(order.updatedAt),
  };
};

export const toAdminOrder = (record: OrderRecord, now: number): AdminOrder => {
  const order = toOrder(record);
  const failures = record.charge?.refundFailures ?? 0;
  const isDue = order.paymentState === 'on_delivery' && order.status !== 'cancelled';
  return {
    ...order,
    branchName: record.branchName,
    customer: record.customer,
    isLate: isLate(order, now),
    collectCents: isDue ? order.totalCents : 0,
    lines: record.lines.map(line => ({...toLine(line), sku: line.sku})),
    refund: order.refund && {
      ...order.refund,
      failures,
      isStuck: order.refund.state === 'pending' && failures >= STUCK_AFTER_FAILURES,
    },
    history: record.history.map(entry => ({...entry, at: toIso(entry.at)})),
  };
};
