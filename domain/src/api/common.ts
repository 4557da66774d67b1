import {z} from 'zod';
import {type ErrorCode, SHOP_ERRORS} from '../errors.ts';
import {centsField, idField, pageField, postcodeField} from './fields.ts';

export type Page<Item> = {items: Item[]; total: number; page: number};

export const pageSchema = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; total: z.ZodInt; page: z.ZodInt}> =>
  z.object({items: z.array(item), total: z.int(), page: z.int()});

export const pageQuerySchema = z.object({page: pageField});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const postcodeQuerySchema = z.object({postcode: postcodeField.optional()});
export type PostcodeQuery = z.infer<typeof postcodeQuerySchema>;

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** The `details` of an error that lies in particular fields of the request. */
export type FieldIssue = {field: string; message: string};

export const problemSchema = z.object({
  code: z.enum(Object.keys(SHOP_ERRORS) as ErrorCode[]),
  message: z.string(),
  productId: idField.optional(),
  amountCents: centsField.optional(),
  qty: z.int().optional(),
});

export const idempotencyKeySchema = z
  .string('The Idempotency-Key header is required')
  .regex(/^[\x21-\x7e]{1,128}$/, 'An Idempotency-Key has 1 to 128 visible ASCII characters');
