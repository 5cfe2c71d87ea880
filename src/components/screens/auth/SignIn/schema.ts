import { EMAIL_LABEL } from 'src/components/screens/auth/components/EmailField';
import { createPasswordText } from 'src/utils/password';
import { createEmailText, createFormSchema } from 'src/utils/validation';

export interface SignInValues {
  email: string;
  password: string;
}

export const SIGN_IN_LABELS = { email: EMAIL_LABEL, password: 'Password' };

export const signInSchema = createFormSchema<SignInValues>({
  email: createEmailText(SIGN_IN_LABELS.email),
  password: createPasswordText(SIGN_IN_LABELS.password),
});
