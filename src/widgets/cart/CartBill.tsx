import {useNavigation} from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Gift from 'lucide-react-native/icons/gift';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useQuoteQuery} from '../../features/cart/cartQueries';
import type {CartView} from '../../features/cart/cartView';
import {describeError} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {AppliedCoupon} from './AppliedCoupon';
import {CouponField} from './CouponField';
import {RewardsToggle} from './RewardsToggle';
import {TotalsRows} from './TotalsRows';

const QuoteFailure = (): ReactNode => {
  const {t} = useTranslation(['cart', 'common']);
  const {error, refetch} = useQuoteQuery();
  return (
    error && (
      <Notice
        stacked
        tone="warning"
        icon={CloudAlert}
        title={t('unconfirmed')}
        text={describeError(error)}
        action={{label: t('common:retry'), onPress: refetch}}
      />
    )
  );
};

export const CartBill = ({cart}: {cart: CartView}): ReactNode => {
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {cart.coupon ? (
        <AppliedCoupon coupon={cart.coupon} error={cart.couponError} />
      ) : (
        <CouponField />
      )}
      <TotalsRows bill={cart} couponCode={cart.coupon?.code} />
      <QuoteFailure />
      <RewardsToggle cart={cart} />
      {cart.clubSavingCents > 0 && (
        <Notice
          tone="club"
          icon={Gift}
          text={t('club.saving', {amount: money(cart.clubSavingCents)})}
          action={{label: t('club.join'), onPress: () => navigation.navigate('Club')}}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({card: {padding: space.gutter, paddingBottom: 14}});
