import {availabilityProblem} from '@patli/domain';
import type {Product} from '@patli/domain/api';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenProduct} from '../../features/api/productsApi';
import {usePrice} from '../../features/catalogue/usePrice';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/Touchable';
import {areProductPropsEqual} from './areProductPropsEqual';
import {CardFooter} from './CardFooter';
import {CARD} from './cardLayout';
import {HeartButton} from './HeartButton';
import {ProductName} from './ProductName';
import {ProductPicture} from './ProductPicture';
import {ClubPriceLabel, SavingBadge} from './ProductPrice';
import {SaleProblemLabel} from './SaleProblemLabel';

type ProductCardProps = {
  product: Product;
  /** Puts the Add button under the price, for a card too narrow to hold both in a row. */
  isStacked?: boolean;
};

export const ProductCard = memo(({product, isStacked = false}: ProductCardProps) => {
  const {t} = useTranslation('catalogue');
  const styles = useStyles();
  const openProduct = useOpenProduct();
  const price = usePrice(product);
  const problem = availabilityProblem(product, 1, null);
  return (
    <View testID="product-card" style={styles.card}>
      <Touchable wide onPress={() => openProduct(product)} style={styles.body}>
        <ProductPicture product={product} style={problem ? styles.fadedPicture : styles.picture} />
        <View style={styles.words}>
          <ProductName product={product} variant="body" />
          <ClubPriceLabel price={price} />
          {product.requiresPrescription && (
            <AppText variant="meta" weight="medium" color="warning">
              {t('prescription')}
            </AppText>
          )}
          {(problem || product.expressOnly) && <SaleProblemLabel product={product} />}
        </View>
        <View style={styles.saving}>
          <SavingBadge percent={price.percent} />
        </View>
      </Touchable>
      <CardFooter product={product} price={price} isSold={!problem} isStacked={isStacked} />
      <HeartButton product={product} style={styles.heart} />
    </View>
  );
}, areProductPropsEqual);

const useStyles = createStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    gap: space.xs,
    padding: CARD.padding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  body: {flexGrow: 1, gap: 6},
  picture: {height: CARD.pictureHeight},
  fadedPicture: {height: CARD.pictureHeight, opacity: 0.5},
  words: {marginLeft: CARD.textInset, marginRight: -2},
  saving: {position: 'absolute', top: space.sm, left: space.sm},
  heart: {position: 'absolute', top: 6, right: 6},
}));
