import {randomUUID} from 'node:crypto';
import {beforeAll, expect, it} from 'vitest';
import {addOffer, addProducts} from '../support/catalogue.ts';
import {useServer} from '../support/server.ts';
import {atOnce, line, ok, refusal} from '../support/shop.ts';

const server = useServer();
const unknown = {id: randomUUID()};
let products;
beforeAll(async () => {
  products = await addProducts(server, Array(101).fill({}));
});

const customerWith = async lines => {
  const customer = await server.customer();
  await ok(customer.put('/cart', {lines}));
  return {
    ...customer,
    lines: async () => (await ok(customer.get('/cart'))).lines,
    set: (product, qty) => customer.put(`/cart/lines/${product.id}`, {qty}),
  };
};

it("merges a guest's A×3 into A×1, B×1 as A×3, B×1, however often it runs", async () => {
  const [a, b] = products;
  const customer = await customerWith([line(a), line(b)]);
  const carts = await atOnce(3, () =>
    ok(customer.post('/cart/merge', {lines: [line(a, 3), line(unknown)]})),
  );
  for (const {lines} of carts) expect(lines).toMatchObject([line(a, 3), line(b)]);
  expect(await customer.lines()).toEqual(carts[0].lines);
});

it('keeps the edits that two phones make to different lines, in their order', async () => {
  const [a, b, c, d] = products;
  const customer = await customerWith([line(c), line(b), line(a)]);
  await Promise.all([
    customer.set(a, 2),
    customer.delete(`/cart/lines/${b.id}`),
    customer.set(d, 4),
  ]);
  expect(await customer.lines()).toMatchObject([line(c), line(a, 2), line(d, 4)]);
});

it('remembers the price at which a line was set', async () => {
  const product = products[100];
  const customer = await customerWith([line(product)]);
  await addOffer(server, {productId: product.id, offerPriceCents: 9000});
  await customer.set(products[0], 1);
  expect((await customer.lines())[0].unitPriceCents).toBe(10_000);
  await customer.set(product, 1);
  expect((await customer.lines())[0].unitPriceCents).toBe(9000);
});

it('holds 100 lines at most', async () => {
  const customer = await customerWith(products.slice(0, 100).map(product => line(product)));
  expect(await customer.set(products[100], 1)).toMatchObject(refusal(422, 'cart_full'));
  await ok(customer.set(products[0], 20));
  await ok(customer.post('/cart/merge', {lines: [line(products[100])]}));
  expect(await customer.lines()).toHaveLength(100);
  expect(await ok(customer.put('/cart', {lines: []}))).toEqual({lines: []});
  expect(await customer.lines()).toEqual([]);
});

it('loses nothing to a bad edit', async () => {
  const [a] = products;
  const customer = await customerWith([line(a, 2)]);
  const replies = await Promise.all([
    ...[0, 21, 1.5].map(qty => customer.set(a, qty)),
    customer.put('/cart', {lines: [line(a), line(a)]}),
    customer.set(unknown, 1),
    customer.put('/cart', {lines: [line(unknown)]}),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([400, 400, 400, 400, 404, 422]);
  expect(await customer.lines()).toMatchObject([line(a, 2)]);
});
