import { screen, waitFor } from '@testing-library/react-native';

import { renderFilledFeedbackForm } from 'dev/testing/feedbackSteps';
import { fillFields, openTab, pressButton } from 'dev/testing/steps';

const PUT_ROUTE = 'PUT /feedback/{id}';
const UPLOAD_ROUTE = 'POST /files';

async function attachPhoto(device, name = 'leak.jpg') {
  device.files.selection = { name, mimeType: 'image/jpeg' };
  await pressButton(/^Attach a file/);
  await pressButton('Take photo');
  await screen.findByText(name);
}

async function renderFormWithAttachment() {
  const app = await renderFilledFeedbackForm();
  await attachPhoto(app.device);
  return app;
}

async function openRefusedFeedback() {
  const app = await renderFormWithAttachment();
  const stopError = app.api.forceError(
    UPLOAD_ROUTE,
    415,
    'unsupported_file_type',
  );
  await pressButton('Submit');
  await screen.findByText('Not synced');
  stopError();
  await pressButton(/^Harbour Foods/);
  return app;
}

async function waitUntilSynced(api) {
  await waitFor(() => expect(api.records.feedback.list()).toHaveLength(1));
  await waitFor(() =>
    expect(screen.queryByText(/^Pending/)).not.toBeOnTheScreen(),
  );
}

function listPaths(device) {
  return [...device.files.contents.keys()];
}

it('shows Pending until the feedback syncs', async () => {
  const { api, device } = await renderFilledFeedbackForm();
  device.setOnline(false);
  await pressButton('Submit');
  await screen.findByText('Pending');

  device.setOnline(true);

  await waitUntilSynced(api);
  expect(api.state.sentMail).toHaveLength(1);
});

it('syncs the attachment after a restart and a purged cache', async () => {
  const { api, device, restartApp } = await renderFormWithAttachment();
  device.setOnline(false);
  await pressButton('Submit');
  await device.files.system.removePath('cache/');
  await restartApp();

  device.setOnline(true);

  await waitUntilSynced(api);
  expect(api.records.feedback.list()[0].attachment.name).toBe('leak.jpg');
});

it('removes the copy of the attachment once synced', async () => {
  const { api, device } = await renderFormWithAttachment();

  await pressButton('Submit');

  await waitUntilSynced(api);
  expect(listPaths(device)).toEqual([]);
});

it('uploads and notifies once when the first response is lost', async () => {
  const { api } = await renderFormWithAttachment();
  api.loseNextResponse(PUT_ROUTE);

  await pressButton('Submit');

  await waitUntilSynced(api);
  expect(api.getRequests(PUT_ROUTE)).toHaveLength(2);
  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  expect(api.state.sentMail).toHaveLength(1);
});

it('uploads again when the server has deleted the first upload', async () => {
  const { api } = await renderFormWithAttachment();
  const stopError = api.forceError(PUT_ROUTE, 503, 'unavailable');
  await pressButton('Submit');
  await waitFor(() => expect(api.getRequests(PUT_ROUTE)).not.toEqual([]));

  api.records.files.clear();
  stopError();

  await waitUntilSynced(api);
  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('keeps the feedback when its upload is cancelled', async () => {
  const { api } = await renderFormWithAttachment();
  api.holdRequests(UPLOAD_ROUTE);
  await pressButton('Submit');
  await pressButton(/^Harbour Foods/);

  await pressButton('Cancel upload');

  expect(
    await screen.findByText('Not synced. The transfer was cancelled.'),
  ).toBeVisible();
});

it('syncs refused feedback after an edit', async () => {
  const { api, device } = await openRefusedFeedback();
  await pressButton('Edit');
  await pressButton('Remove attachment');
  await fillFields({ Description: 'The seal leaks daily.' });

  await pressButton('Submit');

  await waitUntilSynced(api);
  expect(api.records.feedback.list()).toMatchObject([
    { description: 'The seal leaks daily.', attachment: null },
  ]);
  expect(listPaths(device)).toEqual([]);
});

it('keeps the queued attachment when an edit is abandoned', async () => {
  const { device } = await openRefusedFeedback();
  await pressButton('Edit');
  await pressButton('Remove attachment');

  await pressButton('Close');

  expect(listPaths(device)).toHaveLength(1);
});

it('removes every file of discarded feedback', async () => {
  const { device } = await openRefusedFeedback();
  await pressButton('Edit');
  await pressButton('Remove attachment');
  await attachPhoto(device, 'valve.jpg');
  await pressButton('Close');

  await pressButton('Discard');
  await pressButton('Discard changes');

  expect(await screen.findByText('No feedback yet')).toBeVisible();
  expect(listPaths(device)).toEqual([]);
});

it('removes the attachment of a discarded draft', async () => {
  const { device, restartApp } = await renderFormWithAttachment();
  await restartApp();
  await openTab('Feedback');
  await screen.findByText('leak.jpg');

  await pressButton('Discard');

  expect(listPaths(device)).toEqual([]);
});
