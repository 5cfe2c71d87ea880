import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createEntry } from './support/records';
import { LIVE_UPDATE, pressButton } from './support/steps';

/** Returns the path of the draft. */
async function saveDraft(member) {
  const path = `/quotations/${randomUUID()}`;
  await member.api.put(path, {
    customerName: 'Café Rouge',
    customerEmail: 'dana@harbour.example',
    items: [
      { description: 'Pump', qty: '1', unitPrice: '100', discountPct: '0' },
    ],
    taxPct: '0',
    notes: '',
    validUntil: '2099-01-01',
  });
  return path;
}

test('Team Map has a marker with a time for each of two members', async ({
  salesperson,
  createMember,
  managerPage: page,
}) => {
  const colleague = await createMember({
    name: 'Lena Fischer',
    email: 'lena@company.example',
  });
  await createEntry(salesperson, { location: { lat: 53.48, lng: -2.24 } });
  await createEntry(colleague, { location: { lat: 51.51, lng: -0.13 } });

  await pressButton(page, 'Map');

  await expect(page.getByRole('button', { name: ', reported ' })).toHaveText([
    /^LF\d+:\d\d/,
    /^SR\d+:\d\d/,
  ]);
});

test('a filtered set of 30 quotations arrives as a CSV with 30 rows', async ({
  manager,
  salesperson,
  mailServer,
  managerPage: page,
}) => {
  await saveDraft(manager);
  await Promise.all(Array.from({ length: 30 }, () => saveDraft(salesperson)));
  await pressButton(page, 'Quotes');
  await pressButton(page, 'Member: All members');
  await page.getByRole('radio', { name: 'Sam Rivera' }).click();

  await pressButton(page, 'Export');

  await expect(page.getByText('Sending 30 rows')).toBeVisible();
  const { attachments } = await mailServer.takeMessage(manager.user.email);
  const rows = attachments[0].content.toString().trim().split('\r\n').slice(1);
  expect(rows).toEqual(
    Array(30).fill(expect.stringContaining('"Sam Rivera","Café Rouge"')),
  );
});

test('the dashboard counts a new entry live', async ({
  salesperson,
  managerPage: page,
}) => {
  await expect(page.getByRole('button', { name: 'Entries: 0' })).toBeVisible();

  await createEntry(salesperson);

  await expect(page.getByRole('button', { name: 'Entries: 1' })).toBeVisible(
    LIVE_UPDATE,
  );
});

test('tapping a point of the line chart shows its value', async ({
  salesperson,
  managerPage: page,
}) => {
  await Promise.all(Array.from({ length: 7 }, () => createEntry(salesperson)));
  const chart = page.getByRole('img', { name: /^Entries per day: 7 entries/ });
  const { width, height } = await chart.boundingBox();

  await chart.click({ position: { x: width - 16, y: height / 2 } });

  await expect(chart).toContainText('Entries: 7');
});

test("a salesperson's bar opens the quotations that it counts", async ({
  manager,
  salesperson,
  managerPage: page,
}) => {
  await manager.api.put('/organization', {
    name: 'Clearwater Systems',
    currency: 'USD',
    timeZone: 'UTC',
  });
  await saveDraft(salesperson);
  for (const member of [manager, salesperson]) {
    await member.api.post(`${await saveDraft(member)}/send`, {});
  }

  await pressButton(page, /^Sam Rivera · 1 sent/);

  await expect(page.getByRole('button', { name: /^Café Rouge/ })).toHaveText([
    /Sam Rivera/,
  ]);
});
