import { screen } from '@testing-library/react-native';

import { buildUser, TEST_CODE } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';

const user = buildUser();

async function openResetPassword() {
  const app = await renderApp({
    arrange: ({ api }) => api.records.users.save(user),
  });
  await fillFields({ 'Work e-mail': user.email });
  await pressButton('Forgot password?');
  return app;
}

it('sends a code to the address typed at sign-in', async () => {
  const { api } = await openResetPassword();

  await pressButton('Send code');

  await screen.findByText('Check your e-mail');
  expect(api.getRequests('POST /auth/reset')[0].body).toEqual({
    email: 'sam.rivera@company.example',
  });
});

it('signs in with the code and a new password', async () => {
  await openResetPassword();
  await pressButton('Send code');
  await fillFields({ Code: TEST_CODE, 'New password': 'a longer password' });

  await pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('accepts an earlier code without requesting another', async () => {
  const { api } = await openResetPassword();

  await pressButton('I already have a code');

  await screen.findByLabelText('Code');
  expect(api.getRequests('POST /auth/reset')).toEqual([]);
});

it('explains a rate limit', async () => {
  const { api } = await openResetPassword();
  api.forceError('POST /auth/reset', 429, 'rate_limited');

  await pressButton('Send code');

  expect(await screen.findByText(/Too many attempts/)).toBeVisible();
});
