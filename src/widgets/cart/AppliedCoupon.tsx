import type {EnteredCoupon, Problem} from '@patli/domain';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {couponChosen} from '../../features/redux/cartSlice';
import {describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppDispatch} from '../../features/redux/store';
import {IconButton} from '../../shared/ui/IconButton';
import {Notice} from '../../shared/ui/Notice';

type AppliedCouponProps = {coupon: EnteredCoupon; error: Problem | null};

/** The entered coupon with what it gives or, once it stops qualifying, with the reason. */
export const AppliedCoupon = ({coupon: {code, terms}, error}: AppliedCouponProps): ReactNode => {
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const dispatch = useAppDispatch();
  const tone = error ? 'warning' : 'success';
  const text =
    terms && !error
      ? t('coupon.worth', {
          amount: terms.type === 'fixed' ? money(terms.value) : `${Math.min(terms.value, 100)}%`,
        })
      : describeProblem(error ?? {code: 'coupon_invalid'});
  return (
    <Notice
      tone={tone}
      icon={TicketPercent}
      title={code}
      text={`· ${text}`}
      style={styles.notice}
      trailing={
        <IconButton
          glyph={X}
          iconSize={19}
          color={tone}
          label={t('coupon.remove')}
          onPress={() => dispatch(couponChosen(null))}
        />
      }
    />
  );
};

const styles = StyleSheet.create({notice: {paddingRight: 2}});
