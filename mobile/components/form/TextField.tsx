import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import { CONTROL_RADIUS } from '../../constants/theme';

import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const INPUT_THEME = { roundness: CONTROL_RADIUS, colors: { background: COLORS.surface } };
const MULTILINE_STYLE = { minHeight: 112 };

export interface TextFieldProps
  extends FieldMessageProps, Omit<ComponentProps<typeof TextInput>, 'error' | 'label'> {
  label: string;
  unit?: string;
}

export function TextField({
  label,
  unit,
  error,
  hint,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        theme={INPUT_THEME}
        contentStyle={inputProps.multiline && MULTILINE_STYLE}
        right={unit ? <TextInput.Affix text={unit} /> : undefined}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
