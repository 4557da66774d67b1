import {awaitsPayment} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenOrders} from '../../features/api/ordersApi';
import {statusLook} from '../../features/orders/orderLooks';
import {DELIVERY_STEPS} from '../../features/orders/timeline';
import {useOrderHeadline} from '../../features/orders/useOrderHeadline';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Captioned} from '../../shared/ui/Captioned';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {IconBadge} from '../../shared/ui/IconBadge';
import {TextButton} from '../../shared/ui/TextButton';
import {Touchable} from '../../shared/ui/Touchable';
import {StepBars} from './StepBars';

const OrderProgress = ({order}: {order: Order}): ReactNode => {
  const {isLargeText} = useTheme();
  const navigation = useNavigation();
  const {status, headline} = useOrderHeadline(order);
  const {icon, hue} = statusLook(order);
  const done = DELIVERY_STEPS.indexOf(order.status) + 1;
  return (
    <Touchable
      wide
      onPress={() => navigation.navigate('Order', {orderId: order.id})}
      style={styles.progress}>
      <View style={styles.row}>
        {!isLargeText && <IconBadge glyph={icon} hue={hue} shape="circle" size={44} />}
        <Captioned title={headline} caption={`${order.folio} · ${status}`} />
        <Icon glyph={ChevronRight} color="quiet" size={20} />
      </View>
      {done > 0 && <StepBars done={done} total={DELIVERY_STEPS.length} />}
    </Touchable>
  );
};

/** The order that needs paying or, failing that, the newest one under way. */
export const OpenOrderCard = (): ReactNode => {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const orders = useOpenOrders();
  const order = orders.find(({status}) => awaitsPayment(status)) ?? orders[0];
  if (!order) return null;
  return (
    <Card style={styles.card}>
      <OrderProgress order={order} />
      {orders.length > 1 && (
        <TextButton
          label={t('moreOpen', {count: orders.length - 1})}
          onPress={() => navigation.navigate('Orders')}
          style={styles.more}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: space.gutter, marginTop: space.sm},
  progress: {gap: space.gutter},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  more: {marginTop: -space.sm, marginBottom: -space.gutter},
});
