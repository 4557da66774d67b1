import {formatPhone} from '@patli/domain';
import type {User} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {saveProfile} from '../../features/api/accountApi';
import {useFieldRules} from '../../features/forms/useFieldRules';
import {useServerForm} from '../../features/forms/useServerForm';
import type {ScreenProps} from '../../features/navigation/routes';
import {continueAfterSignIn} from '../../features/session/signInFlow';
import {showToast} from '../../features/toasts/toasts';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/FormField';
import {Avatar} from '../../widgets/account/Avatar';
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
      <Card attached style={styles.identity}>
        <Avatar large name={form.formik.values.name} />
        <View accessible style={styles.email}>
          <AppText variant="meta" color="secondary" align="center">
            {t('signedInAs')}
          </AppText>
          <AppText variant="item" align="center" maxFontSizeMultiplier={1.5}>
            {user.email}
          </AppText>
        </View>
      </Card>
      <Card>{fields}</Card>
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

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingBottom: space.lg},
  email: {alignSelf: 'stretch'},
});
