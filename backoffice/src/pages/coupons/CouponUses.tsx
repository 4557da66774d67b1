import type {Coupon} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useRecordContext} from 'react-admin';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';

export const CouponUses = (): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  const {uses, discountedCents} = useRecordContext<Coupon>()!;
  return (
    <Lines
      main={t('orders.count', {smart_count: uses})}
      detail={uses > 0 && t('coupons.discounted', {amount: money(discountedCents)})}
    />
  );
};
