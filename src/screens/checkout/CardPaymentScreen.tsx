import {awaitsPayment} from '@patli/domain';
import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAbandonPayment, useOrder} from '../../features/api/ordersApi';
import {usePayByCard} from '../../features/checkout/usePayByCard';
import type {ScreenProps} from '../../features/navigation/routes';
import {useIsSignedIn} from '../../features/session/useUser';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {CardForm} from '../../widgets/checkout/CardForm';
import {ChargeProgress} from '../../widgets/checkout/ChargeProgress';
import {OptionsSkeleton} from '../../widgets/checkout/OptionsSkeleton';
import {SignedOutState} from '../../widgets/status/FailureState';
import {QueryState} from '../../widgets/status/QueryState';

/** It opens over its order, which then shows the outcome. */
export const CardPaymentScreen = ({navigation, route}: ScreenProps<'CardPayment'>): ReactNode => {
  const {t} = useTranslation('checkout');
  const {orderId} = route.params;
  const isSignedIn = useIsSignedIn();
  const query = useOrder(orderId);
  const payment = usePayByCard(orderId);
  const {mutate: abandon} = useAbandonPayment(orderId);
  const order = query.data;

  const shouldClose =
    payment.isSuccess ||
    (order &&
      (!awaitsPayment(order.status) ||
        (order.paymentState === 'processing' && !payment.isPending)));
  // `goBack` closes the top screen, which is not this one while sign-in covers it.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) navigation.goBack();
  }, [shouldClose, isFocused, navigation]);

  const isUntouched = isSignedIn && payment.isIdle && order?.status === 'pending' && !shouldClose;
  useEffect(
    () => (isUntouched ? navigation.addListener('beforeRemove', () => abandon()) : undefined),
    [isUntouched, navigation, abandon],
  );

  const renderBody = (): ReactNode => {
    if (!isSignedIn) return <SignedOutState />;
    if (!payment.isIdle)
      return (
        <ChargeProgress error={payment.error} onRetry={() => payment.mutate(payment.variables)} />
      );
    return (
      <QueryState query={query} skeleton={<OptionsSkeleton />}>
        {({totalCents}) => (
          <CardForm
            amountCents={totalCents}
            onToken={payment.mutate}
            onCancel={navigation.goBack}
          />
        )}
      </QueryState>
    );
  };

  return (
    <Screen ground="surface">
      <ScreenHeader title={t('card.title')} note={order?.folio} />
      {renderBody()}
    </Screen>
  );
};
