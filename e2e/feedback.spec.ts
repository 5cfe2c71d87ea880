import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createProduct } from './support/records';
import {
  chooseFile,
  fillFields,
  LIVE_UPDATE,
  openAdminScreen,
  openTab,
  pressButton,
  setOnline,
} from './support/steps';

const PHOTO_PATH = 'server/tests/files/samples/sample.png';
const STAKEHOLDER_EMAILS = ['ines@product.example', 'omar@product.example'];

async function createProductWithStakeholders(manager, stakeholderEmails) {
  const product = await createProduct(manager);
  for (const email of stakeholderEmails) {
    const stakeholder = { name: email, email, productIds: [product.id] };
    await manager.api.post('/stakeholders', stakeholder);
  }
}

function createComplaint(member, product) {
  return member.api.put(`/feedback/${randomUUID()}`, {
    kind: 'complaint',
    customerName: 'Harbour Foods',
    productId: product.id,
    priority: 'normal',
    description: 'The seal leaks.',
  });
}

async function fillComplaint(page) {
  await openTab(page, 'Feedback');
  await fillFields(page, {
    Customer: 'Harbour Foods',
    Description: 'The seal leaks.',
  });
  await pressButton(page, /^Product: /);
  await pressButton(page, /^Bilge pump/);
}

async function attachPhoto(page) {
  await pressButton(page, /Attach a file/);
  await chooseFile(page, 'Photo library', PHOTO_PATH);
  await expect(page.getByText('sample.png')).toBeVisible();
}

function getFeedbackRow(page) {
  return page.getByRole('button', { name: /Harbour Foods .*Bilge pump/ });
}

test('a complaint reaches both stakeholders of its product', async ({
  manager,
  mailServer,
  salespersonPage: page,
}) => {
  await createProductWithStakeholders(manager, STAKEHOLDER_EMAILS);
  await fillComplaint(page);

  await pressButton(page, 'Submit');

  await getFeedbackRow(page).click();
  await expect(page.getByText('2 stakeholders notified')).toBeVisible();
  const { items } = (await manager.api.get('/feedback')).data;
  expect(items).toMatchObject([{ notifiedCount: 2 }]);
  for (const email of STAKEHOLDER_EMAILS) {
    expect(mailServer.getMessages(email)).toMatchObject([
      { subject: 'Complaint from Harbour Foods: Bilge pump' },
    ]);
  }
});

test('an attachment queued offline reaches a stakeholder after a restart', async ({
  manager,
  mailServer,
  salespersonPage: page,
}) => {
  await createProductWithStakeholders(manager, STAKEHOLDER_EMAILS);
  await fillComplaint(page);
  await setOnline(page, false);
  await attachPhoto(page);
  await pressButton(page, 'Submit');
  await expect(getFeedbackRow(page)).toContainText('Pending');
  await page.reload();
  await openTab(page, 'Feedback');
  await openTab(page, 'My feedback');
  await expect(getFeedbackRow(page)).toContainText('Pending');

  await setOnline(page, true);

  const { text } = await mailServer.takeMessage(STAKEHOLDER_EMAILS[0]);
  await page.goto(text.match(/http\S+/)[0]);
  await expect(page.getByRole('heading', { name: 'sample.png' })).toBeVisible();
});

test("a manager's status change reaches the salesperson live", async ({
  manager,
  salesperson,
  managerPage,
  salespersonPage,
}) => {
  await createComplaint(salesperson, await createProduct(manager));
  await openTab(salespersonPage, 'Feedback');
  await openTab(salespersonPage, 'My feedback');
  await expect(getFeedbackRow(salespersonPage)).toContainText('Open');
  await openAdminScreen(managerPage, 'Feedback review');

  await pressButton(managerPage, 'Change status: Harbour Foods');
  await managerPage.getByRole('radio', { name: 'In progress' }).click();

  await expect(getFeedbackRow(salespersonPage)).toContainText(
    'In progress',
    LIVE_UPDATE,
  );
});

test('the no-stakeholder warning leads to a notified stakeholder', async ({
  manager,
  salesperson,
  mailServer,
  managerPage: page,
}) => {
  await createComplaint(salesperson, await createProduct(manager));
  await openAdminScreen(page, 'Feedback review');

  await pressButton(page, 'Add one');
  await fillFields(page, { Name: 'Ines', 'E-mail': STAKEHOLDER_EMAILS[0] });
  await pressButton(page, 'Save stakeholder');
  await pressButton(page, 'Send now');

  const { text } = await mailServer.takeMessage(STAKEHOLDER_EMAILS[0]);
  expect(text).toContain('The seal leaks.');
});
