import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getErrorMessage } from 'src/networking/errorMessages';
import { ApiError, hasErrorCode } from 'src/networking/errors';
import { readCachedRecords } from 'src/offline/recordCache';
import { getRecordKey } from 'src/offline/recordQueries';
import type { Identified, Resource } from 'src/offline/resource';
import type { RecordState } from 'src/utils/recordState';

import { useIsOnline, useSession } from './services';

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
  const isOnline = useIsOnline();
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
  const isMissing = hasErrorCode(query.error, 'not_found', 'deleted');
  const error = isOnline ? query.error : new ApiError('offline');

  return {
    record: isMissing ? undefined : cachedRecord,
    isMissing,
    errorMessage: error ? getErrorMessage(error) : null,
    retry: () => query.refetch(),
  };
}
