import { ConfirmSheet, showToast } from 'src/components/common';
import { useQuotationActions } from 'src/hooks/quotations';
import type { Quotation } from 'src/networking/quotations';

interface DeleteDraftSheetProps {
  isOpen: boolean;
  draft: Quotation;
  onClose(): void;
  /** Runs on confirmation, before the draft disappears. */
  onDelete?(): void;
}

export function DeleteDraftSheet({
  draft,
  onDelete,
  ...sheetProps
}: DeleteDraftSheetProps) {
  const { deleteDraft } = useQuotationActions();
  const subject = draft.customerName
    ? `Your draft for ${draft.customerName}`
    : 'Your draft without a customer';

  function confirmDeletion() {
    sheetProps.onClose();
    onDelete?.();
    deleteDraft(draft);
    showToast('Draft deleted');
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this draft?"
      message={`${subject} will be deleted. It has not been sent.`}
      confirmLabel="Delete draft"
      onConfirm={confirmDeletion}
    />
  );
}
