import type { Control, FieldPath } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from 'src/components/common';

export const EMAIL_LABEL = 'Work e-mail';

interface EmailFieldProps<Values extends { email: string }>
  extends Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function EmailField<Values extends { email: string }>(
  props: EmailFieldProps<Values>,
) {
  return (
    <TextField
      {...props}
      label={EMAIL_LABEL}
      variant="email"
      placeholder="you@company.com"
      autoComplete="email"
      textContentType="username"
    />
  );
}
