import {instantInZone, shiftDate} from '@patli/domain';
import {dateField, type SlotBody, slotSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {NumberInput, TextInput} from 'react-admin';
import {z} from 'zod';
import {shopToday} from '../../api/http';
import {useBranches} from '../../api/queries';
import {CalendarDateInput} from '../../forms/CalendarDateInput';
import {BranchInput} from '../../forms/choiceInputs';
import {Fields} from '../../forms/FormParts';
import {RecordPage, useListFilters} from '../../forms/RecordPage';

const MIDNIGHT = '00:00';

const schema = slotSchema
  .pick({branchId: true, capacity: true})
  .extend({date: dateField, start: z.iso.time(), end: z.iso.time()})
  .refine(({start, end}) => start < end || end === MIDNIGHT, {path: ['end']});

export const SlotForm = (): ReactNode => {
  const branches = useBranches();
  const toBody = ({date, start, end, ...slot}: z.output<typeof schema>): SlotBody => {
    const timeZone = branches.find(({id}) => id === slot.branchId)?.timeZone;
    const at = (day: string, clock: string): string =>
      new Date(instantInZone(day, clock, timeZone)).toISOString();
    return {
      ...slot,
      start: at(date, start),
      end: at(end === MIDNIGHT ? shiftDate(date, 1) : date, end),
    };
  };
  return (
    <RecordPage schema={schema} defaults={{date: shopToday(), ...useListFilters()}} toBody={toBody}>
      <Fields title="slots.one">
        <BranchInput />
        <CalendarDateInput source="date" />
        <TextInput source="start" type="time" helperText="slots.branchTime" />
        <TextInput source="end" type="time" />
        <NumberInput source="capacity" min={0} />
      </Fields>
    </RecordPage>
  );
};
