import {useFocusEffect} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {refreshCart} from '../../features/cart/cartQueries';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {selectCartCount} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {AwaitedLines} from '../../widgets/cart/AwaitedLines';
import {CartBill} from '../../widgets/cart/CartBill';
import {CartLines} from '../../widgets/cart/CartLines';
import {CheckoutFooter} from '../../widgets/cart/CheckoutFooter';
import {EmptyCart} from '../../widgets/cart/EmptyCart';
import {UnclaimedRewards} from '../../widgets/cart/UnclaimedRewards';
import {UnpaidOrderNotice} from '../../widgets/orders/UnpaidOrderNotice';
import {usePullToRefresh} from '../../widgets/status/usePullToRefresh';

const refreshOnOpening = (): void => void refreshCart();

export const CartScreen = (): ReactNode => {
  const {t} = useTranslation(['cart', 'common']);
  const cart = usePricedCart();
  const count = useAppSelector(selectCartCount);
  const hasItems = cart.items.length > 0;
  useFocusEffect(refreshOnOpening);

  return (
    <Screen>
      <ScreenHeader
        root
        attached={hasItems}
        title={t('title')}
        note={count > 0 ? t('common:items', {count}) : undefined}
      />
      <ScreenScroll
        refreshControl={usePullToRefresh(refreshCart)}
        contentContainerStyle={styles.page}>
        {hasItems ? <CartLines cart={cart} /> : <UnpaidOrderNotice style={styles.notice} />}
        {!cart.isComplete && <AwaitedLines />}
        {count === 0 && <EmptyCart />}
        <UnclaimedRewards items={cart.items} />
        {hasItems && cart.isComplete && <CartBill cart={cart} />}
      </ScreenScroll>
      {count > 0 && <CheckoutFooter cart={cart} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  notice: {margin: space.gutter, marginBottom: 0},
});
