import AsyncStorage from '@react-native-async-storage/async-storage';
import {QueryObserver} from '@tanstack/react-query';
import {queryClient} from '../queryClient';
import {forgetQueries, keepSavingQueries, restoreQueries} from '../savedQueries';

jest.useFakeTimers();

const load = async (name, reply, persist = true) => {
  await jest.advanceTimersByTimeAsync(1);
  await queryClient.prefetchQuery({
    queryKey: [name].flat(),
    queryFn: reply,
    staleTime: 0,
    meta: {persist},
  });
};

const restartAs = async accountId => {
  await jest.advanceTimersByTimeAsync(5000);
  stopSaving();
  queryClient.clear();
  await restoreQueries(accountId);
  return queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey[0])
    .sort();
};

let stopSaving;
beforeEach(() => {
  queryClient.clear();
  stopSaving = keepSavingQueries('ana');
});

test('only what opted in comes back, even if its last refresh failed', async () => {
  await load('offers', () => [1]);
  await load('offers', () => Promise.reject(new Error('Down')));
  await load('slots', () => [2], false);
  expect(await restartAs('ana')).toEqual(['offers']);
  expect(queryClient.getQueryState(['offers'])).toMatchObject({
    data: [1],
    error: null,
    isInvalidated: true,
  });
});

test.each(['luis', null])("one account's replies never reach %s", async other => {
  await load('orders', () => [1]);
  expect(await restartAs(other)).toEqual([]);
});

test('the oldest replies and the far pages make room', async () => {
  for (const name of ['a', 'b', 'c']) await load(name, () => 'x'.repeat(400_000));
  await load('list', () => ({pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4]}));
  expect(await restartAs('ana')).toEqual(['b', 'c', 'list']);
  expect(queryClient.getQueryData(['list'])).toEqual({pages: [1, 2, 3], pageParams: [1, 2, 3]});
});

test('a throttled save does not write back data that forgetQueries dropped', async () => {
  await load('offers', () => [1]);
  await load('orders', () => [2]);
  await forgetQueries();
  await jest.advanceTimersByTimeAsync(5000);
  expect(String(await AsyncStorage.getItem('patli.queries'))).not.toContain('orders');
});

test('a damaged cache is thrown away', async () => {
  stopSaving();
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation();
  await AsyncStorage.setItem('patli.queries', '{"buster":');
  await restoreQueries('ana');
  expect(await AsyncStorage.getItem('patli.queries')).toBeNull();
});

test('endless searching stays bounded, and costs neither the addresses nor Home', async () => {
  const reply = () => 'x'.repeat(20_000);
  const home = ['products', '/offers/active'];
  await load('addresses', reply);
  await load(home, reply);
  new QueryObserver(queryClient, {queryKey: home, meta: {persist: true}}).subscribe(() => {});
  for (let search = 1; search <= 250; search++) await load(['products', search], reply);
  expect(queryClient.getQueryCache().getAll()).toHaveLength(202);

  await restartAs('ana');
  const isKept = key => queryClient.getQueryData(key) !== undefined;
  expect([['addresses'], home, ['products', 250]].every(isKept)).toBe(true);
  expect(isKept(['products', 100])).toBe(false);
});
