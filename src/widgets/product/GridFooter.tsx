import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeError} from '../../features/localisation/describeError';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';
import {Spinner} from '../../shared/ui/Spinner';
import {useBottomInset} from '../../shared/ui/useBottomInset';

/** How the next page is coming along. */
export const GridFooter = ({query}: {query: UseInfiniteQueryResult}): ReactNode => {
  const {t} = useTranslation();
  return (
    <View style={{paddingHorizontal: space.gutter, paddingBottom: space.sm + useBottomInset()}}>
      {query.isFetchingNextPage && <Spinner />}
      {query.isPaused && query.hasNextPage && (
        <Notice tone="neutral" icon={WifiOff} text={t('offlineText')} />
      )}
      {query.isFetchNextPageError && query.fetchStatus === 'idle' && (
        <Notice
          tone="error"
          icon={CircleAlert}
          text={describeError(query.error)}
          action={{label: t('retry'), onPress: query.fetchNextPage}}
        />
      )}
    </View>
  );
};
