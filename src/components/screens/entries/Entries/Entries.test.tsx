import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { FlatList } from 'react-native';

import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import {
  fillFields,
  openTab,
  pressButton,
  pressRadio,
} from 'dev/testing/steps';

const SEARCH_LABEL = 'Search contact, company or notes';
const user = buildUser();

afterEach(() => jest.useRealTimers());

function buildDatedEntry(contactName, dayCount, overrides = {}) {
  const occurredAt = dayjs().subtract(dayCount, 'day').toISOString();
  return buildEntry(user, {
    contactName,
    company: '',
    occurredAt,
    ...overrides,
  });
}

async function renderEntries(entries) {
  const app = await renderApp({
    user,
    arrange: ({ api }) =>
      entries.forEach(entry => api.records.entries.save(entry)),
  });
  await openTab('Entries');
  return app;
}

async function expectOnlyRow(visibleName, hiddenName) {
  await waitFor(() =>
    expect(screen.queryByText(hiddenName)).not.toBeOnTheScreen(),
  );
  expect(await screen.findByText(visibleName)).toBeOnTheScreen();
}

it('shows the empty state without entries', async () => {
  await renderEntries([]);

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

it('filters by type', async () => {
  await renderEntries([
    buildDatedEntry('Ana', 0, { type: 'call' }),
    buildDatedEntry('Tom', 0),
  ]);

  await pressRadio('Calls');

  await expectOnlyRow('Ana', 'Tom');
});

it('filters by date', async () => {
  await renderEntries([buildDatedEntry('Ana', 0), buildDatedEntry('Tom', 20)]);

  await pressButton('Filter by date');
  await pressRadio('Last 7 days');

  await expectOnlyRow('Ana', 'Tom');
});

it('loads the next page at the end of the list', async () => {
  await renderEntries(
    Array.from({ length: 31 }, (_, index) =>
      buildDatedEntry(`Contact ${index}`, 100 + index),
    ),
  );
  await screen.findByText('Contact 0');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(31),
  );
});

it('searches prefetched entries offline, without accents', async () => {
  const { device } = await renderEntries([
    buildDatedEntry('Café Noir', 80),
    ...Array.from({ length: 35 }, (_, index) =>
      buildDatedEntry(`Contact ${index}`, 10 + index),
    ),
  ]);
  await waitFor(() =>
    expect(device.storedValues.get('queryCache')).toContain('Café Noir'),
  );
  device.setOnline(false);

  await fillFields({ [SEARCH_LABEL]: 'cafe' });

  await expectOnlyRow('Café Noir', 'Contact 0');
});

it('starts offline with the cached list', async () => {
  const { device, restartApp } = await renderEntries([
    buildDatedEntry('Ana', 8),
  ]);
  await waitFor(() =>
    expect(device.storedValues.get('queryCache')).toContain('Ana'),
  );
  device.setOnline(false);

  await restartApp();
  await openTab('Entries');

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

it('keeps cached rows when a refetch fails', async () => {
  const { api } = await renderEntries([buildDatedEntry('Ana', 0)]);
  await screen.findByText('Ana');

  api.forceError('GET /entries', 503, 'unavailable');
  api.sockets.dropAll();

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

it("lists today's entry under Yesterday on the next day", async () => {
  const { device } = await renderEntries([buildDatedEntry('Ana', 0)]);
  await screen.findByText('Ana');
  device.setAppState('background');
  const now = dayjs().add(1, 'day').toDate();
  jest.useFakeTimers({ now, advanceTimers: true });

  device.setAppState('active');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});
