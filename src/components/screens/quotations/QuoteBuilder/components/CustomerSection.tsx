import { useState } from 'react';
import { useFormState, type UseFormReturn, useWatch } from 'react-hook-form';

import { Avatar, ListRow, RowGroup, TextField } from 'src/components/common';
import {
  QUOTE_LABELS,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';

import { FormSection } from './FormSection';

const FIELD_NAMES = ['customerName', 'customerEmail'] as const;

/** A complete customer shows as a card, which opens the fields when tapped. */
export function CustomerSection({
  form: { control, setFocus },
}: {
  form: UseFormReturn<QuoteValues>;
}) {
  const [name, email] = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const [isEditing, setIsEditing] = useState(false);
  const needsInput =
    !name || !email || FIELD_NAMES.some(fieldName => errors[fieldName]);
  if (needsInput && !isEditing) {
    setIsEditing(true);
  }

  if (!isEditing) {
    return (
      <FormSection title="Customer">
        <RowGroup>
          <ListRow
            hasChevron
            leading={<Avatar name={name} tone="info" />}
            title={name}
            subtitle={email}
            accessibilityLabel={`Edit customer: ${name}, ${email}`}
            onPress={() => setIsEditing(true)}
          />
        </RowGroup>
      </FormSection>
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="customerName"
        label={QUOTE_LABELS.customerName}
        variant="name"
        placeholder="Company or person"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('customerEmail')}
      />
      <TextField
        control={control}
        name="customerEmail"
        label={QUOTE_LABELS.customerEmail}
        variant="email"
        placeholder="name@company.com"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
