import { waterDensitySchema, type Barge } from '@bargemark/domain';
import { useState } from 'react';

import type { TextFieldProps } from '../components/form/TextField';
import { formatDecimalText, parseDecimalText } from '../utils/decimalText';

const densitySchema = waterDensitySchema.required();

interface TableDensityInput {
  /** Null while the text is not a valid density. */
  value: number | null;
  isChanged: boolean;
  fieldProps: TextFieldProps;
}

/** Holds a table's typed water density, which starts as `statedDensity` or else that of `barge`. */
export function useTableDensity(barge: Barge, statedDensity?: number | null): TableDensityInput {
  const [bargeDensity] = useState(barge.displacementTable?.tableDensity ?? 1);
  const [typedText, setTypedText] = useState<string | null>(null);
  const initialText = formatDecimalText(statedDensity ?? bargeDensity, 3);
  const text = typedText ?? initialText;
  const { value, error } = parseDecimalText(text, densitySchema);
  return {
    value,
    isChanged: text !== initialText,
    fieldProps: {
      label: 'Water density of the table',
      unit: 't/m³',
      keyboardType: 'decimal-pad',
      // iOS then adds a Done button to the keypad, which has no return key.
      returnKeyType: 'done',
      hint: 'As printed on it: 1.000 is fresh water, 1.025 sea water.',
      value: text,
      error,
      onChangeText: setTypedText,
    },
  };
}
