import {formatPhone, SHOP_TIME_ZONE, WEEKDAYS} from '@patli/domain';
import {branchInputSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {BooleanInput, NumberInput, TextInput} from 'react-admin';
import {ChoiceInput} from '../../forms/choiceInputs';
import {Fields, WIDE} from '../../forms/FormParts';
import {RecordPage} from '../../forms/RecordPage';
import {fieldMessages} from '../../i18n/messages/fields';
import {HoursInput, USUAL_DAY} from './HoursInput';

const TIME_ZONES = Object.keys(fieldMessages.choices.timeZone).map(id => ({
  id,
  name: `choices.timeZone.${id}`,
}));

const DEFAULTS = {
  active: true,
  slotCapacity: 10,
  timeZone: SHOP_TIME_ZONE,
  hours: Object.fromEntries(WEEKDAYS.map(weekday => [weekday, USUAL_DAY])),
};

export const BranchForm = (): ReactNode => (
  <RecordPage schema={branchInputSchema} defaults={DEFAULTS}>
    <Fields title="fields.branchName">
      <TextInput source="name" />
      <TextInput source="phone" type="tel" format={phone => formatPhone(phone ?? '')} />
      <TextInput source="address" {...WIDE} />
      <NumberInput source="lat" helperText="branches.latHint" />
      <NumberInput source="lng" helperText="branches.lngHint" />
    </Fields>
    <HoursInput />
    <Fields title="branches.deliveries">
      <ChoiceInput source="timeZone" choices={TIME_ZONES} />
      <NumberInput source="slotCapacity" min={0} />
      <BooleanInput
        source="active"
        label="common.active.feminine"
        helperText="branches.activeHint"
      />
      <BooleanInput source="isFulfilmentCentre" helperText="branches.centreHint" />
    </Fields>
  </RecordPage>
);
