import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {CartView} from '../../features/cart/cartView';
import {useLineFix} from '../../features/cart/useLineFix';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {useIsOnline} from '../../features/api/http/connection';
import {describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {requireSignIn} from '../../features/session/signInFlow';
import {showToast} from '../../features/toasts/toasts';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import type {Action} from '../../shared/ui/TextButton';

type Blocker = {title: string; text?: string; action?: Action};

const useCheckoutBlocker = ({blockers: [blocker], items, isComplete}: CartView): Blocker | null => {
  const {t} = useTranslation('cart');
  const fixFor = useLineFix();
  if (!useIsOnline())
    return {title: describeProblem({code: 'offline'}), text: t('blocked.offline')};
  if (!isComplete) return {title: t('blocked.loading')};
  if (!blocker) return null;
  const item = items.find(({productId}) => productId === blocker.productId);
  return {title: describeProblem(blocker), text: item?.product.name, action: item && fixFor(item)};
};

/** The button stays tappable when checkout is blocked, and then says why. */
export const CheckoutButton = (): ReactNode => {
  const {t} = useTranslation('cart');
  const cart = usePricedCart();
  const {money} = useFormat();
  const navigation = useNavigation();
  const {isLargeText} = useTheme();
  const blocker = useCheckoutBlocker(cart);
  const [isBlockerShown, setBlockerShown] = useState(false);
  if (isBlockerShown && !blocker) setBlockerShown(false);

  // At large text a notice that stayed in the footer would leave no room for the cart.
  const showBlocker = ({title, text, action}: Blocker): void =>
    isLargeText
      ? showToast({tone: 'error', text: text ? `${title}\n${text}` : title, action})
      : setBlockerShown(true);

  const startCheckout = (): void => {
    Keyboard.dismiss();
    if (blocker) return showBlocker(blocker);
    const params = {step: 'address', seenCents: cart.totalCents} as const;
    requireSignIn(() => navigation.navigate('Checkout', params), 'checkout');
  };

  return (
    <>
      {isBlockerShown && blocker && (
        <Notice stacked pinned tone="error" icon={CircleAlert} {...blocker} />
      )}
      <Button
        label={t('checkout')}
        detail={cart.isComplete ? money(cart.totalCents) : undefined}
        onPress={startCheckout}
      />
    </>
  );
};
