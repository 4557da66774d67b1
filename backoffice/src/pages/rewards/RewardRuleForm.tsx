import {rewardRuleInputSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {BooleanInput, NumberInput} from 'react-admin';
import {ProductInput} from '../../forms/choiceInputs';
import {Fields, WIDE} from '../../forms/FormParts';
import {RecordPage} from '../../forms/RecordPage';

export const RewardRuleForm = (): ReactNode => (
  <RecordPage schema={rewardRuleInputSchema} defaults={{freeQty: 1, active: true}}>
    <Fields title="reward-rules.one">
      <ProductInput />
      <NumberInput source="buyQty" min={1} />
      <NumberInput source="freeQty" min={1} />
      <BooleanInput
        source="active"
        label="common.active.feminine"
        helperText="reward-rules.activeHint"
        {...WIDE}
      />
    </Fields>
  </RecordPage>
);
