import Gift from 'lucide-react-native/icons/gift';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartView} from '../../features/cart/cartView';
import {rewardsChosen} from '../../features/redux/cartSlice';
import {useAppDispatch} from '../../features/redux/store';
import {Notice} from '../../shared/ui/Notice';

/** Switches between using the free units of the cart's lines and saving them for later. */
export const RewardsToggle = ({cart: {items, useRewards}}: {cart: CartView}): ReactNode => {
  const {t} = useTranslation('cart');
  const dispatch = useAppDispatch();
  const count = items.reduce((sum, item) => sum + Math.min(item.qty, item.earnedQty), 0);
  if (count === 0) return null;
  return (
    <Notice
      tone="club"
      icon={Gift}
      text={t(useRewards ? 'rewards.using' : 'rewards.saved', {count})}
      action={{
        label: t(useRewards ? 'rewards.save' : 'rewards.use'),
        onPress: () => dispatch(rewardsChosen(!useRewards)),
      }}
    />
  );
};
