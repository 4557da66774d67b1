import type {productRecordSchema} from '@patli/domain/api';
import {z} from 'zod';
import type {Pack} from '../packShots/pack.ts';
import {pesosAsCents} from '../readTable.ts';

type ProductRecord = z.infer<typeof productRecordSchema>;
type RequiredField =
  'sku' | 'barcode' | 'name' | 'brand' | 'category' | 'presentation' | 'priceCents';

export type SeedProduct = {
  record: Pick<ProductRecord, RequiredField> & Partial<Omit<ProductRecord, 'id'>>;
  /** Null for a product that is sold with no picture. */
  pack: Pack | null;
};

export const productRow = z.object({
  sku: z.string(),
  name: z.string(),
  brand: z.string(),
  presentation: z.string(),
  price: pesosAsCents,
});
