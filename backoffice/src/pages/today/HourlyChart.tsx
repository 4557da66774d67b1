import {Paper, useTheme} from '@mui/material';
import type {Today} from '@patli/domain/api';
import {type ReactNode, useId} from 'react';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {joinFacts, Lines} from '../../ui/Lines';

export type Measure = 'salesCents' | 'orders';

/** The chart starts at this hour, or at an earlier one that has orders. */
const DEFAULT_FIRST_HOUR = 6;

export const HourlyChart = ({
  hours,
  measure,
}: {
  hours: Today['byHour'];
  measure: Measure;
}): ReactNode => {
  const t = useText();
  const {money, number} = useFormat();
  const {colors} = useTheme().palette.patli;
  const fillId = useId();
  const axis = {axisLine: false, tickLine: false, tick: {fill: colors.secondary, fontSize: 12}};

  const firstIndex = hours.findIndex(({hour, orders}) => orders > 0 || hour === DEFAULT_FIRST_HOUR);

  const renderTooltip = ({label}: {label?: string | number}): ReactNode => {
    const row = hours.find(({hour}) => hour === label);
    return (
      row && (
        <Paper role="status" elevation={3} sx={{px: 2, py: 1}}>
          <Lines
            main={joinFacts(money(row.salesCents), t('orders.count', {smart_count: row.orders}))}
            detail={`${row.hour}:00–${row.hour}:59`}
          />
        </Paper>
      )
    );
  };

  return (
    <BarChart
      responsive
      width="100%"
      height="100%"
      data={hours.slice(firstIndex)}
      aria-label={t('today.byHour')}
      margin={{top: 8}}>
      <linearGradient id={fillId} x2="0" y2="1">
        <stop stopColor={colors.clubFill} />
        <stop offset="1" stopColor={colors.accent} />
      </linearGradient>
      <CartesianGrid vertical={false} stroke={colors.field} />
      <XAxis {...axis} dataKey="hour" interval={2} tickFormatter={hour => `${hour}:00`} />
      <YAxis
        {...axis}
        width="auto"
        tickCount={6}
        niceTicks="snap125"
        allowDecimals={false}
        tickFormatter={value =>
          measure === 'orders' ? number(value) : money(value).replace(/\.00$/, '')
        }
      />
      <Tooltip cursor={{fill: colors.field}} content={renderTooltip} isAnimationActive={false} />
      <Bar dataKey={measure} fill={`url(#${fillId})`} radius={6} isAnimationActive={false} />
    </BarChart>
  );
};
