import {barcodeKey} from '@patli/domain';
import {productRecordSchema} from '@patli/domain/api';
import {refusal} from '../faults.ts';
import {EMPTY, textCell, within} from '../sheets/cellTypes.ts';
import {type Cell, column} from '../sheets/column.ts';

const {shape} = productRecordSchema;

/** Excel saves 7501008497593 to CSV as 7.50101E+12, which opens again as 7501010000000. */
const refuseIfShortened = (text: string, cell: Cell): void => {
  if (
    /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d+$/i.test(text) ||
    (typeof cell === 'number' && /^\d{6}0{6,}$/.test(text))
  ) {
    throw refusal('scientific_notation');
  }
};

export const skuColumn = column<string>(['sku', 'sku', 'clave'], {
  isCode: true,
  read: (text, cell) => {
    refuseIfShortened(text, cell);
    return within(shape.sku, text);
  },
  write: sku => sku,
});

export const barcodeColumn = column<string[]>(
  ['código de barras', 'barcode', 'códigos de barras', 'barcodes', 'ean', 'upc', 'gtin'],
  {
    isCode: true,
    read: (text, cell) => {
      refuseIfShortened(text, cell);
      const codes = text
        .replace(/\.0+$/, '')
        .split(/[|,;/\n]/)
        .flatMap(part => (barcodeKey(part) ? [part] : part.split(' ')))
        .filter(code => code !== '' && code !== EMPTY);
      if (!codes.every(barcodeKey)) throw refusal('bad_barcode');
      return within(
        shape.barcode,
        codes.map(code => code.replace(/\D/g, '')),
      );
    },
    write: codes => codes.join(' | '),
  },
);

export const nameColumn = column(
  ['nombre', 'name', 'nombre del producto', 'product name', 'producto', 'product'],
  textCell(shape.name),
);
