import type { ReactElement } from 'react';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** A field for a code from an e-mail: the invitation code by default. */
export function CodeField(fieldProps: Partial<FormTextFieldProps>): ReactElement {
  return (
    <FormTextField
      name="invitationCode"
      label="Invitation code"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
