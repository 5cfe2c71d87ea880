import type { UseQueryResult } from '@tanstack/react-query';

import { getErrorCodeMessage } from 'src/networking/errorMessages';
import { hasErrorCode } from 'src/networking/errors';
import type { RecordState } from 'src/utils/recordState';

import { useLoadStatus } from './useLoadStatus';

/** Describes the data of `query` as a record. */
export function useQueryRecord<Item>(
  query: UseQueryResult<Item>,
): RecordState<Item> {
  const { error, errorMessage, isOffline, refresh } = useLoadStatus(query);
  const isMissing = hasErrorCode(error, 'not_found', 'deleted');
  return {
    record: isMissing ? undefined : query.data,
    isMissing,
    errorMessage: isOffline ? getErrorCodeMessage('offline') : errorMessage,
    retry: refresh,
  };
}
