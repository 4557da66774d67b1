import {randomUUID} from 'node:crypto';
import {nextStep} from '@patli/domain';
import type {Address, Order, Quote} from '@patli/domain/api';
import {ProductEntity} from '../../../server/src/catalogue/product.entity.ts';
import {OrderEntity} from '../../../server/src/orders/order.entity.ts';
import type {Send, Shop} from '../shop.ts';

type Destination = Pick<Address, 'id' | 'userId' | 'postcode'>;

/** Units by SKU. Three of the paracetamol leave the member one short of a free box. */
const BASKET = {1001: 3, 1033: 1, 3001: 1, 4008: 2, 7001: 1};

const placeOrder = async ({tables}: Shop, asMember: Send, address: Destination) => {
  const lines = await Promise.all(
    Object.entries(BASKET).map(async ([sku, qty]) => ({
      productId: (await tables.findOneByOrFail(ProductEntity, {sku})).id,
      qty,
    })),
  );
  const quote = await asMember<Quote>('POST', '/cart/quote', {lines, postcode: address.postcode});
  const order = {
    lines,
    addressId: address.id,
    mode: 'express',
    paymentMethod: 'cash_on_delivery',
    expectedTotalCents: quote.totalCents,
  };
  return asMember<Order>('POST', '/orders', order, {'idempotency-key': randomUUID()});
};

/** Joins the club and has one order delivered, which is how reward progress is earned. */
export const seedMemberHistory = async (
  shop: Shop,
  asMember: Send,
  address: Destination,
): Promise<void> => {
  await asMember('POST', '/membership');
  const order =
    (await shop.tables.findOneBy(OrderEntity, {userId: address.userId})) ??
    (await placeOrder(shop, asMember, address));
  for (let status = nextStep(order.status); status; status = nextStep(status)) {
    await shop.send('POST', `/admin/orders/${order.id}/status`, {status});
  }
};
