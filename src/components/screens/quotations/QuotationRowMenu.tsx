import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  IconButton,
  type SheetAction,
} from 'src/components/common';
import type { Quotation } from 'src/networking/quotations';
import { spacing } from 'src/theme';

import { DeleteDraftSheet } from './DeleteDraftSheet';
import { getCustomerLabel, getQuotationTitle } from './quotationLabels';
import { useDuplicateCommand } from './useQuotationCommands';

interface QuotationRowMenuProps {
  quotation: Quotation;
  canDelete: boolean;
  onOpen(): void;
}

export function QuotationRowMenu({
  quotation,
  canDelete,
  onOpen,
}: QuotationRowMenuProps) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { duplicate, isDuplicating } = useDuplicateCommand(quotation.id);
  const closeSheet = () => setOpenSheet(null);
  const actions: SheetAction[] = [
    { label: 'Open', icon: 'file-document-outline', onPress: onOpen },
    {
      label: 'Duplicate',
      description: "A new draft at today's catalogue prices",
      icon: 'content-copy',
      tone: 'info',
      onPress: duplicate,
    },
  ];
  if (canDelete) {
    actions.push({
      label: 'Delete',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${getCustomerLabel(quotation)}`}
        color="tertiary"
        isLoading={isDuplicating}
        onPress={() => setOpenSheet('menu')}
        style={styles.button}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={getCustomerLabel(quotation)}
        message={getQuotationTitle(quotation)}
        actions={actions}
      />
      <DeleteDraftSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        draft={quotation}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
