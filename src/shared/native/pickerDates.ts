import type {CalendarDate} from '@patli/domain';
import {endOfDay} from 'date-fns/endOfDay';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import type {DayPickerProps} from './deviceServices';

type PickerRange = {value: Date; minimumDate: Date; maximumDate: Date};

/** The pickers work in the phone's zone, so days go in and come out as local dates. */
export const toPickerRange = ({value, min, max}: DayPickerProps): PickerRange => ({
  value: parseISO(value),
  minimumDate: parseISO(min),
  maximumDate: endOfDay(parseISO(max)),
});

export const toCalendarDate = (picked: Date): CalendarDate =>
  formatISO(picked, {representation: 'date'});
