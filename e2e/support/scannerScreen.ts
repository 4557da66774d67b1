import {fill, press} from './accountForms.ts';

export const BARCODE_URL = '**/products/barcode/**';

export const openScanner = async app => {
  await app.open();
  await press(app.page, 'Scan a barcode');
};

export const submitBarcode = async (page, code: string) => {
  await fill(page, {'Or type the barcode': code});
  await press(page, 'Look up');
};
