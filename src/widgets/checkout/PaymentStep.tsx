import Gift from 'lucide-react-native/icons/gift';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {checkPayment} from '../../features/checkout/paymentChoice';
import {usePaymentChoice} from '../../features/checkout/useChoices';
import {paymentEdited} from '../../features/redux/checkoutSlice';
import {useAppDispatch} from '../../features/redux/store';
import {Card} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {CartSummary} from './CartSummary';
import {PaymentOptions} from './PaymentOptions';
import {type StepAction, StepPage} from './StepPage';

export const PaymentStep = ({next}: {next: StepAction}): ReactNode => {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const {totalCents} = next;
  const choice = usePaymentChoice(totalCents);
  const [wasSent, setSent] = useState(false);

  const submitStep = (): void => {
    setSent(true);
    if (checkPayment(choice.draft, totalCents).error) return;
    Keyboard.dismiss();
    next.onPress();
  };

  return (
    <StepPage next={{...next, onPress: submitStep}}>
      <Card attached>
        {totalCents === 0 ? (
          <Notice tone="success" icon={Gift} title={t('payment.noCharge')} />
        ) : (
          <PaymentOptions
            {...choice}
            totalCents={totalCents}
            wasSent={wasSent}
            onChange={draft => dispatch(paymentEdited(draft))}
          />
        )}
      </Card>
      <CartSummary />
    </StepPage>
  );
};
