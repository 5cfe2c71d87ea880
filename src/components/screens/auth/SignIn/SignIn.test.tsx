import { act, screen, waitFor } from '@testing-library/react-native';

import { buildManager, buildUser, TEST_PASSWORD } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';

const DISABLED_MESSAGE = 'Account disabled, contact your manager';

async function renderSignIn(user = buildUser()) {
  const app = await renderApp({
    arrange: ({ api }) => api.records.users.save(user),
  });
  await fillFields({ 'Work e-mail': user.email, Password: TEST_PASSWORD });
  return app;
}

function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

it('takes a salesperson to Home', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await findSelectedTab('Home')).toBeOnTheScreen();
});

it('takes a manager to Admin', async () => {
  await renderSignIn(buildManager());

  await pressButton('Sign in');

  expect(await findSelectedTab('Admin')).toBeOnTheScreen();
});

it('trims the address but not the password', async () => {
  const { api } = await renderSignIn();
  await fillFields({
    'Work e-mail': ' Name@Company.example ',
    Password: ' secret ',
  });

  await pressButton('Sign in');

  await screen.findByRole('alert');
  expect(api.getRequests('POST /auth/login')[0].body).toEqual({
    email: 'Name@Company.example',
    password: ' secret ',
  });
});

it('names each field that is not valid', async () => {
  await renderSignIn();
  await fillFields({ 'Work e-mail': 'sam', Password: '' });

  await pressButton('Sign in');

  expect(await screen.findByText('Password is required')).toBeVisible();
  expect(screen.getByText('Enter a valid e-mail address')).toBeVisible();
});

it('keeps the typed text after a wrong password', async () => {
  await renderSignIn();
  await fillFields({ Password: 'wrong password' });

  await pressButton('Sign in');

  await screen.findByText('The e-mail or password is incorrect.');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    'wrong password',
  );
});

it('sends one request for a double tap', async () => {
  const { api } = await renderSignIn();
  const releaseRequests = api.holdRequests('POST /auth/login');

  await pressButton('Sign in');
  await pressButton('Sign in');
  releaseRequests();

  await findSelectedTab('Home');
  expect(api.getRequests('POST /auth/login')).toHaveLength(1);
});

it('says so when the phone is offline', async () => {
  const { device } = await renderSignIn();
  act(() => device.setOnline(false));

  await pressButton('Sign in');

  expect(await screen.findByText("You're offline")).toBeVisible();
});

it('refuses an inactive account', async () => {
  await renderSignIn(buildUser({ active: false }));

  await pressButton('Sign in');

  expect(await screen.findByText(DISABLED_MESSAGE)).toBeVisible();
});

it('explains a sign-out caused by deactivation', async () => {
  const user = buildUser();
  const { api } = await renderApp({ user });
  await waitFor(() => expect(api.sockets.connectedCount).toBe(1));

  api.deactivateUser(user);

  expect(await screen.findByText(DISABLED_MESSAGE)).toBeVisible();
});
