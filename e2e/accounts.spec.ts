import { expect, test } from './support/fixtures';
import { PASSWORD } from './support/run';
import { fillFields, openTab, pressButton } from './support/steps';

test('an added salesperson signs in to Home with empty lists', async ({
  managerPage,
  mailServer,
  openApp,
}) => {
  const email = 'leo@company.example';
  await pressButton(managerPage, 'Team');
  await pressButton(managerPage, 'Add member');
  await fillFields(managerPage, { Name: 'Leo Fischer', 'E-mail': email });
  await pressButton(managerPage, 'Send invite');

  const page = await openApp();
  await pressButton(page, 'Use your invite code');
  await fillFields(page, {
    'Work e-mail': email,
    Code: await mailServer.takeCode(email),
    'New password': PASSWORD,
  });
  await pressButton(page, 'Join team');

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible();
  await expect(page.getByLabel('0 entries today')).toBeVisible();
  await openTab(page, 'Entries');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await openTab(page, 'Quotes');
  await expect(page.getByText('No quotations yet').last()).toBeVisible();
  await openTab(page, 'Locker');
  await expect(page.getByText('No files yet')).toBeVisible();
  await openTab(page, 'Feedback');
  await openTab(page, 'My feedback');
  await expect(page.getByText('No feedback yet')).toBeVisible();
});

test('a deactivated salesperson sees that the account is disabled', async ({
  managerPage,
  salespersonPage,
}) => {
  await pressButton(managerPage, 'Team');

  await managerPage.getByRole('switch', { name: 'Active: Sam Rivera' }).click();
  await pressButton(managerPage, 'Deactivate');

  await expect(
    salespersonPage.getByText('Account disabled, contact your manager'),
  ).toBeVisible();
});

test('an e-mailed code resets the password', async ({
  salesperson,
  mailServer,
  openApp,
}) => {
  const { email } = salesperson.user;
  const password = 'a different passphrase';
  const page = await openApp();

  await pressButton(page, 'Forgot password?');
  await fillFields(page, { 'Work e-mail': email });
  await pressButton(page, 'Send code');
  await fillFields(page, {
    Code: await mailServer.takeCode(email),
    'New password': password,
  });
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const login = await salesperson.api.post('/auth/login', { email, password });
  expect(login.data.user.email).toBe(email);
});

test('an invite that the mail server refused can be resent', async ({
  manager,
  managerPage,
  mailServer,
}) => {
  const email = 'leo@company.example';
  mailServer.isRejecting = true;
  await manager.api.post('/users', {
    name: 'Leo Fischer',
    email,
    role: 'sales',
  });
  await pressButton(managerPage, 'Team');
  await expect(managerPage.getByText('Invite failed')).toBeVisible();

  mailServer.isRejecting = false;
  await pressButton(managerPage, 'Resend invite to Leo Fischer');

  expect(await mailServer.takeCode(email)).toHaveLength(8);
  await expect(managerPage.getByText('Invited', { exact: true })).toBeVisible();
});
