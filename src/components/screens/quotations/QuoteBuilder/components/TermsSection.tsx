import dayjs from 'dayjs';
import { type Control, useWatch } from 'react-hook-form';

import { DateField, FieldRow, TextField } from 'src/components/common';
import { getToday } from 'src/components/screens/quotations/QuoteBuilder/quoteValues';
import {
  MAX_NOTES_LENGTH,
  QUOTE_LABELS,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';

import { CurrencyField } from './CurrencyField';

interface TermsSectionProps {
  control: Control<QuoteValues>;
  timeZone: string;
}

export function TermsSection({ control, timeZone }: TermsSectionProps) {
  const hasItems = useWatch({
    control,
    name: 'items',
    compute: items => items.length > 0,
  });
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="taxPct"
          label={QUOTE_LABELS.taxPct}
          variant="decimal"
          placeholder="0"
          suffix="%"
        />
        <DateField
          control={control}
          name="validUntil"
          label={QUOTE_LABELS.validUntil}
          mode="date"
          minimumDate={dayjs(getToday(timeZone)).toDate()}
        />
      </FieldRow>
      {!hasItems && <CurrencyField control={control} />}
      <TextField
        control={control}
        name="notes"
        label={QUOTE_LABELS.notes}
        variant="multiline"
        isCompact
        placeholder="Delivery, payment or anything you agreed"
        characterLimit={MAX_NOTES_LENGTH}
      />
    </>
  );
}
