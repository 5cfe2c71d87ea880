import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { showToast } from 'src/components/common';
import {
  getFeedbackFormKey,
  useFeedbackActions,
  useFeedbackWrite,
} from 'src/hooks/feedback';
import { useCurrentUser, useIsOnline } from 'src/hooks/services';
import { type DraftedForm, useDraftedForm } from 'src/hooks/useDraftedForm';
import {
  type FormSubmission,
  showFieldErrors,
  useFormSubmit,
} from 'src/hooks/useFormSubmit';
import type { Feedback } from 'src/networking/feedback';

import { buildQueuedFeedback, getFeedbackValues } from './feedbackValues';
import { FEEDBACK_LABELS, feedbackSchema, type FeedbackValues } from './schema';
import {
  type AttachmentFieldState,
  useAttachmentField,
} from './useAttachmentField';

interface FeedbackForm extends DraftedForm<FeedbackValues>, FormSubmission {
  attachment: AttachmentFieldState;
}

/** Corrects `refusedFeedback`, or creates feedback without it. */
export function useFeedbackForm(
  refusedFeedback: Feedback | undefined,
  onSubmitted: () => void,
): FeedbackForm {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { submitFeedback } = useFeedbackActions();
  const [feedbackId] = useState(() => refusedFeedback?.id ?? createUuid());
  const refusal = useFeedbackWrite(feedbackId)?.refusal;
  const initialValues = getFeedbackValues(refusedFeedback);
  const draftedForm = useDraftedForm({
    formKey: getFeedbackFormKey(refusedFeedback?.id),
    schema: feedbackSchema,
    initialValues,
  });
  const { form } = draftedForm;
  const attachment = useAttachmentField(form, initialValues.localAttachment);

  useEffect(() => {
    showFieldErrors(form, FEEDBACK_LABELS, refusal?.fields ?? {});
  }, [form, refusal]);

  const submission = useFormSubmit(form, FEEDBACK_LABELS, values => {
    submitFeedback(buildQueuedFeedback(feedbackId, user, values));
    draftedForm.removeDraft();
    showToast(
      isOnline ? 'Feedback submitted' : "Saved. It's sent when you're online.",
    );
    onSubmitted();
  });

  return {
    ...draftedForm,
    ...submission,
    attachment,
    discardDraft() {
      attachment.detachFile();
      draftedForm.discardDraft();
    },
  };
}
