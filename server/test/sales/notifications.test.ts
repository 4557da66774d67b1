import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@patli/domain';
import {io} from 'socket.io-client';
import {describe, expect, it, onTestFinished} from 'vitest';
import {useServer} from '../support/server.ts';
import {atOnce, CARD, keyed, line, ok, useShop} from '../support/shop.ts';

const shop = useShop();
const twin = useServer({adapters: shop.adapters, env: {DATABASE_URL: shop.server.databaseUrl}});

const connect = ({url}, token) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {auth: {token}, transports: ['websocket'], forceNew: true});
    const heard = {'order:status': [], 'queue:changed': []};
    onTestFinished(() => socket.close());
    socket.onAny((name, event) => heard[name].push(event));
    socket.on('connect', () => resolve({socket, heard})).on('connect_error', reject);
  });

describe('two instances on one database', () => {
  it("send an order's events to its owner on either, and signal operators", async () => {
    const [owner, other] = [await shop.shopper(), await shop.shopper()];
    const [here, there, stranger, operator] = await Promise.all([
      connect(shop.server, owner.token),
      connect(twin, owner.token),
      connect(twin, other.token),
      connect(twin, shop.operator.token),
    ]);
    const {id} = await shop.advanceTo(await owner.order([line(await shop.product())]), 'preparing');

    const events = [
      {id, status: 'confirmed'},
      {id, status: 'preparing'},
    ];
    for (const {heard} of [here, there]) {
      await expect.poll(() => heard).toEqual({'order:status': events, 'queue:changed': []});
    }
    await expect.poll(() => operator.heard['queue:changed']).not.toHaveLength(0);
    expect(operator.heard['order:status']).toEqual([]);
    expect(stranger.heard).toEqual({'order:status': [], 'queue:changed': []});
  });

  it('place one order and capture once between them', async () => {
    const shopper = await shop.shopper();
    const either = n => (n % 2 ? shopper : twin.as(shopper.token));
    const draft = await shopper.draft([line(await shop.product())], CARD);
    const [order, ...rest] = await atOnce(10, n =>
      ok(either(n).post('/orders', draft, keyed('key'))),
    );
    expect(rest).toEqual(Array(9).fill(order));
    await atOnce(10, n =>
      either(n).post(`/orders/${order.id}/pay`, {cardToken: 'tok_approved'}, keyed()),
    );
    await atOnce(2, n => ok(either(n).post(`/orders/${order.id}/cancel`)));
    await expect.poll(() => shopper.read(order)).toMatchObject({refund: {state: 'refunded'}});
    expect(shop.processor.charge).toHaveBeenCalledOnce();
    expect(shop.processor.refund).toHaveBeenCalledOnce();
  });

  it("end a session's sockets on both when it signs out", async () => {
    const shopper = await shop.shopper();
    const connections = await Promise.all(
      [shop.server, twin].map(one => connect(one, shopper.token)),
    );
    await ok(shopper.post('/auth/logout'));
    await expect
      .poll(() => connections.map(({socket}) => socket.connected))
      .toEqual([false, false]);
  });
});

describe('a socket', () => {
  it.each([undefined, 'unknown', {not: 'text'}])('is refused with the token %j', async token => {
    await expect(connect(shop.server, token)).rejects.toThrow('no_session');
  });

  it('ends when its session expires, while others stay', async () => {
    const [leaving, staying] = [await shop.shopper(), await shop.shopper()];
    const connections = await Promise.all(
      [leaving, staying].map(({token}) => connect(twin, token)),
    );
    const expiry = [leaving.id, new Date(shop.clock.now() + MINUTE_MS)];
    await shop.server.sql('UPDATE sessions SET expires_at = $2 WHERE user_id = $1', expiry);
    shop.clock.advance(MINUTE_MS);
    await expect.poll(() => connections.map(({socket}) => socket.connected)).toEqual([false, true]);
  });
});

describe('push', () => {
  const orderWithPhone = async () => {
    const shopper = await shop.shopper({language: 'en'});
    const phone = {token: randomUUID(), platform: 'android'};
    await ok(shopper.post('/push-tokens', phone));
    const order = await shopper.order([line(await shop.product())]);
    const sent = () =>
      shop.push.mock.calls.filter(([{token}]) => token === phone.token).map(call => call[1]);
    return {order, phone, sent};
  };

  it("carries each change's folio and status, in the customer's language", async () => {
    const {order, sent} = await orderWithPhone();
    await shop.advanceTo(order, 'preparing');
    const shared = {orderId: order.id, title: `Order ${order.folio}`};
    await expect.poll(sent).toEqual([
      {...shared, id: `${order.id}:1`, body: 'Your order is confirmed.'},
      {...shared, id: `${order.id}:2`, body: 'We are preparing your order.'},
    ]);
  });

  it('is tried again after a failure', async () => {
    shop.push.mockRejectedValueOnce(new Error('No answer'));
    const {sent} = await orderWithPhone();
    await expect.poll(sent).toHaveLength(2);
  });

  it('forgets a token that is gone', async () => {
    shop.push.mockResolvedValue('gone');
    const {phone} = await orderWithPhone();
    await expect
      .poll(() => shop.server.sql('SELECT FROM push_tokens WHERE token = $1', [phone.token]))
      .toEqual([]);
  });
});
