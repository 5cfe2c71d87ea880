import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { type ApiClient, createTransport } from 'src/networking/transport';
import type { Platform } from 'src/platform';
import {
  createPreferencesStore,
  type Preferences,
} from 'src/store/preferences';

import { createSessionManager, type SessionManager } from './sessionManager';

/** What exists whether or not a user is signed in. */
export interface Services {
  /** The client for routes that need no access token. */
  publicClient: ApiClient;
  preferencesStore: StoreApi<Preferences>;
  sessionManager: SessionManager;
}

export function createServices(platform: Platform): Services {
  const publicClient = createTransport({
    apiUrl: platform.configuration.apiUrl,
    fileTransfer: platform.fileTransfer,
    isOnline: () => onlineManager.isOnline(),
  });
  return {
    publicClient,
    preferencesStore: createPreferencesStore(platform.storage),
    sessionManager: createSessionManager(platform, publicClient),
  };
}
