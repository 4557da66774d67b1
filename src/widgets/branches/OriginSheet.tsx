import {locatePostcode} from '@patli/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Whereabouts} from '../../features/branches/useWhereabouts';
import {Button} from '../../shared/ui/Button';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/Sheet';
import {PostcodeForm} from '../destination/PostcodeForm';

type OriginSheetProps = {whereabouts: Whereabouts; onLocate: () => void; onClose: () => void};

export const OriginSheet = ({whereabouts, onLocate, onClose}: OriginSheetProps): ReactNode => {
  const {t} = useTranslation('branches', {keyPrefix: 'origin'});
  const {status, area, choosePostcode, locateAgain, openSettings} = whereabouts;

  const submitPostcode = (postcode: string): void => {
    choosePostcode(postcode);
    onClose();
  };
  const requestLocation = (): void => {
    locateAgain();
    onLocate();
  };
  const openLocationSettings = (): void => {
    openSettings();
    onLocate();
  };

  return (
    <Sheet visible title={t('question')} onClose={onClose}>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice
          tone="warning"
          icon={LocateOff}
          text={t(status)}
          action={
            status === 'denied' ? {label: t('settings'), onPress: openLocationSettings} : undefined
          }
        />
      )}
      <PostcodeForm
        initial={area?.postcode ?? ''}
        hint={t('hint')}
        check={{message: t('unknown'), test: postcode => locatePostcode(postcode) !== null}}
        onSubmit={submitPostcode}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('useLocation')}
        loading={status === 'locating'}
        onPress={requestLocation}
      />
    </Sheet>
  );
};
