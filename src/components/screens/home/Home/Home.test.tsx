import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildEntry, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton } from 'dev/testing/steps';

const user = buildUser();

function renderWithoutPermission() {
  return renderApp({
    user,
    arrange: ({ device }) => (device.location.permission = 'requestable'),
  });
}

it('counts the entries of the local day', async () => {
  const midnight = dayjs().startOf('day');
  const times = [
    midnight.subtract(30, 'minute'),
    midnight,
    midnight.hour(23).minute(30),
  ];

  await renderApp({
    user,
    arrange: ({ api }) =>
      times.forEach(time =>
        api.records.entries.save(
          buildEntry(user, { occurredAt: time.toISOString() }),
        ),
      ),
  });

  expect(await screen.findByLabelText('2 entries today')).toBeOnTheScreen();
});

it('shows no system prompt before the explanation is accepted', async () => {
  const { device } = await renderWithoutPermission();

  await screen.findByText('Add your location?');

  expect(device.location.promptCount).toBe(0);
});

it('shows the system prompt once the explanation is accepted', async () => {
  const { device } = await renderWithoutPermission();

  await pressButton('Use location');

  expect(device.location.promptCount).toBe(1);
});

it('explains the location permission only once', async () => {
  const { restartApp } = await renderWithoutPermission();
  await pressButton('Not now');

  await restartApp();

  await screen.findByLabelText('0 entries today');
  expect(screen.queryByText('Add your location?')).toBeNull();
});
