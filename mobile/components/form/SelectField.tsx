import type { ReactElement } from 'react';

import { FieldButton } from './FieldButton';
import type { FieldMessageProps } from './FieldMessage';
import { OptionPicker, type Option } from './OptionPicker';

const PLACEHOLDER_OPTION = { value: '', label: 'Choose' } as const;

interface SelectFieldProps<Value extends string> extends FieldMessageProps {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
  hint,
}: SelectFieldProps<Value>): ReactElement {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <OptionPicker<Value | ''>
      label={label}
      options={selectedOption ? options : [PLACEHOLDER_OPTION, ...options]}
      value={(selectedOption ?? PLACEHOLDER_OPTION).value}
      onChange={(chosenValue) => chosenValue !== '' && onChange(chosenValue)}
      renderTrigger={(openPicker) => (
        <FieldButton
          label={label}
          valueText={selectedOption?.label}
          error={error}
          hint={hint}
          onPress={openPicker}
        />
      )}
    />
  );
}
