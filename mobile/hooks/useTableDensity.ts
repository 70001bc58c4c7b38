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

/** Holds the typed water density of a table, starting from the one that `barge` has. */
export function useTableDensity({ displacementTable }: Barge): TableDensityInput {
  const [initialText] = useState(formatDecimalText(displacementTable?.tableDensity ?? 1, 3));
  const [text, setText] = useState(initialText);
  const { value, error } = parseDecimalText(text, densitySchema);
  return {
    value,
    isChanged: text !== initialText,
    fieldProps: {
      label: 'Water density of the table',
      unit: 't/m³',
      keyboardType: 'decimal-pad',
      hint: 'As printed on it: 1.000 is fresh water, 1.025 sea water.',
      value: text,
      error,
      onChangeText: setText,
    },
  };
}
