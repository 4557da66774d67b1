import {randomUUID} from 'node:crypto';
import {adminStockSchema, LOW_STOCK_QTY} from '@patli/domain/api';
import {beforeAll, expect, test} from 'vitest';
import {addBranch, addProduct, addProducts, addZone, setStock} from './support/catalogue.ts';
import {useServer} from './support/server.ts';

const server = useServer();
let operator, branchId;

beforeAll(async () => {
  operator = await server.operator();
  branchId = (await addBranch(server)).id;
  await addZone(server, {branchId});
});

const count = (productId, qty) => operator.put('/admin/stock', {productId, branchId, qty});
const available = async (id, postcode = '06700') =>
  (await server.get(`/products/${id}`, {postcode})).body.availableQty;

test("shoppers see their own zone's stock, up to 20, and none without a postcode", async () => {
  const {id} = await addProduct(server);
  await count(id, 75);
  expect([await available(id), await available(id, '22000'), await available(id, '')]).toEqual([
    20,
    0,
    null,
  ]);
  const centre = await addBranch(server, {isFulfilmentCentre: true});
  await setStock(server, {productId: id, branchId: centre.id, qty: 7});
  expect(await available(id, '22000')).toBe(7);
});

test('a count keeps reservations, even when it finds fewer units, and is recorded', async () => {
  const {id} = await addProduct(server);
  await count(id, 10);
  await server.sql('UPDATE stock SET reserved = 4 WHERE product_id = $1', [id]);
  expect(await available(id)).toBe(6);

  const row = adminStockSchema.strict().parse((await count(id, 3)).body);
  expect(row).toMatchObject({qty: 3, reserved: 4, branchName: 'Roma'});
  expect((await operator.get('/admin/stock', {productId: id})).body).toEqual({
    items: [row],
    total: 1,
    page: 1,
  });
  expect(await available(id)).toBe(0);
  const [entry] = (await operator.get('/admin/audit', {subjectId: row.id})).body.items;
  expect(entry.changes).toEqual({qty: {from: 10, to: 3}});
});

test('low stock lists active products with LOW_STOCK_QTY or fewer left', async () => {
  const {id: elsewhere} = await addBranch(server);
  const products = await addProducts(server, [{}, {}, {active: false}]);
  for (const [index, qty] of [LOW_STOCK_QTY, LOW_STOCK_QTY + 1, 0].entries())
    await setStock(server, {productId: products[index].id, branchId: elsewhere, qty});
  const {body} = await operator.get('/admin/stock', {branchId: elsewhere, low: true});
  expect(body).toMatchObject({items: [{productId: products[0].id}], total: 1});
});

test('stock is low while reservations leave few units, and not after a restock', async () => {
  const {id: productId} = await addProduct(server);
  const countLowRows = async () =>
    (await operator.get('/admin/stock', {productId, low: true})).body.total;
  await count(productId, 10);
  await server.sql('UPDATE stock SET reserved = 8 WHERE product_id = $1', [productId]);
  expect(await countLowRows()).toBe(1);
  await count(productId, 50);
  expect(await countLowRows()).toBe(0);
});

test('a search of the stock list sorts by product name or by quantity', async () => {
  const products = await addProducts(server, [{name: 'Venda ancha'}, {name: 'Venda fina'}]);
  await count(products[0].id, 30);
  await count(products[1].id, 20);
  const listNames = async sort =>
    (await operator.get('/admin/stock', {q: 'vend', sort})).body.items.map(row => row.productName);
  expect(await listNames('productName')).toEqual(['Venda ancha', 'Venda fina']);
  expect(await listNames('available')).toEqual(['Venda fina', 'Venda ancha']);
});

test('a negative count, or one of an unknown product, is refused', async () => {
  expect((await count((await addProduct(server)).id, -1)).status).toBe(400);
  expect((await count(randomUUID(), 1)).body.code).toBe('unknown_product');
});
