import type { UseQueryResult } from '@tanstack/react-query';

import {
  getErrorCodeMessage,
  getErrorMessage,
} from 'src/networking/errorMessages';
import type { RecordState } from 'src/utils/recordState';

import { useIsOnline } from './services';

/** Describes `query`, whose data always exists on the server, as a record. */
export function useQueryRecord<Item>({
  data,
  error,
  refetch,
}: UseQueryResult<Item>): RecordState<Item> {
  const isOnline = useIsOnline();
  const onlineMessage = error ? getErrorMessage(error) : null;
  return {
    record: data,
    isMissing: false,
    errorMessage: isOnline ? onlineMessage : getErrorCodeMessage('offline'),
    retry: () => refetch(),
  };
}
