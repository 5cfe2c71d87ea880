import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { createEntry, listRecords } from './support/records';
import { fillFields, openTab, pressButton, setOnline } from './support/steps';

const NAMES = { contactName: 'Luc Moreau', company: 'Café Lumière' };

test('a call with a known customer takes five taps from Home, offline too', async ({
  salesperson,
  salespersonPage: page,
}) => {
  await createEntry(salesperson, { ...NAMES, notes: 'First visit' });
  await expect(page.getByLabel('1 entry today')).toBeVisible();
  await setOnline(page, false);

  // Typing uses the keyboard alone, so it relies on the field that has the focus.
  await pressButton(page, 'Log entry');
  await expect(page.getByLabel('Contact name')).toBeFocused();
  await page.keyboard.type('cafe');
  await pressButton(page, 'Use Luc Moreau · Café Lumière');
  await expect(page.getByLabel('Notes')).toBeFocused();
  await page.keyboard.type('Asked for prices');
  await page.getByLabel(/^Type: /).click();
  await page.getByLabel('Call', { exact: true }).click();
  await pressButton(page, 'Save entry');

  await setOnline(page, true);
  await expect
    .poll(() => listRecords(salesperson, '/entries'))
    .toMatchObject([
      { ...NAMES, type: 'call', notes: 'Asked for prices' },
      { notes: 'First visit' },
    ]);
});

test('a customer from years ago is suggested in a new quotation', async ({
  salesperson,
  salespersonPage: page,
}) => {
  await createEntry(salesperson, {
    ...NAMES,
    occurredAt: '2020-01-01T09:00:00Z',
  });

  await pressButton(page, 'New quote');
  await fillFields(page, { 'Customer name': 'lumi' });
  await pressButton(page, /^Use Café Lumière/);

  await expect(page.getByLabel('Customer name')).toHaveValue('Café Lumière');
});

test("a timeline has a salesperson's own records, and everyone's for a manager", async ({
  manager,
  managerPage,
  salesperson,
  salespersonPage,
}) => {
  await createEntry(salesperson, { ...NAMES, notes: 'Site walk' });
  await createEntry(manager, {
    ...NAMES,
    company: 'CAFE LUMIERE',
    notes: 'Discount',
  });
  await salesperson.api.put(`/quotations/${randomUUID()}`, {
    customerName: 'cafe lumiere',
    customerEmail: 'luc@lumiere.example',
    items: [{ description: 'Pump', qty: 1, unitPrice: 50, discountPct: 0 }],
    taxPct: 0,
    notes: '',
  });

  for (const page of [salespersonPage, managerPage]) {
    await openTab(page, 'Entries');
    await pressButton(page, /^Luc Moreau/);
    await pressButton(page, /^Customer history/);
    await expect(page.getByRole('button', { name: /Site walk/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Pump/ })).toBeVisible();
  }

  const managerRow = { name: /Discount/ };
  await expect(managerPage.getByRole('button', managerRow)).toBeVisible();
  await expect(salespersonPage.getByRole('button', managerRow)).toBeHidden();
});
