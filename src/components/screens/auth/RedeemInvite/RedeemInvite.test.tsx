import { screen } from '@testing-library/react-native';

import { buildUser, TEST_CODE } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { fillFields, pressButton } from 'dev/testing/steps';

async function submitInvite(overrides: Record<string, string>) {
  const user = buildUser({ inviteStatus: 'invited' });
  await renderApp({ arrange: ({ api }) => api.records.users.save(user) });
  await pressButton('Use your invite code');
  await fillFields({
    'Work e-mail': user.email,
    Code: TEST_CODE,
    'New password': 'a longer password',
    ...overrides,
  });
  await pressButton('Join team');
}

it('signs in with a code that was pasted with spaces', async () => {
  await submitInvite({ Code: '1234 5678 ' });

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it.each([
  [{ Code: '1234' }, 'Enter the 8 digits from the e-mail'],
  [{ Code: '00000000' }, 'That code is incorrect or has expired.'],
  [{ 'New password': 'short' }, 'New password needs at least 10 characters'],
])('explains the refusal of %j', async (overrides, expected) => {
  await submitInvite(overrides);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});
