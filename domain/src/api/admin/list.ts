import {z} from 'zod';
import {idField, pageField, textField} from '../fields.ts';

export const MAX_PER_PAGE = 200;

/** What every back-office list takes. Each resource extends it with its own filters. */
export const adminListQuerySchema = z.object({
  page: pageField,
  perPage: z.coerce.number<number>().int().min(1).max(MAX_PER_PAGE).default(25),
  sort: textField(40).optional().describe('A field name'),
  order: z.enum(['asc', 'desc']).optional(),
  q: textField(120).optional(),
  ids: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idField).max(MAX_PER_PAGE))
    .optional()
    .describe('Separated by commas'),
});
export type AdminListQuery = z.infer<typeof adminListQuerySchema>;
