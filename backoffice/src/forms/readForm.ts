import type {z} from 'zod';
import {isMessageKey, type MessageKey} from '../i18n/messages';

type FieldError = {message: MessageKey; args: {limit?: number}};
type Reading<Body> = {body?: Body; errors: Record<string, FieldError>};

const isBlank = (value: unknown): boolean =>
  value == null || (typeof value === 'string' && value.trim() === '');

const describe = (issue: z.core.$ZodIssue, field: string, value: unknown): MessageKey => {
  if (isBlank(value)) return 'form.required';
  const ownKey = `form.invalid.${field}`;
  if (isMessageKey(ownKey)) return ownKey;
  switch (issue.code) {
    // Text reaches a numeric field only when it could not be read as pesos.
    case 'invalid_type':
      return typeof value === 'string' ? 'form.notPesos' : 'errors.not_a_count';
    case 'too_small':
      if (issue.origin === 'string') return 'form.tooShort';
      return issue.minimum === 0 ? 'form.negative' : 'form.notPositive';
    case 'too_big':
      if (issue.origin === 'string') return 'form.tooLong';
      return issue.origin === 'array' ? 'form.tooMany' : 'form.tooLarge';
    default:
      return isMessageKey(issue.message) ? issue.message : 'errors.invalid_input';
  }
};

const limitOf = (issue: z.core.$ZodIssue): number | undefined => {
  if (issue.code === 'too_small') return Number(issue.minimum);
  return issue.code === 'too_big' ? Number(issue.maximum) : undefined;
};

/** Checks a form with the schema that the server uses, and words each fault for its field. */
export const readForm = <Schema extends z.ZodObject>(
  schema: Schema,
  values: Record<string, unknown>,
): Reading<z.output<Schema>> => {
  // The API writes "nothing" as null, as empty text or by leaving the field out.
  const given = Object.entries<z.ZodType>(schema.shape).map(([field, rule]) => [
    field,
    isBlank(values[field])
      ? [null, ''].find(blank => rule.safeParse(blank).success)
      : values[field],
  ]);
  const {data, error} = schema.safeParse(Object.fromEntries(given));
  const errors: Record<string, FieldError> = {};
  for (const issue of error?.issues ?? []) {
    const field = String(issue.path[0]);
    errors[field] ??= {
      message: describe(issue, field, values[field]),
      args: {limit: limitOf(issue)},
    };
  }
  return {body: data, errors};
};
