import { Button, ButtonRow } from 'src/components/common';
import { isEditable } from 'src/components/screens/quotations/quotationLabels';
import {
  useDuplicateCommand,
  usePdfCommand,
} from 'src/components/screens/quotations/useQuotationCommands';
import { useQuotationWrite } from 'src/hooks/quotations';
import type { Quotation } from 'src/networking/quotations';

interface DetailFooterProps {
  quotation: Quotation;
  isOwner: boolean;
  onEdit(): void;
  onRetry(): void;
}

export function DetailFooter({
  quotation,
  isOwner,
  onEdit,
  onRetry,
}: DetailFooterProps) {
  const { duplicate, isDuplicating } = useDuplicateCommand(quotation.id);
  const { openPdf, isOpeningPdf } = usePdfCommand();
  // The banner of a refused write has its own Edit action.
  const isRefused = Boolean(useQuotationWrite(quotation.id)?.refusal);
  const canEdit = isOwner && isEditable(quotation) && !isRefused;
  const canRetry =
    isOwner &&
    quotation.status === 'failed' &&
    quotation.outcome !== 'withdrawn';

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="content-copy"
        label="Duplicate"
        isLoading={isDuplicating}
        onPress={duplicate}
      />
      <Button
        variant={canEdit || canRetry ? 'secondary' : 'primary'}
        icon="file-pdf-box"
        label="View PDF"
        isLoading={isOpeningPdf}
        onPress={() => openPdf(quotation)}
      />
      {canEdit && (
        <Button icon="pencil-outline" label="Edit" onPress={onEdit} />
      )}
      {canRetry && (
        <Button
          icon="refresh"
          label="Retry"
          isLoading={quotation.isSending}
          onPress={onRetry}
        />
      )}
    </ButtonRow>
  );
}
