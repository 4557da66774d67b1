import {z} from 'zod';
import {commaList, readTable} from '../readTable.ts';
import {barcodesOf} from './barcodes.ts';
import type {LiveryPicker} from './brands.ts';
import {productRow, type SeedProduct} from './seedProduct.ts';

const substanceRow = z.object({
  ingredient: z.string(),
  sale: z.enum(['free', 'prescription', 'express']),
  tags: commaList,
  description: z.string(),
});

const medicineRow = productRow.extend({
  ingredient: z.string(),
  strength: z.string(),
  form: z.string(),
});

const PILL_FORMS = ['tabletas', 'cápsulas'];

export const readMedicines = (pickLivery: LiveryPicker): SeedProduct[] => {
  const substances = readTable('substances', substanceRow);
  return readTable('medicine', medicineRow).map(({ingredient, price, ...row}) => {
    const substance = substances.find(candidate => candidate.ingredient === ingredient);
    if (!substance) throw new Error(`${ingredient} is missing from substances.psv`);
    const {sale, tags, description} = substance;
    const formula = `${ingredient} ${row.strength}`;
    const name = row.name || (PILL_FORMS.includes(row.form) ? formula : `${formula} ${row.form}`);
    const isNamedForIngredient = name.toLowerCase().startsWith(ingredient.toLowerCase());
    const title = isNamedForIngredient ? ingredient : name.split(' ')[0]!;
    const unbrokenStrength = row.strength.replaceAll(' ', '\u00A0');
    const barcode = barcodesOf(row.sku);
    return {
      record: {
        ...row,
        name,
        barcode,
        category: 'medicine',
        priceCents: price,
        activeIngredient: ingredient,
        isGeneric: row.brand.startsWith('Genéricos'),
        requiresPrescription: sale !== 'free',
        expressOnly: sale === 'express',
        tags,
        description,
      },
      pack: {
        ...pickLivery(row.brand, title),
        presentation: row.presentation,
        maker: row.brand,
        title,
        detail: isNamedForIngredient ? unbrokenStrength : `${ingredient} ${unbrokenStrength}`,
        description,
        barcode: barcode[0]!,
      },
    };
  });
};
