import { MIN_PASSWORD_LENGTH } from '@bargemark/domain';
import type { ReactElement } from 'react';

import type { FormTextFieldProps } from './FormTextField';
import { PasswordField } from './PasswordField';

export function NewPasswordField(fieldProps: FormTextFieldProps): ReactElement {
  return (
    <PasswordField
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
