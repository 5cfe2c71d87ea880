import { screen } from '@testing-library/react-native';

import { buildUser, TEST_PASSWORD } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';

async function fillPasswords(currentPassword: string) {
  await renderApp({ user: buildUser() });
  await pressButton('Account');
  await pressButton('Change password');
  await fillFields({
    'Current password': currentPassword,
    'New password': 'a longer password',
  });
}

function findAccountHeading() {
  return screen.findByRole('heading', { name: 'Account' });
}

it('returns to Account with a toast after the change', async () => {
  await fillPasswords(TEST_PASSWORD);

  await pressButton('Save password');

  await findAccountHeading();
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

it('names the field when the current password is wrong', async () => {
  await fillPasswords('wrong password');

  await pressButton('Save password');

  expect(
    await screen.findByText('Current password is incorrect'),
  ).toBeVisible();
});

it('keeps the typed text when leaving is cancelled', async () => {
  await fillPasswords(TEST_PASSWORD);
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('New password')).toHaveDisplayValue(
    'a longer password',
  );
});

it('leaves when discarding is confirmed', async () => {
  await fillPasswords(TEST_PASSWORD);
  await pressButton('Close');

  await pressButton('Discard');

  expect(await findAccountHeading()).toBeVisible();
});
