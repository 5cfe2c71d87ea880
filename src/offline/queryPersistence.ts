import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage, Unsubscribe } from 'src/platform';
import { STORAGE_FORMAT_VERSION } from 'src/store/persistedStore';

import {
  isListKey,
  isPrefetchedKey,
  isRecordKey,
  type ListData,
} from './recordQueries';

const STORAGE_KEY = 'queryCache';
const MAX_LIST_COUNT = 30;
const MAX_RECORD_COUNT = 100;
const MAX_PAGE_COUNT = 3;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function trimPages(data: ListData<unknown>): ListData<unknown> {
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the data of `query` and drops the error of its last refetch. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isListKey(query.queryKey)
        ? trimPages(data as ListData<unknown>)
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Prefetched lists and singletons such as `['organization']` always stay. */
function isPinned({ queryKey }: StoredQuery): boolean {
  return queryKey.length === 1 || isPrefetchedKey(queryKey);
}

function serializeBoundedCache(cache: PersistedClient): string {
  const { queries } = cache.clientState;
  const newestFirst = queries
    .filter(query => !isPinned(query))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const records = newestFirst.filter(query => isRecordKey(query.queryKey));
  const lists = newestFirst.filter(query => !isRecordKey(query.queryKey));
  const keptQueries = [
    ...queries.filter(isPinned),
    ...lists.slice(0, MAX_LIST_COUNT),
    ...records.slice(0, MAX_RECORD_COUNT),
  ];
  return JSON.stringify({
    ...cache,
    clientState: { mutations: [], queries: keptQueries.map(trimQuery) },
  });
}

function getPersistedData(query: Query): unknown {
  return query.gcTime > 0 ? query.state.data : undefined;
}

/** Ignores the start of a fetch, and a response that equals the cached data. */
function subscribeToDataChanges(
  queryClient: QueryClient,
  listener: () => void,
): Unsubscribe {
  const cache = queryClient.getQueryCache();
  const knownData = new WeakMap(
    cache.getAll().map(query => [query, getPersistedData(query)]),
  );
  return cache.subscribe(({ type, query }) => {
    const data = type === 'removed' ? undefined : getPersistedData(query);
    if (data !== knownData.get(query)) {
      knownData.set(query, data);
      listener();
    }
  });
}

/** Restores the cache of `userId`, then saves it whenever its data changes. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<Unsubscribe> {
  let isSaving = true;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeBoundedCache,
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // The persister throttles, so its last save can come after a sign-out.
      setItem: (key, value) => isSaving && storage.setItem(key, value),
    },
  });
  const options = {
    queryClient,
    persister,
    buster: `${STORAGE_FORMAT_VERSION}.${userId}`,
  };
  // An unreadable cache is removed by the persister and fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(
    () => undefined,
  );
  const unsubscribe = subscribeToDataChanges(queryClient, () =>
    persistQueryClientSave({
      ...options,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: query => getPersistedData(query) !== undefined,
      },
    }),
  );
  return () => {
    isSaving = false;
    unsubscribe();
  };
}

export function eraseQueryCache(storage: KeyValueStorage): void {
  storage.removeItem(STORAGE_KEY);
}
