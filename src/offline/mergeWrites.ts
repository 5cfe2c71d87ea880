import type { QueuedWrite } from './outbox';
import type { Identified, Resource } from './resource';

/** A record whose deletion was refused is shown again, with the reason. */
export function getVisibleRecord<Item>(write: QueuedWrite<Item>): Item | null {
  return write.operation === 'put' || write.refusal ? write.record : null;
}

/** Returns `records` as they will be after `writes`, in list order. */
export function mergeWrites<Item extends Identified, Filters extends object>(
  resource: Resource<Item, Filters>,
  filters: Filters,
  records: readonly Item[],
  writes: readonly QueuedWrite<Item>[],
): Item[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const write of writes) {
    const record = getVisibleRecord(write);
    if (record && resource.matchesFilters(record, filters)) {
      recordsById.set(record.id, record);
    } else {
      recordsById.delete(write.record.id);
    }
  }
  return [...recordsById.values()].sort(resource.compareRecords);
}
