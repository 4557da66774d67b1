import type {Session} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../features/navigation/routes';
import {useAppSelector} from '../../features/redux/store';
import {startSession} from '../../features/session/sessionLifecycle';
import {continueAfterSignIn} from '../../features/session/signInFlow';
import {useDevice} from '../../shared/native/DeviceContext';
import {AuthLayout} from '../../widgets/auth/AuthLayout';
import {CredentialsForm, type CredentialsMode} from '../../widgets/auth/CredentialsForm';
import {PasswordRevoked} from '../../widgets/auth/PasswordRevoked';
import {ProviderSignIn} from '../../widgets/auth/ProviderSignIn';

export const SignInScreen = ({route}: ScreenProps<'SignIn'>): ReactNode => {
  const {t} = useTranslation('auth');
  const device = useDevice();
  const expiredEmail = useAppSelector(state => state.session.account?.email);
  const [mode, setMode] = useState<CredentialsMode>('signIn');
  const [revokedFor, setRevokedFor] = useState<string>();
  const reason = route.params?.reason;

  const enter = async (session: Session): Promise<void> => {
    await startSession(device, session);
    if (session.passwordRevoked) setRevokedFor(session.user.email);
    else continueAfterSignIn();
  };

  if (revokedFor) return <PasswordRevoked email={revokedFor} />;
  return (
    <AuthLayout title={t(`${mode}.title`)} text={t(reason ? `reasons.${reason}` : `${mode}.text`)}>
      <CredentialsForm
        mode={mode}
        knownEmail={expiredEmail}
        onModeChange={setMode}
        onSession={enter}
      />
      <ProviderSignIn onSession={enter} />
    </AuthLayout>
  );
};
