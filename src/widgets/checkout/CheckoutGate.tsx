import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useAddresses} from '../../features/api/addressesApi';
import {useIsOnline} from '../../features/api/http/connection';
import {useOrders} from '../../features/api/ordersApi';
import {useSettings} from '../../features/api/settingsApi';
import {useZone} from '../../features/api/zonesApi';
import {useQuoteQuery} from '../../features/cart/cartQueries';
import type {CartView} from '../../features/cart/cartView';
import {useIsPlacementUnconfirmed} from '../../features/checkout/placeOrder';
import {usePostcode} from '../../features/destination/useDestination';
import {describeProblem} from '../../features/localisation/describeError';
import {openTab} from '../../features/navigation/navigationRef';
import {useIsSignedIn} from '../../features/session/useUser';
import {EmptyState} from '../../shared/ui/EmptyState';
import {FailureState, OfflineState, SignedOutState} from '../status/FailureState';
import {OptionsSkeleton} from './OptionsSkeleton';

/** Shows a step once everything that checkout needs is at hand. */
export const CheckoutGate = ({
  cart,
  children,
}: {
  cart: CartView;
  children: ReactNode;
}): ReactNode => {
  const {t} = useTranslation('checkout');
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const isUnconfirmed = useIsPlacementUnconfirmed();
  const quote = useQuoteQuery();
  // Not waited for: it only suggests the way to pay, two steps on.
  useOrders();
  const needed = [useAddresses(), useSettings(), useZone(usePostcode())];

  if (!isOnline) return <OfflineState text={t(isUnconfirmed ? 'offlineUnconfirmed' : 'offline')} />;
  if (!isSignedIn) return <SignedOutState />;
  const awaited = cart.isComplete
    ? needed.find(query => query.isEnabled && query.data === undefined)
    : quote;
  if (awaited?.error && !awaited.isFetching)
    return <FailureState error={awaited.error} onRetry={awaited.refetch} />;
  if (awaited) return <OptionsSkeleton />;
  if (cart.items.length > 0) return children;
  // The server empties the cart when it places the order, which can be seen before the order is.
  if (isUnconfirmed) return <OptionsSkeleton />;
  return (
    <EmptyState
      icon={ShoppingBag}
      hue="blue"
      title={describeProblem({code: 'cart_empty'})}
      text={t('emptyText')}
      action={{label: t('backToCart'), onPress: () => openTab('Cart')}}
    />
  );
};
