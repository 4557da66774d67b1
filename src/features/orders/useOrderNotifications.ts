import type {OrderNotification} from '@patli/domain';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {useDevice} from '../../shared/native/DeviceContext';
import type {DeviceServices, PushService} from '../../shared/native/deviceServices';
import {hasErrorCode} from '../api/http/apiError';
import {api} from '../api/http/client';
import {useOpenOrders} from '../api/ordersApi';
import {i18n} from '../localisation/i18n';
import {navigationRef} from '../navigation/navigationRef';
import {requireSignIn} from '../session/signInFlow';
import {useUser} from '../session/useUser';

const shownIds = new Set<string>();

/** Push and the socket may both bring the same change. */
export const notifyOnce = (
  {push, notifier, reportCrash}: DeviceServices,
  notification: OrderNotification,
): void => {
  if (shownIds.has(notification.id)) return;
  shownIds.add(notification.id);
  (push?.displayLocal ?? notifier.display)(notification, i18n.t('orders:channel')).catch(
    reportCrash,
  );
};

const registerPush = async (push: PushService): Promise<void> => {
  const token = await push.getToken();
  await push.register(token);
  await api.post('/push-tokens', {token, platform: Platform.OS});
};

export const useOrderNotifications = (): void => {
  const device = useDevice();
  const userId = useUser()?.id;
  const hasOpenOrder = useOpenOrders().length > 0;
  const {mutate: register} = useMutation({
    mutationFn: registerPush,
    networkMode: 'online',
    retry: (failures, error) => failures < 5 && !hasErrorCode(error, 'no_session'),
  });

  // Asked when there is something to follow, which is when the reason is plain.
  useEffect(() => {
    if (hasOpenOrder) device.notifier.requestPermission().catch(device.reportCrash);
  }, [device, hasOpenOrder]);

  useEffect(() => {
    if (!userId || !device.push) return;
    register(device.push);
    return device.push.onMessage(notification => notifyOnce(device, notification));
  }, [device, userId, register]);

  useEffect(
    () =>
      device.notifier.onOpen(orderId =>
        requireSignIn(() => navigationRef.navigate('Order', {orderId})),
      ),
    [device],
  );
};
