import { screen, waitFor } from '@testing-library/react-native';

import { buildManager } from 'dev/testing/factories';
import { renderApp } from 'dev/testing/renderApp';
import { openAdminScreen, pressButton } from 'dev/testing/steps';

const PREVIEW_ROUTE = 'POST /products/import/preview';

async function openImport(selection = {}) {
  const app = await renderApp({ user: buildManager() });
  app.device.files.selection = {
    name: 'prices.csv',
    mimeType: 'text/csv',
    ...selection,
  };
  await openAdminScreen('Products');
  await pressButton('Import price list');
  return app;
}

it('shows a refused row with its number and reason', async () => {
  await openImport();

  await pressButton('Choose file');

  expect(await screen.findByText('Row 3 · Nut')).toBeOnTheScreen();
  expect(screen.getByText(/“1,250” could mean thousands/)).toBeOnTheScreen();
});

it('removes the picked file after the import', async () => {
  const { device } = await openImport();
  await pressButton('Choose file');

  await pressButton('Import 1 product');

  await screen.findByText('1 product imported');
  await waitFor(() => expect(device.files.contents.size).toBe(0));
});

it('previews again when the catalog has changed', async () => {
  const { api } = await openImport();
  api.forceError('POST /products/import', 409, 'stale_preview');
  await pressButton('Choose file');

  await pressButton('Import 1 product');

  await waitFor(() => expect(api.getRequests(PREVIEW_ROUTE)).toHaveLength(2));
});

it('names a missing column', async () => {
  const { api } = await openImport();
  api.forceError(PREVIEW_ROUTE, 422, 'invalid_price_list', { sku: 'required' });

  await pressButton('Choose file');

  expect(await screen.findByText(/^No column is titled SKU/)).toBeOnTheScreen();
});

it.each([
  [{ sizeBytes: 5 * 1024 * 1024 + 1 }, /The limit is 5 MB/],
  [{ name: 'prices.xls' }, /Only CSV and XLSX/],
])('refuses %j without uploading it', async (selection, expectedMessage) => {
  const { api } = await openImport(selection);

  await pressButton('Choose file');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

it('returns to the guide when the check is cancelled', async () => {
  const { api } = await openImport();
  api.holdRequests(PREVIEW_ROUTE);
  await pressButton('Choose file');

  await pressButton('Cancel');

  expect(
    await screen.findByText('Bring in your spreadsheet'),
  ).toBeOnTheScreen();
});
