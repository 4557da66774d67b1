import {Box, Button, Stack, TextField, Typography} from '@mui/material';
import {type DayHours, type OpeningHours, type Weekday, WEEKDAYS} from '@patli/domain';
import {Copy} from 'lucide-react';
import type {ReactNode} from 'react';
import {useInput} from 'react-admin';
import {type DayKind, kindOfDay} from '../../i18n/describeHours';
import {useText} from '../../i18n/useText';
import {Notice} from '../../ui/Notice';
import {Panel} from '../../ui/Panel';
import {Picker} from '../../ui/Picker';
import {Row} from '../../ui/Row';

export const USUAL_DAY = {open: '08:00', close: '22:00'};

const DAYS: Record<DayKind, DayHours | null> = {
  open: USUAL_DAY,
  allDay: {open: '00:00', close: '00:00'},
  closed: null,
};

type DayRowProps = {
  weekday: Weekday;
  day: DayHours | null | undefined;
  onChange: (day: DayHours | null) => void;
};

const DayRow = ({weekday, day, onChange}: DayRowProps): ReactNode => {
  const t = useText();
  const name = t(`weekdays.${weekday}`);
  const kind = kindOfDay(day);
  const choices = (Object.keys(DAYS) as DayKind[]).map(id => ({id, name: t(`hours.${id}`)}));
  return (
    <Row role="group" aria-label={name} wrap sx={{'> .MuiSelect-root': {width: 128}}}>
      <Box sx={{width: 88, fontWeight: 500}}>{name}</Box>
      <Picker
        label={name}
        choices={choices}
        value={kind}
        onChange={id => onChange(DAYS[id as DayKind])}
      />
      {day && kind === 'open' && (
        <>
          {(['open', 'close'] as const).map(edge => (
            <TextField
              key={edge}
              type="time"
              value={day[edge].replace('24:00', '00:00')}
              error={day[edge] === ''}
              onChange={event => onChange({...day, [edge]: event.target.value})}
              slotProps={{htmlInput: {'aria-label': t(`hours.${edge}At`)}}}
              sx={{width: 136}}
            />
          ))}
          {day.close > '00:00' && day.close <= day.open && (
            <Typography variant="caption" color="textSecondary">
              {t('hours.nextDay')}
            </Typography>
          )}
        </>
      )}
    </Row>
  );
};

export const HoursInput = (): ReactNode => {
  const t = useText();
  const {field, fieldState} = useInput({source: 'hours'});
  const hours: OpeningHours = field.value || {};
  const copyMonday = (): void =>
    field.onChange(Object.fromEntries(WEEKDAYS.map(weekday => [weekday, hours.mon ?? null])));
  return (
    <Panel
      title={t('fields.hours')}
      action={
        <Button size="small" startIcon={<Copy />} onClick={copyMonday}>
          {t('hours.copyMonday')}
        </Button>
      }>
      <Stack sx={{gap: 1}}>
        {WEEKDAYS.map(weekday => (
          <DayRow
            key={weekday}
            weekday={weekday}
            day={hours[weekday]}
            onChange={day => field.onChange({...hours, [weekday]: day})}
          />
        ))}
      </Stack>
      {fieldState.invalid && <Notice tone="error">{t('hours.incomplete')}</Notice>}
    </Panel>
  );
};
