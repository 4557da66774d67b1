import {DAY_MS} from '@patli/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData, Query} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type {Unsubscribe} from '../../../shared/native/deviceServices';
import {queryClient} from './queryClient';

/** Raise it when the shape of a persisted reply changes. */
const VERSION = 1;
const MAX_AGE_MS = 45 * DAY_MS;
const MAX_PAGES = 3;
// Android cannot read back a value of over 2 MB.
const MAX_CHARACTERS = 900_000;
const MAX_BROWSED = 200;
const BROWSED_KINDS: unknown[] = ['product', 'products', 'tappedProduct'];

type SavedQuery = PersistedClient['clientState']['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown): unknown =>
  isPaged(data)
    ? {pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES)}
    : data;

/** The last good reply, even if a later refresh failed, marked to be fetched again when shown. */
const forNextStart = ({state, ...query}: SavedQuery): SavedQuery => ({
  ...query,
  state: {
    ...state,
    data: firstPages(state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

/** Lists and products that no screen shows any more, newest first. Only these pile up. */
const browsedQueries = (): Query[] =>
  queryClient
    .getQueryCache()
    .getAll()
    .filter(query => BROWSED_KINDS.includes(query.queryKey[0]) && query.getObserversCount() === 0)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

/** However much is browsed, it never pushes out the addresses, the orders or an open screen. */
const serializeWhatFits = (client: PersistedClient): string => {
  const browsed = new Set(browsedQueries().map(query => query.queryHash));
  const rank = (query: SavedQuery): number => Number(browsed.has(query.queryHash));
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .map(forNextStart)
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const {length} = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
};

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'patli.queries',
  serialize: serializeWhatFits,
});

const busterFor = (accountId: string | null): string => `${VERSION}:${accountId ?? 'guest'}`;

export const restoreQueries = (accountId: string | null): Promise<void> =>
  persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: MAX_AGE_MS,
    buster: busterFor(accountId),
  }).catch(() => queryClient.clear());

const isPersisted = ({meta, state}: Query): boolean =>
  meta?.persist === true && state.data !== undefined;

const saveQueries = (accountId: string | null): Promise<void> =>
  persistQueryClientSave({
    queryClient,
    persister,
    buster: busterFor(accountId),
    dehydrateOptions: {shouldDehydrateQuery: isPersisted},
  });

/** Serialising the cache blocks the JS thread, so it runs only when persisted data changes. */
export const keepSavingQueries = (accountId: string | null): Unsubscribe => {
  const cache = queryClient.getQueryCache();
  return cache.subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    for (const query of browsedQueries().slice(MAX_BROWSED)) cache.remove(query);
    if (isPersisted(event.query)) void saveQueries(accountId);
  });
};

/** Drops every reply, from memory and from the phone. */
export const forgetQueries = async (): Promise<void> => {
  const cache = queryClient.getQueryCache();
  for (const query of cache.getAll()) {
    if (query.getObserversCount() > 0) query.reset();
    else cache.remove(query);
  }
  // Saves are throttled. This empty one replaces a pending one that still holds the old data.
  void saveQueries(null);
  await persister.removeClient();
};
