import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthActions } from 'src/hooks/auth';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';
import { getErrorMessage } from 'src/networking/errorMessages';
import { hasErrorCode } from 'src/networking/errors';

import { CODE_LABELS, codeSchema, type CodeValues } from './schema';

export function useCodeForm(
  email: string,
): FormSubmission & { form: UseFormReturn<CodeValues> } {
  const { redeemCode } = useAuthActions();
  const form = useForm<CodeValues>({
    defaultValues: { email, code: '', password: '' },
    resolver: joiResolver(codeSchema),
  });
  const submission = useFormSubmit(form, CODE_LABELS, async values => {
    try {
      await redeemCode(values);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code')) {
        throw error;
      }
      form.setError('code', { message: getErrorMessage(error) });
    }
  });
  return { form, ...submission };
}
