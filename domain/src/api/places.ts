/// <reference lib="es2022.intl" />
import {z} from 'zod';
import {ZONE_TYPES} from '../delivery/modes.ts';
import {WEEKDAYS} from '../time.ts';
import {idField, phoneField, postcodeField, requiredText, textField} from './fields.ts';

const clockField = z.iso.time({precision: -1, error: 'A time is written HH:mm'});

const hoursSchema = z.partialRecord(
  z.enum(WEEKDAYS),
  z.object({open: clockField, close: clockField.or(z.literal('24:00'))}).nullable(),
  `Must be an object whose keys are among ${WEEKDAYS.join(', ')}`,
);

const timeZoneField = z
  .string()
  .refine(name => Intl.supportedValuesOf('timeZone').includes(name), 'Not an IANA time zone');

export const branchSchema = z.object({
  id: idField,
  name: requiredText(80),
  address: textField(240),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: hoursSchema,
  timeZone: timeZoneField,
  phone: phoneField,
});
export type Branch = z.infer<typeof branchSchema>;

export const zoneSchema = z.object({
  postcode: postcodeField,
  zoneType: z.enum(ZONE_TYPES),
  branchId: idField.nullable().describe('Null while the shop has no fulfilment centre'),
  schedule: branchSchema.pick({hours: true, timeZone: true}).nullable().describe('Express only'),
});
export type Zone = z.infer<typeof zoneSchema>;

export const postcodeInfoSchema = z.object({
  postcode: postcodeField,
  city: z.string().nullable(),
  neighbourhoods: z.array(z.string()),
});
export type PostcodeInfo = z.infer<typeof postcodeInfoSchema>;
