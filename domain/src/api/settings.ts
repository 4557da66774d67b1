import {z} from 'zod';
import {emailField, nullableText, phoneField} from './fields.ts';

/** What an operator maintains. A contact that is null is not shown. */
export const shopDetailsSchema = z.object({
  sellerName: nullableText(160),
  sellerTaxId: nullableText(13),
  sellerAddress: nullableText(240),
  sanitaryLicence: nullableText(120),
  supportPhone: phoneField.nullable(),
  suggestionsEmail: emailField.nullable(),
  privacyEmail: emailField.nullable(),
  consultationUrl: z
    .url({protocol: /^https?$/, normalize: true})
    .max(500)
    .nullable(),
});
export type ShopDetails = z.infer<typeof shopDetailsSchema>;

export const shopDetailsPatchSchema = shopDetailsSchema.partial();
export type ShopDetailsPatch = z.infer<typeof shopDetailsPatchSchema>;

export const settingsSchema = shopDetailsSchema.extend({
  cardFormUrl: z.string().nullable().describe("The processor's hosted form; null without one"),
  appleSignIn: z.boolean(),
  googleSignIn: z.boolean(),
  passwordReset: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** What the hosted card form posts, as JSON, to the web view that shows it. */
export type CardFormMessage = {type: 'token'; cardToken: string} | {type: 'cancel'};
