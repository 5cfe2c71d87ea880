import dayjs from 'dayjs';
import { Platform } from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { type FilePicker, FilePickerError, type LocalFile } from 'src/platform';

import { getExtension } from './fileName';
import type { NativeFileSystem } from './fileSystem';

/** Converts HEIC to JPEG; iOS re-encodes only when `quality` is below 1. */
const JPEG_OPTIONS = {
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const;

/** At up to 20 Mbit/s for 1080p, this stays below the 100 MB upload limit. */
const MAX_RECORDING_SECONDS = 30;

const ERROR_CODES = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'unreadable',
} as const;

export function createMediaPicker(
  picker: typeof ImagePicker,
  fileSystem: NativeFileSystem,
): Omit<FilePicker, 'pickDocument'> {
  async function importMedia({
    didCancel,
    errorCode,
    assets,
  }: ImagePicker.ImagePickerResponse): Promise<LocalFile | null> {
    if (didCancel) {
      return null;
    }
    const { uri, type } = assets?.[0] ?? {};
    if (!uri || !type) {
      throw new FilePickerError(ERROR_CODES[errorCode ?? 'others']);
    }
    try {
      return await fileSystem.importFile(uri, {
        name: createDisplayName(uri, type),
        mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
      });
    } catch {
      throw new FilePickerError('unreadable');
    }
  }

  return {
    async pickFromLibrary(kind) {
      return importMedia(
        await picker.launchImageLibrary({ ...JPEG_OPTIONS, mediaType: kind }),
      );
    },

    async captureWithCamera(kind) {
      await requireCameraPermission();
      return importMedia(
        await picker.launchCamera({
          ...JPEG_OPTIONS,
          mediaType: kind,
          durationLimit: MAX_RECORDING_SECONDS,
          presentationStyle: 'fullScreen',
        }),
      );
    },
  };
}

/**
 * Without permission, iOS shows a black viewfinder and the library reports no
 * error. Android delegates to the camera app, which has its own permission.
 */
async function requireCameraPermission(): Promise<void> {
  if (Platform.OS !== 'ios') {
    return;
  }
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw new FilePickerError(
      status === RESULTS.UNAVAILABLE
        ? 'camera_unavailable'
        : 'permission_denied',
    );
  }
}

/** The library's own file names are generated identifiers. */
function createDisplayName(uri: string, mimeType: string): string {
  const label = mimeType.startsWith('video/') ? 'Video' : 'Photo';
  const timestamp = dayjs().format('YYYY-MM-DD HH.mm');
  return `${label} ${timestamp}${getExtension(uri).toLowerCase()}`;
}
