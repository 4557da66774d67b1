import {Button, FormControlLabel, Radio, RadioGroup, TextField, Typography} from '@mui/material';
import {CANCEL_REASONS, canMove} from '@patli/domain';
import {type AdminOrder, type OrderStatusBody, orderStatusBodySchema} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Modal} from '../../ui/Modal';
import {Notice} from '../../ui/Notice';
import {useOrderAction} from './useOrderAction';

const REASONS = [...CANCEL_REASONS, 'other'] as const;
const {maxLength} = orderStatusBodySchema.shape.reason.unwrap().unwrap();

export const CancelButton = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  const [isAsking, setAsking] = useState(false);
  const [choice, setChoice] = useState('');
  const [ownWords, setOwnWords] = useState('');
  const {mutate, isPending} = useOrderAction<OrderStatusBody>(`${order.id}/status`);
  if (!canMove(order.status, 'cancelled', 'operator')) return null;

  const reason = choice === 'other' ? ownWords.trim() : choice;
  const close = (): void => setAsking(false);
  const actions = (
    <>
      <Button onClick={close}>{t('common.keep')}</Button>
      <Button
        variant="outlined"
        color="error"
        disabled={!reason}
        loading={isPending}
        onClick={() => mutate({status: 'cancelled', reason})}>
        {t('orders.cancel')}
      </Button>
    </>
  );

  return (
    <>
      <Button color="error" onClick={() => setAsking(true)}>
        {t('orders.cancel')}
      </Button>
      {isAsking && (
        <Modal
          title={t('orders.cancelTitle', {folio: order.folio})}
          actions={actions}
          onClose={close}>
          <Typography color="textSecondary">{t('orders.cancelText')}</Typography>
          <RadioGroup
            aria-label={t('orders.reason')}
            value={choice}
            onChange={(_event, value) => setChoice(value)}>
            {REASONS.map(id => (
              <FormControlLabel
                key={id}
                value={id}
                control={<Radio />}
                label={t(`choices.cancelReason.${id}`)}
              />
            ))}
          </RadioGroup>
          {choice === 'other' && (
            <TextField
              label={t('orders.reason')}
              multiline
              autoFocus
              value={ownWords}
              onChange={event => setOwnWords(event.target.value)}
              slotProps={{htmlInput: {maxLength}}}
            />
          )}
          {order.paymentState === 'paid' && (
            <Notice tone="info">{t('orders.willRefund', {amount: money(order.totalCents)})}</Notice>
          )}
        </Modal>
      )}
    </>
  );
};
