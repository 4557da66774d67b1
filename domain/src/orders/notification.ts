import type {Language} from '../language.ts';
import type {OrderStatus} from './flow.ts';

/** It names a folio and a status only: a lock screen must not reveal what someone bought. */
export type OrderNotification = {
  /** The same for one change however it arrives, so that a phone shows it once. */
  id: string;
  orderId: string;
  title: string;
  body: string;
};

const TEXTS: Record<Language, Record<OrderStatus | 'order', string>> = {
  es: {
    order: 'Pedido',
    pending: 'Estamos esperando tu pago.',
    confirmed: 'Tu pedido está confirmado.',
    preparing: 'Estamos preparando tu pedido.',
    out_for_delivery: 'Tu pedido va en camino.',
    delivered: 'Entregamos tu pedido.',
    cancelled: 'Tu pedido se canceló.',
    payment_failed: 'No pudimos cobrar tu pedido.',
  },
  en: {
    order: 'Order',
    pending: 'We are waiting for your payment.',
    confirmed: 'Your order is confirmed.',
    preparing: 'We are preparing your order.',
    out_for_delivery: 'Your order is on its way.',
    delivered: 'Your order was delivered.',
    cancelled: 'Your order was cancelled.',
    payment_failed: 'We could not take your payment.',
  },
};

/** `step` is the change's place in the order's history, counted from 1. */
export const orderNotification = (
  change: {orderId: string; folio: string; status: OrderStatus; step: number},
  language: Language,
): OrderNotification => ({
  id: `${change.orderId}:${change.step}`,
  orderId: change.orderId,
  title: `${TEXTS[language].order} ${change.folio}`,
  body: TEXTS[language][change.status],
});
