import type {IdentityBody, Session} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {exchangeIdentity, type Provider, PROVIDERS} from '../../features/api/accountApi';
import {hasErrorCode} from '../../features/api/http/apiError';
import {useSettings} from '../../features/api/settingsApi';
import {describeError} from '../../features/localisation/describeError';
import {useDevice} from '../../shared/native/DeviceContext';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {PROVIDER_BRANDS} from '../../shared/theme/providerBrands';
import {AppText} from '../../shared/ui/AppText';
import {FailureNotice} from '../forms/SubmitButton';
import {ConsentSheet} from './ConsentSheet';
import {ProviderButton} from './ProviderButton';

type Identity = {provider: Provider; body: IdentityBody};

type ProviderSignInProps = {onSession: (session: Session) => Promise<void>};

/** Apple and Google, each only where both the phone and the server have it. */
export const ProviderSignIn = ({onSession}: ProviderSignInProps): ReactNode => {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const device = useDevice();
  const settings = useSettings().data;
  const [busy, setBusy] = useState<Provider>();
  const [failure, setFailure] = useState<string>();
  const [unconsented, setUnconsented] = useState<Identity>();

  const exchange = async ({provider, body}: Identity): Promise<void> => {
    try {
      await onSession(await exchangeIdentity(provider, body));
    } catch (error) {
      if (hasErrorCode(error, 'privacy_required')) setUnconsented({provider, body});
      else setFailure(describeError(error));
    }
  };

  const signIn = async (provider: Provider, consented?: IdentityBody): Promise<void> => {
    setBusy(provider);
    setFailure(undefined);
    setUnconsented(undefined);
    try {
      const body = consented ?? (await device[provider]?.signIn());
      if (body) await exchange({provider, body});
    } catch {
      setFailure(t('providerFailed', {provider: PROVIDER_BRANDS[provider].name}));
    }
    setBusy(undefined);
  };

  const offered = PROVIDERS.filter(provider => device[provider] && settings?.[`${provider}SignIn`]);
  if (offered.length === 0) return null;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText color="secondary">{t('or')}</AppText>
        <View style={styles.rule} />
      </View>
      <FailureNotice text={failure} />
      {offered.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          loading={busy === provider}
          disabled={busy !== undefined}
          onPress={() => signIn(provider)}
        />
      ))}
      {unconsented && (
        <ConsentSheet
          provider={PROVIDER_BRANDS[unconsented.provider].name}
          onAccept={() => signIn(unconsented.provider, {...unconsented.body, acceptsPrivacy: true})}
          onClose={() => setUnconsented(undefined)}
        />
      )}
    </>
  );
};

const useStyles = createStyles(({colors}) => ({
  divider: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  rule: {flex: 1, height: 1, backgroundColor: colors.track},
}));
