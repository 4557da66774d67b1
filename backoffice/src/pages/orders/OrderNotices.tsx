import {Button} from '@mui/material';
import {CANCEL_REASONS, isOpenStatus} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import {Ban, FileText, Undo2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Notice} from '../../ui/Notice';
import {needsPrescription} from './orderFacts';
import {useOrderAction} from './useOrderAction';

const RefundNotice = ({order: {id, refund}}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  const retry = useOrderAction(`${id}/retry-refund`);
  if (!refund) return null;

  const amount = money(refund.amountCents);
  if (!refund.isStuck) {
    return (
      <Notice tone={refund.state === 'refunded' ? 'success' : 'info'} icon={Undo2}>
        {t(`refund.${refund.state}`, {amount})}
      </Notice>
    );
  }
  return (
    <Notice
      tone="error"
      icon={Undo2}
      action={
        <Button
          variant="contained"
          size="small"
          loading={retry.isPending}
          onClick={() => retry.mutate({})}>
          {t('refund.retry')}
        </Button>
      }>
      {t(retry.isSuccess ? 'refund.stillStuck' : 'refund.stuck', {amount})}
    </Notice>
  );
};

export const OrderNotices = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const known = CANCEL_REASONS.find(reason => reason === order.cancelReason);
  return (
    <>
      <RefundNotice order={order} />
      {order.cancelReason && (
        <Notice tone="neutral" icon={Ban}>
          {t('orders.reason')}: {known ? t(`choices.cancelReason.${known}`) : order.cancelReason}
        </Notice>
      )}
      {isOpenStatus(order.status) && needsPrescription(order) && (
        <Notice tone="warning" icon={FileText}>
          {t('orders.checkPrescription')}
        </Notice>
      )}
    </>
  );
};
