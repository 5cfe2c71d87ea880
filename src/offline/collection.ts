import type { QueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from 'src/platform';

import { getVisibleRecord } from './mergeWrites';
import { createOutbox, type Outbox, type QueuedWrite } from './outbox';
import { readCachedRecords, removeRecord, storeRecord } from './recordCache';
import { isPrefetchedKey } from './recordQueries';
import type { Refetcher } from './refetcher';
import type { Identified, Resource } from './resource';

export interface CollectionContext {
  userId: string;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  refetcher: Refetcher;
}

interface RecordWriter<Item> {
  putRecord(record: Item): Promise<Item>;
  deleteRecord?(recordId: string): Promise<void>;
}

/** A resource whose writes go through an outbox, online or not. */
export interface Collection<Item extends Identified, Filters extends object> {
  resource: Resource<Item, Filters>;
  outbox: Outbox<Item>;
  /** Returns the last copy that the server sent. */
  findCachedRecord(recordId: string): Item | undefined;
  /** Returns the record as the app shows it, queued write included. */
  findRecord(recordId: string): Item | undefined;
}

export function createCollection<
  Item extends Identified,
  Filters extends object,
>(
  { userId, storage, queryClient, refetcher }: CollectionContext,
  resource: Resource<Item, Filters>,
  writer: RecordWriter<Item>,
): Collection<Item, Filters> {
  /** A response that predates a write would revert it, so reads start again. */
  async function applyWrite(updateCache: () => void): Promise<void> {
    const queryKey = [resource.name];
    const prefetches = queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching' })
      .filter(query => isPrefetchedKey(query.queryKey));
    await queryClient.cancelQueries({ queryKey });
    updateCache();
    refetcher.scheduleRefetch(resource.name);
    // The refetcher covers only observed queries. A failure stays in the query.
    prefetches.forEach(query => query.fetch().catch(() => {}));
  }

  async function sendWrite({
    operation,
    record,
  }: QueuedWrite<Item>): Promise<void> {
    if (operation === 'put') {
      const savedRecord = await writer.putRecord(record);
      await applyWrite(() => storeRecord(queryClient, resource, savedRecord));
    } else {
      await writer.deleteRecord?.(record.id);
      await applyWrite(() =>
        removeRecord(queryClient, resource.name, record.id),
      );
    }
  }

  const storageKey = `outbox.${resource.name}.${userId}`;
  const outbox = createOutbox({ storage, storageKey, sendWrite });

  function findCachedRecord(recordId: string): Item | undefined {
    return readCachedRecords(queryClient, resource).get(recordId);
  }

  function findRecord(recordId: string): Item | undefined {
    const write = outbox.findWrite(recordId);
    return write
      ? getVisibleRecord(write) ?? undefined
      : findCachedRecord(recordId);
  }

  return { resource, outbox, findCachedRecord, findRecord };
}

/**
 * Queues `record` with a revision above every known one, and returns it as
 * queued. A record that was deleted on another device gets a new id, because
 * the server never accepts a deleted id again.
 */
export function saveRevision<
  Item extends Identified & { revision: number },
  Filters extends object,
>(collection: Collection<Item, Filters>, record: Item): Item {
  const { outbox } = collection;
  const queuedWrite = outbox.findWrite(record.id);
  const isDeleted = queuedWrite?.refusal?.code === 'deleted';
  const latestRevision = Math.max(
    record.revision,
    queuedWrite?.record.revision ?? 0,
    collection.findCachedRecord(record.id)?.revision ?? 0,
  );
  const revisedRecord = {
    ...record,
    id: isDeleted ? createUuid() : record.id,
    revision: latestRevision + 1,
  };
  outbox.enqueueWrite('put', revisedRecord);
  if (isDeleted) {
    outbox.discardWrite(record.id);
  }
  return revisedRecord;
}
