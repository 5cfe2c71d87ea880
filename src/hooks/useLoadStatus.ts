import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from 'src/networking/errorMessages';

import { useIsOnline } from './services';

type LoadingQuery = Pick<
  QueryObserverBaseResult,
  'error' | 'errorUpdateCount' | 'isPending'
> & { refetch(): Promise<unknown> };

interface LoadStatus {
  /** True while the first answer is awaited. */
  isLoading: boolean;
  error: Error | null;
  /** `null` while offline, which screens show in their own way. */
  errorMessage: string | null;
  isOffline: boolean;
  refresh(): Promise<void>;
}

/** Describes the loading, error and offline states of `query`. */
export function useLoadStatus(query: LoadingQuery): LoadStatus {
  const isOnline = useIsOnline();
  const [lastError, setLastError] = useState<Error | null>(null);
  if (query.error && query.error !== lastError) {
    setLastError(query.error);
  }
  // A query without data drops its error during every background refetch.
  const isRetrying = query.isPending && query.errorUpdateCount > 0;
  const error = isRetrying ? lastError : query.error;

  return {
    isLoading: isOnline && query.isPending && !error,
    error,
    errorMessage: isOnline && error ? getErrorMessage(error) : null,
    isOffline: !isOnline,
    async refresh() {
      if (isOnline) {
        const refetch = query.refetch();
        setLastError(null);
        await refetch;
      }
    },
  };
}
