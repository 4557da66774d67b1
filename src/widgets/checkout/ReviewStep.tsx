import type {Address} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartView} from '../../features/cart/cartView';
import {checkPayment} from '../../features/checkout/paymentChoice';
import {isPlacingOrder, useIsPlacingOrder, usePlaceOrder} from '../../features/checkout/placeOrder';
import {useDeliveryChoice, usePaymentChoice} from '../../features/checkout/useChoices';
import {useDeliveryWords} from '../../features/checkout/useDeliveryWords';
import {capitalise} from '../../features/localisation/useFormat';
import type {CheckoutStep} from '../../features/navigation/params/orders';
import {Card, Divider} from '../../shared/ui/Card';
import type {Action} from '../../shared/ui/TextButton';
import {AddressRow, DeliveryRow, PaymentRow} from '../orders/orderRows';
import {HoldNotice} from './HoldNotice';
import {ReviewBill} from './ReviewBill';
import {ReviewNotice} from './ReviewNotice';
import {StepPage} from './StepPage';

type ReviewStepProps = {
  cart: CartView;
  address: Address;
  seenCents: number;
  onEdit: (step: CheckoutStep) => void;
};

export const ReviewStep = ({cart, address, seenCents, onEdit}: ReviewStepProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const {totalCents} = cart;
  const words = useDeliveryWords();
  const {mode, hold} = useDeliveryChoice();
  const {draft} = usePaymentChoice(totalCents);
  const {changeForCents, error: paymentError} = checkPayment(draft, totalCents);
  const placement = usePlaceOrder(address.postcode);
  const isPlacing = useIsPlacingOrder();

  const edit = (step: CheckoutStep): Action => ({
    label: t('review.change'),
    spokenLabel: t('review.changePart', {part: t(`steps.${step}`)}),
    onPress: () => {
      placement.reset();
      onEdit(step);
    },
  });
  const arrival = {
    express: words.asap,
    national: words.national,
    scheduled: hold && capitalise(words.slot(hold)),
  }[mode];
  const gap = !arrival
    ? {text: t('delivery.missing'), action: edit('delivery')}
    : paymentError
      ? {text: paymentError, action: edit('payment')}
      : undefined;

  const place = (): void => {
    if (!draft.method || isPlacingOrder()) return;
    placement.mutate({
      lines: cart.lines.map(({productId, qty}) => ({productId, qty})),
      addressId: address.id,
      mode,
      slotId: hold?.slotId,
      paymentMethod: draft.method,
      changeForCents,
      couponCode: cart.coupon?.code,
      useRewards: cart.useRewards,
      expectedTotalCents: totalCents,
    });
  };

  return (
    <StepPage
      next={{
        label: t(totalCents === seenCents ? 'review.place' : 'review.accept'),
        totalCents,
        loading: isPlacing,
        disabled: !isPlacing && (gap !== undefined || cart.blockers.length > 0),
        onPress: place,
      }}
      notice={
        !isPlacing && (
          <ReviewNotice cart={cart} seenCents={seenCents} gap={gap} error={placement.error} />
        )
      }>
      <Card attached>
        <AddressRow address={address} action={edit('address')} />
        <Divider />
        <DeliveryRow
          mode={mode}
          caption={arrival ?? t('delivery.pick')}
          action={edit('delivery')}
        />
        {hold && <HoldNotice hold={hold} />}
        {draft.method && (
          <>
            <Divider />
            <PaymentRow
              payment={{paymentMethod: draft.method, changeForCents, totalCents}}
              outcome={paymentError}
              action={edit('payment')}
            />
          </>
        )}
      </Card>
      <ReviewBill cart={cart} />
    </StepPage>
  );
};
