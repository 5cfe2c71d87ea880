import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Entry, EntryFilters } from 'src/networking/entries';
import { saveRevision } from 'src/offline/collection';
import type { QueuedWrite } from 'src/offline/outbox';
import type { LocationFix } from 'src/platform';
import type { ListState } from 'src/utils/listState';
import type { RecordState } from 'src/utils/recordState';

import {
  useCollectionList,
  useCollectionRecord,
  useQueuedWrite,
} from './collections';
import { useSession } from './services';
import type { ListOptions } from './useResourceList';

export function useEntryList(
  filters: EntryFilters,
  options?: ListOptions,
): ListState<Entry> {
  return useCollectionList(useSession().collections.entries, filters, options);
}

export function useEntry(entryId: string): RecordState<Entry> {
  return useCollectionRecord(useSession().collections.entries, entryId);
}

export function useEntryWrite(entryId: string): QueuedWrite<Entry> | undefined {
  return useQueuedWrite(useSession().collections.entries, entryId);
}

export function usePendingEntryCount(): number {
  return useStore(
    useSession().collections.entries.outbox.store,
    state => state.writes.filter(write => !write.refusal).length,
  );
}

interface EntryActions {
  /** Returns the entry as queued. */
  saveEntry(entry: Entry): Entry;
  /** Changes the latest copy. Has no effect on a deleted entry. */
  updateEntry(entryId: string, changes: Partial<Entry>): void;
  deleteEntry(entry: Entry): void;
  discardEntryWrite(entryId: string): void;
  /** Has no effect when the entry has a location or was deleted meanwhile. */
  fillEntryLocation(entryId: string, fix: LocationFix): void;
}

export function useEntryActions(): EntryActions {
  const { entries } = useSession().collections;
  return useMemo(
    () => ({
      saveEntry: entry => saveRevision(entries, entry),
      updateEntry(entryId, changes) {
        const entry = entries.findRecord(entryId);
        if (entry) {
          saveRevision(entries, { ...entry, ...changes });
        }
      },
      deleteEntry: entry => entries.outbox.enqueueWrite('delete', entry),
      discardEntryWrite: entries.outbox.discardWrite,
      fillEntryLocation(entryId, fix) {
        const entry = entries.findRecord(entryId);
        if (entry && !entry.location) {
          saveRevision(entries, { ...entry, location: fix });
        }
      },
    }),
    [entries],
  );
}
