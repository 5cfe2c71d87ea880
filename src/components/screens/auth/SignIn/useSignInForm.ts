import { joiResolver } from '@hookform/resolvers/joi';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAuthActions, useSessionEndMessage } from 'src/hooks/auth';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';

import { SIGN_IN_LABELS, signInSchema, type SignInValues } from './schema';

export function useSignInForm(): FormSubmission & {
  form: UseFormReturn<SignInValues>;
} {
  const { signIn } = useAuthActions();
  const sessionEndMessage = useSessionEndMessage();
  const form = useForm<SignInValues>({
    defaultValues: { email: '', password: '' },
    resolver: joiResolver(signInSchema),
  });
  const submission = useFormSubmit(form, SIGN_IN_LABELS, signIn);
  return {
    form,
    ...submission,
    errorMessage: submission.errorMessage ?? sessionEndMessage,
  };
}
