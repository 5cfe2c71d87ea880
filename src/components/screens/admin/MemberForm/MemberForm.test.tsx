import { screen } from '@testing-library/react-native';

import { buildManager, buildUser } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton, pressRadio } from 'dev/testing/steps';

async function openNewMember() {
  await pressButton('Team');
  await pressButton('Add member');
}

async function fillNewMember() {
  const app = await renderApp({ user: buildManager() });
  await openNewMember();
  await fillFields({ Name: 'Leo Fischer', 'E-mail': 'leo@company.example' });
  return app;
}

it('invites a member with the chosen role', async () => {
  const { api } = await fillNewMember();
  await pressRadio('Manager');

  await pressButton('Send invite');

  await screen.findByText('Sending an invite to leo@company.example');
  expect(api.getRequests('POST /users')[0].body).toEqual({
    name: 'Leo Fischer',
    email: 'leo@company.example',
    role: 'manager',
    region: null,
  });
});

it('lists the member with a failed invite when mail fails', async () => {
  const { api } = await fillNewMember();
  api.setMailFailing(true);

  await pressButton('Send invite');

  expect(await screen.findByText('Invite failed')).toBeVisible();
});

it('names the e-mail field when the address is in use', async () => {
  const { api } = await fillNewMember();
  api.forceError('POST /users', 422, 'validation_failed', {
    email: 'duplicate',
  });

  await pressButton('Send invite');

  expect(await screen.findByText('E-mail is already in use')).toBeVisible();
});

it('restores the typed text after a restart', async () => {
  const { restartApp } = await fillNewMember();

  await restartApp();

  await openNewMember();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo Fischer');
});

it('starts empty after an invite was sent', async () => {
  await fillNewMember();
  await pressButton('Send invite');

  await pressButton('Add member');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('shows an edit in the team list', async () => {
  await renderApp({
    user: buildManager(),
    arrange: ({ api }) => api.records.users.save(buildUser()),
  });
  await pressButton('Team');
  await pressButton(/Sam Rivera/);
  await fillFields({ Region: 'Wales' });

  await pressButton('Save member');

  expect(await screen.findByText('Salesperson · Wales')).toBeVisible();
});
