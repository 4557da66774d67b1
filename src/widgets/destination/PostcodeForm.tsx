import {isPostcode} from '@patli/domain';
import {Formik} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button} from '../../shared/ui/Button';
import {FormField} from '../../shared/ui/FormField';

type PostcodeFormProps = {
  initial: string;
  hint?: string;
  /** A further rule for a well-formed postcode. */
  check?: {message: string; test: (postcode: string) => boolean};
  onSubmit: (postcode: string) => void;
};

export const PostcodeForm = ({initial, hint, check, onSubmit}: PostcodeFormProps): ReactNode => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const schema = object({
    postcode: string()
      .trim()
      .test('postcode', t('postcodeError'), (text = '', {createError}) => {
        if (!isPostcode(text)) return false;
        return !check || check.test(text) || createError({message: check.message});
      }),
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
            hint={hint ?? t('postcodeHint')}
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
