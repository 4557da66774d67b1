import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {selectCartCount} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Captioned} from '../../shared/ui/Captioned';
import {Card, Divider} from '../../shared/ui/Card';
import {TotalsRows} from '../cart/TotalsRows';
import {LineThumbnails} from '../orders/LineThumbnails';

/** What is being ordered and its totals, for the steps before the review. */
export const CartSummary = (): ReactNode => {
  const {t} = useTranslation(['orders', 'common']);
  const {isLargeText} = useTheme();
  const cart = usePricedCart();
  const count = useAppSelector(selectCartCount);
  const lines = cart.items.map(({product, productId}) => ({...product, productId}));
  return (
    <Card>
      <View style={styles.header}>
        <Captioned title={t('yourOrder')} caption={t('common:items', {count})} />
        {!isLargeText && <LineThumbnails lines={lines} />}
      </View>
      <Divider />
      <TotalsRows bill={cart} couponCode={cart.coupon?.code} />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs},
});
