import {z} from 'zod';
import {idField, instantField, textField} from '../../fields.ts';
import {adminListQuerySchema} from '../list.ts';

export const auditEntrySchema = z.object({
  id: idField,
  at: instantField,
  operatorId: idField.nullable(),
  operatorEmail: z.string(),
  subject: z.string().describe('The resource, as in its /admin path'),
  subjectId: z.string().nullable(),
  action: z.string(),
  changes: z.record(z.string(), z.object({from: z.unknown(), to: z.unknown()})),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = adminListQuerySchema.extend({
  subject: textField(40).optional(),
  subjectId: textField(80).optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
