import {isOpenStatus, type Language, MINUTE_MS, orderNotification} from '@patli/domain';
import type {OrderStatusEvent} from '@patli/domain/api';
import {useEffect} from 'react';
import {useDevice} from '../../shared/native/DeviceContext';
import type {DeviceServices} from '../../shared/native/deviceServices';
import {useIsOnline} from '../api/http/connection';
import {queryClient} from '../api/http/queryClient';
import {serverNow} from '../api/http/serverClock';
import {fetchOrder, pollOrders, reloadOrders} from '../api/ordersApi';
import {refreshCart} from '../cart/cartQueries';
import {isPlacingOrder} from '../checkout/placeOrder';
import {i18n} from '../localisation/i18n';
import {useUser} from '../session/useUser';
import {notifyOnce} from './useOrderNotifications';
import {watchOrders} from './orderSocket';

// An event also comes when tracking or a refund changes, long after the status did.
const NEWS_MS = 2 * MINUTE_MS;

const announce = async (device: DeviceServices, {id, status}: OrderStatusEvent): Promise<void> => {
  const {folio, history} = await fetchOrder(id);
  const step = history.map(entry => entry.status).lastIndexOf(status) + 1;
  if (serverNow() - Date.parse(history[step - 1]!.at) > NEWS_MS) return;
  notifyOnce(
    device,
    orderNotification({orderId: id, folio, status, step}, i18n.language as Language),
  );
};

/** Keeps orders, and what they change, up to date for as long as someone is signed in. */
export const useOrderUpdates = (): void => {
  const device = useDevice();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!userId || !isOnline) return;
    return watchOrders({
      onConnect: reloadOrders,
      onConnectError: pollOrders,
      onStatus: event => {
        void reloadOrders();
        // Without the order's folio there is nothing to say. Its screens report the failure.
        announce(device, event).catch(() => {});
        // An order placed on another phone takes its lines out of this phone's cart too.
        if (!isPlacingOrder()) void refreshCart();
        if (isOpenStatus(event.status)) return;
        void queryClient.invalidateQueries({queryKey: ['products']});
      },
    });
  }, [device, userId, isOnline]);
};
