import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../features/api/http/connection';
import {describeError} from '../../features/localisation/describeError';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';

type SectionStateProps = {
  query: {error: unknown; isFetching: boolean; refetch: () => unknown};
  skeleton: ReactNode;
};

/** Why one section has no data yet, in a line that leaves room for the rest of the screen. */
export const SectionState = ({query, skeleton}: SectionStateProps): ReactNode => {
  const {t} = useTranslation();
  if (!useIsOnline()) {
    return <Notice tone="neutral" icon={WifiOff} text={t('offlineText')} style={styles.inset} />;
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      text={describeError(query.error)}
      action={{label: t('retry'), onPress: query.refetch}}
      style={styles.inset}
    />
  );
};

const styles = StyleSheet.create({inset: {marginHorizontal: space.gutter}});
