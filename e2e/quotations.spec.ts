import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { expect, test } from './support/fixtures';
import { readAttachedPdf } from './support/pdf';
import { createProduct, listRecords } from './support/records';
import { fillFields, openTab, pressButton } from './support/steps';

const CUSTOMER_EMAIL = 'mei@cedar.example';
const NUMBER_PATTERN = /^Q-\d{4}-0001$/;

async function createDraft(member, productId = null) {
  const { data } = await member.api.put(`/quotations/${randomUUID()}`, {
    customerName: 'Cedar Hotels',
    customerEmail: CUSTOMER_EMAIL,
    items: [
      {
        productId,
        description: 'Bilge pump',
        qty: '2',
        unitPrice: '100',
        discountPct: '10',
      },
    ],
    taxPct: '20',
    notes: '',
    validUntil: dayjs().add(30, 'day').format('YYYY-MM-DD'),
  });
  return data;
}

async function createSentQuotation(member, productId = null) {
  const { id } = await createDraft(member, productId);
  return (await member.api.post(`/quotations/${id}/send`, {})).data;
}

async function openQuotation(page) {
  await openTab(page, 'Quotes');
  await pressButton(page, /^Cedar Hotels/);
}

async function openCustomerPage(appPage, message) {
  const page = await appPage.context().newPage();
  await page.goto(message.text.match(/http\S+\/q\/[\w-]+/)[0]);
  return page;
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('two discounted pumps and an installation with 20% tax total 276.00', async ({
  manager,
  salespersonPage: page,
}) => {
  await createProduct(manager);
  await pressButton(page, 'New quote');

  await pressButton(page, 'Add item');
  await pressButton(page, /^Bilge pump/);
  await fillFields(page, { Quantity: '2', Discount: '10' });
  await pressButton(page, 'Add item');
  await pressButton(page, /^Custom item/);
  await fillFields(page, {
    Description: 'Installation',
    'Unit price': '50',
    Tax: '20',
  });

  await expect(page.getByLabel('Subtotal: $230.00')).toBeVisible();
  await expect(page.getByLabel('Total: $276.00')).toBeVisible();
});

test('Send numbers the quotation and e-mails a PDF of what is on screen', async ({
  salesperson,
  salespersonPage: page,
  mailServer,
}) => {
  await createDraft(salesperson);
  await openQuotation(page);
  await pressButton(page, /^Bilge pump/);
  await fillFields(page, { Quantity: '3' });

  await pressButton(page, 'Send');
  await pressButton(page, 'Send now');

  const heading = page.getByRole('heading', { name: NUMBER_PATTERN });
  await expect(heading).toBeVisible();
  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  const pdfText = await readAttachedPdf(
    await mailServer.takeMessage(CUSTOMER_EMAIL),
  );
  expect(pdfText).toContain(await heading.textContent());
  expect(pdfText).toContain('Cedar Hotels');
  expect(pdfText).toContain('$324.00');
});

test('Duplicate opens an unnumbered draft at current prices and leaves the original', async ({
  manager,
  salesperson,
  salespersonPage: page,
}) => {
  const product = await createProduct(manager);
  const original = await createSentQuotation(salesperson, product.id);
  const { id: productId, ...productValues } = product;
  await manager.api.put(`/products/${productId}`, {
    ...productValues,
    unitPrice: '110',
  });
  await openQuotation(page);

  await pressButton(page, 'Duplicate');
  await expect(page.getByText('Was $100.00, now $110.00')).toBeVisible();
  await fillFields(page, { 'Notes for the customer': 'Second site' });
  await pressButton(page, 'Save draft');

  await expect
    .poll(() => listRecords(salesperson, '/quotations'))
    .toEqual([
      expect.objectContaining({
        status: 'draft',
        number: null,
        notes: 'Second site',
        duplicatedFrom: original.id,
        items: [expect.objectContaining({ productId, lineTotal: '198.00' })],
      }),
      original,
    ]);
});

test('a rejected e-mail marks the quotation failed, and Retry sends it', async ({
  salesperson,
  salespersonPage: page,
  mailServer,
}) => {
  await createDraft(salesperson);
  await openQuotation(page);
  mailServer.isRejecting = true;
  await pressButton(page, 'Send');
  await pressButton(page, 'Send now');
  await expect(page.getByText('The e-mail could not be sent')).toBeVisible();
  const [failed] = await listRecords(salesperson, '/quotations');
  expect(failed.status).toBe('failed');

  mailServer.isRejecting = false;
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  const message = await mailServer.takeMessage(CUSTOMER_EMAIL);
  expect(await readAttachedPdf(message)).toContain(failed.number);
});

test('Preview shows the PDF of a draft', async ({
  salesperson,
  salespersonPage: page,
}) => {
  await createDraft(salesperson);
  await openQuotation(page);

  await pressButton(page, 'Preview PDF');

  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible();
});

test('the customer accepts on the page from the e-mail, and the app shows it live', async ({
  salesperson,
  salespersonPage: page,
  mailServer,
}) => {
  await createSentQuotation(salesperson);
  await openQuotation(page);
  const message = await mailServer.takeMessage(CUSTOMER_EMAIL);
  const customerPage = await openCustomerPage(page, message);

  await fillFields(customerPage, { 'Your name': 'Mei Tan' });
  await pressButton(customerPage, 'Accept quotation');

  await expect(page.getByText('Accepted by Mei Tan')).toBeVisible();
  await expect(getVisibleText(page, 'Accepted')).toBeVisible();
});

test("withdrawing a quotation closes the customer's link", async ({
  salesperson,
  salespersonPage: page,
  mailServer,
}) => {
  await createSentQuotation(salesperson);
  await openQuotation(page);

  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Withdraw quotation');

  await expect(page.getByText('Its link is closed')).toBeVisible();
  const message = await mailServer.takeMessage(CUSTOMER_EMAIL);
  const customerPage = await openCustomerPage(page, message);
  await expect(customerPage.getByRole('heading')).toContainText(/withdrawn/);
});
