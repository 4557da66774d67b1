import {once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';
import {createClient} from '../support/client.ts';
import {forkHangingServer} from '../support/forkHangingServer.ts';
import {createTestServer} from '../support/server.ts';
import {CARD, line, ok, useShop} from '../support/shop.ts';

const shop = useShop();

it('runs a refund job again on another instance after its worker is killed', async () => {
  const {databaseUrl} = shop.server;
  const shopper = await shop.shopper();
  const order = await shopper.order([line(await shop.product())], CARD);
  await ok(shopper.pay(order));
  await shop.server.app.close();

  const worker = await forkHangingServer(databaseUrl, shop.clock.now());
  const refundStarted = once(worker.child, 'message');
  await ok(createClient(() => worker.url, shopper.token).post(`/orders/${order.id}/cancel`));
  await refundStarted;
  await worker.kill();
  expect((await shop.money(order)).returned).toEqual([]);

  const replacement = createTestServer({adapters: shop.adapters, env: {DATABASE_URL: databaseUrl}});
  onTestFinished(replacement.stop);
  await replacement.start();
  // pg-boss measures a job's 30 s timeout on the database clock.
  await replacement.sql(
    `UPDATE pgboss.job SET started_on = started_on - interval '30 s' WHERE state = 'active'`,
  );

  await expect
    .poll(() => ok(replacement.as(shopper.token).get(`/orders/${order.id}`)), {
      interval: 500,
      timeout: 90_000,
    })
    .toMatchObject({refund: {state: 'refunded'}});
  expect(await shop.money(order)).toEqual({taken: [10_000], returned: [10_000]});
}, 180_000);
