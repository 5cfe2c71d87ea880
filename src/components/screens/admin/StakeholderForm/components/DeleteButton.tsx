import { useState } from 'react';

import {
  ConfirmSheet,
  IconButton,
  showErrorToast,
  showToast,
} from 'src/components/common';
import { useDeleteStakeholder } from 'src/hooks/stakeholders';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import type { Stakeholder } from 'src/networking/stakeholders';

interface DeleteButtonProps {
  stakeholder: Stakeholder;
  onDeleted(): void;
}

export function DeleteButton({ stakeholder, onDeleted }: DeleteButtonProps) {
  const closeScreen = useCloseScreen();
  const { mutateAsync: deleteStakeholder, isPending } = useDeleteStakeholder();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    try {
      await deleteStakeholder(stakeholder.id);
      onDeleted();
      showToast('Stakeholder deleted');
      closeScreen();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this stakeholder?"
        message={`${stakeholder.name} will no longer get new feedback by e-mail.`}
        confirmLabel="Delete stakeholder"
        isLoading={isPending}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
