import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowCard } from '../ui/RowCard';
import { Section } from '../ui/Section';

import { FieldMessage } from './FieldMessage';
import type { Option } from './OptionPicker';

export interface RadioOption<Value extends string> extends Option<Value> {
  description: string;
}

interface RadioFieldProps<Value extends string> {
  label: string;
  options: RadioOption<Value>[];
  value: Value | null;
  error?: string;
  onChange: (value: Value) => void;
}

/** A section with a few choices that each need a sentence of explanation. */
export function RadioField<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: RadioFieldProps<Value>): ReactElement {
  return (
    <Section title={label}>
      <RowCard>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <TouchableRipple
              key={option.value}
              accessibilityRole="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
            >
              <View className="flex-row items-center gap-4 px-4 py-2">
                <Icon
                  name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isChecked ? 'primary' : 'muted'}
                />
                <View className="flex-1">
                  <AppText variant="strong">{option.label}</AppText>
                  <AppText variant="detail" color="muted">
                    {option.description}
                  </AppText>
                </View>
              </View>
            </TouchableRipple>
          );
        })}
      </RowCard>
      <FieldMessage error={error} />
    </Section>
  );
}
