import { useEffect, useRef } from 'react';

import { useQuotationActions, useQuotationWrite } from 'src/hooks/quotations';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import { showFieldErrors, useFormSubmit } from 'src/hooks/useFormSubmit';
import type { Quotation } from 'src/networking/quotations';

import { findAmountViolations, findSendViolations } from './quoteChecks';
import {
  applyQuoteValues,
  getQuoteValues,
  getToday,
  hasEqualContent,
} from './quoteValues';
import { draftSchema, FIELD_LABELS, type QuoteValues } from './schema';

/** What follows the save. */
export type SaveIntent = 'close' | 'preview' | 'send';

export interface QuoteFormOptions {
  draft: Quotation;
  /** True while `draft` has never been saved. */
  isNew: boolean;
  /** The organization's zone, which decides when a validity date has passed. */
  timeZone: string;
  onSaved(draft: Quotation, intent: SaveIntent): void;
}

interface QuoteForm extends DraftedForm<QuoteValues> {
  submitFor(intent: SaveIntent): Promise<void>;
  errorMessage: string | null;
}

export function useQuoteForm({
  draft,
  isNew,
  timeZone,
  onSaved,
}: QuoteFormOptions): QuoteForm {
  const { saveDraft } = useQuotationActions();
  const refusal = useQuotationWrite(draft.id)?.refusal;
  const intent = useRef<SaveIntent>('close');
  const draftedForm = useDraftedForm({
    // A prefilled customer must not be replaced by another's unsaved values.
    formKey: `quotation.${isNew ? `new.${draft.customerName}` : draft.id}`,
    schema: draftSchema,
    initialValues: getQuoteValues(draft),
  });
  const { form, removeDraft } = draftedForm;

  useEffect(() => {
    showFieldErrors(form, FIELD_LABELS, refusal?.fields ?? {});
  }, [form, refusal]);

  function saveValues(values: QuoteValues): void {
    const violations = [
      ...findAmountViolations(values),
      ...(intent.current === 'send'
        ? findSendViolations(values, getToday(timeZone))
        : []),
    ];
    if (violations.length > 0) {
      violations.forEach(({ path, message }) =>
        form.setError(path, { message }),
      );
      return;
    }
    const editedDraft = applyQuoteValues(draft, values);
    const isStored = !isNew && !refusal && hasEqualContent(draft, editedDraft);
    const savedDraft = isStored ? draft : saveDraft(editedDraft);
    removeDraft();
    onSaved(savedDraft, intent.current);
  }

  const { submit, errorMessage } = useFormSubmit(
    form,
    FIELD_LABELS,
    saveValues,
  );

  return {
    ...draftedForm,
    errorMessage,
    submitFor(nextIntent) {
      intent.current = nextIntent;
      return submit();
    },
  };
}
