import {barcodeKey} from '@patli/domain';
import {Formik} from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Barcode from 'lucide-react-native/icons/barcode';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {object, string} from 'yup';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {FormField} from '../../shared/ui/FormField';
import {IconButton} from '../../shared/ui/IconButton';

export const BarcodeForm = ({onSubmit}: {onSubmit: (code: string) => void}): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'scanner'});
  const {isLargeText} = useTheme();
  const schema = object({
    code: string().test('barcode', t('codeError'), text => barcodeKey(text ?? '') !== null),
  });
  return (
    <Formik
      initialValues={{code: ''}}
      validationSchema={schema}
      onSubmit={({code}) => {
        Keyboard.dismiss();
        onSubmit(code.trim());
      }}>
      {({submitForm}) => (
        <FormField
          name="code"
          icon={isLargeText ? undefined : Barcode}
          label={t('code')}
          placeholder={t('codeHint')}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="search"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              glyph={ArrowRight}
              color="onFill"
              ground="selected"
              label={t('lookUp')}
              onPress={submitForm}
            />
          }
        />
      )}
    </Formik>
  );
};
