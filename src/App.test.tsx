import { screen } from '@testing-library/react-native';

import { buildUser, TEST_PASSWORD } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';

it('signs in once the connection returns after an offline sign-out', async () => {
  const user = buildUser();
  const { device } = await renderApp({ user });
  device.setOnline(false);
  await pressButton('Account');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await fillFields({ 'Work e-mail': user.email, Password: TEST_PASSWORD });

  device.setOnline(true);
  await pressButton('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
