import {ON_DELIVERY_METHODS} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePayOnDelivery} from '../../features/api/ordersApi';
import {checkPayment} from '../../features/checkout/paymentChoice';
import {describeError} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import type {PaymentDraft} from '../../features/redux/checkoutSlice';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/Sheet';
import {PaymentOptions} from '../checkout/PaymentOptions';

export const PayOnDeliverySheet = ({
  order: {id, totalCents},
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'due'});
  const {money} = useFormat();
  const {mutate, isPending, error} = usePayOnDelivery(id);
  const [draft, setDraft] = useState<PaymentDraft>({method: null, changeFor: ''});
  const [wasSent, setSent] = useState(false);

  const confirm = (): void => {
    setSent(true);
    const paymentMethod = ON_DELIVERY_METHODS.find(method => method === draft.method);
    const {changeForCents, error: mistake} = checkPayment(draft, totalCents);
    if (paymentMethod && !mistake) mutate({paymentMethod, changeForCents});
  };

  return (
    <Sheet
      visible
      title={t('onDelivery')}
      onClose={onClose}
      footer={
        <>
          {error && <Notice pinned tone="error" icon={CircleAlert} text={describeError(error)} />}
          <Button
            label={t('confirm')}
            detail={money(totalCents)}
            loading={isPending}
            onPress={confirm}
          />
        </>
      }>
      <PaymentOptions
        methods={ON_DELIVERY_METHODS}
        draft={draft}
        totalCents={totalCents}
        wasSent={wasSent}
        onChange={setDraft}
      />
    </Sheet>
  );
};
