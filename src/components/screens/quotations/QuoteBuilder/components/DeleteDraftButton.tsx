import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from 'src/components/common';
import { DeleteDraftSheet } from 'src/components/screens/quotations/DeleteDraftSheet';
import type { Quotation } from 'src/networking/quotations';

interface DeleteDraftButtonProps {
  draft: Quotation;
  onDelete(): void;
}

export function DeleteDraftButton({ draft, onDelete }: DeleteDraftButtonProps) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDraftSheet
        draft={draft}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDelete={() => {
          onDelete();
          navigation.goBack();
        }}
      />
    </>
  );
}
