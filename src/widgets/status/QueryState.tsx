import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useIsOnline} from '../../features/api/http/connection';
import {FailureState, OfflineState} from './FailureState';

type QueryStateProps<Data> = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  /** Set it inside something that already scrolls. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
};

/** A query's data, however old, or else why there is none yet. */
export const QueryState = <Data,>({
  query,
  skeleton,
  inline,
  children,
}: QueryStateProps<Data>): ReactNode => {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState inline={inline} />;
  if (!query.error || query.isFetching) return skeleton;
  return <FailureState inline={inline} error={query.error} onRetry={query.refetch} />;
};
