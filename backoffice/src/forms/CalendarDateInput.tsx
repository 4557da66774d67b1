import {dateField} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {TextInput} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {useFormat} from '../i18n/useFormat';

/** The browser's locale orders the day and the month, so the helper text spells the date out. */
export const CalendarDateInput = ({source}: {source: string}): ReactNode => {
  const format = useFormat();
  const {data: date} = dateField.safeParse(useWatch({name: source}));
  return <TextInput source={source} type="date" helperText={date && format.date(date, 'long')} />;
};
