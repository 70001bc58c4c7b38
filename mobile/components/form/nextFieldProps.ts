import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Makes a text field's return key move to the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} satisfies TextInputProps;
