import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CartItem} from '../../features/cart/cartView';
import {usePrice} from '../../features/catalogue/usePrice';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Amount, ListAmount} from '../product/Amount';
import {ClubPriceLabel} from '../product/ProductPrice';

/** A line's amount, over its free units or unit price, and any member price. */
export const LinePrice = ({item}: {item: CartItem}): ReactNode => {
  const {product, qty, freeQty, unitPriceCents, listPriceCents} = item;
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const price = usePrice(product);
  return (
    <View style={styles.column}>
      <View style={styles.amounts}>
        <Amount cents={qty * unitPriceCents} variant="label" />
        {unitPriceCents < listPriceCents && <ListAmount cents={qty * listPriceCents} />}
      </View>
      {freeQty > 0 && (
        <AppText variant="meta" weight="semibold" color="club">
          {t('rewards.applied', {count: freeQty})}
        </AppText>
      )}
      {freeQty === 0 && qty > 1 && (
        <AppText variant="meta" color="secondary">
          {t('line.each', {amount: money(unitPriceCents)})}
        </AppText>
      )}
      <ClubPriceLabel price={price} />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {flex: 1},
  amounts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
});
