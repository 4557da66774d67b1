import {z} from 'zod';
import {FIELD_LIMITS} from '../people/contact.ts';
import {idField, nullableText, phoneField, postcodeField, requiredText} from './fields.ts';

export const addressSchema = z.object({
  id: idField,
  userId: idField,
  label: requiredText(FIELD_LIMITS.label),
  street: requiredText(FIELD_LIMITS.street),
  extNo: requiredText(FIELD_LIMITS.extNo),
  intNo: nullableText(FIELD_LIMITS.intNo),
  neighbourhood: requiredText(FIELD_LIMITS.neighbourhood),
  postcode: postcodeField,
  city: requiredText(FIELD_LIMITS.city),
  state: requiredText(FIELD_LIMITS.state),
  phone: phoneField,
  references: nullableText(FIELD_LIMITS.references),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const addressBodySchema = addressSchema
  .omit({id: true, userId: true})
  .partial({intNo: true, references: true, lat: true, lng: true, isDefault: true});
export type AddressBody = z.infer<typeof addressBodySchema>;

export const addressPatchSchema = addressBodySchema.partial();
export type AddressPatch = z.infer<typeof addressPatchSchema>;
