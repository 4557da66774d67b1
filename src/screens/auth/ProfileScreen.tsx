import {formatPhone} from '@patli/domain';
import type {User} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveProfile} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import type {ScreenProps} from '../../features/navigation/routes';
import {continueAfterSignIn} from '../../features/session/signInFlow';
import {showToast} from '../../features/toasts/toasts';
import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/FormField';
import {Notice} from '../../shared/ui/Notice';
import {SignedInOnly} from '../../widgets/account/SignedInOnly';
import {AuthLayout} from '../../widgets/auth/AuthLayout';
import {DiscardGuard} from '../../widgets/forms/DiscardGuard';
import {FormScreen} from '../../widgets/forms/FormScreen';
import {MobileField} from '../../widgets/forms/personalFields';
import {SubmitButton} from '../../widgets/forms/SubmitButton';

const ProfileForm = ({user, completing}: {user: User; completing?: boolean}): ReactNode => {
  const {t} = useTranslation('account', {keyPrefix: 'profile'});
  const navigation = useNavigation();
  const {requiredText, phone} = useFieldRules();

  const form = useServerForm({
    initialValues: {name: user.name ?? '', phone: formatPhone(user.phone ?? '')},
    rules: {name: requiredText('name'), phone},
    send: saveProfile,
    onSent: () => {
      if (completing) return continueAfterSignIn();
      showToast({tone: 'success', text: t('saved')});
      navigation.goBack();
    },
  });

  const fields = (
    <>
      <FormField
        {...form.field('name')}
        label={t('name')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MobileField {...form.field('phone')} hint={t('mobileHint')} />
    </>
  );

  return completing ? (
    <AuthLayout title={t('incomplete')} text={t('why')}>
      <FormikProvider value={form.formik}>{fields}</FormikProvider>
      <SubmitButton form={form} label={t('continue')} />
      <DiscardGuard isEdited={form.formik.dirty} />
    </AuthLayout>
  ) : (
    <FormScreen title={t('title')} form={form} submitLabel={t('save')}>
      <Card attached>
        {fields}
        <Notice stacked tone="info" icon={Mail} title={t('signedInAs')} text={user.email} />
      </Card>
    </FormScreen>
  );
};

export const ProfileScreen = ({route}: ScreenProps<'Profile'>): ReactNode => {
  const {t} = useTranslation('account');
  return (
    <SignedInOnly title={t('profile.title')}>
      {user => <ProfileForm user={user} completing={route.params?.completing} />}
    </SignedInOnly>
  );
};
