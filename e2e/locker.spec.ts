import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import {
  chooseFile,
  fillFields,
  LIVE_UPDATE,
  openTab,
  pressButton,
  setOnline,
} from './support/steps';

const SAMPLE_PDF = readFileSync('server/tests/files/samples/sample.pdf');
const CUSTOMER = 'dana@harbour.example';
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function choosePdf(page, name, buffer) {
  await openTab(page, 'Locker');
  await pressButton(page, 'Upload');
  await chooseFile(page, 'Files', {
    name,
    buffer,
    mimeType: 'application/pdf',
  });
}

async function addLockerFile({ api }, title = 'Price list') {
  const form = new FormData();
  form.append('file', new Blob([SAMPLE_PDF]), 'prices.pdf');
  const { storageId } = (await api.post('/files', form)).data;
  return (await api.post('/locker-files', { storageId, title })).data;
}

async function addShare({ api }, { storageId }) {
  const body = { recipientEmail: CUSTOMER };
  return (await api.post(`/files/${storageId}/share`, body)).data;
}

function getFileCard(page) {
  return page.getByRole('button', { name: /^Price list/ });
}

async function openFileDetail(page) {
  await openTab(page, 'Locker');
  await getFileCard(page).click();
}

async function openLink(browserContext, url) {
  const page = await browserContext.newPage();
  await page.goto(url);
  return page;
}

test('an uploaded 5 MB PDF is found by its tag and shared for 7 days', async ({
  context,
  mailServer,
  salesperson,
  salespersonPage: page,
}) => {
  const content = Buffer.alloc(5 * 1024 * 1024, '\n');
  SAMPLE_PDF.copy(content);
  await choosePdf(page, 'prices.pdf', content);
  await fillFields(page, { Title: 'Price list', Tags: 'pricing' });
  await pressButton(page, 'Upload');
  await expect(getFileCard(page)).toBeVisible();
  await addLockerFile(salesperson, 'Brochure');
  await expect(page.getByText('Brochure')).toBeVisible();

  await page.getByRole('searchbox').fill('pricing');
  await expect(page.getByText('Brochure')).toBeHidden();
  await getFileCard(page).click();
  await pressButton(page, 'Share');
  await fillFields(page, { 'Customer e-mail': CUSTOMER });
  const response = page.waitForResponse(/\/share$/);
  await pressButton(page, 'Send link');

  const { sentAt, expiresAt } = await (await response).json();
  expect(Date.parse(expiresAt) - Date.parse(sentAt)).toBe(WEEK_MS);
  const { text } = await mailServer.takeMessage(CUSTOMER);
  const customerPage = await openLink(context, text.match(/http\S+/)[0]);
  const download = customerPage.waitForEvent('download');
  await customerPage.getByRole('link', { name: 'Download' }).click();
  const downloaded = readFileSync(await (await download).path());
  expect(downloaded.equals(content)).toBe(true);
});

test("a colleague's upload appears live, with its thumbnail", async ({
  manager,
  salespersonPage: page,
}) => {
  await openTab(page, 'Locker');
  await expect(page.getByText('No files yet')).toBeVisible();

  await addLockerFile(manager);

  await expect(getFileCard(page).getByTestId('thumbnail')).toBeVisible(
    LIVE_UPDATE,
  );
});

test('a program renamed .pdf is refused with the cause', async ({
  salespersonPage: page,
}) => {
  await choosePdf(page, 'setup.pdf', Buffer.from('MZ\x90\0\x03\0', 'latin1'));
  await expect(page.getByText('Upload to locker')).toBeVisible();

  await pressButton(page, 'Upload');

  await expect(page.getByText(/content doesn't match its name/)).toBeVisible();
});

test('a file opened once opens again after an offline restart', async ({
  manager,
  salespersonPage: page,
}) => {
  const firstPage = page.getByRole('img', { name: 'Page 1 of 1' });
  await addLockerFile(manager);
  await openFileDetail(page);
  await pressButton(page, 'Open');
  await expect(firstPage).toBeVisible();
  await page.waitForFunction(
    "Object.values(localStorage).some(value => value.includes('Price list'))",
  );

  await setOnline(page, false);
  await page.reload();
  await openFileDetail(page);
  await pressButton(page, 'Open');

  await expect(firstPage).toBeVisible();
});

test('the share history shows live that the customer opened the file', async ({
  context,
  salesperson,
  salespersonPage: page,
}) => {
  const share = await addShare(salesperson, await addLockerFile(salesperson));
  await openFileDetail(page);
  await expect(page.getByText('Not opened')).toBeVisible();

  const customerPage = await openLink(context, share.url);
  await customerPage.getByRole('link', { name: 'Download' }).click();

  await expect(page.getByText('Opened', { exact: true })).toBeVisible(
    LIVE_UPDATE,
  );
});

test("a manager revokes a salesperson's link from the share history", async ({
  context,
  salesperson,
  managerPage: page,
}) => {
  const share = await addShare(salesperson, await addLockerFile(salesperson));
  await openFileDetail(page);

  await pressButton(page, `Revoke: ${CUSTOMER}`);
  await pressButton(page, 'Revoke link');

  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  const customerPage = await openLink(context, share.url);
  await expect(customerPage.getByRole('heading')).toHaveText(
    'This link has been withdrawn',
  );
});
