import {randomUUID} from 'node:crypto';
import {adminProductSchema} from '@patli/domain/api';
import {beforeAll, expect, test} from 'vitest';
import {useServer} from './support/server.ts';

const server = useServer();
let operator;
beforeAll(async () => void (operator = await server.operator()));

const create = fields =>
  operator.post('/admin/products', {
    name: 'Gasa',
    category: 'medicine',
    priceCents: 2500,
    ...fields,
  });

test('a name, a category and a price make a product, with a SKU of its own', async () => {
  const {status, body} = await create({});
  expect(status).toBe(201);
  expect(adminProductSchema.strict().parse(body)).toMatchObject({active: true, barcode: []});
  expect((await create({})).body.sku).not.toBe(body.sku);
  expect((await operator.get(`/admin/products/${body.id}`)).body).toEqual(body);
});

test('an edit changes only the fields sent, and records who changed the price', async () => {
  const {body: product} = await create({brand: 'Blanca', tags: ['Herida']});
  const {body} = await operator.patch(`/admin/products/${product.id}`, {priceCents: 2700});
  expect(body).toEqual({...product, tags: ['herida'], priceCents: 2700});
  const [entry] = (await operator.get('/admin/audit', {subjectId: product.id})).body.items;
  expect(entry.operatorId).toBe(operator.id);
  expect(entry.changes).toEqual({priceCents: {from: 2500, to: 2700}});
});

test('edits of different fields at once both hold', async () => {
  const path = `/admin/products/${(await create({})).body.id}`;
  await Promise.all([operator.patch(path, {brand: 'Nube'}), operator.patch(path, {priceCents: 1})]);
  expect((await operator.get(path)).body).toMatchObject({brand: 'Nube', priceCents: 1});
});

test('a SKU, in any case, belongs to one product', async () => {
  await create({sku: 'ab-1'});
  expect(await create({sku: 'AB-1'})).toMatchObject({status: 409, body: {code: 'sku_taken'}});
});

test('a barcode, however padded, belongs to one product until that one gives it up', async () => {
  const {body: first} = await create({barcode: ['036000291452', '0036000291452']});
  const second = {barcode: ['0036000291452']};
  expect(await create(second)).toMatchObject({status: 409, body: {code: 'barcode_taken'}});
  await operator.patch(`/admin/products/${first.id}`, {barcode: []});
  expect((await create(second)).status).toBe(201);
});

test.each([{priceCents: 0}, {priceCents: 9.5}, {name: ' '}, {category: 'toys'}, {barcode: ['12']}])(
  '%j is refused by field',
  async fields => {
    const {status, body} = await create(fields);
    expect(status).toBe(400);
    expect(body.details[0].field).toContain(Object.keys(fields)[0]);
  },
);

test('the list finds products by words, SKU or barcode, also once deactivated', async () => {
  const {body: product} = await create({
    name: 'Algodón plisado',
    sku: 'ALG_77',
    barcode: ['75010001'],
    active: false,
  });
  for (const q of ['algodon pli', 'alg_7', '75010001']) {
    expect((await operator.get('/admin/products', {q})).body.items).toEqual([product]);
  }
  expect((await operator.get('/admin/products', {q: "%'("})).body.total).toBe(0);
  expect((await operator.get('/admin/products', {active: false})).body.total).toBe(1);
});

test('products are never deleted, and an unknown one is missing', async () => {
  expect((await operator.delete(`/admin/products/${(await create({})).body.id}`)).status).toBe(404);
  expect((await operator.patch(`/admin/products/${randomUUID()}`, {})).status).toBe(404);
});

test.each(['products', 'offers', 'reward-rules', 'branches', 'zones', 'stock'])(
  'the list of %s sorts by every field that it offers',
  async resource => {
    const path = `/admin/${resource}`;
    const {body} = await operator.get(path, {sort: 'nothing'});
    for (const sort of body.details[0].message.split(': ')[1].split(', ')) {
      expect((await operator.get(path, {sort, order: 'desc', q: 'a'})).status).toBe(200);
    }
  },
);
