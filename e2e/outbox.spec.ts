import { buildEntry } from 'dev/testing/factories';
import { STORAGE_FORMAT_VERSION } from 'src/store/persistedStore';

import { expect, test } from './support/fixtures';
import { listRecords } from './support/records';

const WRITE_COUNT = 200;
const WRITES_BEFORE_KILL = 80;
const SYNC_TIMEOUT_MS = 120_000;

function getOutboxKey(user) {
  return `outbox.entries.${user.id}`;
}

/** Stores the outbox of a phone on which `entries` were saved offline. */
async function storeOutbox(page, user, entries) {
  const writes = entries.map(record => ({
    operation: 'put',
    record,
    refusal: null,
  }));
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [
      getOutboxKey(user),
      JSON.stringify({ state: { writes }, version: STORAGE_FORMAT_VERSION }),
    ],
  );
}

function countQueuedWrites(page, user) {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key)).state.writes.length,
    getOutboxKey(user),
  );
}

test('200 queued entries arrive once each when the API is killed during the sync', async ({
  apiServer,
  salesperson,
  salespersonPage: page,
}) => {
  test.slow();
  const { user } = salesperson;
  const entries = Array.from({ length: WRITE_COUNT }, () => buildEntry(user));
  await storeOutbox(page, user, entries);
  // The API commits this write and dies before the app has the response.
  const apiKilled = new Promise<void>(resolve =>
    page.route(
      `**/entries/${entries[WRITES_BEFORE_KILL].id}`,
      async route => {
        await route.fetch();
        await apiServer.stop();
        await route.abort('connectionreset');
        resolve();
      },
      { times: 1 },
    ),
  );

  await page.reload();
  await apiKilled;
  await apiServer.start();

  await expect
    .poll(() => countQueuedWrites(page, user), { timeout: SYNC_TIMEOUT_MS })
    .toBe(0);
  const storedEntries = await listRecords(salesperson, '/entries');
  expect(storedEntries.map(entry => entry.id).sort()).toEqual(
    entries.map(entry => entry.id).sort(),
  );
});
