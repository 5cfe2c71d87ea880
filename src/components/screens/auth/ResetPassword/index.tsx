import { useState } from 'react';

import {
  Button,
  FormScreen,
  ScreenHeader,
  TextLink,
} from 'src/components/common';
import { CodeForm } from 'src/components/screens/auth/CodeForm';
import { EmailField } from 'src/components/screens/auth/components/EmailField';
import { FormIntro } from 'src/components/screens/auth/components/FormIntro';
import type { ScreenProps } from 'src/routes/types';

import { useResetRequestForm } from './useResetRequestForm';

const TITLE = 'Reset password';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [hasCode, setHasCode] = useState(false);
  const { form, submit, isSubmitting, errorMessage } = useResetRequestForm(
    route.params?.email ?? '',
    () => setHasCode(true),
  );

  if (hasCode) {
    return (
      <CodeForm
        title={TITLE}
        submitLabel="Save and sign in"
        initialEmail={form.getValues('email')}
        intro={
          <FormIntro
            icon="email-check-outline"
            title="Check your e-mail"
            message="If this address has an account, a code is on its way. It works for 30 minutes."
          />
        }
        help={
          <TextLink label="Get a new code" onPress={() => setHasCode(false)} />
        }
      />
    );
  }
  return (
    <FormScreen
      header={<ScreenHeader title={TITLE} />}
      errorMessage={errorMessage}
      footer={
        <Button label="Send code" isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormIntro
        icon="lock-reset"
        title="Forgot your password?"
        message="We'll e-mail you a code to choose a new one."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <TextLink
        label="I already have a code"
        onPress={() => setHasCode(true)}
      />
    </FormScreen>
  );
}
