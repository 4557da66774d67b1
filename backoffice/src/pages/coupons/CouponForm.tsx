import {Button} from '@mui/material';
import {COUPON_TYPES, shiftDate} from '@patli/domain';
import {couponBodySchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {BooleanInput, NumberInput, TextInput} from 'react-admin';
import {useFormContext, useWatch} from 'react-hook-form';
import {Link, useParams} from 'react-router-dom';
import {shopToday} from '../../api/http';
import {ChoiceInput} from '../../forms/choiceInputs';
import {Fields, WIDE} from '../../forms/FormParts';
import {InstantInput, shopInstant} from '../../forms/InstantInput';
import {PesosInput} from '../../forms/PesosInput';
import {RecordPage} from '../../forms/RecordPage';
import type {MessageKey} from '../../i18n/messages';
import {useText} from '../../i18n/useText';
import {filteredList} from '../../lists/useFilter';
import {Panel} from '../../ui/Panel';
import {CouponUses} from './CouponUses';

const USUAL_DAYS = 30;

// The server would count 150% as 100%, and a slip of the finger would give orders away.
const schema = couponBodySchema.refine(({type, value}) => type === 'fixed' || value <= 100, {
  path: ['value'],
  error: 'coupons.overHundred' satisfies MessageKey,
});

const DiscountInputs = (): ReactNode => {
  const {setValue} = useFormContext();
  const isPercent = useWatch({name: 'type'}) === 'percent';
  return (
    <>
      {/* Left in place, 10% would turn into 10 cents. */}
      <ChoiceInput
        source="type"
        choices={COUPON_TYPES.map(id => ({id, name: `choices.type.${id}`}))}
        onChange={() => setValue('value', null, {shouldDirty: true})}
      />
      {isPercent ? (
        <NumberInput source="value" label="coupons.percent" min={1} max={100} />
      ) : (
        <PesosInput source="value" />
      )}
    </>
  );
};

export const CouponForm = (): ReactNode => {
  const t = useText();
  const orders = filteredList('orders', {couponId: useParams().id});
  const defaults = {
    type: 'percent',
    minSubtotalCents: 0,
    maxUsesPerUser: 1,
    active: true,
    validFrom: shopInstant(`${shopToday()}T00:00`),
    validTo: shopInstant(`${shiftDate(shopToday(), USUAL_DAYS)}T23:59`, true),
  };
  const uses = (
    <Panel
      title={t('fields.uses')}
      action={
        <Button component={Link} to={orders} size="small">
          {t('orders.see')}
        </Button>
      }>
      <CouponUses />
    </Panel>
  );
  return (
    <RecordPage schema={schema} defaults={defaults} aside={uses}>
      <Fields title="coupons.one">
        <TextInput
          source="code"
          helperText="form.invalid.code"
          sx={{...WIDE.sx, input: {textTransform: 'uppercase'}}}
        />
        <DiscountInputs />
        <BooleanInput source="active" helperText={false} />
      </Fields>
      <Fields title="coupons.conditions">
        <InstantInput source="validFrom" />
        <InstantInput source="validTo" isEnd />
        <PesosInput source="minSubtotalCents" />
        <NumberInput source="maxUsesPerUser" min={1} />
      </Fields>
    </RecordPage>
  );
};
