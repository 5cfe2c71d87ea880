import type { StoreApi } from 'zustand';

import type { SessionEndReason } from 'src/networking/client';
import type { User } from 'src/networking/users';
import type { KeyValueStorage } from 'src/platform';

import { createPersistedStore } from './persistedStore';

export interface AccountState {
  /** Stored so that the app starts signed in without a connection. */
  user: User | null;
  /** Why the server ended the last session, if it did. */
  endReason: SessionEndReason | null;
}

export function createAccountStore(
  storage: KeyValueStorage,
): StoreApi<AccountState> {
  return createPersistedStore<AccountState>(storage, 'account', {
    user: null,
    endReason: null,
  });
}
