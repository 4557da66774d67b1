import type {ReactNode} from 'react';
import type {DayPickerProps} from '../../src/shared/native/deviceServices';
import {SystemDialog, SystemField} from './SystemDialog';

export const DateInputPicker = ({
  value,
  min,
  max,
  label,
  onPick,
  onDismiss,
}: DayPickerProps): ReactNode => (
  <SystemDialog
    title={label}
    onSubmit={form => onPick(String(form.get('day')))}
    onCancel={onDismiss}>
    <SystemField
      label="Date"
      name="day"
      type="date"
      defaultValue={value}
      min={min}
      max={max}
      required
    />
  </SystemDialog>
);
