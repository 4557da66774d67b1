import {Box, Button, Card, CardActionArea, Typography} from '@mui/material';
import type {Today} from '@patli/domain/api';
import {
  AlarmClock,
  Banknote,
  Bike,
  CircleCheck,
  Inbox,
  type LucideIcon,
  PackageOpen,
  ShoppingBag,
  Undo2,
} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {Link} from 'react-router-dom';
import {shopToday} from '../../api/http';
import {useToday} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {filteredList} from '../../lists/useFilter';
import {useUsualBranch} from '../../session/usualBranch';
import type {Hue} from '../../theme/tokens';
import {IconBadge} from '../../ui/IconBadge';
import {Loaded} from '../../ui/Loaded';
import {Notice} from '../../ui/Notice';
import {Columns, Page} from '../../ui/Page';
import {Panel} from '../../ui/Panel';
import {PeriodStepper} from '../../ui/PeriodStepper';
import {BranchPicker} from '../../ui/Picker';
import {Row} from '../../ui/Row';
import {QUEUE_VIEWS, type QueueViewName} from '../orders/queueViews';
import {LowStockPanel} from './LowStockPanel';
import {HourlyPanel, PaymentsPanel} from './TodayPanels';

type TodayProps = {today: Today; queueLink: (view: QueueViewName) => string};
type FigureProps = {icon: LucideIcon; hue: Hue; label: string; value: string; detail: string};

const STAGES = [
  ['confirmed', Inbox, 'violet'],
  ['preparing', PackageOpen, 'pink'],
  ['out_for_delivery', Bike, 'blue'],
] as const;

const Figure = ({icon, hue, label, value, detail}: FigureProps): ReactNode => (
  <Card role="group" aria-label={label} sx={{p: 3, flex: '1 1 220px', minWidth: 'fit-content'}}>
    <Row spread>
      <Typography color="textSecondary" sx={{fontWeight: 500}}>
        {label}
      </Typography>
      <IconBadge icon={icon} hue={hue} size={40} />
    </Row>
    <Typography variant="h1" component="p">
      {value}
    </Typography>
    <Typography variant="caption" color="textSecondary">
      {detail}
    </Typography>
  </Card>
);

const Figures = ({
  today: {orders, salesCents, cancelled, delivered, onTimeShare},
}: {
  today: Today;
}): ReactNode => {
  const t = useText();
  const {money, number} = useFormat();
  return (
    <Row wrap gap={2} sx={{alignItems: 'stretch'}}>
      <Figure
        icon={Banknote}
        hue="green"
        label={t('today.sales')}
        value={money(salesCents)}
        detail={t('today.average', {amount: money(orders && Math.round(salesCents / orders))})}
      />
      <Figure
        icon={ShoppingBag}
        hue="violet"
        label={t('orders.title')}
        value={number(orders)}
        detail={t(cancelled > 0 ? 'today.cancelled' : 'today.noneCancelled', {
          smart_count: cancelled,
        })}
      />
      <Figure
        icon={CircleCheck}
        hue="teal"
        label={t('today.onTime')}
        value={onTimeShare === null ? '—' : `${Math.round(onTimeShare * 100)}%`}
        detail={t(delivered > 0 ? 'today.delivered' : 'today.noneDelivered', {
          smart_count: delivered,
        })}
      />
    </Row>
  );
};

const Alarms = ({today, queueLink}: TodayProps): ReactNode => {
  const t = useText();
  const alarms = [
    ['late', AlarmClock, today.late],
    ['stuckRefund', Undo2, today.stuckRefunds],
  ] as const;
  return alarms.map(
    ([view, icon, count]) =>
      count > 0 && (
        <Notice
          key={view}
          tone="error"
          icon={icon}
          action={
            <Button component={Link} to={queueLink(view)} color="error" size="small">
              {t('orders.see')}
            </Button>
          }>
          {t(`today.${view}`, {smart_count: count})}
        </Notice>
      ),
  );
};

const QueuePanel = ({today, queueLink}: TodayProps): ReactNode => {
  const t = useText();
  return (
    <Panel title={t('today.queue')}>
      {STAGES.map(([status, icon, hue]) => (
        <CardActionArea
          key={status}
          component={Link}
          to={queueLink(status)}
          sx={{borderRadius: 3.5, pr: 1}}>
          <Row gap={1.5}>
            <IconBadge icon={icon} hue={hue} />
            <Box sx={{flex: 1, fontWeight: 500}}>{t(`orders.views.${status}`)}</Box>
            <Typography variant="h2" component="span">
              {today.open[status] ?? 0}
            </Typography>
          </Row>
        </CardActionArea>
      ))}
    </Panel>
  );
};

export const TodayPage = (): ReactNode => {
  const t = useText();
  const format = useFormat();
  // With no date chosen, a page left open follows the shop into the next day.
  const [date, setDate] = useState<string>();
  const [branchId, setBranchId] = useState(useUsualBranch());
  const query = useToday({date, branchId});
  const current = shopToday();
  const queueLink = (view: QueueViewName): string =>
    filteredList('orders', {...QUEUE_VIEWS[view].filter, branchId});

  return (
    <Page
      title={t(date ? 'today.otherDay' : 'today.title')}
      subtitle={format.date(date ?? current, 'long')}
      actions={
        <>
          <PeriodStepper
            unit="day"
            value={date ?? current}
            current={current}
            onChange={next => setDate(next === current ? undefined : next)}
          />
          <BranchPicker value={branchId} onChange={setBranchId} />
        </>
      }>
      <Loaded query={query}>
        {today => (
          <>
            <Row wrap gap={2} sx={{'> *': {flex: '1 1 340px'}, '&:empty': {display: 'none'}}}>
              <Alarms today={today} queueLink={queueLink} />
            </Row>
            <Figures today={today} />
            <Columns
              fitsTablet
              aside={
                <>
                  <QueuePanel today={today} queueLink={queueLink} />
                  <PaymentsPanel today={today} />
                </>
              }>
              <HourlyPanel today={today} />
              <LowStockPanel today={today} branchId={branchId} />
            </Columns>
          </>
        )}
      </Loaded>
    </Page>
  );
};
