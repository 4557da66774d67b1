import {Box, Button, IconButton} from '@mui/material';
import {type CalendarDate, shiftDate} from '@patli/domain';
import {ChevronLeft, ChevronRight} from 'lucide-react';
import type {ReactNode} from 'react';
import {useFormat} from '../i18n/useFormat';
import {useText} from '../i18n/useText';
import {radius} from '../theme/tokens';
import {Row} from './Row';

type PeriodStepperProps = {
  unit: 'day' | 'week';
  /** Periods are named by their first day. */
  value: CalendarDate;
  current: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export const PeriodStepper = ({unit, value, current, onChange}: PeriodStepperProps): ReactNode => {
  const t = useText();
  const format = useFormat();
  const days = unit === 'week' ? 7 : 1;
  return (
    <Row
      gap={0.5}
      sx={{
        bgcolor: 'background.paper',
        border: 1,
        borderColor: 'patli.colors.outline',
        borderRadius: radius.pill,
        p: '3px',
      }}>
      <IconButton
        aria-label={t(`period.${unit}.previous`)}
        onClick={() => onChange(shiftDate(value, -days))}>
        <ChevronLeft />
      </IconButton>
      <Box
        aria-live="polite"
        sx={{fontWeight: 600, textAlign: 'center', minWidth: unit === 'week' ? 160 : 104}}>
        {unit === 'week'
          ? `${format.date(value, 'short')} – ${format.date(shiftDate(value, 6), 'withYear')}`
          : format.date(value, 'weekday')}
      </Box>
      <IconButton
        aria-label={t(`period.${unit}.next`)}
        onClick={() => onChange(shiftDate(value, days))}>
        <ChevronRight />
      </IconButton>
      <Button size="small" disabled={value === current} onClick={() => onChange(current)}>
        {t(`period.${unit}.current`)}
      </Button>
    </Row>
  );
};
