import { waitFor } from '@testing-library/react-native';

import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { startSession } from 'dev/testing/startSession';
import { readCachedRecords, storeRecord } from 'src/offline/recordCache';
import { entryResource } from 'src/offline/resources/entries';
import { userResource } from 'src/offline/resources/users';

import { prefetchOfflineData } from './prefetch';

const HOUR_MS = 60 * 60_000;
const user = buildUser();

afterEach(() => jest.restoreAllMocks());

function listCachedIds({ queryClient }) {
  return [...readCachedRecords(queryClient, entryResource).keys()];
}

async function startWithEntry(owner, entry) {
  const phone = await startSession(owner, ({ api }) =>
    api.records.entries.save(entry),
  );
  await prefetchOfflineData(phone.session, owner);
  storeRecord(phone.session.queryClient, entryResource, entry);
  return phone;
}

function advanceClock(durationMs) {
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + durationMs);
}

it('downloads nothing again right after a refetch of all queries', async () => {
  const { api, session } = await startWithEntry(user, buildEntry(user));
  await session.queryClient.invalidateQueries();

  await prefetchOfflineData(session, user);

  expect(api.getRequests('GET /locker-files')).toHaveLength(1);
});

it('drops a record whose deletion the socket did not report', async () => {
  const entry = buildEntry(user);
  const { api, session } = await startWithEntry(user, entry);
  api.records.entries.delete(entry.id);
  advanceClock(HOUR_MS);

  await prefetchOfflineData(session, user);

  expect(listCachedIds(session)).toEqual([]);
});

it('keeps a record that is older than the prefetched days', async () => {
  const entry = buildEntry(user, { occurredAt: '2020-01-15T09:00:00.000Z' });
  const { session } = await startWithEntry(user, entry);
  advanceClock(HOUR_MS);

  await prefetchOfflineData(session, user);

  expect(listCachedIds(session)).toEqual([entry.id]);
});

it('ignores a response that predates a synced write', async () => {
  const entry = buildEntry(user);
  const { session } = await startWithEntry(user, entry);
  const responders = [];
  const fetchPage = jest
    .spyOn(entryResource, 'fetchPage')
    .mockImplementation(() => new Promise(resolve => responders.push(resolve)));
  advanceClock(HOUR_MS);
  const prefetch = prefetchOfflineData(session, user);
  await waitFor(() => expect(responders).toHaveLength(2));
  fetchPage.mockRestore();
  const { outbox } = session.collections.entries;
  outbox.enqueueWrite('delete', entry);
  await outbox.flushWrites();

  responders.forEach(respond => respond({ items: [entry], nextCursor: null }));
  await prefetch;

  expect(listCachedIds(session)).toEqual([]);
});

it("drops the team's records when a manager is demoted", async () => {
  const manager = buildManager();
  const { api, session } = await startWithEntry(manager, buildEntry(user));

  api.records.users.save({ ...manager, role: 'sales' });
  api.sockets.emitEvent('user.updated', manager.id);

  await waitFor(() => expect(listCachedIds(session)).toEqual([]));
});

it.each([
  ['a manager', buildManager(), 1],
  ['a salesperson', user, 0],
])(
  'prefetches the team only if %s may list it',
  async (_label, owner, expectedCount) => {
    const { session } = await startWithEntry(owner, buildEntry(owner));

    const team = readCachedRecords(session.queryClient, userResource);

    expect(team.size).toBe(expectedCount);
  },
);
