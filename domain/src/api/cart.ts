import {z} from 'zod';
import {ZONE_TYPES} from '../delivery/modes.ts';
import {MAX_CART_LINES, MAX_LINE_QTY} from '../pricing/cartLines.ts';
import {COUPON_TYPES, normaliseCouponCode} from '../pricing/coupons.ts';
import {problemSchema} from './common.ts';
import {centsField, idField, instantField, postcodeField, textField} from './fields.ts';
import {productSchema} from './products.ts';

export const lineBodySchema = z.object({qty: z.int().min(1).max(MAX_LINE_QTY)});
export type LineBody = z.infer<typeof lineBodySchema>;

const lineSchema = lineBodySchema.extend({productId: idField});

export const cartBodySchema = z.object({
  lines: z
    .array(lineSchema)
    .max(MAX_CART_LINES)
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
      'A product may appear in one line only',
    ),
});
export type CartBody = z.infer<typeof cartBodySchema>;

export const cartSchema = z.object({
  lines: z.array(
    lineSchema.extend({unitPriceCents: centsField.describe('The price when the line was added')}),
  ),
});
export type Cart = z.infer<typeof cartSchema>;

const enteredCodeField = textField(64).overwrite(normaliseCouponCode);

export const quoteBodySchema = cartBodySchema.extend({
  postcode: postcodeField.nullish(),
  couponCode: enteredCodeField.nullish(),
  useRewards: z.boolean().default(true),
});
export type QuoteBody = z.infer<typeof quoteBodySchema>;

export const couponCheckBodySchema = quoteBodySchema
  .omit({couponCode: true})
  .extend({code: enteredCodeField});
export type CouponCheckBody = z.infer<typeof couponCheckBodySchema>;

export const pricedLineSchema = lineSchema.extend({
  unitPriceCents: centsField,
  listPriceCents: centsField,
  freeQty: z.int(),
});

export const totalsSchema = z.object({
  subtotalCents: centsField,
  discountCents: centsField,
  rewardDiscountCents: centsField,
  shippingCents: centsField,
  totalCents: centsField,
});

const couponTermsSchema = z.object({
  type: z.enum(COUPON_TYPES),
  value: z.int(),
  minSubtotalCents: centsField,
  validFrom: instantField,
  validTo: instantField,
  active: z.boolean(),
  usesLeft: z.int().nullable(),
});

/** The result of `priceCart`, followed by its inputs, so that the app can price the next edit. */
export const quoteSchema = totalsSchema.extend({
  lines: z.array(pricedLineSchema),
  savingsCents: centsField,
  couponError: problemSchema.nullable(),
  blockers: z.array(problemSchema),
  products: z.array(productSchema),
  coupon: z.object({code: z.string(), terms: couponTermsSchema.nullable()}).nullable(),
  freeUnits: z.record(z.string(), z.int()).describe('Every earned unit, by product id'),
  isMember: z.boolean(),
  zoneType: z.enum(ZONE_TYPES).nullable(),
  serverTime: instantField,
});
export type Quote = z.infer<typeof quoteSchema>;
