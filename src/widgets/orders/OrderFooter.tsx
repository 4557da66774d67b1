import {awaitsPayment} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {DoubleTapGuard} from '../checkout/DoubleTapGuard';
import {PayOnDeliverySheet} from './PayOnDeliverySheet';
import {Reorder} from './Reorder';

const PaymentActions = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'due'});
  const {money} = useFormat();
  const navigation = useNavigation();
  const [isSwitching, setSwitching] = useState(false);
  return (
    <>
      <Button
        label={t(order.status === 'pending' ? 'pay' : 'retry')}
        detail={money(order.totalCents)}
        onPress={() => navigation.navigate('CardPayment', {orderId: order.id})}
      />
      <Button variant="secondary" label={t('onDelivery')} onPress={() => setSwitching(true)} />
      {isSwitching && <PayOnDeliverySheet order={order} onClose={() => setSwitching(false)} />}
    </>
  );
};

export const OrderFooter = ({order}: {order: Order}): ReactNode => {
  const isDue = awaitsPayment(order.status);
  if (isDue && order.paymentState === 'processing') return null;
  return (
    <ScreenFooter>
      {isDue ? <PaymentActions order={order} /> : <Reorder order={order} />}
      <DoubleTapGuard />
    </ScreenFooter>
  );
};
