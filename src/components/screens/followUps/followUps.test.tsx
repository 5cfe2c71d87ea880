import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton } from 'dev/testing/steps';

const user = buildUser();

function getMiddayInDays(dayCount) {
  return dayjs().add(dayCount, 'day').hour(12).startOf('hour').toISOString();
}

async function renderFollowUp(dayCount, overrides = {}) {
  const entry = buildEntry(user, {
    contactName: 'Tom Becker',
    company: 'Harbour Foods',
    followUpAt: getMiddayInDays(dayCount),
    ...overrides,
  });
  const app = await renderApp({
    user,
    arrange: ({ api }) => api.records.entries.save(entry),
  });
  await screen.findByText('Follow-ups');
  return {
    ...app,
    getStoredEntry: () => app.api.records.entries.get(entry.id),
  };
}

it('shows an overdue follow-up on Home, however old its entry is', async () => {
  await renderFollowUp(-1, { occurredAt: getMiddayInDays(-200) });

  expect(screen.getByText('Overdue since yesterday')).toBeOnTheScreen();
});

it('leaves an upcoming follow-up off Home', async () => {
  await renderFollowUp(3);

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
});

it('lists an upcoming follow-up under See all', async () => {
  await renderFollowUp(3);

  await pressButton('See all: Follow-ups');

  expect(await screen.findByText('Harbour Foods')).toBeOnTheScreen();
});

it('marks a follow-up done while offline', async () => {
  const { device } = await renderFollowUp(0);
  device.setOnline(false);

  await pressButton('Mark done: Harbour Foods');

  expect(await screen.findByText('0 follow-ups due')).toBeOnTheScreen();
});

it('reopens a follow-up on Undo', async () => {
  const { getStoredEntry } = await renderFollowUp(0);
  await pressButton('Mark done: Harbour Foods');
  await waitFor(() => expect(getStoredEntry().revision).toBe(2));

  await pressButton('Undo');

  await waitFor(() =>
    expect(getStoredEntry()).toMatchObject({
      followUpDoneAt: null,
      revision: 3,
    }),
  );
});

it('moves a follow-up to next week', async () => {
  const { getStoredEntry } = await renderFollowUp(0);

  await pressButton(/^Harbour Foods/);
  await pressButton('Move to next week');

  await waitFor(() =>
    expect(getStoredEntry().followUpAt).toBe(getMiddayInDays(7)),
  );
});

it('fills in the entry that answers a follow-up', async () => {
  await renderFollowUp(0);

  await pressButton(/^Harbour Foods/);
  await pressButton('Log the follow-up');

  expect(await screen.findByLabelText('Contact name')).toHaveDisplayValue(
    'Tom Becker',
  );
});

it('marks a follow-up done when its answer is saved', async () => {
  const { getStoredEntry } = await renderFollowUp(0);
  await pressButton(/^Harbour Foods/);
  await pressButton('Log the follow-up');

  await pressButton('Save entry');

  await waitFor(() => expect(getStoredEntry().followUpDoneAt).not.toBeNull());
});
