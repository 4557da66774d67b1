import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {HUES} from '../theme/palette';
import type {Notifier} from './deviceServices';

/** Call it while the entry file loads: a tap on a closed app arrives before anything renders. */
export const createNotifeeNotifier = (): Notifier => {
  const handlers = new Set<(orderId: string) => void>();
  let waitingOrderId: string | undefined;
  let lastTappedId: string | undefined;

  const deliver = (): void => {
    const orderId = waitingOrderId;
    if (!orderId || handlers.size === 0) return;
    waitingOrderId = undefined;
    handlers.forEach(handler => handler(orderId));
  };

  // The tap that launches the app comes both as an event and as the initial notification.
  const tap = (notification?: Notification): void => {
    const orderId = notification?.data?.orderId;
    if (typeof orderId !== 'string' || notification?.id === lastTappedId) return;
    lastTappedId = notification?.id;
    waitingOrderId = orderId;
    deliver();
  };

  const onEvent = async ({type, detail}: Event): Promise<void> => {
    if (type === EventType.PRESS) tap(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    requestPermission: async () => {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    display: async ({id, orderId, title, body}, channelName) => {
      const channelId = await notifee.createChannel({
        id: 'orders',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: {orderId},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: HUES.violet,
          onlyAlertOnce: true,
          showTimestamp: true,
          pressAction: {id: 'default'},
        },
        ios: {threadId: orderId, sound: 'default'},
      });
    },
    onOpen: handler => {
      handlers.add(handler);
      deliver();
      void notifee.getInitialNotification().then(initial => tap(initial?.notification));
      return () => handlers.delete(handler);
    },
    clearAll: () => notifee.cancelAllNotifications(),
  };
};
