import {expect, test} from 'vitest';
import {lockCatalogue} from '../src/catalogue/lockCatalogue.ts';
import {saveProducts} from '../src/catalogue/saveProducts.ts';
import {useImports} from './support/imports.ts';
import {atOnce, line, useShop} from './support/shop.ts';

const shop = useShop();
const imports = useImports(shop.server);

test('an order goes through, at the old price, while new prices are being saved', async () => {
  const before = await shop.product();
  const shopper = await shop.shopper();
  await shop.server.database.transaction(async tx => {
    await lockCatalogue(tx);
    await saveProducts(tx, [{before, after: {...before, priceCents: 20_000}}]);
    expect((await shopper.order([line(before)])).totalCents).toBe(10_000);
  });
  expect((await shopper.quote([line(before)])).totalCents).toBe(20_000);
});

test('stock counts that race with orders lose no reservation', async () => {
  const products = await atOnce(5, () => shop.product());
  const shoppers = await atOnce(3, () => shop.shopper());
  const {branchId} = (await shop.server.get('/zones/06700')).body;
  for (const qty of [50, 60, 70, 80]) {
    const file = ['sku,qty', ...products.map(({sku}) => `${sku},${qty}`).reverse()];
    await Promise.all([
      imports.load('stock', file, {branchId}),
      ...shoppers.map(shopper => shopper.order(products.map(product => line(product)))),
    ]);
  }
  const rows = await shop.server.sql(
    'SELECT qty, reserved FROM stock WHERE branch_id = $1 AND product_id = ANY ($2)',
    [branchId, products.map(({id}) => id)],
  );
  expect(rows).toEqual(products.map(() => ({qty: 80, reserved: 12})));
});
