import type { QueryClient } from '@tanstack/react-query';

const FIRST_REFETCH_DELAY_MS = 100;
const REFETCH_INTERVAL_MS = 1_000;

export interface Refetcher {
  /** Refetches the visible queries whose key starts with `queryRoot`. */
  scheduleRefetch(queryRoot: string): void;
  scheduleRefetchOfAll(): void;
  stopRefetching(): void;
}

/** Coalesces bursts: each root is refetched at most once a second. */
export function createRefetcher(queryClient: QueryClient): Refetcher {
  const outdatedRoots = new Set<string>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function startTimer(queryRoot: string, delayMs: number): void {
    if (!isStopped) {
      timers.set(
        queryRoot,
        setTimeout(() => refetchRoot(queryRoot), delayMs),
      );
    }
  }

  async function refetchRoot(queryRoot: string): Promise<void> {
    if (!outdatedRoots.has(queryRoot)) {
      timers.delete(queryRoot);
      return;
    }
    const queryKey = [queryRoot];
    // A running fetch may predate the change. Cancelling it would starve a slow
    // connection, so it finishes and the root stays outdated for another round.
    if (queryClient.isFetching({ queryKey, type: 'active' }) === 0) {
      outdatedRoots.delete(queryRoot);
    }
    await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    startTimer(queryRoot, REFETCH_INTERVAL_MS);
  }

  function scheduleRefetch(queryRoot: string): void {
    outdatedRoots.add(queryRoot);
    if (!timers.has(queryRoot)) {
      startTimer(queryRoot, FIRST_REFETCH_DELAY_MS);
    }
  }

  return {
    scheduleRefetch,
    scheduleRefetchOfAll() {
      for (const { queryKey } of queryClient.getQueryCache().getAll()) {
        scheduleRefetch(String(queryKey[0]));
      }
    },
    stopRefetching() {
      isStopped = true;
      timers.forEach(timer => clearTimeout(timer));
    },
  };
}
