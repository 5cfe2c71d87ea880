import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';

import {
  Banner,
  Button,
  ChoiceField,
  type Option,
  Sheet,
  showToast,
  TextField,
} from 'src/components/common';
import {
  MAX_NOTE_LENGTH,
  OUTCOME_LABELS,
  outcomeSchema,
  type OutcomeValues,
} from 'src/components/screens/quotations/QuotationDetail/outcomeSchema';
import { useRecordOutcome } from 'src/hooks/quotations';
import { useFormSubmit } from 'src/hooks/useFormSubmit';
import type { Quotation } from 'src/networking/quotations';

const DECISION_OPTIONS: Option<OutcomeValues['outcome']>[] = [
  { value: 'accepted', label: 'Accepted' },
  { value: 'declined', label: 'Declined' },
];
const CORRECTION_OPTIONS: typeof DECISION_OPTIONS = [
  ...DECISION_OPTIONS,
  { value: 'awaiting', label: 'Undecided' },
];

interface OutcomeSheetProps {
  quotation: Quotation;
  isOpen: boolean;
  onClose(): void;
}

/** Records an answer that did not come through the customer's page. */
export function OutcomeSheet({
  quotation: { id, outcome, customerName },
  ...sheetProps
}: OutcomeSheetProps) {
  const isDecided = outcome === 'accepted' || outcome === 'declined';
  const { mutateAsync } = useRecordOutcome(id);
  const form = useForm<OutcomeValues>({
    values: { outcome: isDecided ? outcome : 'accepted', note: '' },
    resetOptions: { keepDirtyValues: true },
    resolver: joiResolver(outcomeSchema),
  });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(
    form,
    OUTCOME_LABELS,
    async values => {
      await mutateAsync(values);
      sheetProps.onClose();
      form.reset({ ...values, note: '' }, { keepDirtyValues: false });
      showToast('Outcome saved');
    },
  );

  return (
    <Sheet
      {...sheetProps}
      title={isDecided ? 'Correct the outcome' : 'Record the outcome'}
      message={`What did ${customerName} decide?`}
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button
            label="Save outcome"
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ChoiceField
        control={form.control}
        name="outcome"
        label={OUTCOME_LABELS.outcome}
        options={isDecided ? CORRECTION_OPTIONS : DECISION_OPTIONS}
      />
      <TextField
        control={form.control}
        name="note"
        label={OUTCOME_LABELS.note}
        hint="Optional. Only your team sees it."
        placeholder="Confirmed by phone"
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
