import { act, screen } from '@testing-library/react-native';

import { buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import {
  fillFields,
  openTab,
  pressButton,
  pressRadio,
} from 'dev/testing/steps';
import type { LocationPermission } from 'src/platform';

async function openAccount(permission: LocationPermission = 'blocked') {
  const app = await renderApp({
    user: buildUser({ region: 'North' }),
    arrange({ device }) {
      device.location.permission = permission;
      device.location.promptResult = 'granted';
    },
  });
  if (permission === 'requestable') {
    await pressButton('Not now');
  }
  await pressButton('Account');
  return app;
}

it("shows the user's role and region", async () => {
  await openAccount();

  expect(await screen.findByText('Salesperson · North')).toBeVisible();
});

it('keeps the chosen theme after a restart', async () => {
  const { restartApp } = await openAccount();
  await pressButton(/Theme/);
  await pressRadio('Dark');

  await restartApp();

  await pressButton('Account');
  expect(await screen.findByRole('heading', { name: 'Account' })).toHaveStyle({
    color: '#FAFAFA',
  });
});

it('turns location on through the system prompt', async () => {
  await openAccount('requestable');

  await pressButton(/Location/);

  expect(await screen.findByText('On')).toBeVisible();
});

it('opens the system settings when location is blocked', async () => {
  const { device } = await openAccount('blocked');

  await pressButton(/Location/);

  expect(device.location.openSettingsCount).toBe(1);
});

it('removes the refresh token at sign-out', async () => {
  const { device } = await openAccount();
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(device.refreshToken).toBeNull();
});

it('warns about unsynced work before signing out', async () => {
  const { device } = await renderApp({ user: buildUser() });
  act(() => device.setOnline(false));
  await pressButton('Log entry');
  await fillFields({ 'Contact name': 'Ana Lindqvist' });
  await pressButton('Save entry');
  await openTab('Home');
  await pressButton('Account');

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change has not synced/)).toBeOnTheScreen();
});
