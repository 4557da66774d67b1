import {canMove} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import Phone from 'lucide-react-native/icons/phone';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../features/api/http/apiError';
import {useCancelOrder} from '../../features/api/ordersApi';
import {describeError} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {Sheet} from '../../shared/ui/Sheet';
import {TextButton} from '../../shared/ui/TextButton';
import {useSupportCall} from './useSupportCall';

const NotCancellableSheet = ({onClose}: {onClose: () => void}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'cancel'});
  const {callAction, fallbackSheet} = useSupportCall();
  return (
    <>
      <Sheet visible title={t('tooLateTitle')} onClose={onClose}>
        <AppText variant="item" weight="regular" color="secondary">
          {t('tooLate')}
        </AppText>
        {callAction && <Button variant="secondary" icon={Phone} {...callAction} />}
      </Sheet>
      {fallbackSheet}
    </>
  );
};

const CancelSheet = ({order, onClose}: {order: Order; onClose: () => void}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'cancel'});
  const {money} = useFormat();
  const {mutate, isPending, error} = useCancelOrder(order.id);

  if (!canMove(order.status, 'cancelled', 'customer') || hasErrorCode(error, 'order_changed')) {
    return <NotCancellableSheet onClose={onClose} />;
  }
  return (
    <ConfirmSheet
      visible
      title={t('title')}
      text={
        order.paymentState === 'paid' ? t('paidText', {amount: money(order.totalCents)}) : t('text')
      }
      confirmLabel={t('confirm')}
      keepLabel={t('keep')}
      loading={isPending}
      error={error ? describeError(error) : undefined}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
};

export const CancelOrder = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {canMove(order.status, 'cancelled', 'customer') && (
        <TextButton color="error" label={t('cancel.action')} onPress={() => setAsking(true)} />
      )}
      {isAsking && order.status !== 'cancelled' && (
        <CancelSheet order={order} onClose={() => setAsking(false)} />
      )}
    </>
  );
};
