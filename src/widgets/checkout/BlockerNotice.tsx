import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartView} from '../../features/cart/cartView';
import {useLineFix} from '../../features/cart/useLineFix';
import {describeProblem} from '../../features/localisation/describeError';
import {openTab} from '../../features/navigation/navigationRef';
import {Notice} from '../../shared/ui/Notice';

/** The first reason why this cart cannot go to this address, with its fix. */
export const BlockerNotice = ({
  cart: {
    blockers: [blocker],
    items,
  },
}: {
  cart: CartView;
}): ReactNode => {
  const {t} = useTranslation('checkout');
  const fixFor = useLineFix();
  if (!blocker) return null;
  const item = items.find(({productId}) => productId === blocker.productId);
  return (
    <Notice
      stacked
      pinned
      tone="error"
      icon={CircleAlert}
      title={describeProblem(blocker)}
      text={item?.product.name}
      action={item ? fixFor(item) : {label: t('backToCart'), onPress: () => openTab('Cart')}}
    />
  );
};
