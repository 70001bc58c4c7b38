import type { ReactElement } from 'react';
import { Chip } from 'react-native-paper';

// Paper sizes a chip by its label; these margins make it a 48 dp touch target.
const LABEL_STYLE = { marginVertical: 13, maxWidth: 220 };

interface FilterChipProps {
  name: string;
  /** Undefined while the filter is off. */
  valueText?: string;
  onPress: () => void;
}

export function FilterChip({ name, valueText, onPress }: FilterChipProps): ReactElement {
  return (
    <Chip
      mode={valueText === undefined ? 'outlined' : 'flat'}
      accessibilityLabel={`${name} filter: ${valueText ?? 'all'}`}
      closeIcon="menu-down"
      closeIconAccessibilityLabel={`Choose ${name.toLowerCase()}`}
      textStyle={LABEL_STYLE}
      onPress={onPress}
      onClose={onPress}
    >
      {valueText ?? name}
    </Chip>
  );
}
