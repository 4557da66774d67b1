import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createNotifeeNotifier} from '../notifeeNotifier';

const notification = {id: 'order-1:2', data: {orderId: 'order-1'}};
const send = (listen, type) => listen.mock.lastCall[0]({type, detail: {notification}});

let notifier;

const watchTaps = async () => {
  const opened = [];
  const stop = notifier.onOpen(orderId => opened.push(orderId));
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return {opened, stop};
};

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifier = createNotifeeNotifier();
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('permission %s is %s', async (status, isAllowed) => {
  notifee.requestPermission.mockResolvedValue({authorizationStatus: AuthorizationStatus[status]});
  expect(await notifier.requestPermission()).toBe(isAllowed);
});

test('a notification keeps its id, names its channel and opens the app', async () => {
  await notifier.display(
    {id: 'order-1:2', orderId: 'order-1', title: 'Pedido', body: 'Va'},
    'Pedidos',
  );
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({id: 'orders', name: 'Pedidos'});
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: {channelId: 'orders', pressAction: {id: 'default'}},
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  '%s opens the order on a tap only',
  async listen => {
    const {opened} = await watchTaps();
    await send(notifee[listen], EventType.DISMISSED);
    expect(opened).toEqual([]);
    await send(notifee[listen], EventType.PRESS);
    expect(opened).toEqual(['order-1']);
  },
);

test.each([true, false])(
  'the launching tap opens its order once (also sent as an event: %s)',
  async isEvent => {
    notifee.getInitialNotification.mockResolvedValue({notification});
    if (isEvent) await send(notifee.onBackgroundEvent, EventType.PRESS);
    expect((await watchTaps()).opened).toEqual(['order-1']);
  },
);

test('a tap that nobody hears waits for the next listener', async () => {
  const first = await watchTaps();
  first.stop();
  await send(notifee.onBackgroundEvent, EventType.PRESS);
  expect(first.opened).toEqual([]);
  expect((await watchTaps()).opened).toEqual(['order-1']);
});
