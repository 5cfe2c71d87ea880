import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { logOut, type SignInResult } from 'src/networking/auth';
import type { SessionEndReason } from 'src/networking/client';
import type { ApiClient } from 'src/networking/transport';
import type { User } from 'src/networking/users';
import { eraseFileCaches } from 'src/offline/fileCache';
import { eraseQueryCache } from 'src/offline/queryPersistence';
import type { Platform } from 'src/platform';
import { type AccountState, createAccountStore } from 'src/store/account';

import { type Credentials, openSession, type Session } from './session';

interface SessionState {
  isRestoring: boolean;
  session: Session | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  accountStore: StoreApi<AccountState>;
  /** Resumes the stored session, without a request. Never rejects. */
  restoreSession(): Promise<void>;
  signIn(result: SignInResult): Promise<void>;
  /** Erases cached lists and files. Queued writes wait for the same user. */
  signOut(): Promise<void>;
  /** Stops the session's work and keeps it stored. */
  suspendSession(): void;
}

export function createSessionManager(
  platform: Platform,
  transport: ApiClient,
): SessionManager {
  const { storage, keychain, crashReporter } = platform;
  const accountStore = createAccountStore(storage);
  const store = createStore<SessionState>(() => ({
    isRestoring: true,
    session: null,
  }));

  function updateUser(user: User): void {
    const previousUser = accountStore.getState().user;
    // An unchanged user keeps its reference, so no screen renders again.
    accountStore.setState({ user: replaceEqualDeep(previousUser, user) });
    // The role decides which records the user may see.
    if (user.role !== previousUser?.role) {
      store.getState().session?.reloadRecords();
    }
  }

  async function startSession(credentials: Credentials): Promise<void> {
    const isCurrent = (): boolean =>
      store.getState().session?.credentials === credentials;
    const session = await openSession({
      platform,
      transport,
      credentials,
      getUser: () => accountStore.getState().user,
      onUserLoaded: user => isCurrent() && updateUser(user),
      onSessionExpired: reason => isCurrent() && endSession(reason),
    });
    store.getState().session?.closeSession();
    store.setState({ session });
    crashReporter.setUserId(credentials.userId);
    session.startSync();
  }

  function suspendSession(): void {
    store.getState().session?.closeSession();
    store.setState({ session: null });
  }

  async function eraseCaches(): Promise<void> {
    eraseQueryCache(storage);
    await eraseFileCaches(platform);
  }

  async function endSession(endReason: SessionEndReason | null): Promise<void> {
    suspendSession();
    accountStore.setState({ user: null, endReason });
    crashReporter.setUserId(null);
    await Promise.all([keychain.removeRefreshToken(), eraseCaches()]).catch(
      crashReporter.reportError,
    );
  }

  async function resumeStoredSession(): Promise<void> {
    const userId = accountStore.getState().user?.id;
    if (!userId) {
      return;
    }
    const refreshToken = await keychain.getRefreshToken();
    await (refreshToken
      ? startSession({ userId, refreshToken, accessToken: null })
      : endSession('unauthenticated'));
  }

  return {
    store,
    accountStore,
    suspendSession,
    async restoreSession() {
      await resumeStoredSession().catch(crashReporter.reportError);
      store.setState({ isRestoring: false });
    },
    async signIn({ user, refreshToken, accessToken }) {
      await eraseCaches();
      await keychain.setRefreshToken(refreshToken);
      accountStore.setState({ user, endReason: null });
      await startSession({ userId: user.id, refreshToken, accessToken });
    },
    async signOut() {
      const refreshToken = store.getState().session?.credentials.refreshToken;
      if (refreshToken) {
        // Signing out works offline; the server's session then expires unused.
        logOut(transport, refreshToken).catch(() => undefined);
      }
      await endSession(null);
    },
  };
}
