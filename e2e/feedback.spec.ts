import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { fillFields, openTab, pressButton, setOnline } from './support/steps';

const PHOTO_PATH = 'server/tests/files/samples/sample.png';
const STAKEHOLDER_EMAILS = ['ines@product.example', 'omar@product.example'];

/** Shorter than the polling interval, so only the event socket can meet it. */
const LIVE_UPDATE_TIMEOUT_MS = 5_000;

async function createProduct(manager, stakeholderEmails) {
  const { data: product } = await manager.api.post('/products', {
    name: 'Bilge pump',
    sku: 'BP-200',
    unitPrice: '100.00',
    currency: 'USD',
  });
  for (const email of stakeholderEmails) {
    const stakeholder = { name: email, email, productIds: [product.id] };
    await manager.api.post('/stakeholders', stakeholder);
  }
  return product;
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
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Photo library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('sample.png')).toBeVisible();
}

async function openReview(page) {
  await pressButton(page, 'More');
  await pressButton(page, /Feedback review/);
}

function getFeedbackRow(page) {
  return page.getByRole('button', { name: /Harbour Foods .*Bilge pump/ });
}

test('a complaint reaches both stakeholders of its product', async ({
  manager,
  mailServer,
  salespersonPage: page,
}) => {
  await createProduct(manager, STAKEHOLDER_EMAILS);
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
  await createProduct(manager, STAKEHOLDER_EMAILS);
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
  await createComplaint(salesperson, await createProduct(manager, []));
  await openTab(salespersonPage, 'Feedback');
  await openTab(salespersonPage, 'My feedback');
  await expect(getFeedbackRow(salespersonPage)).toContainText('Open');
  await openReview(managerPage);

  await pressButton(managerPage, 'Change status: Harbour Foods');
  await managerPage.getByRole('radio', { name: 'In progress' }).click();

  await expect(getFeedbackRow(salespersonPage)).toContainText('In progress', {
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('the no-stakeholder warning leads to a notified stakeholder', async ({
  manager,
  salesperson,
  mailServer,
  managerPage: page,
}) => {
  await createComplaint(salesperson, await createProduct(manager, []));
  await openReview(page);

  await pressButton(page, 'Add one');
  await fillFields(page, { Name: 'Ines', 'E-mail': STAKEHOLDER_EMAILS[0] });
  await pressButton(page, 'Save stakeholder');
  await pressButton(page, 'Send now');

  const { text } = await mailServer.takeMessage(STAKEHOLDER_EMAILS[0]);
  expect(text).toContain('The seal leaks.');
});
