import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function EmailField(fieldProps: Partial<FormTextFieldProps>): ReactElement {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
