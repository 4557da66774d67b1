import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {checkServer, useIsOnline} from '../../features/api/http/connection';
import {describeError} from '../../features/localisation/describeError';
import {showToast} from '../../features/toasts/toasts';
import {useTheme} from '../../shared/theme/ThemeProvider';

/** A list's `refreshControl`. It spins for the shopper's own pull only, and says if that fails. */
export const usePullToRefresh = (
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> => {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    (isOnline ? refresh() : checkServer())
      .catch(error => showToast({tone: 'error', text: describeError(error)}))
      .finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
};
