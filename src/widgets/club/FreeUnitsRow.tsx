import type {Reward} from '@patli/domain/api';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addFreeUnits} from '../../features/cart/cartActions';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {describeProblem} from '../../features/localisation/describeError';
import {openTab} from '../../features/navigation/navigationRef';
import {selectCartQty} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {useCardLayout} from '../product/cardLayout';
import {ProductName} from '../product/ProductName';
import {ProductPicture} from '../product/ProductPicture';

const Claim = ({reward}: {reward: Reward}): ReactNode => {
  const {t} = useTranslation(['cart', 'club']);
  const {product} = reward;
  const isInCart = useAppSelector(state => selectCartQty(state, product.id) > 0);
  return isInCart ? (
    <Button
      compact
      variant="neutral"
      icon={Check}
      label={t('club:free.inCart')}
      spokenLabel={t('club:free.viewInCart', {name: product.name})}
      onPress={() => openTab('Cart')}
    />
  ) : (
    <Button
      compact
      variant="club"
      icon={Plus}
      label={t('rewards.add')}
      spokenLabel={t('rewards.addNamed', {name: product.name})}
      onPress={() => addFreeUnits(reward)}
    />
  );
};

/** A product's earned units, and the way to take them. */
export const FreeUnitsRow = ({reward}: {reward: Reward}): ReactNode => {
  const {t} = useTranslation('cart');
  const {isStacked} = useCardLayout();
  const obstacle = useSaleProblem(reward.product);
  return (
    <View testID="free-units" style={[styles.gift, !isStacked && styles.row]}>
      <View style={[styles.row, styles.product, !isStacked && styles.grow]}>
        <ProductPicture product={reward.product} size={56} />
        <View style={styles.grow}>
          <ProductName product={reward.product} variant="body" />
          <AppText variant="meta" weight="semibold" color="club">
            {t('rewards.applied', {count: reward.freeAvailable})}
          </AppText>
          {obstacle && (
            <AppText variant="meta" color="warning">
              {describeProblem(obstacle)}
            </AppText>
          )}
        </View>
      </View>
      {!obstacle && <Claim reward={reward} />}
    </View>
  );
};

const styles = StyleSheet.create({
  gift: {gap: space.sm},
  product: {gap: space.gutter},
  row: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1},
});
