import {Box, Button, Stack, Typography} from '@mui/material';
import type {AdminOrder, AdvanceBody, AdvanceReply} from '@patli/domain/api';
import {Printer} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {useListContext} from 'react-admin';
import {Link} from 'react-router-dom';
import {ApiError} from '../../api/apiError';
import {useText} from '../../i18n/useText';
import {ActionBar} from '../../ui/ActionBar';
import {Modal} from '../../ui/Modal';
import {Row} from '../../ui/Row';
import {StatusTag} from './OrderTags';
import {useOrderAction} from './useOrderAction';

type Outcome = AdvanceReply['results'][number] & {folio: string};

/** Each order as it was when ticked, so that one a colleague has since moved does not move twice. */
const useTickedOrders = (): AdminOrder[] => {
  const {data = [], selectedIds} = useListContext<AdminOrder>();
  const [remembered, remember] = useState<AdminOrder[]>([]);
  const known = [...remembered, ...data];
  const ticked = selectedIds.flatMap(id => known.find(order => order.id === id) ?? []);
  if (ticked.length !== remembered.length || ticked.some(order => !remembered.includes(order)))
    remember(ticked);
  return ticked;
};

const Outcomes = ({outcomes, onClose}: {outcomes: Outcome[]; onClose: () => void}): ReactNode => {
  const t = useText();
  const moved = outcomes.filter(outcome => outcome.status).length;
  return (
    <Modal title={t('orders.advanced', {moved, total: outcomes.length})} onClose={onClose}>
      <Stack role="list" sx={{gap: 1.5}}>
        {outcomes.map(({id, folio, status, error}) => (
          <Row key={id} role="listitem" spread gap={3}>
            <Box sx={{fontWeight: 600, whiteSpace: 'nowrap'}}>{folio}</Box>
            {status && <StatusTag status={status} />}
            {error && (
              <Typography variant="body2" color="error" align="right">
                {t(new ApiError(error).message)}
              </Typography>
            )}
          </Row>
        ))}
      </Stack>
    </Modal>
  );
};

export const BulkActions = (): ReactNode => {
  const t = useText();
  const {onUnselectItems} = useListContext();
  const orders = useTickedOrders();
  const [outcomes, setOutcomes] = useState<Outcome[] | null>(null);
  const {mutate, isPending} = useOrderAction<AdvanceBody, AdvanceReply>('advance');

  const advance = (): void =>
    mutate(
      {orders: orders.map(({id, status}) => ({id, from: status}))},
      {
        onSuccess: ({results}) => {
          setOutcomes(results.map((result, index) => ({...result, folio: orders[index]!.folio})));
          onUnselectItems();
        },
      },
    );

  if (outcomes) return <Outcomes outcomes={outcomes} onClose={() => setOutcomes(null)} />;
  if (orders.length === 0) return null;
  return (
    <ActionBar>
      <Typography sx={{flex: 1, pl: 2, fontWeight: 600}}>
        {t('orders.selected', {smart_count: orders.length})}
      </Typography>
      <Button onClick={() => onUnselectItems()}>{t('orders.unselect')}</Button>
      <Button
        component={Link}
        to={`/orders/slips/${orders.map(({id}) => id).join()}`}
        variant="outlined"
        startIcon={<Printer />}>
        {t('slip.title', {smart_count: orders.length})}
      </Button>
      <Button variant="contained" loading={isPending} onClick={advance}>
        {t('orders.advance')}
      </Button>
    </ActionBar>
  );
};
