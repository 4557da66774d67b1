import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../features/api/http/apiError';
import {checkServer} from '../../features/api/http/connection';
import {describeError} from '../../features/localisation/describeError';
import {requireSignIn} from '../../features/session/signInFlow';
import {EmptyState} from '../../shared/ui/EmptyState';

type Placement = {inline?: boolean};

/** `text` says what needs the connection. */
export const OfflineState = ({text, inline}: Placement & {text?: string}): ReactNode => {
  const {t} = useTranslation();
  return (
    <EmptyState
      inline={inline}
      icon={WifiOff}
      hue="indigo"
      title={t('offline')}
      text={text ?? t('offlineText')}
      action={{label: t('retry'), onPress: checkServer}}
    />
  );
};

export const SignedOutState = ({inline}: Placement): ReactNode => {
  const {t} = useTranslation();
  return (
    <EmptyState
      inline={inline}
      icon={LockKeyhole}
      hue="violet"
      title={t('signedOut.title')}
      text={t('signedOut.text')}
      action={{label: t('signIn'), onPress: requireSignIn}}
    />
  );
};

type FailureStateProps = Placement & {error: unknown; onRetry: () => void};

export const FailureState = ({error, onRetry, inline}: FailureStateProps): ReactNode => {
  const {t} = useTranslation();
  if (hasErrorCode(error, 'no_session')) return <SignedOutState inline={inline} />;
  return (
    <EmptyState
      inline={inline}
      icon={CloudAlert}
      hue="orange"
      title={t('loadFailed')}
      text={describeError(error)}
      action={{label: t('retry'), onPress: onRetry}}
    />
  );
};
