import { createShareSheet } from './shareSheet';

const FILE = { name: 'Prices.pdf', mimeType: 'application/pdf' };

/** Behaves like react-native-share when the user dismisses the sheet. */
const openAndDismissSheet = jest.fn(async ({ failOnCancel = true }) => {
  if (failOnCancel) {
    throw new Error('User did not share');
  }
});

const shareSheet = createShareSheet(
  { open: openAndDismissSheet },
  { exportFile: async file => `file:///exported/${file.name}` },
);

it('shares the copy that has the display name', async () => {
  await shareSheet.shareFile(FILE);

  expect(openAndDismissSheet.mock.lastCall[0]).toMatchObject({
    url: 'file:///exported/Prices.pdf',
    type: 'application/pdf',
  });
});

it('resolves when the sheet of a file is dismissed', async () => {
  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});

it('resolves when the sheet of a link is dismissed', async () => {
  const link = { url: 'https://sales.example/shared/1', title: 'Prices' };

  await expect(shareSheet.shareLink(link)).resolves.toBeUndefined();
});
