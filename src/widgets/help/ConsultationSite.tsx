import CreditCard from 'lucide-react-native/icons/credit-card';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../features/api/http/connection';
import {visitTo} from '../../features/contact/handOffs';
import {space} from '../../shared/theme/metrics';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Notice} from '../../shared/ui/Notice';
import {useHandOff} from '../contact/useHandOff';
import {LeaveGuard} from '../forms/DiscardGuard';
import {HostedPage} from '../status/HostedPage';
import {ConsultationSkeleton} from './ConsultationSkeleton';

export const ConsultationSite = ({url}: {url: string}): ReactNode => {
  const {t} = useTranslation(['help', 'account', 'common']);
  const isOnline = useIsOnline();
  const {handOff, fallbackSheet} = useHandOff();

  const renderFailure = (retry: () => void): ReactNode => {
    const action = {label: t('common:retry'), onPress: retry};
    return isOnline ? (
      <EmptyState
        icon={VideoOff}
        hue="orange"
        title={t('consultation.failed.title')}
        text={t('consultation.failed.text')}
        action={action}
        secondaryAction={{
          label: t('consultation.failed.browser'),
          onPress: () => handOff(visitTo(url)),
        }}
      />
    ) : (
      <EmptyState
        icon={WifiOff}
        hue="indigo"
        title={t('common:offline')}
        text={t('consultation.offline')}
        action={action}
      />
    );
  };

  return (
    <>
      <HostedPage
        allowsCalls
        url={url}
        title={t('account:consultation')}
        note={
          <>
            <Notice
              pinned
              tone="info"
              icon={CreditCard}
              text={t('consultation.points.payment.title')}
              style={styles.note}
            />
            <LeaveGuard isActive labels={t('consultation.leave', {returnObjects: true})} />
          </>
        }
        skeleton={<ConsultationSkeleton />}
        renderFailure={renderFailure}
      />
      {fallbackSheet}
    </>
  );
};

const styles = StyleSheet.create({
  note: {marginHorizontal: space.gutter, marginBottom: space.sm},
});
