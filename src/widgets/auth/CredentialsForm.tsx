import type {Session} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {logIn, register} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {EmailField, PasswordField} from '../forms/personalFields';
import {SubmitButton} from '../forms/SubmitButton';
import {ConsentCheck} from './ConsentCheck';
import {ForgotPasswordLink} from './ForgotPasswordLink';

const MODES = ['signIn', 'signUp'] as const;
export type CredentialsMode = (typeof MODES)[number];

type CredentialsFormProps = {
  mode: CredentialsMode;
  knownEmail?: string;
  onModeChange: (mode: CredentialsMode) => void;
  onSession: (session: Session) => Promise<void>;
};

export const CredentialsForm = ({
  mode,
  knownEmail = '',
  onModeChange,
  onSession,
}: CredentialsFormProps): ReactNode => {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const rules = useFieldRules();
  const isNew = mode === 'signUp';

  const form = useServerForm({
    initialValues: {email: knownEmail, password: '', acceptsPrivacy: false},
    rules: isNew
      ? {email: rules.email, password: rules.newPassword, acceptsPrivacy: rules.consent}
      : {email: rules.email, password: rules.typedPassword},
    blame: {email_taken: 'email'},
    send: async ({acceptsPrivacy, ...login}) =>
      onSession(await (isNew ? register({...login, acceptsPrivacy}) : logIn(login))),
  });
  const {values, errors, submitCount, resetForm, setFieldValue} = form.formik;

  return (
    <FormikProvider value={form.formik}>
      <SegmentedControl
        options={MODES.map(value => ({value, label: t(`${value}.action`)}))}
        value={mode}
        onChange={next => {
          // Keeps what was typed, and drops the other mode's complaints about it.
          resetForm({values: {...values}});
          onModeChange(next);
        }}
      />
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} label={t('password')} isNew={isNew} />
      {isNew && (
        <ConsentCheck
          checked={values.acceptsPrivacy}
          error={submitCount > 0 ? errors.acceptsPrivacy : undefined}
          onChange={checked => setFieldValue('acceptsPrivacy', checked)}
          onRead={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
      )}
      {!isNew && (
        <ForgotPasswordLink
          onPress={() => navigation.navigate('ResetPassword', {email: values.email})}
        />
      )}
      <SubmitButton form={form} label={t(`${mode}.action`)} />
    </FormikProvider>
  );
};
