import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePricedCart} from '../../features/cart/usePricedCart';
import {useDestination} from '../../features/destination/useDestination';
import {CHECKOUT_STEPS} from '../../features/navigation/params/orders';
import type {ScreenProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {AddressStep} from '../../widgets/checkout/AddressStep';
import {CheckoutGate} from '../../widgets/checkout/CheckoutGate';
import {DeliveryStep} from '../../widgets/checkout/DeliveryStep';
import {PaymentStep} from '../../widgets/checkout/PaymentStep';
import {ReviewStep} from '../../widgets/checkout/ReviewStep';
import {StepBars} from '../../widgets/orders/StepBars';

export const CheckoutScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'Checkout'>): ReactNode => {
  const {t} = useTranslation('checkout');
  const cart = usePricedCart();
  const {address} = useDestination();
  const {step, editing, seenCents} = params;
  const position = CHECKOUT_STEPS.indexOf(step) + 1;

  const next = {
    label: t(editing ? 'done' : 'continue'),
    totalCents: cart.totalCents,
    onPress: (): void => {
      if (!navigation.isFocused()) return;
      if (editing) navigation.goBack();
      else navigation.push('Checkout', {step: CHECKOUT_STEPS[position]!, seenCents});
    },
  };

  const renderStep = (): ReactNode => {
    if (step === 'address' || !address) return <AddressStep cart={cart} next={next} />;
    if (step === 'delivery') return <DeliveryStep address={address} next={next} />;
    if (step === 'payment') return <PaymentStep next={next} />;
    return (
      <ReviewStep
        cart={cart}
        address={address}
        seenCents={seenCents}
        onEdit={part => navigation.push('Checkout', {step: part, seenCents, editing: true})}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        attached
        title={t(`steps.${step}`)}
        note={t('step', {step: position, total: CHECKOUT_STEPS.length})}>
        <View style={styles.progress}>
          <StepBars done={position} total={CHECKOUT_STEPS.length} />
        </View>
      </ScreenHeader>
      <CheckoutGate cart={cart}>{renderStep()}</CheckoutGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: {paddingHorizontal: space.md, paddingBottom: space.gutter},
});
