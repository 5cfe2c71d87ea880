import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildEntry, buildManager, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { pressButton } from 'dev/testing/steps';

function buildMember(name, lat, overrides = {}) {
  const lastLocation = { lat, lng: -2.24, at: new Date().toISOString() };
  return buildUser({ name, lastLocation, ...overrides });
}

const sam = buildMember('Sam Rivera', 53.48);

async function openMap(members, arrange?) {
  const app = await renderApp({
    user: buildManager(),
    arrange(phone) {
      members.forEach(member => phone.api.records.users.save(member));
      arrange?.(phone);
    },
  });
  await pressButton('Map');
  return app;
}

function findMarkers() {
  return screen.findAllByRole('button', { name: /, reported / });
}

it('has a marker for each active member with a location', async () => {
  await openMap([
    sam,
    buildMember('Lena Fischer', 52.4),
    buildMember('Grace Whitlock', 51.5, { active: false }),
  ]);

  expect(await findMarkers()).toHaveLength(2);
});

it('says how many active members have no location', async () => {
  await openMap([
    sam,
    buildUser({ name: 'Tom Becker' }),
    buildUser({ name: 'Grace Whitlock', active: false }),
  ]);

  expect(
    await screen.findByText('2 members have no location'),
  ).toBeOnTheScreen();
});

it("shows a member's latest entry", async () => {
  await openMap([sam], ({ api }) => {
    const occurredAt = dayjs().subtract(1, 'hour').toISOString();
    api.records.entries.save(buildEntry(sam, { notes: 'Earlier', occurredAt }));
    api.records.entries.save(buildEntry(sam, { notes: 'Wants two pumps' }));
  });

  await pressButton(/^Sam Rivera, reported Today/);

  expect(await screen.findByText('Wants two pumps')).toBeOnTheScreen();
});

it('offers each of the members at one position', async () => {
  const lena = buildMember('Lena Fischer', 53.4801);
  await openMap([sam, lena], ({ api }) =>
    api.records.entries.save(buildEntry(lena, { notes: 'Site survey' })),
  );

  await pressButton(/^2 members, reported/);
  await pressButton(/Lena Fischer/);

  expect(await screen.findByText('Site survey')).toBeOnTheScreen();
});

it('separates overlapping markers when the manager zooms in', async () => {
  await openMap([sam, buildMember('Lena Fischer', 53.5)]);
  const map = await screen.findByTestId('map-view');
  fireEvent(map, 'scaleChange', { lat: 0.01, lng: 0.01 });
  await screen.findByRole('button', { name: /^2 members/ });

  fireEvent(map, 'scaleChange', { lat: 0.0001, lng: 0.0001 });

  expect(await findMarkers()).toHaveLength(2);
});

it('labels an old position with its day', async () => {
  const at = dayjs().subtract(1, 'day').toISOString();

  await openMap([{ ...sam, lastLocation: { ...sam.lastLocation, at } }]);

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

it('lists the same members with their times', async () => {
  await openMap([sam]);

  await pressButton('Show list');

  expect(
    await screen.findByRole('button', { name: 'Sam Rivera' }),
  ).toHaveTextContent(/Today, \d+:\d\d/);
});

it('explains an empty map', async () => {
  await openMap([]);

  expect(await screen.findByText('No locations yet')).toBeOnTheScreen();
});

it('falls back to the list without a Maps key', async () => {
  await openMap([sam], ({ device }) => {
    device.platform.MapView = null;
  });

  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
});

it('falls back to the list when offline', async () => {
  const { device } = await openMap([sam]);
  await findMarkers();

  await act(async () => device.setOnline(false));

  expect(await screen.findByText('Sam Rivera')).toBeOnTheScreen();
});

describe('ten seconds after the map opens', () => {
  afterEach(() => jest.useRealTimers());

  /** Reopens the map once the members have loaded, so only its timer is fake. */
  async function openMapWithFakeTimers() {
    await openMap([sam]);
    await pressButton('Show list');
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Show map' }));
  }

  it('falls back to the list if no tiles have loaded', async () => {
    await openMapWithFakeTimers();

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText(/^The map didn't load/)).toBeOnTheScreen();
  });

  it('keeps the map if its tiles have loaded', async () => {
    await openMapWithFakeTimers();
    fireEvent(screen.getByTestId('map-view'), 'tilesLoaded');

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
  });
});
