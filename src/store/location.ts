import type { StoreApi } from 'zustand';

import type { KeyValueStorage, LocationPermission } from 'src/platform';

import { createPersistedStore } from './persistedStore';

export interface LocationState {
  /** `null` until the permission has been read. */
  permission: LocationPermission | null;
  hasSeenExplanation: boolean;
  /** True while the server may hold a location that came from this phone. */
  hasSharedLocation: boolean;
  /** Epoch milliseconds. */
  lastReportedAt: number | null;
}

export function createLocationStore(
  storage: KeyValueStorage,
  userId: string,
): StoreApi<LocationState> {
  return createPersistedStore<LocationState>(storage, `location.${userId}`, {
    permission: null,
    hasSeenExplanation: false,
    hasSharedLocation: false,
    lastReportedAt: null,
  });
}
