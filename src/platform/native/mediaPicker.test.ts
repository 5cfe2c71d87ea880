import { Platform } from 'react-native';
import { request } from 'react-native-permissions';

import { createFileSystem } from './fileSystem';
import { createMediaPicker } from './mediaPicker';
import { createFakeBlobFileSystem } from './testing/fakeBlobFileSystem';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PHOTO = { assets: [{ uri: 'file:///tmp/1F2E.jpg', type: 'image/jpg' }] };
const VIDEO = {
  assets: [{ uri: 'file:///tmp/3D4C.MOV', type: 'video/quicktime' }],
};

function createPicker(response) {
  const fs = createFakeBlobFileSystem();
  fs.seedFile('/tmp/1F2E.jpg', 'photo');
  fs.seedFile('/tmp/3D4C.MOV', 'video');
  const launchPicker = jest.fn(async () => response);
  const library = {
    launchCamera: launchPicker,
    launchImageLibrary: launchPicker,
  };
  return { launchPicker, ...createMediaPicker(library, createFileSystem(fs)) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 9, 5) });
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
});

it('returns a photo with a readable name and the standard JPEG type', async () => {
  expect(await createPicker(PHOTO).pickFromLibrary('photo')).toEqual({
    path: expect.stringMatching(/^cache\/picked\/.+\.jpg$/),
    name: 'Photo 2027-01-12 09.05.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 5,
  });
});

it('names a recording as a video', async () => {
  const file = await createPicker(VIDEO).captureWithCamera('video');

  expect(file.name).toBe('Video 2027-01-12 09.05.mov');
});

it('requests the options that convert HEIC to JPEG', async () => {
  const picker = createPicker(PHOTO);

  await picker.pickFromLibrary('mixed');

  expect(picker.launchPicker).toHaveBeenCalledWith({
    mediaType: 'mixed',
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

it('resolves to null when the user cancels', async () => {
  const picker = createPicker({ didCancel: true });

  expect(await picker.pickFromLibrary('photo')).toBeNull();
});

it.each([
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [] }, 'unreadable'],
  [{ assets: [{ uri: 'file:///missing', type: 'image/png' }] }, 'unreadable'],
])('rejects the response %j with code=%s', async (response, code) => {
  await expect(
    createPicker(response).captureWithCamera('photo'),
  ).rejects.toMatchObject({ code });
});

it.each([
  ['blocked', 'permission_denied'],
  ['unavailable', 'camera_unavailable'],
])('rejects the iOS camera status %s with code=%s', async (status, code) => {
  request.mockResolvedValue(status);

  await expect(
    createPicker(PHOTO).captureWithCamera('photo'),
  ).rejects.toMatchObject({ code });
});

it('needs no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  request.mockResolvedValue('blocked');

  const file = await createPicker(PHOTO).captureWithCamera('photo');

  expect(file.mimeType).toBe('image/jpeg');
});
