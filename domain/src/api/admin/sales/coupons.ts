import {z} from 'zod';
import {MAX_PRICE_CENTS} from '../../../money.ts';
import {COUPON_TYPES, isCouponCode, normaliseCouponCode} from '../../../pricing/coupons.ts';
import {centsField, idField, instantField, priceField} from '../../fields.ts';
import {adminListQuerySchema} from '../list.ts';

export const couponSchema = z.object({
  id: idField,
  code: z
    .string()
    .overwrite(normaliseCouponCode)
    .refine(isCouponCode, 'A code has 4 to 16 unaccented letters, digits, - or _'),
  type: z.enum(COUPON_TYPES),
  value: priceField.describe('A percentage, counted up to 100, or cents'),
  minSubtotalCents: centsField.max(MAX_PRICE_CENTS),
  validFrom: instantField,
  validTo: instantField,
  maxUsesPerUser: z.int32().min(1),
  active: z.boolean(),
  uses: z.int().describe('Orders that carry it and are not cancelled'),
  discountedCents: centsField.describe('What those orders saved'),
});
export type Coupon = z.infer<typeof couponSchema>;

export const couponBodySchema = couponSchema
  .omit({id: true, uses: true, discountedCents: true})
  .partial({minSubtotalCents: true, maxUsesPerUser: true, active: true});
export type CouponBody = z.infer<typeof couponBodySchema>;

export const couponPatchSchema = couponBodySchema.partial();
export type CouponPatch = z.infer<typeof couponPatchSchema>;

export const couponsQuerySchema = adminListQuerySchema.extend({active: z.stringbool().optional()});
export type CouponsQuery = z.infer<typeof couponsQuerySchema>;
