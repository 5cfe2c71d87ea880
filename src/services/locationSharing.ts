import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { deleteLastLocation, putLastLocation } from 'src/networking/account';
import { ApiError } from 'src/networking/errors';
import type { ApiClient } from 'src/networking/transport';
import type { LocationPermission, Platform } from 'src/platform';
import { createLocationStore, type LocationState } from 'src/store/location';

const REPORT_INTERVAL_MS = 15 * 60_000;

export interface LocationSharing {
  store: StoreApi<LocationState>;
  /** Reports the position when one is due, or clears it without permission. */
  syncLocation(): Promise<void>;
  /** Shows the system prompt, or the system settings when it cannot appear. */
  changePermission(): Promise<void>;
}

export function createLocationSharing(
  { location, storage }: Platform,
  client: ApiClient,
  userId: string,
): LocationSharing {
  const store = createLocationStore(storage, userId);

  async function reportLocationIfDue(): Promise<void> {
    const { lastReportedAt } = store.getState();
    store.setState({ hasSharedLocation: true });
    const isDue =
      Math.abs(Date.now() - (lastReportedAt ?? 0)) >= REPORT_INTERVAL_MS;
    // Offline, every check would use the GPS for a fix that cannot be sent.
    if (!isDue || !onlineManager.isOnline()) {
      return;
    }
    const fix = await location.getFix();
    if (fix) {
      await putLastLocation(client, fix);
      store.setState({ lastReportedAt: Date.now() });
    }
  }

  async function applyPermission(
    permission: LocationPermission,
  ): Promise<void> {
    store.setState({ permission });
    try {
      if (permission === 'granted') {
        await reportLocationIfDue();
      } else if (store.getState().hasSharedLocation) {
        await deleteLastLocation(client);
        store.setState({ hasSharedLocation: false, lastReportedAt: null });
      }
    } catch (error) {
      // The state is unchanged, so the next `syncLocation` repeats the request.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  return {
    store,
    syncLocation: async () => applyPermission(await location.getPermission()),
    async changePermission() {
      if (store.getState().permission === 'requestable') {
        await applyPermission(await location.requestPermission());
      } else {
        await location.openSettings();
      }
    },
  };
}
