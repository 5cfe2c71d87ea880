import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from 'src/platform';

import { createPersistedStore } from './persistedStore';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  lockerLayout: 'grid' | 'rows';
}

export function createPreferencesStore(
  storage: KeyValueStorage,
): StoreApi<Preferences> {
  return createPersistedStore<Preferences>(storage, 'preferences', {
    theme: 'system',
    lockerLayout: 'grid',
  });
}
