import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native-paper';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function PasswordField(fieldProps: FormTextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          forceTextInputFocus={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
