import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  ActionSheet,
  ConfirmSheet,
  IconButton,
  showErrorToast,
  showToast,
} from 'src/components/common';
import { useDeleteLockerFile } from 'src/hooks/locker';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import type { LockerFile } from 'src/networking/locker';

export function FileMenu({ file }: { file: LockerFile }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { mutateAsync: deleteFile, isPending } = useDeleteLockerFile(file);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    try {
      await deleteFile();
      showToast('File deleted');
      closeScreen();
    } catch (error) {
      showErrorToast(error);
    }
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title={file.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Edit title and tags',
            icon: 'pencil-outline',
            onPress: () =>
              navigation.navigate('LockerFileForm', { fileId: file.id }),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            tone: 'danger',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this file?"
        message={`“${file.title}” will be deleted for the whole team, and links shared with customers will stop working.`}
        confirmLabel="Delete file"
        isLoading={isPending}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
