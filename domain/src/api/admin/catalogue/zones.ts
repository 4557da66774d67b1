import {z} from 'zod';
import {ZONE_TYPES} from '../../../delivery/modes.ts';
import {idField} from '../../fields.ts';
import {adminListQuerySchema} from '../list.ts';

const zoneFields = z.object({
  postcode: z
    .string()
    .trim()
    .regex(/^\d{1,5}$/, 'A postcode has 5 digits, and a prefix fewer')
    .describe('A postcode or a prefix; the longest match wins'),
  zoneType: z.enum(ZONE_TYPES),
  branchId: idField.nullable().describe('Required for an express zone, null for a national one'),
});

export const zoneInputSchema = zoneFields.partial({branchId: true});
export type ZoneInput = z.infer<typeof zoneInputSchema>;

export const zonePatchSchema = zoneFields.partial();
export type ZonePatch = z.infer<typeof zonePatchSchema>;

export const adminZoneSchema = zoneFields.extend({id: idField, branchName: z.string().nullable()});
export type AdminZone = z.infer<typeof adminZoneSchema>;

export const adminZoneQuerySchema = adminListQuerySchema.extend({
  zoneType: z.enum(ZONE_TYPES).optional(),
  branchId: idField.optional(),
});
export type AdminZoneQuery = z.infer<typeof adminZoneQuerySchema>;
