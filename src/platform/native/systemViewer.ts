import type * as DocumentViewer from '@react-native-documents/viewer';

import type { FileViewers } from 'src/platform';

import { getErrorCode } from './errorCode';
import type { NativeFileSystem } from './fileSystem';

export function createSystemViewer(
  viewer: typeof DocumentViewer,
  fileSystem: NativeFileSystem,
): Pick<FileViewers, 'openInSystemViewer'> {
  return {
    async openInSystemViewer(file) {
      const uri = await fileSystem.exportFile(file);
      try {
        await viewer.viewDocument({
          uri,
          mimeType: file.mimeType,
          headerTitle: file.name,
        });
        return true;
      } catch (error) {
        if (
          getErrorCode(error) === viewer.errorCodes.UNABLE_TO_OPEN_FILE_TYPE
        ) {
          return false;
        }
        throw error;
      }
    },
  };
}
