import {signInWith} from './support/accountForms.ts';
import {expectStatus, openOrder} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

let ana, order;

test.beforeEach(async ({shop}) => {
  ana = await shop.customer();
  order = await ana.order([line(await shop.product())]);
});

const socketConnected = async page => {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({payload}) => payload.startsWith('40'));
};

const pushOf = (page, step: number) =>
  page.waitForResponse(
    async response =>
      response.url().includes('/dev/push') &&
      (await response.text()).includes(`${order.id}:${step}`),
  );

test('each change shows one notification, in the chosen language, that opens the order', async ({
  app,
  page,
  shop,
}) => {
  await Promise.all([
    socketConnected(page),
    page.waitForResponse('**/push-tokens'),
    app.open({as: ana, language: 'es'}),
  ]);
  await expect.poll(async () => (await ana.get('/me')).language).toBe('es');
  await Promise.all([pushOf(page, 2), shop.moveOrder(order, 'preparing')]);
  await Promise.all([pushOf(page, 3), shop.moveOrder(order, 'out_for_delivery')]);

  const notifications = page.getByTestId('notification');
  await notifications.last().dispatchEvent('click');
  await expectStatus(app, 'En camino');
  await expect(notifications).toContainText([
    'Estamos preparando tu pedido.',
    'Tu pedido va en camino.',
  ]);
  await expect(notifications).toHaveCount(2);
});

test('the socket alone brings a notification', async ({app, page, shop}) => {
  await page.route('**/dev/push?*', () => {});
  await Promise.all([socketConnected(page), app.open({as: ana})]);
  await shop.moveOrder(order, 'preparing');
  await expect(page.getByTestId('notification')).toContainText('We are preparing your order.');
});

test('after a dropped connection the app reconnects and catches up', async ({app, page, shop}) => {
  const sockets = [];
  let isDown = false;
  await page.route('**/dev/push?*', () => {});
  await page.routeWebSocket(/socket\.io/, socket => {
    if (isDown) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await app.open({as: ana});
  await openOrder(app, order);
  await shop.moveOrder(order, 'preparing');
  await expectStatus(app, 'Preparing');

  isDown = true;
  await sockets[0].close();
  await shop.moveOrder(order, 'out_for_delivery');
  isDown = false;
  await expectStatus(app, 'On its way');
  await shop.moveOrder(order, 'delivered');
  await expectStatus(app, 'Delivered');
  expect(sockets).toHaveLength(2);
});

test('while the socket cannot connect, orders refresh over HTTP', async ({app, page, shop}) => {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await app.open({as: ana});
  await Promise.all([page.waitForResponse(`**/orders/${order.id}`), openOrder(app, order)]);
  await shop.moveOrder(order, 'preparing');
  await expectStatus(app, 'Preparing');
});

test('after signing in again, the socket connects with the new token', async ({
  app,
  page,
  shop,
}) => {
  await page.route('**/dev/push?*', () => {});
  await Promise.all([socketConnected(page), app.open({as: ana})]);
  await app.goOffline();
  await app.expireSession();
  await app.goOnline();
  await expect(app.button('Show password')).toBeVisible();
  await Promise.all([socketConnected(page), signInWith(page, ana)]);
  await shop.moveOrder(order, 'preparing');
  await expect(page.getByTestId('notification')).toContainText('We are preparing your order.');
});
