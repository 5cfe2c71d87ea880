import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createPhone } from 'dev/testing/createPhone';
import { buildEntry, buildUser } from 'dev/testing/factories';
import { fetchEntryPage } from 'src/networking/entries';

import { createServices } from './index';

const user = buildUser();
let sessionManager;

afterEach(() => sessionManager.suspendSession());

async function startSession() {
  const { api, device } = await createPhone(user);
  onlineManager.setEventListener(device.platform.connectivity.subscribe);
  sessionManager = createServices(device.platform).sessionManager;
  await sessionManager.restoreSession();
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));
  return { api, device, session: sessionManager.store.getState().session };
}

function getAccount() {
  return sessionManager.accountStore.getState();
}

describe('access tokens', () => {
  it('refreshes once for five concurrent 401 responses', async () => {
    const { api, session } = await startSession();
    const previousCount = api.getRequests('POST /auth/refresh').length;
    api.expireAccessTokens();

    await Promise.all(
      Array.from({ length: 5 }, () => fetchEntryPage(session.client, {})),
    );

    expect(api.getRequests('POST /auth/refresh')).toHaveLength(
      previousCount + 1,
    );
  });

  it('stays signed in when the refresh response is lost', async () => {
    const { api, session } = await startSession();
    api.expireAccessTokens();
    api.loseNextResponse('POST /auth/refresh');
    await fetchEntryPage(session.client, {}).catch(() => {});

    const page = await fetchEntryPage(session.client, {});

    expect(page.items).toEqual([]);
  });

  it('stays signed in after a 403 that is not a deactivation', async () => {
    const { api, session } = await startSession();
    api.forceError('GET /entries', 403, 'forbidden');

    await fetchEntryPage(session.client, {}).catch(() => {});

    expect(getAccount().user.id).toBe(user.id);
  });

  it('signs out when the refresh is refused', async () => {
    const { api, session } = await startSession();
    api.revokeSessions();

    await fetchEntryPage(session.client, {}).catch(() => {});

    expect(getAccount()).toEqual({ user: null, endReason: 'unauthenticated' });
  });

  it('signs out a deactivated user when the socket closes', async () => {
    const { api } = await startSession();

    api.deactivateUser(user);

    await waitFor(() => expect(getAccount().endReason).toBe('disabled'));
  });
});

describe('signing out', () => {
  async function signOutWithQueuedEntry() {
    const phone = await startSession();
    const stopFailing = phone.api.forceError(
      'PUT /entries/{id}',
      503,
      'unavailable',
    );
    const { outbox } = phone.session.collections.entries;
    outbox.enqueueWrite('put', buildEntry(user));
    await outbox.flushWrites();
    await sessionManager.signOut();
    stopFailing();
    return phone;
  }

  async function signInAndFlush(api, nextUser) {
    await sessionManager.signIn(api.createSession(nextUser));
    const { collections } = sessionManager.store.getState().session;
    await collections.entries.outbox.flushWrites();
  }

  it('removes the refresh token from the keychain', async () => {
    const { device } = await startSession();

    await sessionManager.signOut();

    expect(device.refreshToken).toBeNull();
  });

  it('erases the cached lists', async () => {
    const { device } = await startSession();
    await waitFor(() =>
      expect(device.storedValues.has('queryCache')).toBe(true),
    );

    await sessionManager.signOut();

    expect(device.storedValues.has('queryCache')).toBe(false);
  });

  it('sends queued writes when the same user returns', async () => {
    const { api } = await signOutWithQueuedEntry();

    await signInAndFlush(api, user);

    expect(api.records.entries.list()).toHaveLength(1);
  });

  it("sends none of the first user's writes for another user", async () => {
    const { api } = await signOutWithQueuedEntry();

    await signInAndFlush(api, buildUser({ name: 'Lena Fischer' }));

    expect(api.records.entries.list()).toEqual([]);
  });
});

it('gives crash reports the id of the signed-in user', async () => {
  const { device } = await startSession();

  expect(device.crashReportUserId).toBe(user.id);
});

it('closes the socket in the background', async () => {
  const { api, device } = await startSession();

  device.setAppState('background');

  await waitFor(() => expect(api.sockets.connectedCount).toBe(0));
});
