import type {Category} from '@patli/domain';
import {z} from 'zod';
import {commaList, readTable} from '../readTable.ts';
import {barcodesOf} from './barcodes.ts';
import type {LiveryPicker} from './brands.ts';
import {productRow, type SeedProduct} from './seedProduct.ts';

const goodsRow = productRow.extend({label: z.string(), tags: commaList, description: z.string()});

/** Shoppers look for these by what is inside, so the pack prints that larger than the brand. */
const NAMED_BY_CONTENTS: Category[] = ['vitamin', 'natural'];

/** The products of any category but medicines. */
export const readGoods = (category: Category, pickLivery: LiveryPicker): SeedProduct[] =>
  readTable(category, goodsRow).map(({label, price, ...row}) => {
    const {sku, brand, presentation, description} = row;
    const [words, badge] = label.split(';');
    const barcode = barcodesOf(sku);
    const record = {...row, category, barcode, priceCents: price};
    if (!words) return {record, pack: null};
    return {
      record,
      pack: {
        ...pickLivery(brand, sku),
        ...(NAMED_BY_CONTENTS.includes(category)
          ? {maker: brand, title: words}
          : {title: brand, detail: words}),
        badge,
        presentation,
        description,
        barcode: barcode[0]!,
      },
    };
  });
