import { waitFor } from '@testing-library/react-native';

import { buildEntry, buildUser } from 'dev/testing/factories';
import { startSession } from 'dev/testing/startSession';
import { fetchEntryPage } from 'src/networking/entries';

const user = buildUser();

describe('access tokens', () => {
  it('refreshes once for five concurrent 401 responses', async () => {
    const { api, session } = await startSession(user);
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
    const { api, session } = await startSession(user);
    api.expireAccessTokens();
    api.loseNextResponse('POST /auth/refresh');
    await fetchEntryPage(session.client, {}).catch(() => {});

    const page = await fetchEntryPage(session.client, {});

    expect(page.items).toEqual([]);
  });

  it('stays signed in after a 403 that is not a deactivation', async () => {
    const { api, session, sessionManager } = await startSession(user);
    api.forceError('GET /entries', 403, 'forbidden');

    await fetchEntryPage(session.client, {}).catch(() => {});

    expect(sessionManager.accountStore.getState().user.id).toBe(user.id);
  });

  it('signs out when the refresh is refused', async () => {
    const { api, session, sessionManager } = await startSession(user);
    api.revokeSessions();

    await fetchEntryPage(session.client, {}).catch(() => {});

    expect(sessionManager.accountStore.getState()).toEqual({
      user: null,
      endReason: 'unauthenticated',
    });
  });

  it('signs out a deactivated user when the socket closes', async () => {
    const { api, sessionManager } = await startSession(user);

    api.deactivateUser(user);

    await waitFor(() =>
      expect(sessionManager.accountStore.getState().endReason).toBe('disabled'),
    );
  });
});

describe('signing out', () => {
  async function signOutWithQueuedEntry() {
    const phone = await startSession(user);
    const stopFailing = phone.api.forceError(
      'PUT /entries/{id}',
      503,
      'unavailable',
    );
    const { outbox } = phone.session.collections.entries;
    outbox.enqueueWrite('put', buildEntry(user));
    await outbox.flushWrites();
    await phone.sessionManager.signOut();
    stopFailing();
    return phone;
  }

  async function signInAndFlush({ api, sessionManager }, nextUser) {
    await sessionManager.signIn(api.createSession(nextUser));
    const { collections } = sessionManager.store.getState().session;
    await collections.entries.outbox.flushWrites();
  }

  it('removes the refresh token from the keychain', async () => {
    const { device, sessionManager } = await startSession(user);

    await sessionManager.signOut();

    expect(device.refreshToken).toBeNull();
  });

  it('erases the cached lists', async () => {
    const { device, sessionManager } = await startSession(user);
    await waitFor(() =>
      expect(device.storedValues.has('queryCache')).toBe(true),
    );

    await sessionManager.signOut();

    expect(device.storedValues.has('queryCache')).toBe(false);
  });

  it('sends queued writes when the same user returns', async () => {
    const phone = await signOutWithQueuedEntry();

    await signInAndFlush(phone, user);

    expect(phone.api.records.entries.list()).toHaveLength(1);
  });

  it("sends none of the first user's writes for another user", async () => {
    const phone = await signOutWithQueuedEntry();

    await signInAndFlush(phone, buildUser({ name: 'Lena Fischer' }));

    expect(phone.api.records.entries.list()).toEqual([]);
  });
});

it('gives crash reports the id of the signed-in user', async () => {
  const { device } = await startSession(user);

  expect(device.crashReportUserId).toBe(user.id);
});

it('closes the socket in the background', async () => {
  const { api, device } = await startSession(user);

  device.setAppState('background');

  await waitFor(() => expect(api.sockets.connectedCount).toBe(0));
});
