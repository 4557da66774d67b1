import {type ReactElement, useState} from 'react';
import type {RefreshControlProps} from 'react-native';
import {checkServer, useIsOnline} from '../../features/api/http/connection';
import {describeError} from '../../features/localisation/describeError';
import {showToast} from '../../features/toasts/toasts';
import {AppRefreshControl} from '../../shared/ui/AppRefreshControl';

/** A list's `refreshControl`. It spins for the shopper's own pull only, and says if that fails. */
export const usePullToRefresh = (
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> => {
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    (isOnline ? refresh() : checkServer())
      .catch(error => showToast({tone: 'error', text: describeError(error)}))
      .finally(() => setRefreshing(false));
  };
  return <AppRefreshControl refreshing={isRefreshing && isOnline} onRefresh={onRefresh} />;
};
