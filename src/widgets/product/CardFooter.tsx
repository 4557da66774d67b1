import type {Product} from '@patli/domain/api';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addToCart, setCartQty} from '../../features/cart/cartActions';
import type {ShownPrice} from '../../features/catalogue/usePrice';
import {selectCartQty} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {IconButton} from '../../shared/ui/IconButton';
import {Touchable} from '../../shared/ui/Touchable';
import {Amount, ListAmount} from './Amount';
import {CARD} from './cardLayout';
import {CartStepper} from './CartStepper';

type CardFooterProps = {product: Product; price: ShownPrice; isSold: boolean; isStacked: boolean};

/** A card's price and its way into the cart: a round button that opens into a stepper. */
export const CardFooter = ({product, price, isSold, isStacked}: CardFooterProps): ReactNode => {
  const {t} = useTranslation('catalogue');
  const styles = useStyles();
  const qty = useAppSelector(state => selectCartQty(state, product.id));
  // An id, not a flag, because lists reuse a card for other products.
  const [openId, setOpenId] = useState<string | null>(null);

  const {name} = product;
  const open = (): void => setOpenId(product.id);
  const addFirst = (): void => {
    open();
    addToCart(product, 1);
  };

  const stepper = qty > 0 && (
    <CartStepper
      name={name}
      qty={qty}
      onChange={next => (next > qty ? addToCart(product, 1) : setCartQty(product, next))}
    />
  );
  const amounts = (
    <View style={isStacked ? styles.amountsInLine : styles.amounts}>
      <Amount cents={price.unitPriceCents} variant="heading" />
      {price.offer && <ListAmount cents={price.listPriceCents} />}
    </View>
  );

  if (isStacked) {
    return (
      <View style={styles.stack}>
        {amounts}
        {stepper || (
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label={t('add')}
            spokenLabel={t('addNamed', {name})}
            disabled={!isSold}
            onPress={addFirst}
          />
        )}
      </View>
    );
  }

  if (stepper && openId === product.id) {
    return (
      <>
        <View style={styles.priceTag}>
          <Amount cents={price.unitPriceCents} variant="body" />
        </View>
        {stepper}
      </>
    );
  }

  return (
    <View style={styles.row}>
      {amounts}
      {qty > 0 ? (
        <Touchable aria-label={t('inCart', {name, qty})} onPress={open} style={styles.count}>
          <AppText variant="item" weight="bold" color="onFill" maxFontSizeMultiplier={1.4}>
            {qty}
          </AppText>
        </Touchable>
      ) : (
        <IconButton
          glyph={Plus}
          label={t('addNamed', {name})}
          color="link"
          ground={isSold ? 'linkTint' : 'field'}
          disabled={!isSold}
          onPress={addFirst}
        />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  stack: {gap: space.xs},
  amounts: {flex: 1, paddingLeft: CARD.textInset},
  amountsInLine: {
    flexDirection: 'row',
    // The list price wraps upwards, so the prices of neighbouring cards stay aligned.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: space.sm,
    paddingLeft: CARD.textInset,
  },
  count: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  // The open stepper takes the price's place, so the price moves onto the picture.
  priceTag: {
    position: 'absolute',
    top: CARD.pictureHeight - 22,
    left: CARD.padding + CARD.textInset,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
