import { EMAIL_LABEL } from 'src/components/screens/auth/components/EmailField';
import { createEmailText, createFormSchema } from 'src/utils/validation';

export interface ResetRequestValues {
  email: string;
}

export const RESET_REQUEST_LABELS = { email: EMAIL_LABEL };

export const resetRequestSchema = createFormSchema<ResetRequestValues>({
  email: createEmailText(RESET_REQUEST_LABELS.email),
});
