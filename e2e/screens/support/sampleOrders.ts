import {instantInZone, MINUTE_MS} from '@patli/domain';
import {EXPRESS_ADDRESS, line, NATIONAL_ADDRESS} from '../../support/customer.ts';
import {createStuckRefund} from '../../support/refunds.ts';

const toInstant = (clock: string, extraMinutes = 0) =>
  new Date(instantInZone('2027-01-07', clock) + extraMinutes * MINUTE_MS).toISOString();

/** The time at which the back office is captured. */
export const SAMPLE_TIME = toInstant('19:20');

const ADDRESSES = [
  {references: 'Portón verde, junto a la panadería'},
  {street: 'Hegel', extNo: '318', neighbourhood: 'Polanco', postcode: '11550'},
  {street: 'Amores', extNo: '942', neighbourhood: 'Del Valle Centro', postcode: '03100'},
  {street: 'Berlín', extNo: '57', neighbourhood: 'Del Carmen', postcode: '04100'},
];
const CUSTOMER_NAMES = [
  'Mariana Ortega',
  'José Luis Cárdenas',
  'Ximena Robles',
  'Emiliano Vargas',
  'Itzel Montoya',
  'María Guadalupe Salinas',
  'Rodrigo Hernández',
  'Fernando Ibarra',
];
const PAYMENT_METHODS = [
  'card_online',
  'cash_on_delivery',
  'card_on_delivery',
  'card_online',
  'cash_on_delivery',
  'voucher_on_delivery',
  'card_online',
];
/** The number of delivered orders placed in each hour, from 08:00. */
const DELIVERED_COUNTS = [1, 2, 4, 3, 3, 5, 4, 2, 3, 4];
const OPEN_ORDERS = [
  ['17:40', 'out_for_delivery'],
  ['18:15', 'out_for_delivery'],
  ['18:30', 'out_for_delivery'],
  ['18:50', 'preparing'],
  ['19:08', 'confirmed'],
  ['19:16', 'confirmed'],
];

const pickItem = (items, index: number) => items[index % items.length];

/** Places an order whose customer, products and payment method all derive from `index`. */
const placeOrder = async (customers, index: number, fields = {}) => {
  const customer = pickItem(customers, index);
  const {items} = await customer.get('/offers/active', {postcode: customer.address.postcode});
  const products = items.filter(product => product.availableQty >= 10);
  const lines = [line(pickItem(products, index)), line(pickItem(products, index + 1), 2)];
  const paymentMethod = pickItem(PAYMENT_METHODS, index);
  const order = await customer.order(lines, {paymentMethod, ...fields});
  return paymentMethod === 'card_online' ? customer.pay(order) : order;
};

/** Fills the shop with a day of orders up to `SAMPLE_TIME`, and returns the ones that specs open. */
export const createSampleOrders = async (shop, databaseUrl: string) => {
  const customers = await Promise.all(
    CUSTOMER_NAMES.map((name, index) =>
      shop.customer({name, address: {...EXPRESS_ADDRESS, ...pickItem(ADDRESSES, index)}}),
    ),
  );
  const createLine = async (sku: string, qty = 1) => line(await shop.seeded(sku), qty);
  let orderIndex = 0;

  for (const [hourIndex, orderCount] of DELIVERED_COUNTS.entries()) {
    for (let position = 0; position < orderCount; position++) {
      await shop.setClock(toInstant('08:05', 60 * hourIndex + 11 * position));
      const order = await placeOrder(customers, orderIndex++);
      const isLate = position === 4;
      await shop.advanceClock((isLate ? 105 : 50) * MINUTE_MS);
      await shop.advanceOrder(order, 'delivered');
    }
  }
  for (const [clock, status] of OPEN_ORDERS) {
    await shop.setClock(toInstant(clock));
    await shop.advanceOrder(await placeOrder(customers, orderIndex++), status);
  }

  await shop.setClock(toInstant('18:55'));
  const {items: slots} = await shop.guest.get('/slots', {postcode: customers[5].address.postcode});
  await placeOrder(customers, 5, {slotId: slots[1].id});
  const prescription = await customers[0].order(
    [await createLine('1060', 2), await createLine('1001'), await createLine('3001')],
    {couponCode: 'SALUD10', changeForCents: 1_000_00},
  );
  const stuckRefund = await createStuckRefund({
    shop,
    databaseUrl,
    customer: customers[4],
    lines: [await createLine('1017')],
  });
  const nationalCustomer = await shop.customer({name: 'Paola Quintero', address: NATIONAL_ADDRESS});
  const national = await nationalCustomer.order([await createLine('2004', 2)]);
  await shop.advanceClock(6 * MINUTE_MS);
  await shop.moveOrder(prescription, 'preparing');
  return {prescription, national, stuckRefund};
};
