import { IconButton, showErrorToast } from 'src/components/common';
import { useSharePdf } from 'src/hooks/quotations';
import type { Quotation } from 'src/networking/quotations';

export function ShareButton({ quotation }: { quotation: Quotation }) {
  const { mutate, isPending } = useSharePdf();
  return (
    <IconButton
      icon="share-variant-outline"
      label="Share PDF"
      isLoading={isPending}
      onPress={() => mutate(quotation, { onError: showErrorToast })}
    />
  );
}
