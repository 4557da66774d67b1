import {Stack} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';

const Amount = ({
  label,
  cents,
  strong,
}: {
  label: string;
  cents: number;
  strong?: boolean;
}): ReactNode => {
  const {money} = useFormat();
  return (
    <Row spread sx={strong ? {fontSize: '1.125rem', fontWeight: 700} : undefined}>
      <span>{label}</span> <span>{money(cents)}</span>
    </Row>
  );
};

export const OrderTotals = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  return (
    <Stack sx={{gap: 0.5}}>
      <Amount label={t('orders.subtotal')} cents={order.subtotalCents} />
      {order.couponCode && (
        <Amount label={t('orders.coupon', {code: order.couponCode})} cents={-order.discountCents} />
      )}
      {order.rewardDiscountCents > 0 && (
        <Amount label={t('orders.freeProduct')} cents={-order.rewardDiscountCents} />
      )}
      {order.shippingCents > 0 && (
        <Amount label={t('orders.shipping')} cents={order.shippingCents} />
      )}
      <Amount strong label={t('fields.totalCents')} cents={order.totalCents} />
    </Stack>
  );
};

export const OrderPayment = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const {collectCents, changeForCents, paymentMethod} = order;
  const isExact =
    paymentMethod === 'cash_on_delivery' && collectCents > 0 && changeForCents === null;
  return (
    <Stack sx={{gap: 0.5}}>
      <Lines
        main={t(`choices.paymentMethod.${paymentMethod}`)}
        detail={t(isExact ? 'orders.exactAmount' : `choices.paymentState.${order.paymentState}`)}
      />
      {order.status !== 'cancelled' && (
        <Amount
          strong
          label={t(order.status === 'delivered' ? 'orders.collected' : 'orders.collect')}
          cents={collectCents}
        />
      )}
      {order.status !== 'cancelled' && collectCents > 0 && changeForCents !== null && (
        <>
          <Amount label={t('orders.paysWith')} cents={changeForCents} />
          <Amount label={t('orders.change')} cents={changeForCents - collectCents} />
        </>
      )}
    </Stack>
  );
};
