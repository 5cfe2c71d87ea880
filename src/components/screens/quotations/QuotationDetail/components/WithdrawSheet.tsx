import { ConfirmSheet, showErrorToast, showToast } from 'src/components/common';
import { useWithdrawQuotation } from 'src/hooks/quotations';
import type { Quotation } from 'src/networking/quotations';

interface WithdrawSheetProps {
  quotation: Quotation;
  isOpen: boolean;
  onClose(): void;
}

export function WithdrawSheet({
  quotation: { id, number, customerName },
  ...sheetProps
}: WithdrawSheetProps) {
  const { mutate, isPending } = useWithdrawQuotation();

  function confirmWithdrawal() {
    mutate(id, {
      onError: showErrorToast,
      onSuccess() {
        sheetProps.onClose();
        showToast(`${number} withdrawn`);
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Withdraw ${number}?`}
      message={`${customerName} can no longer open or accept it, and it leaves your totals. This can't be undone.`}
      confirmLabel="Withdraw quotation"
      isLoading={isPending}
      onConfirm={confirmWithdrawal}
    />
  );
}
