import {CATEGORIES} from '@patli/domain';
import {createLiveryPicker} from './brands.ts';
import {readGoods} from './goods.ts';
import {readMedicines} from './medicines.ts';
import type {SeedProduct} from './seedProduct.ts';

export const readCatalogue = (): SeedProduct[] => {
  const pickLivery = createLiveryPicker();
  return CATEGORIES.flatMap(category =>
    category === 'medicine' ? readMedicines(pickLivery) : readGoods(category, pickLivery),
  );
};
