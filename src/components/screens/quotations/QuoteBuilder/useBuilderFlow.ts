import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showToast } from 'src/components/common';
import { usePdfCommand } from 'src/components/screens/quotations/useQuotationCommands';
import { useIsOnline } from 'src/hooks/services';
import type { Quotation } from 'src/networking/quotations';
import type { ScreenProps } from 'src/routes/types';

import type { SaveIntent } from './useQuoteForm';

export interface BuilderFlow {
  /** Keys the form, so that it starts again from each saved revision. */
  saveCount: number;
  isOpeningPdf: boolean;
  /** The revision that was on screen at Send, while the send sheet is open. */
  revisionToSend: number | null;
  closeSendSheet(): void;
  handleSave(draft: Quotation, intent: SaveIntent): void;
}

/** Holds what outlives the form: the steps that follow a save. */
export function useBuilderFlow(): BuilderFlow {
  const navigation = useNavigation<ScreenProps<'QuoteBuilder'>['navigation']>();
  const isOnline = useIsOnline();
  const { openPdf, isOpeningPdf } = usePdfCommand();
  const [saveCount, setSaveCount] = useState(0);
  const [revisionToSend, setRevisionToSend] = useState<number | null>(null);

  function handleSave(draft: Quotation, intent: SaveIntent): void {
    if (intent === 'close') {
      showToast('Draft saved');
      navigation.goBack();
      return;
    }
    navigation.setParams({ quotationId: draft.id });
    setSaveCount(count => count + 1);
    if (!isOnline) {
      showToast("You're offline. The draft is saved and not sent yet.", {
        tone: 'error',
      });
    } else if (intent === 'send') {
      setRevisionToSend(draft.revision);
    } else {
      openPdf(draft);
    }
  }

  return {
    saveCount,
    isOpeningPdf,
    revisionToSend,
    closeSendSheet: () => setRevisionToSend(null),
    handleSave,
  };
}
