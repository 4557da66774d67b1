import type {ReactNode} from 'react';
import {useToday} from '../api/queries';
import {useText} from '../i18n/useText';
import {useUsualBranch} from '../session/usualBranch';
import {Tag} from '../ui/Tag';

/** The count of confirmed orders at this computer's branch. Renders nothing for zero. */
export const NewOrdersTag = (): ReactNode => {
  const t = useText();
  const orderCount = useToday({branchId: useUsualBranch()}).data?.open.confirmed;
  return orderCount ? (
    <Tag tone="club">{t('orders.waiting', {smart_count: orderCount})}</Tag>
  ) : null;
};
