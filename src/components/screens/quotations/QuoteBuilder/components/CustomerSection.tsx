import { useState } from 'react';
import { useFormState, type UseFormReturn, useWatch } from 'react-hook-form';

import { Avatar, ListRow, RowGroup, TextField } from 'src/components/common';
import {
  CustomerField,
  FILL_OPTIONS,
} from 'src/components/screens/customers/CustomerField';
import {
  QUOTE_LABELS,
  type QuoteValues,
} from 'src/components/screens/quotations/QuoteBuilder/schema';
import type { CustomerSuggestion } from 'src/networking/customers';
import { getCustomerName } from 'src/utils/customerNames';

import { FormSection } from './FormSection';

const FIELD_NAMES = ['customerName', 'customerEmail'] as const;

/** A complete customer shows as a card, which opens the fields when tapped. */
export function CustomerSection({
  form,
}: {
  form: UseFormReturn<QuoteValues>;
}) {
  const { control, setFocus, setValue } = form;
  const [name, email] = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const [isEditing, setIsEditing] = useState(false);
  const [filledEmail, setFilledEmail] = useState(email);
  const needsInput =
    !name || !email || FIELD_NAMES.some(fieldName => errors[fieldName]);
  if (needsInput && !isEditing) {
    setIsEditing(true);
  }

  function fillCustomer(suggestion: CustomerSuggestion) {
    setValue('customerName', getCustomerName(suggestion), FILL_OPTIONS);
    // An address that the user did not type belongs to the previous customer.
    if (suggestion.email || email === filledEmail) {
      setValue('customerEmail', suggestion.email ?? '', FILL_OPTIONS);
      setFilledEmail(suggestion.email ?? '');
    }
    if (suggestion.email) {
      setIsEditing(false);
    } else {
      setFocus('customerEmail');
    }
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
      <CustomerField
        form={form}
        name="customerName"
        label={QUOTE_LABELS.customerName}
        kind="customer"
        placeholder="Company or person"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('customerEmail')}
        showsEmail
        onSelect={fillCustomer}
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
