import {once} from 'node:events';
import {MINUTE_MS} from '@patli/domain';
import {expect, it} from 'vitest';
import {createClient} from '../support/client.ts';
import {forkHangingServer} from '../support/forkHangingServer.ts';
import {CARD, keyed, line, ok, useShop} from '../support/shop.ts';

const shop = useShop();

it('confirms with one capture each, after a restart, a lost reply and a killed payment', async () => {
  const shopper = await shop.shopper();
  const lines = [line(await shop.product())];
  const [lost, killed] = [await shopper.order(lines, CARD), await shopper.order(lines, CARD)];
  await ok(shopper.pay(lost, 'tok_lost_reply'));
  await shop.server.app.close();

  let instance = await forkHangingServer(shop.server.databaseUrl, shop.clock.now());
  const client = createClient(() => instance.url, shopper.token);
  const pay = () =>
    client.post(`/orders/${killed.id}/pay`, {cardToken: 'tok_approved'}, keyed('key'));
  const interrupted = pay().catch(() => 'no reply');
  expect((await once(instance.child, 'message'))[0].status).toBe('captured');
  await instance.kill();
  expect(await interrupted).toBe('no reply');

  instance = await forkHangingServer(shop.server.databaseUrl, shop.clock.now() + MINUTE_MS);
  for (const order of [lost, killed]) {
    await expect
      .poll(() => ok(client.get(`/orders/${order.id}`)))
      .toMatchObject({status: 'confirmed', paymentState: 'paid'});
  }
  expect((await ok(pay())).status).toBe('confirmed');
  for (const order of [lost, killed]) {
    expect(await shop.money(order)).toEqual({taken: [10_000], returned: []});
  }
}, 180_000);
