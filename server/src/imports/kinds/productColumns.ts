import type {Category} from '@patli/domain';
import {type ProductRecord, productRecordSchema} from '@patli/domain/api';
import {
  choiceCell,
  listCell,
  paragraphsCell,
  pesosCell,
  textCell,
  yesNoCell,
} from '../sheets/cellTypes.ts';
import {column, type Columns} from '../sheets/column.ts';
import {barcodeColumn, nameColumn, skuColumn} from './codeColumns.ts';

export type ProductRow = Omit<ProductRecord, 'id'>;

const {shape} = productRecordSchema;

const categoryCell = choiceCell<Category>({
  medicine: ['Medicamentos', 'Medicines', 'medicamento', 'medicina', 'medicinas'],
  natural: ['Naturales', 'Natural', 'naturista', 'naturistas', 'origen natural'],
  skincare: ['Cuidado de la piel', 'Skin care', 'cuidado de piel', 'piel'],
  dermocosmetic: ['Dermocosméticos', 'Dermocosmetics', 'dermocosmético', 'dermocosmética', 'dermo'],
  vitamin: ['Vitaminas', 'Vitamins', 'vitamina'],
  baby: ['Bebé', 'Baby', 'bebés'],
  personal_care: ['Cuidado personal', 'Personal care', 'higiene personal'],
});

export const PRODUCT_COLUMNS: Columns<ProductRow> = {
  sku: skuColumn,
  name: nameColumn,
  brand: column(['marca', 'brand'], textCell(shape.brand)),
  category: column(['categoría', 'category'], categoryCell),
  presentation: column(['presentación', 'presentation'], textCell(shape.presentation)),
  priceCents: column(
    ['precio', 'price', 'precio de lista', 'list price', 'precio de venta'],
    pesosCell,
  ),
  barcode: barcodeColumn,
  requiresPrescription: column(
    ['receta', 'prescription', 'requiere receta', 'requires prescription', 'receta médica'],
    yesNoCell,
  ),
  activeIngredient: column(
    ['sustancia activa', 'active ingredient', 'principio activo', 'ingrediente activo'],
    textCell(shape.activeIngredient),
  ),
  strength: column(['concentración', 'strength'], textCell(shape.strength)),
  form: column(['forma', 'form', 'forma farmacéutica'], textCell(shape.form)),
  isGeneric: column(['genérico', 'generic', 'es genérico', 'is generic'], yesNoCell),
  expressOnly: column(['solo exprés', 'express only', 'solo express'], yesNoCell),
  active: column(['activo', 'active'], yesNoCell),
  description: column(['descripción', 'description'], paragraphsCell(shape.description)),
  tags: column(['etiquetas', 'tags'], listCell(shape.tags)),
  imageUrls: column(
    ['imágenes', 'images', 'imagen', 'image', 'image urls'],
    listCell(shape.imageUrls),
  ),
};
