import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function NameField(fieldProps: Partial<FormTextFieldProps>): ReactElement {
  return (
    <FormTextField
      name="name"
      label="Your name"
      hint="Printed under your signature."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
