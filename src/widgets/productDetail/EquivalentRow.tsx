import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOpenProduct} from '../../features/api/productsApi';
import {usePrice} from '../../features/catalogue/usePrice';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {describeProblem} from '../../features/localisation/describeError';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/Touchable';
import {Amount, ListAmount} from '../product/Amount';
import {useCardLayout} from '../product/cardLayout';
import {ProductName} from '../product/ProductName';
import {ProductPicture} from '../product/ProductPicture';
import {ClubPriceLabel} from '../product/ProductPrice';

export const EquivalentRow = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation('product');
  const styles = useStyles();
  const {isStacked} = useCardLayout();
  const openProduct = useOpenProduct();
  const price = usePrice(product);
  const problem = useSaleProblem(product);
  const amounts = (
    <View style={isStacked ? styles.inLine : styles.amounts}>
      <Amount cents={price.unitPriceCents} variant="label" />
      {price.offer && <ListAmount cents={price.listPriceCents} />}
    </View>
  );
  return (
    <Touchable wide testID="equivalent" onPress={() => openProduct(product)} style={styles.row}>
      <ProductPicture product={product} size={60} style={problem && styles.faded} />
      <View style={styles.words}>
        <ProductName product={product} />
        <View style={styles.inLine}>
          <AppText variant="meta" color="secondary">
            {product.brand}
          </AppText>
          {product.isGeneric && <Badge tone="info" label={t('generic')} />}
          {problem && <Badge tone="error" label={describeProblem(problem)} />}
        </View>
        {isStacked && amounts}
        <ClubPriceLabel price={price} />
      </View>
      {!isStacked && amounts}
    </Touchable>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  row: {flexDirection: 'row', alignItems: isLargeText ? 'flex-start' : 'center', gap: space.gutter},
  faded: {opacity: 0.5},
  words: {flex: 1},
  amounts: {alignItems: 'flex-end'},
  inLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2},
}));
