import Headset from 'lucide-react-native/icons/headset';
import {type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useOrder} from '../../features/api/ordersApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {useIsSignedIn} from '../../features/session/useUser';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {HeroHeader} from '../../shared/ui/HeroHeader';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/Screen';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {StatusBarShade, useScrollTracking} from '../../shared/ui/StatusBarShade';
import {CancelOrder} from '../../widgets/orders/CancelOrder';
import {OrderDetails} from '../../widgets/orders/OrderDetails';
import {OrderFooter} from '../../widgets/orders/OrderFooter';
import {OrderHeadline} from '../../widgets/orders/OrderHeadline';
import {OrderSkeleton} from '../../widgets/orders/OrderSkeleton';
import {SignedOutState} from '../../widgets/status/FailureState';
import {QueryState} from '../../widgets/status/QueryState';
import {usePullToRefresh} from '../../widgets/status/usePullToRefresh';

export const OrderScreen = ({navigation, route}: ScreenProps<'Order'>): ReactNode => {
  const {t} = useTranslation('orders');
  const {orderId} = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useOrder(orderId);
  const {offset, scrollProps} = useScrollTracking();
  const order = isSignedIn ? query.data : undefined;
  const {isLargeText} = useTheme();
  const title = order && (isLargeText ? order.folio : t('order', {folio: order.folio}));

  // Cancel is at the end of the page, and its outcome and refund are at the top.
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isCancelled = order?.status === 'cancelled';
  useEffect(() => {
    if (isCancelled) scrollView.current?.scrollTo({y: 0, animated: false});
  }, [isCancelled]);

  return (
    <Screen key={orderId} darkTop>
      <ScreenScroll
        ref={scrollView}
        {...scrollProps}
        refreshControl={usePullToRefresh(() => query.refetch({throwOnError: true}))}>
        <HeroHeader
          title={title ?? t('yourOrder')}
          trailing={
            <IconButton
              glyph={Headset}
              color="onFill"
              label={t('help')}
              onPress={() => navigation.navigate('Help')}
            />
          }>
          {order && <OrderHeadline order={order} />}
        </HeroHeader>
        {isSignedIn ? (
          <QueryState inline query={query} skeleton={<OrderSkeleton />}>
            {loaded => <OrderDetails order={loaded} />}
          </QueryState>
        ) : (
          <SignedOutState inline />
        )}
        {order && <CancelOrder order={order} />}
      </ScreenScroll>
      <StatusBarShade offset={offset} />
      {order && <OrderFooter order={order} />}
    </Screen>
  );
};
