import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Collection } from 'src/offline/collection';
import { getVisibleRecord } from 'src/offline/mergeWrites';
import type { QueuedWrite } from 'src/offline/outbox';
import type { Identified } from 'src/offline/resource';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { type ListOptions, useResourceList } from './useResourceList';
import { useResourceRecord } from './useResourceRecord';

/** Lists `collection` with its queued writes applied. Memoize `filters`. */
export function useCollectionList<
  Item extends Identified,
  Filters extends object,
>(
  { resource, outbox }: Collection<Item, Filters>,
  filters: Filters,
  options?: ListOptions,
): ListState<Item> {
  const writes = useStore(outbox.store, state => state.writes);
  return useResourceList(resource, filters, options, writes);
}

export function useQueuedWrite<Item extends Identified, Filters extends object>(
  { outbox }: Collection<Item, Filters>,
  recordId: string,
): QueuedWrite<Item> | undefined {
  return useStore(outbox.store, () => outbox.findWrite(recordId));
}

/** Loads one record with its queued write applied. */
export function useCollectionRecord<
  Item extends Identified,
  Filters extends object,
>(collection: Collection<Item, Filters>, recordId: string): RecordState<Item> {
  const write = useQueuedWrite(collection, recordId);
  // After this refusal, the next edit needs the server's revision to succeed.
  const isEnabled = !write || write.refusal?.code === 'stale_revision';
  const state = useResourceRecord(collection.resource, recordId, { isEnabled });
  if (!write) {
    return state;
  }
  const record = getVisibleRecord(write) ?? undefined;
  return { ...state, record, isMissing: !record };
}

/** Counts the writes of every collection that the server has not accepted. */
export function useUnsyncedWriteCount(): number {
  const { collections } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = Object.values(collections).map(({ outbox }) =>
        outbox.store.subscribe(listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [collections],
  );
  return useSyncExternalStore(subscribe, () =>
    Object.values(collections).reduce(
      (count, { outbox }) => count + outbox.store.getState().writes.length,
      0,
    ),
  );
}
