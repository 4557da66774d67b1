import {expect, it, vi} from 'vitest';
import {line, ok, useShop} from '../support/shop.ts';

const shop = useShop();

it('keeps working after the database drops out in the middle of a job', async () => {
  const shopper = await shop.shopper();
  await ok(shopper.post('/push-tokens', {token: 'phone', platform: 'ios'}));
  const query = vi.spyOn(shop.server.database.pool, 'query');
  shop.push.mockImplementationOnce(async () => {
    query.mockClear().mockRejectedValue(new Error('Connection terminated'));
    return 'sent';
  });
  const order = await shopper.order([line(await shop.product())]);
  await expect.poll(() => shop.push).toHaveBeenCalledOnce();
  await expect.poll(() => query).toHaveBeenCalled();

  query.mockRestore();
  await ok(shop.move(order, 'preparing'));
  await expect.poll(() => shop.push.mock.calls.map(([, {id}]) => id)).toContain(`${order.id}:2`);
});
