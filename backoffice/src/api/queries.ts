import {
  type AdminBranch,
  MAX_PER_PAGE,
  type Page,
  type Today,
  type TodayQuery,
} from '@patli/domain/api';
import {
  keepPreviousData,
  MutationCache,
  QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {type Query, request} from './http';

export const queryClient: QueryClient = new QueryClient({
  // Without a connection a call fails and says so, instead of waiting unseen.
  defaultOptions: {
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
  mutationCache: new MutationCache({
    onSuccess: () => void queryClient.invalidateQueries({queryKey: ['audit']}),
  }),
});

/** Keys start with the resource's name, as react-admin's own do. */
export const reload = (resource: string): Promise<void> =>
  queryClient.invalidateQueries({queryKey: [resource]});

/** No event marks the moment at which an order becomes late. */
export const WATCH_LATENESS = {refetchInterval: 30_000};

export const useToday = (query: TodayQuery): UseQueryResult<Today> =>
  useQuery({
    queryKey: ['orders', 'today', query],
    queryFn: () => request<Today>('GET', '/admin/today', {query}),
    placeholderData: keepPreviousData,
    ...WATCH_LATENESS,
  });

export const useEveryPage = <Item>(resource: string, filter: Query = {}): UseQueryResult<Item[]> =>
  useQuery({
    queryKey: [resource, 'everyPage', filter],
    queryFn: async () => {
      const all: Item[] = [];
      for (let page = 1; ; page++) {
        const query = {...filter, page, perPage: MAX_PER_PAGE};
        const {items} = await request<Page<Item>>('GET', `/admin/${resource}`, {query});
        all.push(...items);
        if (items.length < MAX_PER_PAGE) return all;
      }
    },
  });

export const useBranches = (): AdminBranch[] => useEveryPage<AdminBranch>('branches').data ?? [];
