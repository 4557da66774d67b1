import {NATIONAL_MINIMUM_CENTS} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import PackageX from 'lucide-react-native/icons/package-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../features/api/http/connection';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {useDeliveryPromise} from '../../features/destination/useDeliveryPromise';
import {usePostcode} from '../../features/destination/useDestination';
import {describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {Notice} from '../../shared/ui/Notice';
import {DELIVERY_ICONS} from '../destination/deliveryIcons';
import {DestinationNotice} from '../destination/DestinationNotice';
import {DestinationSheet} from '../destination/DestinationSheet';

const FEW_UNITS = 5;

const InStock = ({qty}: {qty: number}): ReactNode => {
  const {t} = useTranslation('product', {keyPrefix: 'stock'});
  const {day, time, money} = useFormat();
  const promise = useDeliveryPromise();
  const isScarce = qty <= FEW_UNITS;
  const arrival =
    promise.kind === 'asap'
      ? t('asap', {
          day: day(promise.arrivesBy, 'weekday', promise.timeZone),
          time: time(promise.arrivesBy, promise.timeZone),
        })
      : t(promise.kind, {amount: money(NATIONAL_MINIMUM_CENTS)});
  return (
    <Notice
      tone={isScarce ? 'warning' : 'success'}
      icon={DELIVERY_ICONS[promise.kind]}
      title={isScarce ? t('few', {count: qty}) : t('plenty')}
      text={arrival}
    />
  );
};

/** Promises neither stock nor a time until the server has answered for the shopper's postcode. */
export const StockNotice = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation(['product', 'cart']);
  const problem = useSaleProblem(product);
  const postcode = usePostcode();
  const isOnline = useIsOnline();
  const [isPicking, setPicking] = useState(false);

  if (problem) {
    const elsewhere = product.active && {
      text: t('stock.checkedFor', {postcode}),
      action: {label: t('cart:destination.change'), onPress: () => setPicking(true)},
    };
    return (
      <>
        <Notice
          stacked
          tone="error"
          icon={PackageX}
          title={describeProblem(problem)}
          {...elsewhere}
        />
        <DestinationSheet visible={isPicking} onClose={() => setPicking(false)} />
      </>
    );
  }
  if (!isOnline) return <Notice tone="neutral" icon={WifiOff} text={t('stock.offline')} />;
  return product.availableQty === null ? (
    <DestinationNotice />
  ) : (
    <InStock qty={product.availableQty} />
  );
};
