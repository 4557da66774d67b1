import {expect} from '@playwright/test';
import {Client} from 'pg';

/** The card stand-in refuses to refund a charge that its ledger shows as not captured. */
export const setChargeCaptured = async (databaseUrl: string, order, isCaptured: boolean) => {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('UPDATE card_stand_in.charges SET captured = $1 WHERE order_id = $2', [
    isCaptured,
    order.id,
  ]);
  await client.end();
};

/** Places, pays and cancels an order, then retries its failing refund until it counts as stuck. */
export const createStuckRefund = async ({shop, databaseUrl, customer, lines}) => {
  const order = await customer.order(lines, {paymentMethod: 'card_online'});
  await customer.pay(order);
  await setChargeCaptured(databaseUrl, order, false);
  await shop.moveOrder(order, 'cancelled', 'out_of_stock');
  const retryRefund = () => shop.operator.post(`/admin/orders/${order.id}/retry-refund`);
  await expect.poll(retryRefund).toMatchObject({refund: {isStuck: true}});
  return order;
};
