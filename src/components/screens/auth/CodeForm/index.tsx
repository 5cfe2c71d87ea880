import type { ReactNode } from 'react';

import {
  Button,
  FormScreen,
  ScreenHeader,
  TextField,
} from 'src/components/common';
import { EmailField } from 'src/components/screens/auth/components/EmailField';
import { NEW_PASSWORD_HINT } from 'src/utils/password';

import { CODE_LABELS } from './schema';
import { useCodeForm } from './useCodeForm';

interface CodeFormProps {
  title: string;
  submitLabel: string;
  initialEmail: string;
  intro: ReactNode;
  /** What to do without a valid code. */
  help: ReactNode;
}

/** Sets a password with an e-mailed reset or invite code, and signs in. */
export function CodeForm({
  title,
  submitLabel,
  initialEmail,
  intro,
  help,
}: CodeFormProps) {
  const { form, submit, isSubmitting, errorMessage } =
    useCodeForm(initialEmail);
  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      errorMessage={errorMessage}
      footer={
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
      }
    >
      {intro}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <TextField
        control={form.control}
        name="code"
        label={CODE_LABELS.code}
        variant="code"
        placeholder="8 digits"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label={CODE_LABELS.password}
        hint={NEW_PASSWORD_HINT}
        variant="password"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {help}
    </FormScreen>
  );
}
