import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildManager, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';
import type { User } from 'src/networking/users';

async function openTeam(memberOverrides: Partial<User> = {}) {
  const member = buildUser({ name: 'Priya Nair', ...memberOverrides });
  const app = await renderApp({
    user: buildManager(),
    arrange: ({ api }) => api.records.users.save(member),
  });
  await pressButton('Team');
  await screen.findByText(member.name);
  return { ...app, member };
}

async function pressSwitch(memberName: string) {
  const name = `Active: ${memberName}`;
  await userEvent.press(screen.getByRole('switch', { name }));
}

it('finds members by region', async () => {
  await openTeam({ region: 'North' });

  await fillFields({ 'Search name, e-mail or region': 'north' });

  await waitFor(() =>
    expect(screen.queryByText('Maya Chen')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Priya Nair')).toBeVisible();
});

it('deactivates a member after confirmation', async () => {
  const { api, member } = await openTeam();
  await pressSwitch('Priya Nair');

  await pressButton('Deactivate');

  await screen.findByText('Inactive');
  expect(api.records.users.get(member.id)?.active).toBe(false);
});

it('sends nothing when deactivation is cancelled', async () => {
  const { api } = await openTeam();
  await pressSwitch('Priya Nair');

  await pressButton('Cancel');

  expect(api.getRequests('PATCH /users/{id}')).toEqual([]);
});

it('reactivates a member without confirmation', async () => {
  await openTeam({ active: false });

  await pressSwitch('Priya Nair');

  expect(await screen.findByText('Priya Nair is now active')).toBeOnTheScreen();
});

it('keeps the last manager active and says why', async () => {
  const { api } = await openTeam();
  api.forceError('PATCH /users/{id}', 409, 'last_manager');
  await pressSwitch('Maya Chen');

  await pressButton('Deactivate');

  await screen.findByText('Your team needs at least one active manager.');
  expect(
    await screen.findByRole('switch', { name: /Maya Chen/, checked: true }),
  ).toBeVisible();
});

it('shows a failed invite as invited after Resend', async () => {
  await openTeam({ inviteStatus: 'invite_failed' });
  await screen.findByText('Invite failed');

  await pressButton('Resend invite to Priya Nair');

  expect(await screen.findByText('Invited')).toBeVisible();
});

it('offers no Resend for an inactive member', async () => {
  await openTeam({ inviteStatus: 'invited', active: false });

  expect(screen.queryByText('Resend')).toBeNull();
});
