import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import type { ParsedMail } from 'mailparser';

import { captureVariants } from './variants';
import type { Member } from '../support/apiClient';
import { test } from '../support/fixtures';
import { fillFields, pressButton } from '../support/steps';

const CUSTOMER_EMAIL = 'dana@harbour.example';
const STAKEHOLDER_EMAIL = 'ines@clearwater.example';

async function captureMail(page: Page, name: string, message: ParsedMail) {
  await page.goto('about:blank');
  await page.setContent(message.html || '');
  await captureVariants(page, `mail-${name}`);
}

async function capturePage(page: Page, name: string, message: ParsedMail) {
  await page.goto(message.text?.match(/http\S+/)?.[0] ?? '');
  await captureVariants(page, `page-${name}`);
}

async function sendQuotation({ api }: Member): Promise<string> {
  const path = `/quotations/${randomUUID()}`;
  await api.put(path, {
    customerName: 'Harbour Foods',
    customerEmail: CUSTOMER_EMAIL,
    items: [
      {
        description: 'Water softener WS-40',
        qty: 4,
        unitPrice: 1200,
        discountPct: 10,
      },
      { description: 'Annual service', qty: 1, unitPrice: 600, discountPct: 0 },
    ],
    taxPct: 8,
    notes: 'Includes removal and recycling of the existing equipment.',
    validUntil: dayjs().add(30, 'day').format('YYYY-MM-DD'),
  });
  await api.post(`${path}/send`, { message: 'Thanks for your time today.' });
  return path;
}

async function uploadPriceList({ api }: Member): Promise<string> {
  const form = new FormData();
  const content = readFileSync('dev/seed/locker_files/price-list.pdf');
  form.append('file', new Blob([content]), 'price-list.pdf');
  return (await api.post('/files', form)).data.storageId;
}

test.beforeEach(({ manager }) =>
  manager.api.put('/organization', {
    name: 'Clearwater Systems',
    address: '240 Harbor Road\nPortland, ME 04101',
    currency: 'USD',
    timeZone: 'America/New_York',
    defaultTerms: 'Payment is due within 30 days of the invoice.',
  }),
);

test('mail-invite mail-reset mail-export', async ({
  page,
  manager,
  mailServer,
}) => {
  const invite = {
    name: 'Leo Fischer',
    email: 'leo@company.example',
    role: 'sales',
  };
  await manager.api.post('/users', invite);
  await captureMail(page, 'invite', await mailServer.takeMessage(invite.email));

  const { email } = manager.user;
  await manager.api.post('/auth/reset', { email });
  await captureMail(page, 'reset', await mailServer.takeMessage(email));

  await sendQuotation(manager);
  await manager.api.post('/quotations/export', { timeZone: 'UTC' });
  await captureMail(page, 'export', await mailServer.takeMessage(email));
});

test('mail-quotation page-quotation mail-decision', async ({
  page,
  salesperson,
  mailServer,
}) => {
  await sendQuotation(salesperson);
  const message = await mailServer.takeMessage(CUSTOMER_EMAIL);
  await captureMail(page, 'quotation', message);
  await capturePage(page, 'quotation', message);

  await fillFields(page, { 'Your name': 'Dana Whitfield' });
  await pressButton(page, 'Accept quotation');
  await captureMail(
    page,
    'decision',
    await mailServer.takeMessage(salesperson.user.email),
  );
  await capturePage(page, 'quotation-accepted', message);
});

test('page-quotation-withdrawn', async ({ page, salesperson, mailServer }) => {
  await salesperson.api.post(
    `${await sendQuotation(salesperson)}/withdraw`,
    {},
  );
  await capturePage(
    page,
    'quotation-withdrawn',
    await mailServer.takeMessage(CUSTOMER_EMAIL),
  );
});

test('mail-share page-share-revoked', async ({
  page,
  salesperson,
  mailServer,
}) => {
  const { api } = salesperson;
  const storageId = await uploadPriceList(salesperson);
  await api.post('/locker-files', { storageId, title: 'Trade price list' });
  const { data: share } = await api.post(`/files/${storageId}/share`, {
    recipientEmail: CUSTOMER_EMAIL,
    message: 'Here are the prices that we talked about.',
  });
  const message = await mailServer.takeMessage(CUSTOMER_EMAIL);
  await captureMail(page, 'share', message);
  await capturePage(page, 'share', message);

  await api.post(`/shares/${share.id}/revoke`);
  await capturePage(page, 'share-revoked', message);
});

test('mail-feedback', async ({ page, manager, salesperson, mailServer }) => {
  const { data: product } = await manager.api.post('/products', {
    name: 'Water softener WS-40',
    sku: 'WS-40',
    unitPrice: 1200,
    currency: 'USD',
  });
  await manager.api.post('/stakeholders', {
    name: 'Ines Duarte',
    email: STAKEHOLDER_EMAIL,
    productIds: [product.id],
  });
  await salesperson.api.put(`/feedback/${randomUUID()}`, {
    kind: 'complaint',
    customerName: 'Harbour Foods',
    productId: product.id,
    priority: 'high',
    description: 'The bypass valve drips after every regeneration.',
    attachmentId: await uploadPriceList(salesperson),
  });
  await captureMail(
    page,
    'feedback',
    await mailServer.takeMessage(STAKEHOLDER_EMAIL),
  );
});
