import {StackActions, useNavigation} from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {changePassword} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import {showToast} from '../../features/toasts/toasts';
import {Card} from '../../shared/ui/Card';
import {Illustration} from '../../shared/ui/Illustration';
import {Notice} from '../../shared/ui/Notice';
import {SignedInOnly} from '../../widgets/account/SignedInOnly';
import {ForgotPasswordLink} from '../../widgets/auth/ForgotPasswordLink';
import {FormScreen} from '../../widgets/forms/FormScreen';
import {PasswordField} from '../../widgets/forms/personalFields';

const ChangePasswordForm = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const {typedPassword, newPassword} = useFieldRules();

  const form = useServerForm({
    initialValues: {currentPassword: '', newPassword: ''},
    rules: {currentPassword: typedPassword, newPassword},
    blame: {wrong_password: 'currentPassword'},
    send: changePassword,
    onSent: () => {
      showToast({tone: 'success', text: t('passwordSaved')});
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('change.title')} form={form} submitLabel={t('savePassword')}>
      <Card attached>
        <Illustration glyph={LockKeyhole} hue="yellow" />
        <PasswordField {...form.field('currentPassword')} label={t('change.current')} />
        <ForgotPasswordLink
          onPress={() => navigation.dispatch(StackActions.replace('ResetPassword', {email}))}
        />
        <PasswordField {...form.field('newPassword')} isNew label={t('newPassword')} />
        <Notice tone="info" icon={Smartphone} text={t('change.note')} />
      </Card>
    </FormScreen>
  );
};

export const ChangePasswordScreen = (): ReactNode => {
  const {t} = useTranslation('auth');
  return (
    <SignedInOnly title={t('change.title')}>
      {({email}) => <ChangePasswordForm email={email} />}
    </SignedInOnly>
  );
};
