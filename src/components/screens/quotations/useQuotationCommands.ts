import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from 'src/components/common';
import {
  useDuplicateQuotation,
  useQuotationActions,
} from 'src/hooks/quotations';
import { describePdf, type Quotation } from 'src/networking/quotations';

import { getQuotationTitle } from './quotationLabels';

/** Duplicates a quotation, then opens the new draft. */
export function useDuplicateCommand(quotationId: string): {
  duplicate(): Promise<void>;
  isDuplicating: boolean;
} {
  const navigation = useNavigation();
  const { mutateAsync, isPending } = useDuplicateQuotation(quotationId);
  return {
    isDuplicating: isPending,
    duplicate: () =>
      mutateAsync().then(({ draft, review }) => {
        showToast('Duplicated as a new draft');
        navigation.navigate('QuoteBuilder', { quotationId: draft.id, review });
      }, showErrorToast),
  };
}

/** Opens a quotation's PDF once the server has its latest revision. */
export function usePdfCommand(): {
  openPdf(quotation: Quotation): void;
  isOpeningPdf: boolean;
} {
  const navigation = useNavigation();
  const { syncDraft } = useQuotationActions();
  const { mutate, isPending } = useMutation({ mutationFn: syncDraft });
  return {
    isOpeningPdf: isPending,
    openPdf: quotation =>
      mutate(quotation.id, {
        onError: showErrorToast,
        onSuccess: () =>
          navigation.navigate('FileViewer', {
            title: getQuotationTitle(quotation),
            file: describePdf(quotation),
          }),
      }),
  };
}
