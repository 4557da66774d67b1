import {z} from 'zod';
import {formatMoney} from '../../../money.ts';
import {dateField, idField, priceField} from '../../fields.ts';
import {adminListQuerySchema} from '../list.ts';
import {productLabelShape} from './products.ts';

const offerFields = z.object({
  productId: idField,
  offerPriceCents: priceField,
  startsAt: dateField,
  endsAt: dateField.describe('The last day on which the offer is live'),
  membersOnly: z.boolean(),
});

export type OfferFields = z.infer<typeof offerFields>;

type OfferFault = {
  code: 'offer_not_lower' | 'offer_dates_reversed';
  field: 'offerPriceCents' | 'endsAt';
  message: string;
};

/** Why this offer cannot be made on a product with this list price, if it cannot. */
export const offerFault = (offer: OfferFields, listPriceCents: number): OfferFault | null => {
  if (offer.offerPriceCents >= listPriceCents) {
    const message = `The offer price must be below the list price, ${formatMoney(listPriceCents, 'en')}`;
    return {code: 'offer_not_lower', field: 'offerPriceCents', message};
  }
  return offer.endsAt < offer.startsAt
    ? {code: 'offer_dates_reversed', field: 'endsAt', message: 'The offer ends before it starts'}
    : null;
};

export const offerInputSchema = offerFields.partial({membersOnly: true});
export type OfferInput = z.infer<typeof offerInputSchema>;

export const offerPatchSchema = offerFields.partial();
export type OfferPatch = z.infer<typeof offerPatchSchema>;

export const adminOfferSchema = offerFields.extend({
  id: idField,
  ...productLabelShape,
  listPriceCents: priceField,
  savingPercent: z.int(),
});
export type AdminOffer = z.infer<typeof adminOfferSchema>;

export const adminOfferQuerySchema = adminListQuerySchema.extend({
  productId: idField.optional(),
  week: dateField.optional().describe('Offers live on any day of the week that holds this date'),
  membersOnly: z.stringbool().optional(),
});
export type AdminOfferQuery = z.infer<typeof adminOfferQuerySchema>;

export const copyWeekSchema = z.object({
  to: dateField.describe('Any day of the week to fill'),
  from: dateField.optional().describe('Any day of the week to copy; the one before by default'),
});
export type CopyWeek = z.infer<typeof copyWeekSchema>;

export const copyWeekResultSchema = z.object({
  created: z.int(),
  skipped: z.int().describe('Already on offer then, no longer sold, or no longer a saving'),
});
export type CopyWeekResult = z.infer<typeof copyWeekResultSchema>;
