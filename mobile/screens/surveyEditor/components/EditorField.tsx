import { formatNumber } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';

import { NEXT_FIELD_PROPS } from '../../../components/form/nextFieldProps';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';
import type { ChangeField } from '../hooks/useSurveyForm';

export const DECIMAL_INPUT_PROPS = {
  // On iOS a return key type adds React Native's own toolbar to this keypad, below the editor's.
  ...(Platform.OS === 'ios' ? {} : NEXT_FIELD_PROPS),
  keyboardType: 'decimal-pad',
} satisfies TextInputProps;

interface EditorFieldProps extends TextFieldProps {
  path: string;
  value: string;
  changeField: ChangeField;
}

/** A field that renders only when its own text or error changes. With a `unit`, it takes a number. */
export const EditorField = memo(function EditorField({
  path,
  error,
  hint,
  changeField,
  ...fieldProps
}: EditorFieldProps): ReactElement {
  // "0.9" on the way to "0.9985" is out of range, so a new error waits until the field is left.
  const [isErrorDeferred, setIsErrorDeferred] = useState(false);
  const { unit, multiline, value, maxLength = Infinity } = fieldProps;
  return (
    <TextField
      {...(unit ? DECIMAL_INPUT_PROPS : !multiline && NEXT_FIELD_PROPS)}
      {...fieldProps}
      error={isErrorDeferred ? undefined : error}
      hint={value.length >= maxLength ? `Limit ${formatNumber(maxLength, 0)} characters` : hint}
      onChangeText={(text) => changeField(path, text)}
      onFocus={() => setIsErrorDeferred(error === undefined)}
      onBlur={() => setIsErrorDeferred(false)}
    />
  );
});
