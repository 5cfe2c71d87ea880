import {
  Banner,
  Button,
  DiscardGuard,
  FormScreen,
  ScreenHeader,
  TextField,
} from 'src/components/common';
import { NEW_PASSWORD_HINT } from 'src/utils/password';

import { PASSWORD_LABELS } from './schema';
import { usePasswordForm } from './usePasswordForm';

export function ChangePasswordScreen() {
  const { form, submit, isSubmitting, errorMessage, hasUnsavedText } =
    usePasswordForm();
  return (
    <FormScreen
      header={<ScreenHeader title="Change password" variant="close" />}
      errorMessage={errorMessage}
      footer={
        <Button
          label="Save password"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <TextField
        control={form.control}
        name="currentPassword"
        label={PASSWORD_LABELS.currentPassword}
        variant="password"
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label={PASSWORD_LABELS.newPassword}
        hint={NEW_PASSWORD_HINT}
        variant="password"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Banner
        tone="neutral"
        icon="information-outline"
        message="Changing your password signs you out on your other devices."
      />
      <DiscardGuard isEnabled={hasUnsavedText} />
    </FormScreen>
  );
}
