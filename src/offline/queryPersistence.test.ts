import { QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from 'dev/testing/memoryStorage';

import { eraseQueryCache, persistQueryCache } from './queryPersistence';
import { getListKey } from './recordQueries';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const PAGE = { items: [{ id: 'a' }], nextCursor: null };
const LIST = { pages: [PAGE], pageParams: [null] };
const PREFETCHED_KEY = getListKey('entries', {}, 'prefetched');

let values;
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  values = new Map();
  storage = createMemoryStorage(values);
});
afterEach(() => jest.useRealTimers());

async function openCache(userId = 'user-1') {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  const stopSaving = await persistQueryCache(queryClient, storage, userId);
  return { queryClient, stopSaving };
}

async function saveCache(arrange) {
  const { queryClient, stopSaving } = await openCache();
  await arrange(queryClient);
  await jest.runAllTimersAsync();
  stopSaving();
}

it('restores lists that are more than a week old', async () => {
  await saveCache(client => client.setQueryData(PREFETCHED_KEY, LIST));
  jest.setSystemTime(Date.now() + WEEK_MS + 1);

  const { queryClient } = await openCache();

  expect(queryClient.getQueryData(PREFETCHED_KEY)).toEqual(LIST);
});

it('keeps a list whose last refetch failed', async () => {
  await saveCache(async client => {
    client.setQueryData(PREFETCHED_KEY, LIST);
    await client.prefetchQuery({
      queryKey: PREFETCHED_KEY,
      queryFn: () => Promise.reject(new Error('Network failure')),
    });
  });

  const { queryClient } = await openCache();

  expect(queryClient.getQueryData(PREFETCHED_KEY)).toEqual(LIST);
});

it('restores nothing for another user', async () => {
  await saveCache(client => client.setQueryData(PREFETCHED_KEY, LIST));

  const { queryClient } = await openCache('user-2');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('stores the prefetched list and at most 30 others', async () => {
  await saveCache(client => {
    client.setQueryData(PREFETCHED_KEY, LIST);
    for (let index = 0; index < 50; index += 1) {
      client.setQueryData(getListKey('entries', { index }, 'paged'), LIST);
    }
  });

  const { queryClient } = await openCache();

  expect(queryClient.getQueryCache().getAll()).toHaveLength(31);
});

it('stores at most three pages of a list', async () => {
  const queryKey = getListKey('entries', {}, 'paged');
  const longList = {
    pages: Array(9).fill(PAGE),
    pageParams: Array(9).fill(''),
  };
  await saveCache(client => client.setQueryData(queryKey, longList));

  const { queryClient } = await openCache();

  expect(queryClient.getQueryData(queryKey).pages).toHaveLength(3);
});

it('writes nothing after the cache was erased', async () => {
  const { queryClient, stopSaving } = await openCache();
  queryClient.setQueryData(PREFETCHED_KEY, LIST);

  stopSaving();
  eraseQueryCache(storage);
  await jest.runAllTimersAsync();

  expect(values.size).toBe(0);
});

it('writes nothing for a refetch that changes no data', async () => {
  await saveCache(client => client.setQueryData(PREFETCHED_KEY, LIST));
  const storedJson = values.get('queryCache');
  jest.advanceTimersByTime(1_000);

  await saveCache(client =>
    client.prefetchQuery({ queryKey: PREFETCHED_KEY, queryFn: () => LIST }),
  );

  expect(values.get('queryCache')).toBe(storedJson);
});

it('stores the removal of a restored query', async () => {
  await saveCache(client => client.setQueryData(PREFETCHED_KEY, LIST));

  await saveCache(client => client.removeQueries());

  const { queryClient } = await openCache();
  expect(queryClient.getQueryData(PREFETCHED_KEY)).toBeUndefined();
});
