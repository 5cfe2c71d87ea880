import { Button } from 'src/components/common/controls/Button';

import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  /** The sheet stays open until the caller closes it. */
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={variant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
