import {awaitsPayment} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useOpenOrders} from '../../features/api/ordersApi';
import {Notice} from '../../shared/ui/Notice';

/** Points from the cart to the order that took its lines and is not paid yet. */
export const UnpaidOrderNotice = memo(({style}: {style?: StyleProp<ViewStyle>}) => {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const order = useOpenOrders().find(({status}) => awaitsPayment(status));
  if (!order) return null;
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      text={t('unpaid', {folio: order.folio})}
      action={{label: t('view'), onPress: () => navigation.navigate('Order', {orderId: order.id})}}
      style={style}
    />
  );
});
