import {Box, LinearProgress, Stack} from '@mui/material';
import type {Today} from '@patli/domain/api';
import {ChartColumn} from 'lucide-react';
import {lazy, type ReactNode, Suspense, useState} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {EmptyState} from '../../ui/EmptyState';
import {Lines} from '../../ui/Lines';
import {Panel} from '../../ui/Panel';
import {Pills} from '../../ui/Pills';
import {Row} from '../../ui/Row';
import type {Measure} from './HourlyChart';

const HourlyChart = lazy(async () => ({default: (await import('./HourlyChart')).HourlyChart}));

export const HourlyPanel = ({today}: {today: Today}): ReactNode => {
  const t = useText();
  const [measure, setMeasure] = useState<Measure>('salesCents');
  const choices = [
    {id: 'salesCents' as const, name: t('today.sales')},
    {id: 'orders' as const, name: t('orders.title')},
  ];
  return (
    <Panel
      title={t('today.byHour')}
      action={
        <Pills label={t('today.byHour')} choices={choices} value={measure} onChange={setMeasure} />
      }>
      <Box sx={{height: 260}}>
        {today.orders === 0 ? (
          <EmptyState icon={ChartColumn} title={t('today.empty')} text={t('today.emptyText')} />
        ) : (
          <Suspense>
            <HourlyChart hours={today.byHour} measure={measure} />
          </Suspense>
        )}
      </Box>
    </Panel>
  );
};

export const PaymentsPanel = ({today}: {today: Today}): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  return (
    <Panel title={t('today.byPayment')}>
      {today.byPaymentMethod.map(({paymentMethod, orders, salesCents}) => (
        <Stack key={paymentMethod} sx={{gap: 0.75}}>
          <Row spread>
            <Lines
              main={t(`choices.paymentMethod.${paymentMethod}`)}
              detail={t('orders.count', {smart_count: orders})}
            />
            <b>{money(salesCents)}</b>
          </Row>
          <LinearProgress
            aria-hidden
            variant="determinate"
            value={salesCents && (100 * salesCents) / today.salesCents}
          />
        </Stack>
      ))}
    </Panel>
  );
};
