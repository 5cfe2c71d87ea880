import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import {
  getErrorMessage,
  getFieldErrorMessage,
} from 'src/networking/errorMessages';
import { ApiError, type FieldErrors } from 'src/networking/errors';

export type FieldLabels<Values> = Partial<Record<Path<Values>, string>>;

export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | null;
}

/** Shows the server's errors under their fields. True when any was shown. */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldLabels: FieldLabels<Values>,
  fields: FieldErrors,
): boolean {
  let hasShownError = false;
  for (const [path, code] of Object.entries(fields)) {
    const name = path as Path<Values>;
    const label = fieldLabels[name];
    if (label) {
      form.setError(name, { message: getFieldErrorMessage(label, code) });
      hasShownError = true;
    }
  }
  return hasShownError;
}

/** Validates, runs `onSubmit` once per tap, and shows what it throws. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldLabels: FieldLabels<Values>,
  onSubmit: (values: Values) => Promise<void> | void,
): FormSubmission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before `isSubmitting` has rendered.
  const isRunning = useRef(false);

  async function submitValidValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : {};
      if (!showFieldErrors(form, fieldLabels, fields)) {
        setErrorMessage(getErrorMessage(error));
      }
    }
  }

  async function submit(): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setErrorMessage(null);
    await form.handleSubmit(submitValidValues)();
    isRunning.current = false;
  }

  return { submit, isSubmitting: form.formState.isSubmitting, errorMessage };
}
