import type {Address} from '@patli/domain/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookSlot, useReleaseSlot, useSlots} from '../../features/checkout/slotHold';
import {slotOffers} from '../../features/checkout/slotOffers';
import {useDeliveryChoice} from '../../features/checkout/useChoices';
import {useDeliveryWords} from '../../features/checkout/useDeliveryWords';
import {useDeliveryKind} from '../../features/destination/useDeliveryPromise';
import {describeError} from '../../features/localisation/describeError';
import {capitalise} from '../../features/localisation/useFormat';
import {slotWanted} from '../../features/redux/checkoutSlice';
import {useAppDispatch} from '../../features/redux/store';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {OptionCard} from '../../shared/ui/OptionCard';
import {DELIVERY_ICONS} from '../destination/deliveryIcons';
import {CartSummary} from './CartSummary';
import {HoldNotice} from './HoldNotice';
import {SlotSheet} from './SlotSheet';
import {type StepAction, StepPage} from './StepPage';

type DeliveryStepProps = {address: Address; next: StepAction};

const NationalDelivery = ({next}: DeliveryStepProps): ReactNode => {
  const {t} = useTranslation(['checkout', 'orders']);
  const words = useDeliveryWords();
  return (
    <StepPage next={next}>
      <Card attached>
        <OptionCard
          selected
          icon={DELIVERY_ICONS.national}
          title={t('orders:mode.national')}
          caption={t('delivery.free', {text: words.national})}
          onPress={next.onPress}
        />
      </Card>
      <CartSummary />
    </StepPage>
  );
};

const ExpressDelivery = ({address, next}: DeliveryStepProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const words = useDeliveryWords();
  const hasAsap = useDeliveryKind() === 'asap';
  const {mode, hold} = useDeliveryChoice();
  const slots = useSlots(address.postcode).data;
  const booking = useBookSlot(address);
  const releaseSlot = useReleaseSlot();
  const [isPicking, setPicking] = useState(false);

  const firstFree =
    slots && slotOffers(slots, words.now, words.timeZone).find(slot => slot.placesLeft > 0);

  const chooseAsap = (): void => {
    booking.reset();
    dispatch(slotWanted(false));
    if (mode === 'scheduled') releaseSlot();
  };
  const pickSlot = (): void => {
    booking.reset();
    // A slot taken because the branch was closed says nothing about the next order.
    if (hasAsap) dispatch(slotWanted(true));
    setPicking(true);
  };
  const submitStep = (): void => {
    if (mode === 'express' || hold) next.onPress();
    else if (firstFree) booking.mutate(firstFree.id, {onSuccess: next.onPress});
    else pickSlot();
  };

  return (
    <StepPage
      next={{...next, loading: booking.isPending, onPress: submitStep}}
      notice={
        booking.error && (
          <Notice pinned tone="error" icon={CircleAlert} text={describeError(booking.error)} />
        )
      }>
      <Card attached>
        <OptionCard
          icon={DELIVERY_ICONS.asap}
          title={t('delivery.asap')}
          caption={hasAsap ? t('delivery.free', {text: words.asap}) : t('delivery.asapClosed')}
          selected={mode === 'express'}
          disabled={!hasAsap}
          onPress={chooseAsap}
        />
        <OptionCard
          icon={DELIVERY_ICONS.scheduled}
          title={t('delivery.schedule')}
          caption={t('delivery.free', {
            text: hold ? capitalise(words.slot(hold)) : t('delivery.pick'),
          })}
          selected={mode === 'scheduled'}
          onPress={pickSlot}>
          {hold && <HoldNotice hold={hold} />}
          {!hold && firstFree && (
            <Notice
              tone="info"
              icon={Clock}
              text={t('delivery.firstFree', {slot: words.slot(firstFree)})}
            />
          )}
          <Button
            compact
            variant="neutral"
            label={t(hold || firstFree ? 'delivery.otherSlot' : 'slots.choose')}
            onPress={pickSlot}
          />
        </OptionCard>
      </Card>
      <CartSummary />
      {isPicking && (
        <SlotSheet address={address} heldId={hold?.slotId} onClose={() => setPicking(false)} />
      )}
    </StepPage>
  );
};

export const DeliveryStep = (props: DeliveryStepProps): ReactNode =>
  useDeliveryKind() === 'national' ? (
    <NationalDelivery {...props} />
  ) : (
    <ExpressDelivery {...props} />
  );
