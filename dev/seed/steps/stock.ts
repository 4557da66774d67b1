import {ProductEntity} from '../../../server/src/catalogue/product.entity.ts';
import {Database} from '../../../server/src/database/database.service.ts';
import {BranchEntity} from '../../../server/src/places/branch.entity.ts';
import {saveStock} from '../../../server/src/stock/saveStock.ts';
import type {Shop} from '../shop.ts';

/** Units by SKU, the same in every branch, so that any postcode shows these states. */
const SCARCE: Record<string, number> = {
  1004: 0,
  2029: 0,
  4025: 0,
  5024: 0,
  3026: 1,
  1022: 2,
  2036: 3,
};

const plenty = (sku: string, branchIndex: number) =>
  120 + ((Number(sku) * 37 + branchIndex * 53) % 180);

export const seedStock = async ({app, tables}: Shop): Promise<void> => {
  const products = await tables.find(ProductEntity);
  const branches = await tables.find(BranchEntity, {order: {name: 'ASC'}});
  for (const [index, branch] of branches.entries()) {
    const counts = products.map(({id, sku}) => ({
      productId: id,
      branchId: branch.id,
      qty: SCARCE[sku] ?? plenty(sku, index),
    }));
    await app.get(Database).transaction(tx => saveStock(tx, counts));
  }
};
