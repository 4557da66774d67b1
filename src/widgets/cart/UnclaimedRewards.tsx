import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import type {CartItem} from '../../features/cart/cartView';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FreeUnitsRow} from '../club/FreeUnitsRow';

/** A member's free units of products that are not among `items`, each with an Add button. */
export const UnclaimedRewards = ({items}: {items: CartItem[]}): ReactNode => {
  const rewards = useMembership().data?.rewards ?? [];
  const unclaimed = rewards.filter(
    ({product, freeAvailable}) =>
      freeAvailable > 0 && product.active && !items.some(item => item.productId === product.id),
  );
  if (unclaimed.length === 0) return null;
  return (
    <Card style={styles.card}>
      {unclaimed.map(reward => (
        <FreeUnitsRow key={reward.productId} reward={reward} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({card: {padding: space.gutter}});
