import { QueryClient } from '@tanstack/react-query';

import { createAccessTokenSource } from 'src/networking/accessToken';
import { fetchCurrentUser } from 'src/networking/account';
import { refreshSession } from 'src/networking/auth';
import { createApiClient, type SessionEndReason } from 'src/networking/client';
import { isRetryableError } from 'src/networking/errors';
import type { ApiClient } from 'src/networking/transport';
import type { User } from 'src/networking/users';
import { createFileCaches, type FileCaches } from 'src/offline/fileCache';
import { persistQueryCache } from 'src/offline/queryPersistence';
import { observeReferenceData } from 'src/offline/referenceData';
import { createRefetcher } from 'src/offline/refetcher';
import type { Platform, Unsubscribe } from 'src/platform';

import { type Activity, subscribeToActivity } from './activity';
import { type Collections, createCollections } from './collections';
import { createLiveUpdates } from './liveUpdates';
import { createLocationSharing, type LocationSharing } from './locationSharing';
import { prefetchOfflineData } from './prefetch';

const LOCATION_CHECK_INTERVAL_MS = 60_000;
const QUERY_STALE_TIME_MS = 60_000;

export interface Credentials {
  userId: string;
  refreshToken: string;
  /** `null` after a restart: access tokens are never stored. */
  accessToken: string | null;
}

interface SessionOptions {
  platform: Platform;
  transport: ApiClient;
  credentials: Credentials;
  getUser(): User | null;
  onUserLoaded(user: User): void;
  onSessionExpired(reason: SessionEndReason): void;
}

/**
 * Everything that belongs to one signed-in user. Nothing in it is shared with
 * the next session, so a late response cannot reach another user's data.
 */
export interface Session {
  credentials: Credentials;
  client: ApiClient;
  queryClient: QueryClient;
  collections: Collections;
  fileCaches: FileCaches;
  locationSharing: LocationSharing;
  /** Starts syncing whenever the app is online and in the foreground. */
  startSync(): void;
  /** Discards every cached record and loads the needed ones again. */
  reloadRecords(): void;
  closeSession(): void;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: QUERY_STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && isRetryableError(error),
        // Live updates refetch on both occasions.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // Offline, a mutation fails at once with the code `offline`.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export async function openSession({
  platform,
  transport,
  credentials,
  getUser,
  onUserLoaded,
  onSessionExpired,
}: SessionOptions): Promise<Session> {
  const { userId, refreshToken, accessToken } = credentials;
  const { storage, configuration } = platform;
  const getAccessToken = createAccessTokenSource(
    accessToken,
    async () => (await refreshSession(transport, refreshToken)).accessToken,
  );
  const client = createApiClient({
    transport,
    getAccessToken,
    onSessionExpired,
  });
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueryCache(queryClient, storage, userId);
  const refetcher = createRefetcher(queryClient);
  const collections = createCollections(
    { userId, storage, queryClient, refetcher },
    client,
    platform.fileSystem,
  );
  const outboxes = Object.values(collections).map(({ outbox }) => outbox);
  const fileCaches = createFileCaches(platform, client);
  const locationSharing = createLocationSharing(platform, client, userId);
  const liveUpdates = createLiveUpdates({
    apiUrl: configuration.apiUrl,
    userId,
    queryClient,
    refetcher,
    getAccessToken,
    // A failure keeps the stored user; the client reports an ended session.
    reloadUser: () => fetchCurrentUser(client).then(onUserLoaded, () => {}),
  });
  let locationTimer: ReturnType<typeof setInterval> | undefined;
  let subscriptions: Unsubscribe[] = [];
  let isClosed = false;

  /** Writes go first, so that the prefetched lists include them. */
  async function syncOfflineData(): Promise<void> {
    await Promise.all(outboxes.map(outbox => outbox.flushWrites()));
    const user = getUser();
    if (user && !isClosed) {
      await prefetchOfflineData({ client, queryClient }, user);
    }
  }

  function pauseSync(): void {
    clearInterval(locationTimer);
    liveUpdates.stopUpdates();
  }

  function handleActivity({ isForeground, isOnline }: Activity): void {
    pauseSync();
    if (isForeground) {
      const { syncLocation } = locationSharing;
      locationTimer = setInterval(syncLocation, LOCATION_CHECK_INTERVAL_MS);
      syncLocation();
    }
    if (isForeground && isOnline) {
      liveUpdates.startUpdates();
      syncOfflineData();
    }
  }

  return {
    credentials,
    client,
    queryClient,
    collections,
    fileCaches,
    locationSharing,
    startSync() {
      subscriptions = [
        subscribeToActivity(handleActivity),
        observeReferenceData({ client, queryClient }),
      ];
    },
    reloadRecords() {
      queryClient.resetQueries();
      syncOfflineData();
    },
    closeSession() {
      isClosed = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      pauseSync();
      outboxes.forEach(outbox => outbox.stopSending());
      Object.values(fileCaches).forEach(cache => cache.closeCache());
      refetcher.stopRefetching();
      stopPersisting();
      queryClient.clear();
    },
  };
}
