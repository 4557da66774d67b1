import {Button, LinearProgress, Stack} from '@mui/material';
import type {AdminSlot} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable, useNotify} from 'react-admin';
import {errorKey} from '../../api/apiError';
import {request, shopToday} from '../../api/http';
import {reload} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {BranchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {filteredList, useFilter} from '../../lists/useFilter';
import {useUsualBranch} from '../../session/usualBranch';
import {CountField} from '../../ui/CountField';
import {joinFacts, Lines} from '../../ui/Lines';
import {PeriodStepper} from '../../ui/PeriodStepper';
import {Row} from '../../ui/Row';
import {Tag} from '../../ui/Tag';

const Column = DataTable.Col<AdminSlot>;

const DayFilter = (): ReactNode => {
  const {value = shopToday(), onChange} = useFilter('date');
  return <PeriodStepper unit="day" value={value} current={shopToday()} onChange={onChange} />;
};

const Bookings = ({slot: {id, booked, capacity}}: {slot: AdminSlot}): ReactNode => {
  const t = useText();
  if (capacity === 0) return <Tag tone="neutral">{t('hours.closed')}</Tag>;
  return (
    <Stack sx={{gap: 0.5, width: 140}}>
      <Row spread>
        <Lines
          main={t('slots.booked', {booked, capacity})}
          to={booked > 0 ? filteredList('orders', {slotId: id}) : undefined}
        />
        {booked >= capacity && <Tag tone="warning">{t('slots.full')}</Tag>}
      </Row>
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={Math.min(100, (100 * booked) / capacity)}
      />
    </Stack>
  );
};

const Capacity = ({slot}: {slot: AdminSlot}): ReactNode => {
  const t = useText();
  const {timeRange} = useFormat();
  const notify = useNotify();
  const save = async (capacity: number | null): Promise<void> => {
    await request('PATCH', `/admin/slots/${slot.id}`, {body: {capacity}});
    await reload('slots');
  };
  return (
    <Row sx={{width: 240}}>
      <CountField
        label={`${t('fields.capacity')}: ${joinFacts(timeRange(slot, slot.timeZone), slot.branchName)}`}
        value={slot.capacity}
        onSave={save}
      />
      {!slot.followsBranch && (
        <Button
          size="small"
          onClick={() => save(null).catch(error => notify(errorKey(error), {type: 'error'}))}>
          {t('slots.followBranch')}
        </Button>
      )}
    </Row>
  );
};

export const SlotList = (): ReactNode => {
  const t = useText();
  const {timeRange} = useFormat();
  return (
    <ListPage
      filters={
        <>
          <DayFilter />
          <BranchFilter />
        </>
      }
      scope={{date: shopToday()}}
      branchId={useUsualBranch(branch => branch.active && !branch.isFulfilmentCentre)}>
      <Table rowClick={false} hover={false}>
        <Column
          source="start"
          label="slots.one"
          render={slot => (
            <Lines
              noWrap
              main={timeRange(slot, slot.timeZone)}
              detail={slot.isExtra && t('slots.create')}
            />
          )}
        />
        <Column source="branchName" />
        <Column source="booked" disableSort render={slot => <Bookings slot={slot} />} />
        <Column source="capacity" disableSort render={slot => <Capacity slot={slot} />} />
      </Table>
    </ListPage>
  );
};
