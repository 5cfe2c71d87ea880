import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { showToast } from 'src/components/common';
import { useChangePassword } from 'src/hooks/account';
import { type FormSubmission, useFormSubmit } from 'src/hooks/useFormSubmit';

import { PASSWORD_LABELS, passwordSchema, type PasswordValues } from './schema';

interface PasswordForm extends FormSubmission {
  form: UseFormReturn<PasswordValues>;
  hasUnsavedText: boolean;
}

export function usePasswordForm(): PasswordForm {
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<PasswordValues>({
    defaultValues: { currentPassword: '', newPassword: '' },
    resolver: joiResolver(passwordSchema),
  });
  const submission = useFormSubmit(form, PASSWORD_LABELS, async values => {
    await changePassword(values);
    showToast('Password changed');
    setIsSaved(true);
  });

  // Leaving waits for the render in which `hasUnsavedText` is false.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const hasUnsavedText = form.formState.isDirty && !isSaved;
  return { form, hasUnsavedText, ...submission };
}
