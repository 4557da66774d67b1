import {Box, type Theme} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {WATCH_LATENESS} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {ListPage} from '../../lists/ListPage';
import {useUsualBranch} from '../../session/usualBranch';
import {Lines} from '../../ui/Lines';
import {AdvanceButton} from './AdvanceButton';
import {BulkActions} from './BulkActions';
import {promiseOf, recipientOf} from './orderFacts';
import {OrderTags} from './OrderTags';
import {QueueFilters} from './QueueFilters';
import {QUEUE_VIEWS} from './queueViews';

const Column = DataTable.Col<AdminOrder>;

export const OrderQueue = (): ReactNode => {
  const t = useText();
  const format = useFormat();
  const promise = (order: AdminOrder): ReactNode => {
    const {day, time} = promiseOf(order, format) ?? {time: '—'};
    return (
      <Box sx={{color: order.isLate ? 'error.main' : undefined}}>
        <Lines noWrap main={time} detail={day} />
      </Box>
    );
  };

  return (
    <ListPage
      filters={<QueueFilters />}
      footer={<BulkActions />}
      branchId={useUsualBranch()}
      scope={QUEUE_VIEWS.open.filter}
      {...WATCH_LATENESS}>
      <DataTable<AdminOrder>
        bulkActionsToolbar={<></>}
        rowSx={order => (order.isLate ? lateRowSx : {})}>
        <Column
          source="folio"
          render={order => (
            <Lines
              noWrap
              main={order.folio}
              detail={t(`choices.mode.${order.mode}`)}
              to={`/orders/${order.id}/show`}
            />
          )}
        />
        <Column source="promisedAt" render={promise} />
        <Column
          source="customer"
          disableSort
          render={order => (
            <Lines
              main={recipientOf(order) ?? t('orders.deletedAccount')}
              detail={order.branchName}
            />
          )}
        />
        <Column source="status" render={order => <OrderTags order={order} />} />
        <Column
          source="totalCents"
          align="right"
          render={order => (
            <Lines
              noWrap
              main={format.money(order.totalCents)}
              detail={t(`choices.paymentMethod.${order.paymentMethod}`)}
            />
          )}
        />
        <Column
          source="nextStep"
          align="right"
          disableSort
          render={order => <AdvanceButton order={order} variant="outlined" size="small" />}
        />
      </DataTable>
    </ListPage>
  );
};

const lateRowSx = {boxShadow: ({palette}: Theme) => `inset 4px 0 ${palette.error.main}`};
