import { expect, test } from './support/fixtures';
import {
  chooseFile,
  fillFields,
  openAdminScreen,
  pressButton,
  setOnline,
} from './support/steps';

const BOLT = { name: 'Bolt', sku: 'B1', unitPrice: '10.00', currency: 'USD' };

const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

async function chooseOption(page, label, searchText) {
  await pressButton(page, new RegExp(`^${label}: `));
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('searchbox').fill(searchText);
  await sheet.getByRole('button', { name: searchText }).click();
}

test('a manager sets up a new company from the Admin tab', async ({
  manager,
  managerPage: page,
}) => {
  await pressButton(page, /Set up your company/);
  await fillFields(page, { 'Company name': 'Nordvik Marine' });
  await chooseOption(page, 'Currency', 'Norwegian');
  await chooseOption(page, 'Time zone', 'Oslo');

  await pressButton(page, 'Save company');

  await expect(
    page.getByRole('button', { name: 'Set up your company: done' }),
  ).toBeVisible();
  expect((await manager.api.get('/organization')).data).toMatchObject({
    name: 'Nordvik Marine',
    currency: 'NOK',
    timeZone: 'Europe/Oslo',
  });
});

test('an uploaded logo is shown on the Company screen', async ({
  managerPage: page,
}) => {
  await openAdminScreen(page, 'Company');
  await pressButton(page, /Add logo/);

  await chooseFile(page, 'Files', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: PIXEL_PNG,
  });

  await expect(
    page.getByLabel('Company logo').and(page.locator(':not([role=dialog])')),
  ).toBeVisible();
});

test('a price list is previewed and then imported', async ({
  manager,
  managerPage: page,
}) => {
  await manager.api.post('/products', BOLT);
  await openAdminScreen(page, 'Products');
  await pressButton(page, 'Import price list');
  await chooseFile(page, 'Choose file', {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name;SKU;Price\nBolt;B1;12,50\nÉcrou;007;1.234,50\nWasher;W1;1,250\n',
      'latin1',
    ),
  });
  await expect(page.getByText('Row 4 · Washer')).toBeVisible();
  await page.getByRole('radio', { name: 'Updated 1' }).click();
  await expect(page.getByText('Row 2 · B1 · Was $10.00')).toBeVisible();

  await pressButton(page, 'Import 2 products');

  await expect(
    page.getByRole('button', { name: /Bolt.*B1.*\$12\.50/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Écrou.*007.*\$1,234\.50/ }),
  ).toBeVisible();
});

test('a catalogue change is on the phone after an offline restart', async ({
  manager,
  managerPage: page,
}) => {
  await manager.api.post('/products', BOLT);
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Bolt'),
  );

  await setOnline(page, false);
  await page.reload();
  await openAdminScreen(page, 'Products');

  await expect(page.getByRole('button', { name: 'Bolt' })).toBeVisible();
});
