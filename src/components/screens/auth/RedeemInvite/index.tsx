import { Text } from 'src/components/common';
import { CodeForm } from 'src/components/screens/auth/CodeForm';
import { FormIntro } from 'src/components/screens/auth/components/FormIntro';
import type { ScreenProps } from 'src/routes/types';

export function RedeemInviteScreen({ route }: ScreenProps<'RedeemInvite'>) {
  return (
    <CodeForm
      title="Join your team"
      submitLabel="Join team"
      initialEmail={route.params?.email ?? ''}
      intro={
        <FormIntro
          icon="account-plus-outline"
          title="Welcome to Fieldtally"
          message="Enter the code from your invite e-mail and choose a password."
        />
      }
      help={
        <Text variant="caption" color="tertiary" align="center">
          Code expired? Ask your manager to resend it.
        </Text>
      }
    />
  );
}
