import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton, pressRadio } from 'dev/testing/steps';
import { getTimeZone } from 'src/utils/dates';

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

describe('Export', () => {
  it('sends the filters and the time zone', async () => {
    const { api } = await openReview();
    await pressButton('Member: All members');
    await pressRadio('Sam Rivera');

    await pressButton('Export');

    await screen.findByText(/^Sending/);
    expect(api.getRequests('POST /entries/export')[0].body).toEqual({
      ownerId: sam.id,
      timeZone: getTimeZone(),
    });
  });

  it('reports the row count', async () => {
    await openReview();

    await pressButton('Export');

    expect(
      await screen.findByText('Sending 1 row to maya.chen@company.example'),
    ).toBeOnTheScreen();
  });

  it('asks for a narrower filter when the set is too large', async () => {
    const { api } = await openReview();
    api.forceError('POST /entries/export', 422, 'export_too_large');

    await pressButton('Export');

    expect(await screen.findByText(/Narrow the filter/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { device } = await openReview();
    await act(async () => device.setOnline(false));

    await pressButton('Export');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});
