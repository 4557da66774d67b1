import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {rewardsChosen} from '../../features/redux/cartSlice';
import type {CartView} from '../../features/cart/cartView';
import {addFreeUnits} from '../../features/cart/cartActions';
import {useAppDispatch} from '../../features/redux/store';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {ProductName} from '../product/ProductName';
import {ProductPicture} from '../product/ProductPicture';

/** A member's free units: those in the cart can be saved for later, and the rest added. */
export const CartRewards = ({cart: {items, useRewards}}: {cart: CartView}): ReactNode => {
  const {t} = useTranslation('cart');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const rewards = useMembership().data?.rewards ?? [];

  const count = items.reduce((sum, item) => sum + Math.min(item.qty, item.earnedQty), 0);
  const unclaimed = rewards.filter(
    ({product, freeAvailable}) =>
      freeAvailable > 0 && product.active && !items.some(item => item.productId === product.id),
  );
  if (count === 0 && unclaimed.length === 0) return null;

  return (
    <Card style={styles.card}>
      {count > 0 && (
        <Notice
          tone="club"
          icon={Gift}
          text={t(useRewards ? 'rewards.using' : 'rewards.saved', {count})}
          action={{
            label: t(useRewards ? 'rewards.save' : 'rewards.use'),
            onPress: () => dispatch(rewardsChosen(!useRewards)),
          }}
        />
      )}
      {unclaimed.map(reward => (
        <View key={reward.productId} style={styles.gift}>
          <View style={styles.product}>
            <ProductPicture product={reward.product} size={56} />
            <View style={styles.words}>
              <ProductName product={reward.product} variant="body" />
              <AppText variant="meta" weight="semibold" color="club">
                {t('rewards.applied', {count: reward.freeAvailable})}
              </AppText>
            </View>
          </View>
          <Button
            compact
            variant="club"
            icon={Plus}
            label={t('rewards.add')}
            spokenLabel={t('rewards.addNamed', {name: reward.product.name})}
            onPress={() => addFreeUnits(reward)}
          />
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  card: {padding: space.gutter},
  gift: isLargeText ? {gap: space.sm} : {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  product: {
    flex: isLargeText ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
  },
  words: {flex: 1},
}));
