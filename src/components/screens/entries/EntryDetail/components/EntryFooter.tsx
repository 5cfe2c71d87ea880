import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Button,
  ButtonRow,
  ConfirmSheet,
  showToast,
} from 'src/components/common';
import { useEntryActions } from 'src/hooks/entries';
import type { Entry } from 'src/networking/entries';

interface EntryFooterProps {
  entry: Entry;
  onEdit(): void;
}

export function EntryFooter({ entry, onEdit }: EntryFooterProps) {
  const navigation = useNavigation();
  const { deleteEntry } = useEntryActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    navigation.goBack();
    deleteEntry(entry);
    showToast('Entry deleted');
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setIsConfirming(true)}
        />
        <Button icon="pencil-outline" label="Edit" onPress={onEdit} />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete this entry?"
        message={`Your entry with ${entry.contactName} will be deleted for you and your manager.`}
        confirmLabel="Delete entry"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
