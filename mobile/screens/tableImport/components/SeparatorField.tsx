import type { DecimalSeparator, SeparatorQuestion } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { RadioField } from '../../../components/form/RadioField';

const SEPARATORS: DecimalSeparator[] = ['.', ','];

interface SeparatorFieldProps {
  question: SeparatorQuestion;
  value: DecimalSeparator | null;
  onChange: (decimalSeparator: DecimalSeparator) => void;
}

export function SeparatorField({ question, value, onChange }: SeparatorFieldProps): ReactElement {
  const { text, rowNumber, values } = question;
  const markName = text.includes(',') ? 'comma' : 'point';
  const options = SEPARATORS.map((separator) => ({
    value: separator,
    label: String(values[separator]),
    description: `The ${markName} ${text.includes(separator) ? 'starts the decimals' : 'separates thousands'}.`,
  }));
  return (
    <RadioField
      label={`What does “${text}” in row ${rowNumber} mean?`}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
