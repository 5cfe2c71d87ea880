import type * as DocumentPicker from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { type FilePicker, FilePickerError, type LocalFile } from 'src/platform';

import { getErrorCode } from './errorCode';
import { getExtension } from './fileName';
import type { NativeFileSystem } from './fileSystem';

export function createDocumentPicker(
  picker: typeof DocumentPicker,
  fileSystem: NativeFileSystem,
): Pick<FilePicker, 'pickDocument'> {
  /** Returns uniform type identifiers on iOS and MIME types on Android. */
  function getTypeFilters(extension: string): string[] {
    // Android's providers use two MIME types for CSV.
    if (extension === 'csv') {
      return [picker.types.csv].flat();
    }
    const type = picker.isKnownType({ kind: 'extension', value: extension });
    const filter = Platform.OS === 'ios' ? type.UTType : type.mimeType;
    return filter ? [filter] : [];
  }

  /** Android's providers can omit the name, or its extension. */
  function getDisplayName(name: string | null, mimeType: string): string {
    if (name && getExtension(name)) {
      return name;
    }
    const type = picker.isKnownType({ kind: 'mimeType', value: mimeType });
    return [name || 'Document', type.preferredFilenameExtension]
      .filter(Boolean)
      .join('.');
  }

  async function importDocument({
    uri,
    name,
    type,
  }: DocumentPicker.DocumentPickerResponse): Promise<LocalFile> {
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new FilePickerError('unreadable');
    }
    const mimeType = type ?? 'application/octet-stream';
    return fileSystem.importFile(copy.localUri, {
      name: getDisplayName(name, mimeType),
      mimeType,
    });
  }

  return {
    async pickDocument(extensions) {
      try {
        const [document] = await picker.pick({
          type: extensions.flatMap(getTypeFilters),
        });
        return await importDocument(document);
      } catch (error) {
        const code = getErrorCode(error);
        if (
          code === picker.errorCodes.OPERATION_CANCELED ||
          code === picker.errorCodes.IN_PROGRESS
        ) {
          return null;
        }
        throw new FilePickerError('unreadable');
      }
    },
  };
}
