import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from 'src/platform';

/**
 * Version of everything that the app stores. Changing a stored shape requires
 * a new version and a `migrate` function in `createPersistedStore`.
 */
export const STORAGE_FORMAT_VERSION = 1;

/** Loads synchronously, and writes to `storage` on every `setState`. */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
    }),
  );
}
