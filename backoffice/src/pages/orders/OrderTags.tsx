import type {DeliveryMode, OrderStatus} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import {
  AlarmClock,
  CalendarClock,
  FileText,
  type LucideIcon,
  Truck,
  Undo2,
  Zap,
} from 'lucide-react';
import type {ReactNode} from 'react';
import {useText} from '../../i18n/useText';
import type {Tone} from '../../theme/tokens';
import {Row} from '../../ui/Row';
import {Tag} from '../../ui/Tag';
import {needsPrescription} from './orderFacts';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'neutral',
  payment_failed: 'warning',
  confirmed: 'club',
  preparing: 'offer',
  out_for_delivery: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export const MODE_ICONS: Record<DeliveryMode, LucideIcon> = {
  express: Zap,
  scheduled: CalendarClock,
  national: Truck,
};

export const StatusTag = ({status}: {status: OrderStatus}): ReactNode => {
  const t = useText();
  return <Tag tone={STATUS_TONES[status]}>{t(`choices.status.${status}`)}</Tag>;
};

export const OrderTags = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  return (
    <Row wrap gap={0.5}>
      <StatusTag status={order.status} />
      {order.isLate && (
        <Tag tone="error" icon={AlarmClock}>
          {t('orders.late')}
        </Tag>
      )}
      {order.refund?.isStuck && (
        <Tag tone="error" icon={Undo2}>
          {t('orders.stuckRefund')}
        </Tag>
      )}
      {needsPrescription(order) && (
        <Tag tone="warning" icon={FileText}>
          {t('products.prescription')}
        </Tag>
      )}
    </Row>
  );
};
