import {MAX_LINE_QTY} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addToCart} from '../../features/cart/cartActions';
import {usePrice} from '../../features/catalogue/usePrice';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {useFormat} from '../../features/localisation/useFormat';
import {openTab} from '../../features/navigation/navigationRef';
import {selectCartQty} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {size, space} from '../../shared/theme/metrics';
import {announceText} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Icon} from '../../shared/ui/Icon';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {Stepper} from '../../shared/ui/Stepper';
import {TextButton} from '../../shared/ui/TextButton';
import {useCardLayout} from '../product/cardLayout';

const AddControls = ({product, cartQty}: {product: Product; cartQty: number}): ReactNode => {
  const {t} = useTranslation(['product', 'catalogue']);
  const {money} = useFormat();
  const {isStacked} = useCardLayout();
  const {unitPriceCents} = usePrice(product);
  const [selectedQty, setSelectedQty] = useState(1);
  const {name, availableQty} = product;
  // With no room left the button stays, and pressing it says why.
  const maxQty = Math.max((availableQty ?? MAX_LINE_QTY) - cartQty, 1);
  const qty = Math.min(selectedQty, maxQty);
  const amount = money(qty * unitPriceCents);

  const add = (): void => {
    const added = addToCart(product, qty);
    setSelectedQty(1);
    if (added > 0) announceText(t('inCart', {qty: cartQty + added}));
  };

  return (
    <View style={styles.row}>
      <Stepper
        value={qty}
        max={maxQty}
        onChange={setSelectedQty}
        labels={{less: t('catalogue:less', {name}), more: t('catalogue:more', {name})}}
        style={styles.stepper}
      />
      <Button
        label={isStacked ? t('catalogue:add') : t('addFor', {amount})}
        spokenLabel={t('addToCartFor', {amount})}
        onPress={add}
        style={styles.add}
      />
    </View>
  );
};

export const PurchaseFooter = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation('product');
  const cartQty = useAppSelector(state => selectCartQty(state, product.id));
  const problem = useSaleProblem(product);
  const query = product.activeIngredient ?? product.tags[0] ?? product.brand;
  return (
    <ScreenFooter>
      {cartQty > 0 && (
        <View style={[styles.row, styles.cartStatus]}>
          <Icon glyph={CircleCheck} color="success" size={20} />
          <AppText
            weight="semibold"
            color="success"
            maxFontSizeMultiplier={1.25}
            style={styles.grow}>
            {t('inCart', {qty: cartQty})}
          </AppText>
          <TextButton label={t('viewCart')} onPress={() => openTab('Cart')} />
        </View>
      )}
      {problem ? (
        <Button
          variant="secondary"
          icon={Search}
          label={t('findSimilar')}
          onPress={() => openTab('Search', {query})}
        />
      ) : (
        <AddControls product={product} cartQty={cartQty} />
      )}
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  cartStatus: {marginVertical: -6, paddingHorizontal: space.sm},
  grow: {flex: 1},
  stepper: {minHeight: size.control, paddingHorizontal: space.xs},
  add: {flex: 1, paddingHorizontal: space.sm},
});
