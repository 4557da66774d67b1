import CameraOff from 'lucide-react-native/icons/camera-off';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../features/api/http/apiError';
import {useIsOnline} from '../../features/api/http/connection';
import {describeError} from '../../features/localisation/describeError';
import {openTab} from '../../features/navigation/navigationRef';
import type {BarcodeLookup} from '../../features/scanner/useBarcodeLookup';
import type {Camera} from '../../features/scanner/useCameraAccess';
import {EmptyState} from '../../shared/ui/EmptyState';
import {FailureState, OfflineState} from '../status/FailureState';

/** Why there is no product to open or no camera to aim, and the way on. */
export const ScanObstacle = ({
  camera,
  lookup,
}: {
  camera: Camera;
  lookup: BarcodeLookup;
}): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'scanner'});
  const isOnline = useIsOnline();
  const {error, code = ''} = lookup;
  const search = {label: t('search'), onPress: () => openTab('Search', {focus: true})};

  if (!isOnline) return <OfflineState inline text={t('offline')} />;
  if (hasErrorCode(error, 'barcode_unknown')) {
    return (
      <EmptyState
        inline
        icon={PackageSearch}
        hue="orange"
        title={describeError(error)}
        text={t('unknown', {code})}
        action={search}
        secondaryAction={
          camera.state === 'granted' ? {label: t('again'), onPress: lookup.reset} : undefined
        }
      />
    );
  }
  if (error) return <FailureState inline error={error} onRetry={() => lookup.lookUp(code)} />;
  if (camera.state === 'granted' || camera.state === 'asking') return null;

  const remedy = {
    denied: {label: t('openSettings'), onPress: camera.openSettings},
    failed: {label: t('restart'), onPress: camera.restart},
    unavailable: undefined,
  }[camera.state];
  return (
    <EmptyState
      inline
      icon={CameraOff}
      hue="violet"
      title={t(`${camera.state}.title`)}
      text={t(`${camera.state}.text`)}
      action={remedy ?? search}
      secondaryAction={remedy && search}
    />
  );
};
