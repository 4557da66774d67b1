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

type OriginSheetProps = {whereabouts: Whereabouts; onChosen: () => void; onClose: () => void};

export const OriginSheet = ({whereabouts, onChosen, onClose}: OriginSheetProps): ReactNode => {
  const {t} = useTranslation('branches', {keyPrefix: 'origin'});
  const {status, area, choosePostcode, locateAgain, openSettings} = whereabouts;
  const choose = (change: () => void): void => {
    change();
    onChosen();
  };
  return (
    <Sheet visible title={t('question')} onClose={onClose}>
      {(status === 'denied' || status === 'unavailable') && (
        <Notice
          tone="neutral"
          icon={LocateOff}
          text={t(status)}
          action={
            status === 'denied'
              ? {label: t('settings'), onPress: () => choose(openSettings)}
              : undefined
          }
        />
      )}
      <PostcodeForm
        initial={area?.postcode ?? ''}
        hint={t('hint')}
        check={{message: t('unknown'), test: postcode => locatePostcode(postcode) !== null}}
        onSubmit={postcode => choose(() => choosePostcode(postcode))}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('useLocation')}
        onPress={() => choose(locateAgain)}
      />
    </Sheet>
  );
};
