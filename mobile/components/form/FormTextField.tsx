import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

/** A `TextField` for the field `name` of the enclosing formik form. */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      onBlur={() => void setTouched(true)}
      {...fieldProps}
    />
  );
}
