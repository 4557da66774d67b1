import Gift from 'lucide-react-native/icons/gift';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {rewardsChosen} from '../../features/redux/cartSlice';
import type {CartView} from '../../features/cart/cartView';
import {useAppDispatch} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {FreeUnitsRow} from '../club/FreeUnitsRow';

/** A member's free units: those in the cart can be saved for later, and the rest added. */
export const CartRewards = ({cart: {items, useRewards}}: {cart: CartView}): ReactNode => {
  const {t} = useTranslation('cart');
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
        <FreeUnitsRow key={reward.productId} reward={reward} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({card: {padding: space.gutter}});
