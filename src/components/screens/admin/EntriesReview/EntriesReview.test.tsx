import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton, pressRadio } from 'dev/testing/steps';

const sam = buildUser({ name: 'Sam Rivera' });
const lena = buildUser({ name: 'Lena Fischer' });

async function openReview() {
  const app = await renderApp({
    user: buildManager(),
    arrange({ api }) {
      api.records.users.save(sam);
      api.records.users.save(lena);
      api.records.entries.save(buildEntry(sam, { contactName: 'Ana' }));
    },
  });
  await pressButton('Entries');
  await screen.findByText(/^Ana/);
  await waitFor(() => expect(app.api.sockets.connectedCount).toBe(1));
  return app;
}

function saveTeamEntry(api) {
  return api.records.entries.save(buildEntry(lena, { contactName: 'Tom' }));
}

it('shows an entry that the socket announces', async () => {
  const { api } = await openReview();

  api.sockets.emitEvent('entry.created', saveTeamEntry(api).id);

  expect(await screen.findByText(/^Tom/)).toBeOnTheScreen();
});

it('shows an entry that was saved while the socket was down', async () => {
  const { api } = await openReview();

  api.sockets.dropAll();
  saveTeamEntry(api);

  expect(await screen.findByText(/^Tom/)).toBeOnTheScreen();
});

it('filters by member', async () => {
  await openReview();

  await pressButton('Member: All members');
  await pressRadio('Lena Fischer');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it("offers no Edit on another member's entry", async () => {
  await openReview();

  await pressButton(/^Ana/);

  await screen.findByText('Logged by');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
