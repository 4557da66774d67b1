import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DayPickerProps} from './deviceServices';
import {toCalendarDate, toPickerRange} from './pickerDates';

/** Opened once: the library's component resets the chosen day whenever its parent renders. */
export const AndroidDayPicker = (props: DayPickerProps): null => {
  const readRange = useEffectEvent(() => toPickerRange(props));
  const pick = useEffectEvent(props.onPick);
  const dismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...readRange(),
      onValueChange: (_event, date) => pick(toCalendarDate(date)),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
};
