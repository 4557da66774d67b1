import {z} from 'zod';
import {DELIVERY_MODES} from '../delivery/modes.ts';
import type {ProblemFacts} from '../errors.ts';
import {MAX_PRICE_CENTS} from '../money.ts';
import {ORDER_STATUSES, type OrderStatus} from '../orders/flow.ts';
import {PAYMENT_METHODS} from '../orders/payment.ts';
import {addressSchema} from './addresses.ts';
import {pricedLineSchema, type Quote, quoteBodySchema, totalsSchema} from './cart.ts';
import {idempotencyKeySchema, pageQuerySchema, pageSchema} from './common.ts';
import {centsField, idField, instantField, requiredText} from './fields.ts';
import {productSchema} from './products.ts';

const orderLineSchema = productSchema
  .pick({
    name: true,
    presentation: true,
    category: true,
    thumbnailUrl: true,
    requiresPrescription: true,
  })
  .extend({orderId: idField, ...pricedLineSchema.shape});
export type OrderLine = z.infer<typeof orderLineSchema>;

const addressSnapshotSchema = addressSchema
  .omit({id: true, userId: true, isDefault: true})
  .extend({recipient: z.string().nullable()});
export type AddressSnapshot = z.infer<typeof addressSnapshotSchema>;

export const trackingSchema = z.object({carrier: requiredText(60), number: requiredText(60)});
export type Tracking = z.infer<typeof trackingSchema>;

export const historyEntrySchema = z.object({status: z.enum(ORDER_STATUSES), at: instantField});

export const refundSchema = z.object({
  state: z.enum(['pending', 'refunded']),
  amountCents: centsField,
});

export const orderSchema = totalsSchema.extend({
  id: idField,
  folio: z.string(),
  userId: idField.nullable().describe('Null once the account is deleted'),
  addressSnapshot: addressSnapshotSchema.nullable().describe('Null once the account is deleted'),
  branchId: idField,
  timeZone: z.string(),
  mode: z.enum(DELIVERY_MODES),
  slotId: idField.nullable(),
  slot: z.object({start: instantField, end: instantField}).nullable(),
  promisedAt: instantField.nullable().describe('Set on confirmation'),
  tracking: trackingSchema.nullable(),
  lines: z.array(orderLineSchema),
  couponCode: z.string().nullable(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  changeForCents: centsField.nullable(),
  paymentRef: z.string().nullable(),
  paymentState: z.enum(['on_delivery', 'unpaid', 'processing', 'paid', 'no_charge']),
  payBy: instantField.nullable().describe('When an order that is still unpaid gets cancelled'),
  refund: refundSchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  cancelReason: z.string().nullable(),
  history: z.array(historyEntrySchema),
  createdAt: instantField,
  updatedAt: instantField,
});
export type Order = z.infer<typeof orderSchema>;

export const orderPageSchema = pageSchema(orderSchema);

export const ordersQuerySchema = pageQuerySchema.extend({
  open: z.stringbool().optional().describe('Neither delivered nor cancelled'),
  idempotencyKey: idempotencyKeySchema
    .optional()
    .describe('The order that this key placed, if any'),
});
export type OrdersQuery = z.infer<typeof ordersQuerySchema>;

const changeForCents = centsField
  .max(MAX_PRICE_CENTS)
  .nullish()
  .describe('Cash only; null means the exact amount');

export const orderBodySchema = quoteBodySchema
  .omit({postcode: true})
  .extend({
    addressId: idField,
    mode: z.enum(DELIVERY_MODES),
    slotId: idField.nullish(),
    paymentMethod: z.enum(PAYMENT_METHODS),
    changeForCents,
    expectedTotalCents: centsField,
  })
  .refine(body => body.mode !== 'scheduled' || body.slotId, {
    path: ['slotId'],
    error: 'A scheduled order needs a slot',
  });
export type OrderBody = z.infer<typeof orderBodySchema>;

/** The `details` of `total_changed`, and of an order refused for one of its quote's blockers. */
export type OrderRefusalDetails = ProblemFacts & {quote: Quote};

export const payBodySchema = z.object({cardToken: requiredText(512)});
export type PayBody = z.infer<typeof payBodySchema>;

export const paymentMethodBodySchema = z.object({
  paymentMethod: z.enum(PAYMENT_METHODS).describe("The order's current method changes nothing"),
  changeForCents,
});
export type PaymentMethodBody = z.infer<typeof paymentMethodBodySchema>;

/** The payload of Socket.IO's `order:status`. */
export type OrderStatusEvent = {id: string; status: OrderStatus};
