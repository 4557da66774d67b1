import {isOpenStatus} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {capitalise, useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {Card, Divider} from '../../shared/ui/Card';
import {Touchable} from '../../shared/ui/Touchable';
import {TotalsRows} from '../cart/TotalsRows';
import {DetailRow} from './DetailRow';
import {OrderLineRow} from './OrderLineRow';
import {OrderNotices} from './OrderNotices';
import {AddressRow, DeliveryRow, PaymentRow} from './orderRows';
import {OrderTimeline} from './OrderTimeline';
import {PrescriptionNotice} from './PrescriptionNotice';

export const OrderDetails = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {date, time, timeRange} = useFormat();
  const {status, lines, slot, timeZone, createdAt, tracking, addressSnapshot} = order;

  const delivery = slot
    ? `${capitalise(date(slot.start, 'long', timeZone))}, ${timeRange(slot, timeZone)}`
    : t('placedOn', {date: date(createdAt, 'withYear', timeZone), time: time(createdAt, timeZone)});
  const paymentOutcome = (): string | undefined => {
    if (order.paymentState === 'paid' || order.refund || status === 'delivered')
      return t('payment.paid');
    if (order.paymentState === 'processing') return t('headline.processing');
    if (status === 'cancelled') return t('payment.notCharged');
    return order.paymentState === 'unpaid' ? t('status.pending') : undefined;
  };

  return (
    <>
      <Card>
        <OrderNotices order={order} />
        <OrderTimeline order={order} />
        {tracking && (
          <>
            <Divider />
            <DetailRow
              selectable
              icon={PackageSearch}
              hue="indigo"
              title={tracking.number}
              caption={t('tracking', {carrier: tracking.carrier})}
            />
          </>
        )}
      </Card>
      <Card>
        <View style={styles.lines}>
          {lines.map(line => (
            <Touchable
              key={line.productId}
              wide
              onPress={() => navigation.navigate('Product', {productId: line.productId})}>
              <OrderLineRow line={line} />
            </Touchable>
          ))}
        </View>
        {isOpenStatus(status) && lines.some(line => line.requiresPrescription) && (
          <PrescriptionNotice />
        )}
        <Divider />
        <TotalsRows bill={order} couponCode={order.couponCode} />
      </Card>
      <Card>
        <PaymentRow payment={order} outcome={paymentOutcome()} />
        <Divider />
        <DeliveryRow mode={order.mode} caption={delivery} />
        {addressSnapshot && (
          <>
            <Divider />
            <AddressRow address={addressSnapshot} />
          </>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({lines: {gap: space.sm}});
