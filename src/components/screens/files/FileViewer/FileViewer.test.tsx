import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from 'dev/testing/factories';
import { buildLockerFile } from 'dev/testing/fileFactories';
import { renderLockerFile } from 'dev/testing/renderLocker';
import { pressButton } from 'dev/testing/steps';

function renderFile(name = 'prices.pdf') {
  return renderLockerFile({ file: buildLockerFile(buildUser(), { name }) });
}

it.each([
  ['prices.pdf', 'pdf-view'],
  ['demo.mov', 'video-view'],
])('previews %s in the app', async (name, testId) => {
  await renderFile(name);

  await pressButton('Open');

  expect(await screen.findByTestId(testId)).toBeOnTheScreen();
});

it('previews an image in the app', async () => {
  await renderFile('site.jpg');

  await pressButton('Open');

  expect(await screen.findByLabelText('Price list')).toHaveProp('source', {
    uri: expect.stringMatching(/cache\/files\/.*\.jpg$/),
  });
});

it('opens an Office file in the system viewer', async () => {
  const { device } = await renderFile('pitch.pptx');

  await pressButton('Open');

  await waitFor(() =>
    expect(device.openedFiles).toMatchObject([{ name: 'pitch.pptx' }]),
  );
});

it('says so when no app opens the file', async () => {
  const { device } = await renderFile('pitch.pptx');
  device.hasSystemViewer = false;

  await pressButton('Open');

  expect(await screen.findByText('No app opens this file')).toBeOnTheScreen();
});

it('explains a preview that fails', async () => {
  await renderFile();
  await pressButton('Open');

  fireEvent(await screen.findByTestId('pdf-view'), 'error');

  expect(screen.getByText("Can't preview this file")).toBeOnTheScreen();
});

it('shares a copy under the name of the file', async () => {
  const { device } = await renderFile('価格表.pdf');
  await pressButton('Open');

  await pressButton('Share a copy');

  expect(device.sharedFiles).toMatchObject([{ name: '価格表.pdf' }]);
});

it("says You're offline for a file that was never opened", async () => {
  const { device } = await renderFile();
  act(() => device.setOnline(false));

  await pressButton('Open');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('opens the file on Retry after a failed download', async () => {
  const { api } = await renderFile();
  const route = 'GET /files/{storageId}';
  const stopFailing = api.forceError(route, 503, 'storage_unavailable');
  await pressButton('Open');
  await screen.findByText("Couldn't load this");
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

it('erases opened files and their index when the session ends', async () => {
  const { api, device } = await renderFile();
  await pressButton('Open');
  await screen.findByTestId('pdf-view');

  api.revokeSessions();
  api.sockets.closeAll(4401);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(device.files.contents.size).toBe(0);
  expect(device.platform.storage.getItem('fileCache.downloads')).toBeNull();
});
