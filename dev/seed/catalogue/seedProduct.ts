import type {ProductInput} from '@patli/domain/api';
import {z} from 'zod';
import type {Pack} from '../packShots/pack.ts';
import {pesosAsCents} from '../readTable.ts';

export type SeedProduct = {
  record: ProductInput & {sku: string};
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
