import {RESET_CODE_LENGTH} from '@patli/domain';
import {useMutation} from '@tanstack/react-query';
import {FormikProvider} from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {resetPassword, sendResetCode} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import {describeError} from '../../features/localisation/describeError';
import {startSession} from '../../features/session/sessionLifecycle';
import {continueAfterSignIn} from '../../features/session/signInFlow';
import {showToast} from '../../features/toasts/toasts';
import {useDevice} from '../../shared/native/DeviceContext';
import {FormField} from '../../shared/ui/FormField';
import {TextButton} from '../../shared/ui/TextButton';
import {DiscardGuard} from '../forms/DiscardGuard';
import {PasswordField} from '../forms/personalFields';
import {SubmitButton} from '../forms/SubmitButton';

type ResetCodeFormProps = {email: string; onChangeEmail: () => void};

export const ResetCodeForm = ({email, onChangeEmail}: ResetCodeFormProps): ReactNode => {
  const {t} = useTranslation('auth');
  const device = useDevice();
  const {resetCode, newPassword} = useFieldRules();

  const form = useServerForm({
    initialValues: {code: '', password: ''},
    rules: {code: resetCode, password: newPassword},
    blame: {wrong_reset_code: 'code'},
    send: async values => startSession(device, await resetPassword({email, ...values})),
    onSent: () => {
      showToast({tone: 'success', text: t('passwordSaved')});
      continueAfterSignIn();
    },
  });

  const resend = useMutation({
    mutationFn: () => sendResetCode({email}),
    onSuccess: () => showToast({text: t('reset.resent')}),
    onError: error => showToast({tone: 'error', text: describeError(error)}),
  });

  return (
    <FormikProvider value={form.formik}>
      <FormField
        {...form.digitsField('code', RESET_CODE_LENGTH)}
        autoFocus
        label={t('reset.code')}
        icon={KeyRound}
        autoComplete="one-time-code"
      />
      <PasswordField {...form.field('password')} isNew label={t('newPassword')} />
      <SubmitButton form={form} label={t('savePassword')} />
      <View>
        <TextButton label={t('reset.resend')} disabled={resend.isPending} onPress={resend.mutate} />
        <TextButton label={t('reset.changeEmail')} onPress={onChangeEmail} />
      </View>
      <DiscardGuard isEdited={form.formik.dirty} />
    </FormikProvider>
  );
};
