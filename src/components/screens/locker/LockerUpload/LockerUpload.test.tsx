import { screen, waitFor } from '@testing-library/react-native';

import { renderLocker } from 'dev/testing/renderLocker';
import { fillFields, pressButton } from 'dev/testing/steps';
import { FilePickerError } from 'src/platform';

const PDF = { name: 'Price_list.pdf', mimeType: 'application/pdf' };

async function pickFile(selection = PDF, source = 'Files') {
  const app = await renderLocker();
  app.device.files.selection = selection;
  await screen.findByText('No files yet');
  await pressButton('Upload');
  await pressButton(source);
  return app;
}

async function submitUpload(values = {}) {
  await screen.findByLabelText('Title');
  await fillFields(values);
  await pressButton('Upload');
}

it('lists the file under a title taken from its name', async () => {
  await pickFile();

  await submitUpload();

  expect(
    await screen.findByRole('button', { name: /^Price list/ }),
  ).toBeOnTheScreen();
});

it('sends the tags in lowercase without repeats', async () => {
  const { api } = await pickFile();

  await submitUpload({ Tags: 'Pricing, hotels,,pricing ' });

  await screen.findByText('File uploaded');
  expect(api.records.lockerFiles.list()[0].tags).toEqual(['pricing', 'hotels']);
});

it('refuses more than ten tags under the field', async () => {
  await pickFile();

  await submitUpload({ Tags: 'a,b,c,d,e,f,g,h,i,j,k' });

  expect(await screen.findByText('Use at most 10 tags')).toBeOnTheScreen();
});

it('removes the picked copy after the upload', async () => {
  const { device } = await pickFile();

  await submitUpload();

  await waitFor(() => expect(device.files.contents.size).toBe(0));
});

it('refuses a file over 100 MB on the phone', async () => {
  await pickFile({ ...PDF, sizeBytes: 104_857_601 });

  expect(await screen.findByText(/over the 100 MB limit/)).toBeOnTheScreen();
});

it('explains a refused camera permission', async () => {
  await pickFile(new FilePickerError('permission_denied'), 'Take photo');

  expect(await screen.findByText(/Allow access/)).toBeOnTheScreen();
});

it('shows the progress of the transfer', async () => {
  const { api } = await pickFile();
  api.holdRequests('POST /files');

  await submitUpload();

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading' }),
  ).toHaveAccessibilityValue({ now: 50 });
});

it('adds nothing to the locker after Cancel', async () => {
  const { api } = await pickFile();
  api.holdRequests('POST /files');
  await submitUpload();

  await pressButton('Cancel upload');

  await screen.findByText('Upload cancelled');
  expect(api.getRequests('POST /locker-files')).toEqual([]);
});

it('does not transfer the content again when saving is retried', async () => {
  const { api } = await pickFile();
  const stopFailing = api.forceError('POST /locker-files', 503, 'unavailable');
  await submitUpload();
  await screen.findByText(/server is unavailable/);
  stopFailing();

  await pressButton('Upload');

  await screen.findByText('File uploaded');
  expect(api.getRequests('POST /files')).toHaveLength(1);
});

it('asks before discarding a typed title', async () => {
  await pickFile();
  await fillFields({ Title: 'Prices 2027' });

  await pressButton('Close');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});
