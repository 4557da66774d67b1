import {createContext, memo, type ReactNode, use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenProduct} from '../../features/api/productsApi';
import type {CartItem} from '../../features/cart/cartView';
import {setCartQty} from '../../features/cart/cartActions';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/Touchable';
import {areProductPropsEqual} from '../product/areProductPropsEqual';
import {CartStepper} from '../product/CartStepper';
import {ProductName} from '../product/ProductName';
import {ProductPicture} from '../product/ProductPicture';
import {LineNotice} from './LineNotice';
import {LinePrice} from './LinePrice';
import {SwipeToRemove} from './SwipeToRemove';

export const LINE_PICTURE = 68;

/** Passes the item around `SwipeableLine`, whose gesture handlers are slow to render. */
const CartItemContext = createContext<CartItem | null>(null);

const LineControls = (): ReactNode => {
  const styles = useStyles();
  const item = use(CartItemContext)!;
  const {product, qty} = item;
  return (
    <>
      <View style={styles.controls}>
        <LinePrice item={item} />
        <CartStepper name={product.name} qty={qty} onChange={next => setCartQty(product, next)} />
      </View>
      <LineNotice item={item} />
    </>
  );
};

const SwipeableLine = memo(({product}: Pick<CartItem, 'product'>) => {
  const {t} = useTranslation('catalogue');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  return (
    <SwipeToRemove onRemove={() => setCartQty(product, 0)}>
      <View testID="cart-line" style={styles.line}>
        <Touchable wide onPress={() => openProduct(product)} style={styles.product}>
          <ProductPicture product={product} size={LINE_PICTURE} style={styles.picture} />
          <View style={styles.description}>
            <ProductName product={product} />
            {product.requiresPrescription && (
              <AppText variant="meta" weight="medium" color="warning">
                {t('prescription')}
              </AppText>
            )}
          </View>
        </Touchable>
        <LineControls />
      </View>
    </SwipeToRemove>
  );
}, areProductPropsEqual);

/** Takes the item's fields as props, so that a row renders only when its own line changes. */
export const CartLineRow = memo(
  (item: CartItem) => (
    <CartItemContext value={item}>
      <SwipeableLine product={item.product} />
    </CartItemContext>
  ),
  areProductPropsEqual,
);

const useStyles = createStyles(({isLargeText}) => ({
  line: {paddingHorizontal: space.gutter, paddingVertical: space.sm},
  product: {minHeight: 44, flexDirection: 'row', gap: space.gutter},
  // The picture hangs down beside the price, except where large text needs the whole width.
  picture: isLargeText ? {marginBottom: space.sm} : {marginTop: space.sm, marginBottom: -32},
  description: {flex: 1, paddingBottom: space.xs},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: isLargeText ? 0 : LINE_PICTURE + space.gutter,
  },
}));
