import Joi from 'joi';

import { EMAIL_LABEL } from 'src/components/screens/auth/components/EmailField';
import { createNewPasswordText } from 'src/utils/password';
import { createEmailText, createFormSchema } from 'src/utils/validation';

export interface CodeValues {
  email: string;
  code: string;
  password: string;
}

export const CODE_LABELS = {
  email: EMAIL_LABEL,
  code: 'Code',
  password: 'New password',
};

export const codeSchema = createFormSchema<CodeValues>({
  email: createEmailText(CODE_LABELS.email),
  // A code pasted from the e-mail can contain spaces.
  code: Joi.string()
    .replace(/\s/g, '')
    .pattern(/^\d{8}$/)
    .required()
    .label(CODE_LABELS.code)
    .messages({ 'string.pattern.base': 'Enter the 8 digits from the e-mail' }),
  password: createNewPasswordText(CODE_LABELS.password),
});
