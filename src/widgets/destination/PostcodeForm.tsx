import {isPostcode} from '@patli/domain';
import {Formik} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button} from '../../shared/ui/Button';
import {FormField} from '../../shared/ui/FormField';

type PostcodeFormProps = {
  initial: string;
  onSubmit: (postcode: string) => void;
};

export const PostcodeForm = ({initial, onSubmit}: PostcodeFormProps): ReactNode => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const schema = object({
    postcode: string().test('postcode', t('postcodeError'), text => isPostcode(text?.trim() ?? '')),
  });
  return (
    <Formik
      initialValues={{postcode: initial}}
      validationSchema={schema}
      onSubmit={({postcode}) => onSubmit(postcode.trim())}>
      {({submitForm}) => (
        <>
          <FormField
            name="postcode"
            label={t('postcode')}
            hint={t('postcodeHint')}
            inputMode="numeric"
            autoComplete="postal-code"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <Button label={t('usePostcode')} onPress={submitForm} />
        </>
      )}
    </Formik>
  );
};
