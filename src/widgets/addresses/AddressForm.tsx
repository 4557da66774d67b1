import type {Address} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type AddressValues, toAddressValues} from '../../features/addresses/addressValues';
import {usePostcodeFill} from '../../features/addresses/usePostcodeFill';
import {useSaveAddress} from '../../features/api/addressesApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {CheckRow} from '../../shared/ui/CheckRow';
import {FormField} from '../../shared/ui/FormField';
import {FormScreen} from '../forms/FormScreen';
import {MobileField} from '../forms/personalFields';
import {PlaceCard} from './PlaceCard';
import {SuggestionChips} from './SuggestionChips';

type AddressFormProps = {
  /** The address to edit, or what is already known of a new one. */
  draft: Partial<Address>;
  others: Address[];
  onSaved: (address: Address) => void;
};

export const AddressForm = ({draft, others, onSaved}: AddressFormProps): ReactNode => {
  const {t} = useTranslation('addresses', {keyPrefix: 'form'});
  const {postcode, phone, requiredText, optionalText} = useFieldRules();
  const save = useSaveAddress();
  const freeLabels = [t('home'), t('work'), t('family')].filter(label =>
    others.every(other => other.label !== label),
  );

  const form = useServerForm({
    initialValues: toAddressValues({label: others.length === 0 ? t('home') : '', ...draft}),
    rules: {
      postcode,
      street: requiredText('street'),
      extNo: requiredText('extNo'),
      intNo: optionalText('intNo'),
      neighbourhood: requiredText('neighbourhood'),
      city: requiredText('city'),
      state: requiredText('state'),
      references: optionalText('references'),
      phone,
      label: requiredText('label'),
    },
    send: values => save.mutateAsync({id: draft.id, ...values}),
    onSent: onSaved,
  });

  const {values, initialValues, setFieldValue} = form.formik;
  const suggested = usePostcodeFill(form.formik);
  const isEdited = (Object.keys(values) as (keyof AddressValues)[]).some(
    name => values[name] !== initialValues[name] && values[name] !== suggested[name],
  );

  return (
    <FormScreen
      title={t(draft.id ? 'editTitle' : 'newTitle')}
      form={form}
      isEdited={isEdited}
      submitLabel={t('save')}>
      <PlaceCard form={form} />
      <Card>
        <AppText role="heading" variant="heading">
          {t('courier')}
        </AppText>
        <FormField
          {...form.field('references')}
          multiline
          label={t('references')}
          hint={t('referencesExample')}
        />
        <MobileField {...form.field('phone')} />
      </Card>
      <Card>
        <AppText role="heading" variant="heading">
          {t('saveAs')}
        </AppText>
        <SuggestionChips name="label" options={freeLabels} />
        <FormField {...form.field('label')} label={t('label')} />
        {others.length > 0 && !draft.isDefault && (
          <CheckRow
            label={t('isDefault')}
            checked={values.isDefault}
            onChange={checked => setFieldValue('isDefault', checked)}
          />
        )}
      </Card>
    </FormScreen>
  );
};
