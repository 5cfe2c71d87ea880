import { createSystemViewer } from './systemViewer';

function openFile(viewDocument) {
  const errorCodes = { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' };
  return createSystemViewer(
    { viewDocument, errorCodes },
    { exportFile: async file => `file:///exported/${file.name}` },
  ).openInSystemViewer({ name: 'Prices.csv', mimeType: 'text/csv' });
}

it('opens the copy that has the display name', async () => {
  const viewDocument = jest.fn().mockResolvedValue(null);

  expect(await openFile(viewDocument)).toBe(true);
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///exported/Prices.csv',
    mimeType: 'text/csv',
    headerTitle: 'Prices.csv',
  });
});

it('resolves to false when no installed app opens the type', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };

  expect(await openFile(() => Promise.reject(error))).toBe(false);
});

it('propagates any other failure', async () => {
  const error = { code: 'NULL_PRESENTER' };

  await expect(openFile(() => Promise.reject(error))).rejects.toBe(error);
});
