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
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {AwaitedLines} from '../../widgets/cart/AwaitedLines';
import {CartBill} from '../../widgets/cart/CartBill';
import {CartLines} from '../../widgets/cart/CartLines';
import {CheckoutButton} from '../../widgets/cart/CheckoutButton';
import {EmptyCart} from '../../widgets/cart/EmptyCart';
import {UnclaimedRewards} from '../../widgets/cart/UnclaimedRewards';
import {UnpaidOrderNotice} from '../../widgets/orders/UnpaidOrderNotice';
import {usePullToRefresh} from '../../widgets/status/usePullToRefresh';

const refreshOnFocus = (): void => void refreshCart();

const CartHeader = (): ReactNode => {
  const {t} = useTranslation(['cart', 'common']);
  const count = useAppSelector(selectCartCount);
  const hasItems = useAppSelector(state => Object.keys(state.cart.products).length > 0);
  return (
    <ScreenHeader
      root
      attached={hasItems}
      title={t('title')}
      note={count > 0 ? t('common:items', {count}) : undefined}
    />
  );
};

const CartContent = (): ReactNode => {
  const cart = usePricedCart();
  const hasItems = cart.items.length > 0;
  return (
    <>
      {hasItems ? <CartLines cart={cart} /> : <UnpaidOrderNotice style={styles.notice} />}
      {!cart.isComplete && <AwaitedLines />}
      {!hasItems && cart.isComplete && <EmptyCart />}
      <UnclaimedRewards items={cart.items} />
      {hasItems && cart.isComplete && <CartBill cart={cart} />}
    </>
  );
};

/** The children select the cart themselves, so a quantity change skips the animated containers. */
export const CartScreen = (): ReactNode => {
  const hasLines = useAppSelector(state => state.cart.lines.length > 0);
  useFocusEffect(refreshOnFocus);
  return (
    <Screen>
      <CartHeader />
      <ScreenScroll
        refreshControl={usePullToRefresh(refreshCart)}
        contentContainerStyle={styles.page}>
        <CartContent />
      </ScreenScroll>
      {hasLines && (
        <ScreenFooter>
          <CheckoutButton />
        </ScreenFooter>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  notice: {margin: space.gutter, marginBottom: 0},
});
