import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import {
  CustomerField,
  FILL_OPTIONS,
} from 'src/components/screens/customers/CustomerField';
import {
  ENTRY_LABELS,
  type EntryValues,
} from 'src/components/screens/entries/EntryForm/schema';
import type { CustomerSuggestion } from 'src/networking/customers';
import { getCustomerName } from 'src/utils/customerNames';

export function NameFields({ form }: { form: UseFormReturn<EntryValues> }) {
  const { getValues, setFocus, setValue } = form;
  const [needsContact] = useState(() => getValues('contactName') === '');

  function fillContact({ contactName, company }: CustomerSuggestion) {
    setValue('contactName', contactName, FILL_OPTIONS);
    if (company) {
      setValue('company', company, FILL_OPTIONS);
    }
    setFocus('notes');
  }

  /** Keeps a typed contact, who may be new at a known company. */
  function fillCompany(suggestion: CustomerSuggestion) {
    setValue('company', getCustomerName(suggestion), FILL_OPTIONS);
    if (!getValues('contactName') && suggestion.contactName) {
      setValue('contactName', suggestion.contactName, FILL_OPTIONS);
    }
    setFocus(getValues('contactName') ? 'notes' : 'contactName');
  }

  return (
    <>
      <CustomerField
        form={form}
        name="contactName"
        label={ENTRY_LABELS.contactName}
        kind="contact"
        autoFocus={needsContact}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('company')}
        onSelect={fillContact}
      />
      <CustomerField
        form={form}
        name="company"
        label={ENTRY_LABELS.company}
        kind="customer"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('notes')}
        onSelect={fillCompany}
      />
    </>
  );
}
