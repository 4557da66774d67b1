import {ZONE_TYPES} from '@patli/domain';
import {zoneInputSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {TextInput} from 'react-admin';
import {useFormContext, useWatch} from 'react-hook-form';
import {BranchInput, ChoiceInput} from '../../forms/choiceInputs';
import {DeleteButton} from '../../forms/DeleteButton';
import {Fields, WIDE} from '../../forms/FormParts';
import {RecordPage} from '../../forms/RecordPage';

const schema = zoneInputSchema.refine(zone => zone.zoneType === 'national' || zone.branchId, {
  path: ['branchId'],
});

const ServiceInputs = (): ReactNode => {
  const {setValue} = useFormContext();
  const isExpress = useWatch({name: 'zoneType'}) === 'express';
  return (
    <>
      <ChoiceInput
        source="zoneType"
        choices={ZONE_TYPES.map(id => ({id, name: `choices.zoneType.${id}`}))}
        onChange={() => setValue('branchId', null, {shouldDirty: true})}
      />
      {isExpress && <BranchInput />}
    </>
  );
};

export const ZoneForm = (): ReactNode => (
  <RecordPage
    schema={schema}
    defaults={{zoneType: 'express'}}
    removal={<DeleteButton section="zones" />}>
    <Fields title="zones.one">
      <TextInput source="postcode" helperText="form.invalid.postcode" {...WIDE} />
      <ServiceInputs />
    </Fields>
  </RecordPage>
);
