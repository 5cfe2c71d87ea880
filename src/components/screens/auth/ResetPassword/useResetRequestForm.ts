import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthActions } from 'src/hooks/auth';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';

import {
  RESET_REQUEST_LABELS,
  resetRequestSchema,
  type ResetRequestValues,
} from './schema';

export function useResetRequestForm(
  initialEmail: string,
  onCodeSent: () => void,
): FormSubmission & { form: UseFormReturn<ResetRequestValues> } {
  const { sendResetCode } = useAuthActions();
  const form = useForm<ResetRequestValues>({
    defaultValues: { email: initialEmail },
    resolver: joiResolver(resetRequestSchema),
  });
  const submission = useFormSubmit(form, RESET_REQUEST_LABELS, ({ email }) =>
    sendResetCode(email).then(onCodeSent),
  );
  return { form, ...submission };
}
