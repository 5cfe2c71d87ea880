import type { StoreApi } from 'zustand';

import {
  ApiError,
  type ApiErrorCode,
  type FieldErrors,
  isRetryableError,
} from 'src/networking/errors';
import type { KeyValueStorage } from 'src/platform';
import { createPersistedStore } from 'src/store/persistedStore';
import { getBackoffDelayMs } from 'src/utils/backoff';

import type { Identified } from './resource';

interface Refusal {
  code: ApiErrorCode;
  fields: FieldErrors;
}

export interface QueuedWrite<Item> {
  operation: 'put' | 'delete';
  /** The whole record as the app shows it until the write is accepted. */
  record: Item;
  /** Set when the server refused the write. It is then no longer sent. */
  refusal: Refusal | null;
}

export interface OutboxState<Item> {
  /** At most one write per record, in sending order. */
  writes: QueuedWrite<Item>[];
}

interface OutboxOptions<Item> {
  storage: KeyValueStorage;
  storageKey: string;
  /** Must be idempotent: a write is repeated when its response is lost. */
  sendWrite(write: QueuedWrite<Item>): Promise<void>;
}

export interface Outbox<Item> {
  store: StoreApi<OutboxState<Item>>;
  findWrite(recordId: string): QueuedWrite<Item> | undefined;
  /** Persists the write, replacing the record's queued one, and sends it. */
  enqueueWrite(operation: 'put' | 'delete', record: Item): void;
  discardWrite(recordId: string): void;
  /** Sends now. Resolves when nothing is left or a retry is scheduled. */
  flushWrites(): Promise<void>;
  /** Resolves once the server has the record's write, or rejects with why not. */
  syncRecord(recordId: string): Promise<void>;
  /** Stops sending. Queued writes stay in storage. */
  stopSending(): void;
}

/** Creates a durable queue that sends one write at a time. */
export function createOutbox<Item extends Identified>({
  storage,
  storageKey,
  sendWrite,
}: OutboxOptions<Item>): Outbox<Item> {
  const store = createPersistedStore<OutboxState<Item>>(storage, storageKey, {
    writes: [],
  });
  /** The last retryable error of each write that has had one. */
  const failures = new WeakMap<QueuedWrite<Item>, unknown>();
  let failureCount = 0;
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function findWrite(recordId: string): QueuedWrite<Item> | undefined {
    return store.getState().writes.find(write => write.record.id === recordId);
  }

  /** Moves the record's write to the end, or removes it when given `null`. */
  function setWrite(recordId: string, write: QueuedWrite<Item> | null): void {
    const otherWrites = store
      .getState()
      .writes.filter(({ record }) => record.id !== recordId);
    store.setState({ writes: write ? [...otherWrites, write] : otherWrites });
  }

  /** Has no effect when an edit replaced `write` while it was in flight. */
  function settleWrite(
    write: QueuedWrite<Item>,
    replacement: QueuedWrite<Item> | null,
  ): void {
    if (!isStopped && findWrite(write.record.id) === write) {
      setWrite(write.record.id, replacement);
    }
  }

  /** Prefers writes that have not failed, so that none blocks the others. */
  function selectNextWrite(): QueuedWrite<Item> | undefined {
    const writes = store.getState().writes.filter(write => !write.refusal);
    return writes.find(write => !failures.has(write)) ?? writes[0];
  }

  /** Resolves to `false` when `write` must be retried later. */
  async function attemptWrite(write: QueuedWrite<Item>): Promise<boolean> {
    try {
      await sendWrite(write);
      settleWrite(write, null);
      return true;
    } catch (error) {
      if (error instanceof ApiError && !isRetryableError(error)) {
        const refusal = { code: error.code, fields: error.fields };
        settleWrite(write, { ...write, refusal });
        return true;
      }
      failures.set(write, error);
      settleWrite(write, write);
      return false;
    }
  }

  async function sendQueuedWrites(): Promise<void> {
    let write = selectNextWrite();
    while (write && !isStopped && (await attemptWrite(write))) {
      failureCount = 0;
      write = selectNextWrite();
    }
  }

  function finishFlush(): void {
    activeFlush = null;
    if (!isStopped && selectNextWrite()) {
      failureCount += 1;
      retryTimer = setTimeout(flushWrites, getBackoffDelayMs(failureCount));
    }
  }

  function flushWrites(): Promise<void> {
    clearTimeout(retryTimer);
    activeFlush ??= sendQueuedWrites().finally(finishFlush);
    return activeFlush;
  }

  async function syncRecord(recordId: string): Promise<void> {
    await activeFlush;
    await flushWrites();
    const write = findWrite(recordId);
    if (write?.refusal) {
      throw new ApiError(write.refusal.code, null, write.refusal.fields);
    }
    if (write) {
      throw failures.get(write) ?? new ApiError('network');
    }
  }

  return {
    store,
    findWrite,
    flushWrites,
    syncRecord,
    enqueueWrite(operation, record) {
      setWrite(record.id, { operation, record, refusal: null });
      flushWrites();
    },
    discardWrite: recordId => setWrite(recordId, null),
    stopSending() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
