import type {Order} from '@patli/domain/api';
import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOrders} from '../../features/api/ordersApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {useIsSignedIn} from '../../features/session/useUser';
import {EmptyState} from '../../shared/ui/EmptyState';
import {FlashListCell} from '../../shared/ui/FlashListCell';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {OrderCard} from '../../widgets/orders/OrderCard';
import {OrderCardsSkeleton} from '../../widgets/orders/OrderCardsSkeleton';
import {GridFooter} from '../../widgets/product/GridFooter';
import {SignedOutState} from '../../widgets/status/FailureState';
import {QueryState} from '../../widgets/status/QueryState';
import {usePullToRefresh} from '../../widgets/status/usePullToRefresh';

const renderOrder: ListRenderItem<Order> = ({item}) => <OrderCard order={item} />;

export const OrdersScreen = ({navigation}: ScreenProps<'Orders'>): ReactNode => {
  const {t} = useTranslation('orders');
  const isSignedIn = useIsSignedIn();
  const query = useOrders();
  const refreshControl = usePullToRefresh(() => query.refetch({throwOnError: true}));

  const renderList = (orders: Order[]): ReactNode =>
    orders.length > 0 ? (
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        CellRendererComponent={FlashListCell}
        renderItem={renderOrder}
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        ListFooterComponent={<GridFooter query={query} />}
      />
    ) : (
      <EmptyState
        icon={Package}
        hue="blue"
        title={t('empty.title')}
        text={t('empty.text')}
        action={{label: t('empty.offers'), onPress: () => navigation.navigate('Offers')}}
      />
    );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {isSignedIn ? (
        <QueryState query={query} skeleton={<OrderCardsSkeleton />}>
          {renderList}
        </QueryState>
      ) : (
        <SignedOutState />
      )}
    </Screen>
  );
};
