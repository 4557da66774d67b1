import {normaliseEmail, RESET_CODE_LENGTH} from '@patli/domain';
import {FormikProvider} from 'formik';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sendResetCode} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import type {ScreenProps} from '../../features/navigation/routes';
import {AuthLayout} from '../../widgets/auth/AuthLayout';
import {ResetCodeForm} from '../../widgets/auth/ResetCodeForm';
import {EmailField} from '../../widgets/forms/personalFields';
import {SubmitButton} from '../../widgets/forms/SubmitButton';

export const ResetPasswordScreen = ({route}: ScreenProps<'ResetPassword'>): ReactNode => {
  const {t} = useTranslation('auth', {keyPrefix: 'reset'});
  const rules = useFieldRules();
  const [sentTo, setSentTo] = useState<string>();

  const form = useServerForm({
    initialValues: {email: route.params?.email ?? ''},
    rules: {email: rules.email},
    send: async ({email}) => {
      await sendResetCode({email});
      setSentTo(normaliseEmail(email));
    },
  });

  return sentTo ? (
    <AuthLayout
      title={t('codeTitle')}
      text={t('codeText', {email: sentTo, length: RESET_CODE_LENGTH})}>
      <ResetCodeForm email={sentTo} onChangeEmail={() => setSentTo(undefined)} />
    </AuthLayout>
  ) : (
    <AuthLayout title={t('title')} text={t('text')}>
      <FormikProvider value={form.formik}>
        <EmailField {...form.field('email')} />
      </FormikProvider>
      <SubmitButton form={form} label={t('send')} />
    </AuthLayout>
  );
};
