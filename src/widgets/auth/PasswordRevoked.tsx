import {useNavigation} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../features/api/settingsApi';
import {continueAfterSignIn} from '../../features/session/signInFlow';
import {Button} from '../../shared/ui/Button';
import {Illustration} from '../../shared/ui/Illustration';
import {AuthLayout} from './AuthLayout';

export const PasswordRevoked = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation('auth', {keyPrefix: 'revoked'});
  const navigation = useNavigation();
  const canReset = useSettings().data?.passwordReset;
  return (
    <AuthLayout title={t('title')} text={t('text')}>
      <Illustration glyph={ShieldCheck} hue="teal" />
      {canReset && (
        <Button label={t('reset')} onPress={() => navigation.navigate('ResetPassword', {email})} />
      )}
      <Button variant="secondary" label={t('skip')} onPress={continueAfterSignIn} />
    </AuthLayout>
  );
};
