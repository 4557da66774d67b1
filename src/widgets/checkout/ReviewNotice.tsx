import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isUnanswered} from '../../features/api/http/apiError';
import type {CartView} from '../../features/cart/cartView';
import {quoteOf} from '../../features/checkout/placeOrder';
import {describeError, describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {Notice} from '../../shared/ui/Notice';
import type {Action} from '../../shared/ui/TextButton';
import {BlockerNotice} from './BlockerNotice';

type ReviewNoticeProps = {
  cart: CartView;
  seenCents: number;
  /** A choice that is missing or no longer holds. */
  gap?: {text: string; action: Action};
  error: Error | null;
};

/** The one thing to read before placing the order. */
export const ReviewNotice = ({cart, seenCents, gap, error}: ReviewNoticeProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const {money} = useFormat();
  if (cart.blockers.length > 0) return <BlockerNotice cart={cart} />;

  const errorProps = {stacked: true, pinned: true, tone: 'error', icon: CircleAlert} as const;
  if (isUnanswered(error) && !gap) {
    return (
      <Notice {...errorProps} title={t('review.unansweredTitle')} text={t('review.unanswered')} />
    );
  }
  // An error that carries a quote is shown through `cart`, and clears once the cart is fixed.
  const errorText = error && !quoteOf(error) ? describeError(error) : undefined;
  if (errorText || gap) return <Notice {...errorProps} title={errorText} {...gap} />;

  if (cart.totalCents === seenCents) return null;
  return (
    <Notice
      stacked
      pinned
      tone="warning"
      icon={TriangleAlert}
      title={describeProblem({code: 'total_changed'})}
      text={t('review.totalChanged', {from: money(seenCents), to: money(cart.totalCents)})}
    />
  );
};
