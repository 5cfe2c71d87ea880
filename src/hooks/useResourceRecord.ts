import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readCachedRecords } from 'src/offline/recordCache';
import { getRecordKey } from 'src/offline/recordQueries';
import type { Identified, Resource } from 'src/offline/resource';
import type { RecordState } from 'src/utils/recordState';

import { useSession } from './services';
import { useQueryRecord } from './useQueryRecord';

/** Loads one record, starting from the copy in any cached list. */
export function useResourceRecord<
  Item extends Identified,
  Filters extends object,
>(
  resource: Resource<Item, Filters>,
  recordId: string,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): RecordState<Item> {
  const { client, queryClient } = useSession();
  const query = useQuery({
    queryKey: getRecordKey(resource.name, recordId),
    queryFn: () => resource.fetchRecord(client, recordId),
    enabled: isEnabled,
  });
  const { data } = query;
  const cachedRecord = useMemo(
    () => readCachedRecords(queryClient, resource).get(recordId) ?? data,
    [queryClient, resource, recordId, data],
  );
  const state = useQueryRecord(query);

  return state.isMissing ? state : { ...state, record: cachedRecord };
}
