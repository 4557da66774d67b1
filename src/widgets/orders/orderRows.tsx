import {formatStreetLine, formatTownLine} from '@patli/domain';
import type {Address, AddressSnapshot, Order} from '@patli/domain/api';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {PAYMENT_ICONS} from '../../features/orders/orderLooks';
import type {Action} from '../../shared/ui/TextButton';
import {DELIVERY_ICONS} from '../destination/deliveryIcons';
import {DetailRow} from './DetailRow';

type AddressRowProps = {address: Address | AddressSnapshot; action?: Action};

export const AddressRow = ({address, action}: AddressRowProps): ReactNode => (
  <DetailRow
    icon={MapPin}
    hue="teal"
    title={address.label}
    caption={[formatStreetLine(address), formatTownLine(address), address.references]
      .filter(Boolean)
      .join('\n')}
    action={action}
  />
);

type DeliveryRowProps = {mode: Order['mode']; caption: string; action?: Action};

export const DeliveryRow = ({mode, ...row}: DeliveryRowProps): ReactNode => {
  const {t} = useTranslation('orders');
  const icon = DELIVERY_ICONS[mode === 'express' ? 'asap' : mode];
  return <DetailRow {...row} icon={icon} hue="blue" title={t(`mode.${mode}`)} />;
};

type PaymentRowProps = {
  payment: Pick<Order, 'paymentMethod' | 'changeForCents' | 'totalCents'>;
  /** What became of the payment, in place of how it will work. */
  outcome?: string;
  action?: Action;
};

export const PaymentRow = ({
  payment: {paymentMethod, changeForCents, totalCents},
  outcome,
  action,
}: PaymentRowProps): ReactNode => {
  const {t} = useTranslation(['checkout', 'orders']);
  const {money} = useFormat();
  if (totalCents === 0)
    return <DetailRow icon={Gift} hue="green" title={t('orders:payment.noCharge')} />;
  const cash = changeForCents
    ? t('payment.paysWith', {
        amount: money(changeForCents),
        change: money(changeForCents - totalCents),
      })
    : t('payment.exact');
  return (
    <DetailRow
      icon={PAYMENT_ICONS[paymentMethod]}
      hue="green"
      title={t(`methods.${paymentMethod}.title`)}
      caption={
        outcome ??
        (paymentMethod === 'cash_on_delivery' ? cash : t(`methods.${paymentMethod}.caption`))
      }
      action={action}
    />
  );
};
