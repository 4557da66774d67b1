import {z} from 'zod';
import {CATEGORIES} from '../../../catalogue/categories.ts';
import {productRecordSchema} from '../../products.ts';
import {adminListQuerySchema} from '../list.ts';

export type ProductRecord = z.infer<typeof productRecordSchema>;

export const productPatchSchema = productRecordSchema.omit({id: true}).partial();
export type ProductPatch = z.infer<typeof productPatchSchema>;

export const productInputSchema = productPatchSchema.required({
  name: true,
  category: true,
  priceCents: true,
});
export type ProductInput = z.infer<typeof productInputSchema>;

export const adminProductSchema = productRecordSchema.extend({thumbnailUrl: z.string().nullable()});
export type AdminProduct = z.infer<typeof adminProductSchema>;

export const adminProductQuerySchema = adminListQuerySchema.extend({
  category: z.enum(CATEGORIES).optional(),
  active: z.stringbool().optional(),
  requiresPrescription: z.stringbool().optional(),
});
export type AdminProductQuery = z.infer<typeof adminProductQuerySchema>;

/** What a table of offers, rules or stock shows of each row's product. */
export const productLabelShape = {
  productName: z.string(),
  productSku: z.string(),
  productPresentation: z.string(),
  thumbnailUrl: z.string().nullable(),
};
