import {Button, type ButtonProps} from '@mui/material';
import {nextStep} from '@patli/domain';
import type {AdminOrder, OrderStatusBody} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {isMessageKey} from '../../i18n/messages';
import {useText} from '../../i18n/useText';
import {useOrderAction} from './useOrderAction';

type AdvanceButtonProps = {order: AdminOrder} & Pick<ButtonProps, 'variant' | 'size' | 'fullWidth'>;

export const AdvanceButton = ({order, ...look}: AdvanceButtonProps): ReactNode => {
  const t = useText();
  const {mutate, isPending} = useOrderAction<OrderStatusBody>(`${order.id}/status`);
  const status = nextStep(order.status);
  const label = `orders.moveTo.${status}`;
  if (!status || !isMessageKey(label)) return null;
  return (
    // The second half of a double click would land on the step after this one.
    <Button
      {...look}
      loading={isPending}
      onClick={({detail: clicks}) => clicks < 2 && mutate({status})}>
      {t(label)}
    </Button>
  );
};
