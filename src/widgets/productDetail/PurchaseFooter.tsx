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
import {useTheme} from '../../shared/theme/ThemeProvider';
import {announceText} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Icon} from '../../shared/ui/Icon';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {Stepper} from '../../shared/ui/Stepper';
import {TextButton} from '../../shared/ui/TextButton';
import {useCardLayout} from '../product/cardLayout';

const AddControls = ({product, held}: {product: Product; held: number}): ReactNode => {
  const {t} = useTranslation(['product', 'catalogue']);
  const {money} = useFormat();
  const {isStacked} = useCardLayout();
  const {unitPriceCents} = usePrice(product);
  const [wanted, setWanted] = useState(1);
  const {name, availableQty} = product;
  // With no room left the button stays, and pressing it says why.
  const most = Math.max((availableQty ?? MAX_LINE_QTY) - held, 1);
  const qty = Math.min(wanted, most);
  const amount = money(qty * unitPriceCents);

  const add = (): void => {
    const added = addToCart(product, qty);
    setWanted(1);
    if (added > 0) announceText(t('inCart', {qty: held + added}));
  };

  return (
    <View style={styles.row}>
      <Stepper
        value={qty}
        max={most}
        onChange={setWanted}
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
  const held = useAppSelector(state => selectCartQty(state, product.id));
  const {isLargeText} = useTheme();
  const problem = useSaleProblem(product);
  const query = product.activeIngredient ?? product.tags[0] ?? product.brand;
  return (
    <ScreenFooter>
      {held > 0 && (
        <View style={[styles.row, styles.held]}>
          <Icon glyph={CircleCheck} color="success" size={20} />
          <AppText
            weight="semibold"
            color="success"

            style={styles.grow}>
            {isLargeText ? held : t('inCart', {qty: held})}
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
        <AddControls product={product} held={held} />
      )}
    </ScreenFooter>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  held: {marginVertical: -6, paddingHorizontal: space.sm},
  grow: {flex: 1},
  stepper: {minHeight: size.control, paddingHorizontal: space.xs},
  add: {flex: 1, paddingHorizontal: space.sm},
});
