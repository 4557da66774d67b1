import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {dateInZone, nextStep, weekOf} from '@patli/domain';
import {apiClient} from './apiClient.ts';
import {createCustomer, EXPRESS_ADDRESS, NATIONAL_ADDRESS} from './customer.ts';
import {START_TIME} from './devServer.ts';

const logins = JSON.parse(
  readFileSync(new URL('../../dev/accounts.json', import.meta.url), 'utf8'),
);
export const OPERATOR_LOGIN = logins.find(login => login.role === 'operator');

const uniqueWord = () => randomBytes(4).toString('hex').toUpperCase();

/** Arranges the shop through its API. Tests of a worker share it, so each changes only what it made. */
export const openShop = async (apiUrl: string) => {
  const guest = apiClient(apiUrl);
  const moveClock = async change => {
    await guest.post('/dev/clock', change);
    // An operator's session does not outlast a long jump.
    shop.operator = apiClient(apiUrl, (await guest.post('/auth/login', OPERATOR_LOGIN)).token);
  };

  const shop = {
    url: apiUrl,
    guest,
    operator: guest,
    setClock: (now: string) => moveClock({now}),
    advanceClock: (advanceMs: number) => moveClock({advanceMs}),
    customer: (options?) => createCustomer(apiUrl, options),

    /** A product of the sample shop, by its SKU. */
    seeded: async (sku: string) => {
      const {items} = await shop.operator.get('/admin/products', {q: sku});
      return items.find(product => product.sku === sku);
    },

    product: async ({stock = 100, ...fields} = {}) => {
      const product = await shop.operator.post('/admin/products', {
        name: `Producto ${uniqueWord()}`,
        brand: 'Vitalma',
        category: 'vitamin',
        presentation: 'Frasco con 30 cápsulas',
        priceCents: 10_000,
        ...fields,
      });
      await shop.setStock(product, stock);
      return product;
    },

    /** At the branches that serve the express and the national address. */
    setStock: async (product, qty: number) => {
      for (const {postcode} of [EXPRESS_ADDRESS, NATIONAL_ADDRESS]) {
        const {branchId} = await guest.get(`/zones/${postcode}`);
        await shop.operator.put('/admin/stock', {productId: product.id, branchId, qty});
      }
    },

    offer: (product, fields) =>
      shop.operator.post('/admin/offers', {
        productId: product.id,
        ...weekOf(dateInZone(Date.parse(START_TIME))),
        ...fields,
      }),

    rewardRule: (product, fields = {}) =>
      shop.operator.post('/admin/reward-rules', {
        productId: product.id,
        buyQty: 4,
        freeQty: 1,
        ...fields,
      }),

    coupon: (fields = {}) =>
      shop.operator.post('/admin/coupons', {
        code: uniqueWord(),
        type: 'percent',
        value: 10,
        validFrom: '2027-01-01T00:00:00.000Z',
        validTo: '2027-12-31T00:00:00.000Z',
        ...fields,
      }),

    moveOrder: (order, status, reason?) =>
      shop.operator.post(`/admin/orders/${order.id}/status`, {status, reason}),

    advanceOrder: async (order, status) =>
      order.status === status
        ? order
        : shop.advanceOrder(await shop.moveOrder(order, nextStep(order.status)), status),
  };

  await shop.setClock(START_TIME);
  return shop;
};
