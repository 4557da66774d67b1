import type {Category} from '@patli/domain';
import {z} from 'zod';
import {commaList, readTable} from '../readTable.ts';
import {barcodesOf} from './barcodes.ts';
import type {LiveryPicker} from './brands.ts';
import {productRow, type SeedProduct} from './seedProduct.ts';

const goodsRow = productRow.extend({label: z.string(), tags: commaList, description: z.string()});

/** The products of any category but medicines. */
export const readGoods = (category: Category, pickLivery: LiveryPicker): SeedProduct[] =>
  readTable(category, goodsRow).map(({label, price, ...row}) => {
    const {sku, brand, presentation, description} = row;
    const [words, badge] = label.split(';');
    const barcode = barcodesOf(sku);
    const record = {...row, category, barcode, priceCents: price};
    if (!words) return {record, pack: null};
    const livery = pickLivery(brand, sku);
    return {
      record,
      pack: {
        ...livery,
        ...(livery.leadsWithBrand
          ? {title: brand, detail: words}
          : {maker: brand, title: words.replace(/^./, initial => initial.toUpperCase())}),
        badge,
        presentation,
        description,
        barcode: barcode[0]!,
      },
    };
  });
