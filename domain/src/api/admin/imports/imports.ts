import {z} from 'zod';
import {LANGUAGES} from '../../../language.ts';
import {idField} from '../../fields.ts';
import {auditEntrySchema} from '../staff/audit.ts';

export const MAX_IMPORT_BYTES = 25 * 1024 * 1024;
export const MAX_SHEET_ROWS = 50_000;

/** The kinds that come as spreadsheets, and so have a template and an export. */
export const SHEET_KINDS = ['products', 'stock', 'offers', 'zones'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

export const IMPORT_KINDS = [...SHEET_KINDS, 'postcodes'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** Sent in the query, or as form fields beside the file. */
export const importOptionsSchema = z.object({
  dryRun: z.stringbool().optional().describe('Reports what would change, and changes nothing'),
  runId: idField.optional().describe('An id that the caller makes up, to ask for progress with'),
  branchId: idField.optional().describe('Stock only: the branch of rows that name none'),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  ignoredColumns: z.array(z.string()),
  sample: z
    .array(
      z.object({
        row: z.int(),
        action: z.enum(['create', 'update']),
        label: z.string(),
        changes: auditEntrySchema.shape.changes,
      }),
    )
    .describe('The first rows that change'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importProgressSchema = z.object({
  phase: z.enum(['waiting', 'reading', 'checking', 'saving', 'done', 'failed']),
  done: z.int().describe('Rows saved'),
  total: z.int().describe('Rows to save; 0 until that is known'),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

export const templateQuerySchema = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  language: z.enum(LANGUAGES).default('es'),
});
export type TemplateQuery = z.infer<typeof templateQuerySchema>;

export const exportQuerySchema = templateQuerySchema.extend({
  branchId: idField.optional().describe('Stock only'),
  part: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(1000)
    .optional()
    .describe('Required when the rows fill several files'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;
