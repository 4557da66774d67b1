import type {Theme} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import type {MouseEvent, ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {WATCH_LATENESS} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {ListPage} from '../../lists/ListPage';
import {desktopOnlySx, Table} from '../../lists/Table';
import {useUsualBranch} from '../../session/usualBranch';
import {Lines} from '../../ui/Lines';
import {AdvanceButton} from './AdvanceButton';
import {BulkActions} from './BulkActions';
import {recipientOf} from './orderFacts';
import {OrderTags} from './OrderTags';
import {PromisedTime} from './PromisedTime';
import {QueueFilters} from './QueueFilters';
import {QUEUE_VIEWS} from './queueViews';
import {SelectOrderCheckbox, SelectPageCheckbox} from './SelectionCheckboxes';

const Column = DataTable.Col<AdminOrder>;

/** Keeps a click in a cell of controls from opening the row's order. */
const preventRowClick = (event: MouseEvent): void => event.stopPropagation();

export const OrderQueue = (): ReactNode => {
  const t = useText();
  const format = useFormat();

  return (
    <ListPage
      filters={<QueueFilters />}
      footer={<BulkActions />}
      branchId={useUsualBranch()}
      scope={QUEUE_VIEWS.open.filter}
      {...WATCH_LATENESS}>
      <Table<AdminOrder> rowSx={order => (order.isLate ? lateRowSx : {})}>
        <Column
          padding="checkbox"
          label={<SelectPageCheckbox />}
          render={order => <SelectOrderCheckbox order={order} />}
          onClick={preventRowClick}
        />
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
        <Column source="promisedAt" render={order => <PromisedTime order={order} />} />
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
          sx={desktopOnlySx}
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
          render={order => (
            <AdvanceButton order={order} variant="outlined" size="small" fullWidth />
          )}
          onClick={preventRowClick}
        />
      </Table>
    </ListPage>
  );
};

const lateRowSx = {boxShadow: ({palette}: Theme) => `inset 4px 0 ${palette.error.main}`};
