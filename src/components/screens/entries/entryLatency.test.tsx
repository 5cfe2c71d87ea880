import { screen, waitFor } from '@testing-library/react-native';

import { logEntry } from 'dev/testing/entrySteps';
import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { openTab } from 'dev/testing/steps';

const user = buildUser();

function renderWithEntries(entries) {
  return renderApp({
    user,
    arrange: ({ api }) =>
      entries.forEach(entry => api.records.entries.save(entry)),
  });
}

it('shows cached rows before any network answer', async () => {
  const { api, device, restartApp } = await renderWithEntries([
    buildEntry(user, { contactName: 'Ana' }),
  ]);
  await waitFor(() =>
    expect(device.storedValues.get('queryCache')).toContain('Ana'),
  );
  api.holdRequests('POST /auth/refresh');

  await restartApp();
  await openTab('Entries');

  expect(screen.getByText(/^Ana/)).toBeOnTheScreen();
});

it('shows a saved entry before the server answers', async () => {
  const { api } = await renderWithEntries([]);
  api.holdRequests('PUT /entries/{id}');

  await logEntry('Ana');

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});
