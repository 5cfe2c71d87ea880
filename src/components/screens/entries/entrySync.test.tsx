import { screen, waitFor } from '@testing-library/react-native';

import { logEntry } from 'dev/testing/entrySteps';
import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const PUT_ROUTE = 'PUT /entries/{id}';
const user = buildUser();

async function editNotes(notes) {
  await pressButton('Edit');
  await fillFields({ Notes: notes });
  await pressButton('Save entry');
}

async function waitUntilSynced() {
  await waitFor(() =>
    expect(screen.queryByText(/^Pending/)).not.toBeOnTheScreen(),
  );
}

async function openSavedEntry() {
  const entry = buildEntry(user, { contactName: 'Ana', notes: 'Original' });
  const app = await renderApp({
    user,
    arrange: ({ api }) => api.records.entries.save(entry),
  });
  await openTab('Entries');
  await pressButton(/^Ana/);
  return { ...app, entry };
}

it('shows Pending until the entry syncs', async () => {
  const { api, device } = await renderApp({ user });
  device.setOnline(false);
  await logEntry('Ana');
  await screen.findByText('Pending');

  device.setOnline(true);

  await waitUntilSynced();
  expect(api.records.entries.list()).toMatchObject([{ contactName: 'Ana' }]);
});

it('stores one entry when the first response is lost', async () => {
  const { api } = await renderApp({ user });
  api.loseNextResponse(PUT_ROUTE);

  await logEntry('Ana');

  await waitFor(() => expect(api.getRequests(PUT_ROUTE)).toHaveLength(2));
  await waitUntilSynced();
  expect(api.records.entries.list()).toHaveLength(1);
});

it('syncs an entry that was created, edited and restarted offline', async () => {
  const { api, device, restartApp } = await renderApp({ user });
  device.setOnline(false);
  await logEntry('Ana');
  await pressButton(/^Ana/);
  await editNotes('Wants two pumps');
  await restartApp();
  await openTab('Entries');
  await screen.findByText('Wants two pumps');

  device.setOnline(true);

  await waitFor(() =>
    expect(api.records.entries.list()).toMatchObject([
      { notes: 'Wants two pumps', revision: 2 },
    ]),
  );
});

it('hides an entry that was deleted offline', async () => {
  const { device } = await openSavedEntry();
  device.setOnline(false);

  await pressButton('Delete');
  await pressButton('Delete entry');

  await waitFor(() =>
    expect(screen.queryByText('Original')).not.toBeOnTheScreen(),
  );
});

it('deletes the entry on the server', async () => {
  const { api } = await openSavedEntry();

  await pressButton('Delete');
  await pressButton('Delete entry');

  await waitFor(() => expect(api.records.entries.list()).toEqual([]));
});

describe('a refused edit', () => {
  async function saveRefusedEdit(status, code) {
    const app = await openSavedEntry();
    const stopRefusing = app.api.forceError(PUT_ROUTE, status, code);
    await editNotes('Changed');
    await screen.findByText(/^Not synced\./);
    stopRefusing();
    return app;
  }

  async function saveAgain() {
    await pressButton('Edit');
    await pressButton('Save entry');
  }

  it('shows its reason', async () => {
    await saveRefusedEdit(409, 'stale_revision');

    expect(
      screen.getByText('Not synced. This was changed on another device.'),
    ).toBeOnTheScreen();
  });

  it("returns to the server's copy when discarded", async () => {
    await saveRefusedEdit(409, 'stale_revision');

    await pressButton('Discard');
    await pressButton('Discard changes');

    expect(await screen.findByText('Original')).toBeOnTheScreen();
  });

  it('becomes a new entry when the original was deleted', async () => {
    const { api, entry } = await saveRefusedEdit(410, 'deleted');
    api.records.entries.delete(entry.id);

    await saveAgain();

    await waitFor(() => expect(api.records.entries.list()).toHaveLength(1));
    expect(api.records.entries.list()[0].id).not.toBe(entry.id);
  });
});
