import {usePlacementRecovery} from '../features/checkout/placeOrder';
import {useHoldUpkeep} from '../features/checkout/slotHold';
import {useOrderNotifications} from '../features/orders/useOrderNotifications';
import {useOrderUpdates} from '../features/orders/useOrderUpdates';

/** Follows checkout and orders whichever screen is open. */
export const OrderWork = (): null => {
  useHoldUpkeep();
  usePlacementRecovery();
  useOrderUpdates();
  useOrderNotifications();
  return null;
};
