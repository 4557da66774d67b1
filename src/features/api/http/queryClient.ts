import {DAY_MS} from '@patli/domain';
import type {Page} from '@patli/domain/api';
import {QueryClient} from '@tanstack/react-query';
import {hasErrorCode} from './apiError';

declare module '@tanstack/react-query' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions
  interface Register {
    /** `persist` keeps a query's data on the phone for the next start. */
    queryMeta: {persist?: boolean};
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: DAY_MS,
      // After a timeout the shopper has waited long enough, and gets a Retry button instead.
      retry: (failures, error) => failures < 1 && hasErrorCode(error, 'offline', 'unavailable'),
    },
    // A change made offline fails at once. It must not happen by surprise an hour later.
    mutations: {networkMode: 'always'},
  },
});

/** Spread into an infinite query over one of the API's lists. */
export const pagedList = {
  initialPageParam: 1,
  getNextPageParam: <List extends Page<unknown>>(last: List, all: List[]): number | undefined => {
    const loaded = all.reduce((count, page) => count + page.items.length, 0);
    return last.items.length > 0 && loaded < last.total ? last.page + 1 : undefined;
  },
};
