import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {deleteAccount} from '../../features/api/accountApi';
import {hasErrorCode} from '../../features/api/http/apiError';
import {describeError} from '../../features/localisation/describeError';
import {signOut} from '../../features/session/sessionLifecycle';
import {showToast} from '../../features/toasts/toasts';
import {useDevice} from '../../shared/native/DeviceContext';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Captioned} from '../../shared/ui/Captioned';
import {Card} from '../../shared/ui/Card';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {IconBadge} from '../../shared/ui/IconBadge';
import {Illustration} from '../../shared/ui/Illustration';
import {Screen} from '../../shared/ui/Screen';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {SignedInOnly} from '../../widgets/account/SignedInOnly';
import {FailureNotice} from '../../widgets/forms/SubmitButton';

const CONSEQUENCES = [
  {topic: 'data', glyph: Eraser, hue: 'orange'},
  {topic: 'club', glyph: Gift, hue: 'violet'},
  {topic: 'orders', glyph: Package, hue: 'blue'},
] as const;

const AccountDeletion = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const navigation = useNavigation();
  const device = useDevice();
  const [isAsking, setAsking] = useState(false);
  const {mutate, isPending, error} = useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await signOut(device);
      showToast({text: t('done')});
    },
    onError: () => setAsking(false),
  });

  return (
    <Screen>
      <ScreenHeader attached title={t('title')} />
      <ScreenScroll>
        <Card attached style={styles.card}>
          <Illustration glyph={UserRoundX} hue="red" />
          <AppText role="heading" variant="heading" align="center">
            {t('heading')}
          </AppText>
          {CONSEQUENCES.map(({topic, ...badge}) => (
            <View key={topic} style={styles.row}>
              <IconBadge {...badge} size={40} />
              <Captioned title={t(`${topic}.title`)} caption={t(`${topic}.text`)} />
            </View>
          ))}
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        {error && <FailureNotice text={describeError(error)} />}
        {hasErrorCode(error, 'open_orders') && (
          <Button
            variant="secondary"
            label={t('seeOrders')}
            onPress={() => navigation.navigate('Orders')}
          />
        )}
        <Button variant="danger" label={t('action')} onPress={() => setAsking(true)} />
      </ScreenFooter>
      <ConfirmSheet
        visible={isAsking}
        title={t('confirmTitle')}
        text={t('confirmText', {email})}
        confirmLabel={t('confirm')}
        loading={isPending}
        onConfirm={mutate}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
};

export const DeleteAccountScreen = (): ReactNode => {
  const {t} = useTranslation('account');
  return (
    <SignedInOnly title={t('deletion.title')}>
      {({email}) => <AccountDeletion email={email} />}
    </SignedInOnly>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.md, paddingBottom: space.xl},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
});
