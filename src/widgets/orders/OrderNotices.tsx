import {CANCEL_REASONS} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Undo from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useOrderHeadline} from '../../features/orders/useOrderHeadline';
import {Notice} from '../../shared/ui/Notice';
import {useSupportCall} from './useSupportCall';

const PaymentNotice = ({order: {status, paymentState}}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'due'});
  if (status === 'payment_failed') {
    return (
      <Notice stacked tone="error" icon={CircleAlert} title={t('failedTitle')} text={t('failed')} />
    );
  }
  return (
    status === 'pending' && (
      <Notice
        tone="warning"
        icon={Hourglass}
        text={t(paymentState === 'processing' ? 'processing' : 'unpaid')}
      />
    )
  );
};

const LateNotice = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders');
  const {callAction, fallbackSheet} = useSupportCall();
  const {day, time} = useFormat();
  const {promisedAt, timeZone} = order;
  if (!useOrderHeadline(order).isLate || !promisedAt) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={ClockAlert}
        text={t('late.text', {
          when: `${day(promisedAt, 'short', timeZone)}, ${time(promisedAt, timeZone)}`,
        })}
        action={callAction}
      />
      {fallbackSheet}
    </>
  );
};

/** Whatever about an order is out of the ordinary. */
export const OrderNotices = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders');
  const {money} = useFormat();
  const {cancelReason, refund} = order;
  const knownReason = CANCEL_REASONS.find(reason => reason === cancelReason);
  return (
    <>
      <PaymentNotice order={order} />
      <LateNotice order={order} />
      {cancelReason ? (
        <Notice
          tone="neutral"
          icon={Info}
          text={knownReason ? t(`reasons.${knownReason}`) : cancelReason}
        />
      ) : null}
      {refund && (
        <Notice
          stacked
          tone={refund.state === 'refunded' ? 'success' : 'info'}
          icon={Undo}
          title={t(`refund.${refund.state}.title`, {amount: money(refund.amountCents)})}
          text={t(`refund.${refund.state}.text`)}
        />
      )}
    </>
  );
};
