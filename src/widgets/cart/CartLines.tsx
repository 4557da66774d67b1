import {MAX_CART_LINES} from '@patli/domain';
import {Fragment, memo, type ReactNode, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CartView} from '../../features/cart/cartView';
import {space} from '../../shared/theme/metrics';
import {Card, Divider} from '../../shared/ui/Card';
import {ClosedBranchNotice} from '../destination/ClosedBranchNotice';
import {DestinationNotice} from '../destination/DestinationNotice';
import {PrescriptionNotice} from '../orders/PrescriptionNotice';
import {UnpaidOrderNotice} from '../orders/UnpaidOrderNotice';
import {CartLineRow} from './CartLineRow';
import {NationalProgress} from './NationalProgress';

/** Enough to fill the viewport. The rest mount after the first paint. */
const INITIAL_LINE_COUNT = 7;

const LineDivider = memo(() => (
  <View style={styles.divider}>
    <Divider />
  </View>
));

export const CartLines = ({cart}: {cart: CartView}): ReactNode => {
  const lineCount = useDeferredValue(MAX_CART_LINES, INITIAL_LINE_COUNT);
  return (
    <Card attached style={styles.card}>
      <View style={styles.delivery}>
        <UnpaidOrderNotice />
        <DestinationNotice />
        <ClosedBranchNotice />
        {cart.zoneType === 'national' && cart.isComplete && (
          <NationalProgress blockers={cart.blockers} />
        )}
      </View>
      {cart.items.slice(0, lineCount).map((item, index) => (
        <Fragment key={item.productId}>
          {index > 0 && <LineDivider />}
          <CartLineRow {...item} />
        </Fragment>
      ))}
      {cart.items.some(item => item.product.requiresPrescription) && (
        <View style={styles.notice}>
          <PrescriptionNotice />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingHorizontal: 0, paddingBottom: space.xs, overflow: 'hidden'},
  delivery: {gap: space.sm, paddingBottom: space.xs, paddingHorizontal: space.gutter},
  divider: {paddingHorizontal: space.lg},
  notice: {marginHorizontal: space.gutter, marginBottom: space.sm},
});
