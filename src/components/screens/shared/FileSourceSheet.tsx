import { ActionSheet, showToast } from 'src/components/common';
import { FilePickerError, type LocalFile, usePlatform } from 'src/platform';
import { getUploadRefusal, UPLOAD_EXTENSIONS } from 'src/utils/files';

const PICKER_MESSAGES: Record<FilePickerError['code'], string> = {
  permission_denied: "Allow access in your phone's settings, then try again.",
  camera_unavailable: "The camera isn't available on this phone.",
  unreadable: "That file couldn't be read. Choose another one.",
};

export function showPickerError(error: unknown): void {
  const code = error instanceof FilePickerError ? error.code : 'unreadable';
  showToast(PICKER_MESSAGES[code], { tone: 'error' });
}

interface FileSourceSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Receives an acceptable file, which the caller then owns and removes. */
  onPick(file: LocalFile): void;
}

export function FileSourceSheet({
  onPick,
  ...sheetProps
}: FileSourceSheetProps) {
  const { filePicker, fileSystem } = usePlatform();

  async function acceptSelection(selection: Promise<LocalFile | null>) {
    const file = await selection.catch(showPickerError);
    if (!file) {
      return;
    }
    const refusal = getUploadRefusal(file);
    if (refusal) {
      showToast(refusal, { tone: 'error' });
      await fileSystem.removePath(file.path);
    } else {
      onPick(file);
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      message="Documents, slides, sheets, photos and videos up to 100 MB."
      actions={[
        {
          label: 'Files',
          icon: 'folder-outline',
          tone: 'info',
          onPress: () =>
            acceptSelection(filePicker.pickDocument(UPLOAD_EXTENSIONS)),
        },
        {
          label: 'Photo library',
          icon: 'image-multiple-outline',
          onPress: () => acceptSelection(filePicker.pickFromLibrary('mixed')),
        },
        {
          label: 'Take photo',
          icon: 'camera-outline',
          tone: 'warning',
          onPress: () => acceptSelection(filePicker.captureWithCamera('photo')),
        },
        {
          label: 'Record video',
          icon: 'video-outline',
          tone: 'violet',
          onPress: () => acceptSelection(filePicker.captureWithCamera('video')),
        },
      ]}
    />
  );
}
