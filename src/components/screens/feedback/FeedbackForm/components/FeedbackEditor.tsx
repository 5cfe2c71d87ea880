import type { ReactNode } from 'react';

import {
  Button,
  ChoiceField,
  DraftBanner,
  FormScreen,
  SelectField,
  TextField,
} from 'src/components/common';
import {
  CustomerField,
  FILL_OPTIONS,
} from 'src/components/screens/customers/CustomerField';
import {
  FEEDBACK_LABELS,
  MAX_DESCRIPTION_LENGTH,
} from 'src/components/screens/feedback/FeedbackForm/schema';
import { useFeedbackForm } from 'src/components/screens/feedback/FeedbackForm/useFeedbackForm';
import {
  KIND_OPTIONS,
  PRIORITY_OPTIONS,
} from 'src/components/screens/feedback/feedbackOptions';
import type { Feedback } from 'src/networking/feedback';
import { getCustomerName } from 'src/utils/customerNames';

import { AttachmentField } from './AttachmentField';
import { ProductField } from './ProductField';

interface FeedbackEditorProps {
  header: ReactNode;
  refusedFeedback?: Feedback;
  onSubmitted(): void;
}

export function FeedbackEditor({
  header,
  refusedFeedback,
  onSubmitted,
}: FeedbackEditorProps) {
  const { form, attachment, submit, errorMessage, ...draft } = useFeedbackForm(
    refusedFeedback,
    onSubmitted,
  );
  const { control } = form;
  return (
    <FormScreen
      header={header}
      errorMessage={errorMessage}
      footer={
        <Button
          label="Submit"
          icon="send"
          isLoading={attachment.isImporting}
          onPress={submit}
        />
      }
    >
      {draft.hasRestoredDraft && <DraftBanner onDiscard={draft.discardDraft} />}
      <ChoiceField
        control={control}
        name="kind"
        label={FEEDBACK_LABELS.kind}
        options={KIND_OPTIONS}
      />
      <CustomerField
        form={form}
        name="customerName"
        label={FEEDBACK_LABELS.customerName}
        kind="customer"
        placeholder="Company or contact"
        returnKeyType="done"
        onSelect={suggestion =>
          form.setValue(
            'customerName',
            getCustomerName(suggestion),
            FILL_OPTIONS,
          )
        }
      />
      <ProductField form={form} />
      <SelectField
        control={control}
        name="priority"
        label={FEEDBACK_LABELS.priority}
        options={PRIORITY_OPTIONS}
      />
      <TextField
        control={control}
        name="description"
        label={FEEDBACK_LABELS.description}
        hint="The product's stakeholders get this by e-mail."
        variant="multiline"
        placeholder="What did the customer tell you?"
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      <AttachmentField {...attachment} />
    </FormScreen>
  );
}
