import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { showToast } from 'src/components/common';
import { useQuotationActions } from 'src/hooks/quotations';
import { useDraftedForm } from 'src/hooks/useDraftedForm';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import { getErrorMessage } from 'src/networking/errorMessages';
import { hasErrorCode } from 'src/networking/errors';
import type { Quotation } from 'src/networking/quotations';
import type { DeliveryMode } from 'src/services/quotationDelivery';

import { deliverySchema, type DeliveryValues } from './schema';

const FIELD_LABELS = { customerEmail: 'E-mail address', message: 'Message' };

export interface DeliveryFormOptions {
  quotation: Quotation;
  mode: DeliveryMode;
  isOpen: boolean;
  onClose(): void;
}

interface DeliveryForm extends Omit<FormSubmission, 'errorMessage'> {
  form: UseFormReturn<DeliveryValues>;
  /** True after a failed attempt, until the sheet closes. */
  hasFailed: boolean;
}

function getFailureMessage(error: unknown): string {
  if (hasErrorCode(error, 'validation_failed') && error.fields.validUntil) {
    return 'The validity date has passed, so this quotation cannot be sent.';
  }
  return hasErrorCode(error, 'stale_revision')
    ? 'This was changed on another device. Check it before you send.'
    : getErrorMessage(error);
}

export function useDeliveryForm({
  quotation,
  mode,
  isOpen,
  onClose,
}: DeliveryFormOptions): DeliveryForm {
  const { customerEmail } = quotation;
  const { deliver } = useQuotationActions();
  const [hasFailed, setHasFailed] = useState(false);
  const { form, discardDraft } = useDraftedForm({
    formKey: `delivery.${quotation.id}`,
    schema: deliverySchema,
    initialValues: { customerEmail, message: '' },
  });

  // The message survives a failure or a restart; the address is the record's.
  useEffect(() => {
    if (isOpen) {
      form.setValue('customerEmail', customerEmail);
      form.clearErrors();
    } else {
      setHasFailed(false);
    }
  }, [form, isOpen, customerEmail]);

  async function submitDelivery(values: DeliveryValues): Promise<void> {
    try {
      const sentQuotation = await deliver(quotation, mode, values);
      onClose();
      if (sentQuotation) {
        discardDraft();
        showToast(`${sentQuotation.number} sent to ${values.customerEmail}`);
      } else {
        showToast(
          "We couldn't confirm that it was sent. Check its status before you send it again.",
          { tone: 'error' },
        );
      }
    } catch (error) {
      showToast(getFailureMessage(error), { tone: 'error' });
      setHasFailed(true);
      if (hasErrorCode(error, 'stale_revision')) {
        onClose();
      }
      throw error;
    }
  }

  const submission = useFormSubmit(form, FIELD_LABELS, submitDelivery);
  return { ...submission, form, hasFailed };
}
