import { createNewPasswordText, createPasswordText } from 'src/utils/password';
import { createFormSchema } from 'src/utils/validation';

export interface PasswordValues {
  currentPassword: string;
  newPassword: string;
}

export const PASSWORD_LABELS = {
  currentPassword: 'Current password',
  newPassword: 'New password',
};

export const passwordSchema = createFormSchema<PasswordValues>({
  currentPassword: createPasswordText(PASSWORD_LABELS.currentPassword),
  newPassword: createNewPasswordText(PASSWORD_LABELS.newPassword),
});
