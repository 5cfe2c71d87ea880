import type { QueryClient } from '@tanstack/react-query';

import type { GetAccessToken } from 'src/networking/accessToken';
import {
  type ChangeEvent,
  createEventSocket,
} from 'src/networking/eventSocket';
import { removeRecord } from 'src/offline/recordCache';
import type { Refetcher } from 'src/offline/refetcher';

const POLL_INTERVAL_MS = 15_000;

/** Per event subject: its resource name, then other query roots it outdates. */
const QUERY_ROOTS: Record<string, readonly [string, ...string[]]> = {
  entry: ['entries', 'dashboard'],
  feedback: ['feedback', 'dashboard'],
  locker: ['locker'],
  share: ['shares'],
  organization: ['organization', 'dashboard'],
  product: ['catalog', 'stakeholders', 'dashboard'],
  quote: ['quotations', 'dashboard'],
  stakeholder: ['stakeholders', 'feedback', 'dashboard'],
  user: ['users', 'dashboard'],
};

interface LiveUpdatesOptions {
  apiUrl: string;
  userId: string;
  queryClient: QueryClient;
  refetcher: Refetcher;
  getAccessToken: GetAccessToken;
  /** Reloads the signed-in user, which also detects an ended session. */
  reloadUser(): void;
}

export interface LiveUpdates {
  startUpdates(): void;
  stopUpdates(): void;
}

/** Keeps queries current through the socket, or by polling while it is down. */
export function createLiveUpdates({
  apiUrl,
  userId,
  queryClient,
  refetcher,
  getAccessToken,
  reloadUser,
}: LiveUpdatesOptions): LiveUpdates {
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function handleEvent({ type, id }: ChangeEvent): void {
    const [subject = '', action] = type.split('.');
    const queryRoots = QUERY_ROOTS[subject];
    if (queryRoots && action === 'deleted') {
      removeRecord(queryClient, queryRoots[0], id);
    }
    queryRoots?.forEach(queryRoot => refetcher.scheduleRefetch(queryRoot));
    if (id === userId) {
      reloadUser();
    }
  }

  const socket = createEventSocket({
    apiUrl,
    getAccessToken,
    onReady: refetcher.scheduleRefetchOfAll,
    onEvent: handleEvent,
    onUnauthorized: reloadUser,
  });

  function pollWhileDisconnected(): void {
    if (!socket.isReady()) {
      refetcher.scheduleRefetchOfAll();
      reloadUser();
    }
  }

  function stopUpdates(): void {
    clearInterval(pollTimer);
    socket.disconnect();
  }

  return {
    stopUpdates,
    startUpdates() {
      stopUpdates();
      socket.connect();
      pollTimer = setInterval(pollWhileDisconnected, POLL_INTERVAL_MS);
      pollWhileDisconnected();
    },
  };
}
