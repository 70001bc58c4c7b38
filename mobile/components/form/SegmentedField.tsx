import type { ReactElement } from 'react';
import { SegmentedButtons } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import { CONTROL_RADIUS, MAX_FIXED_FONT_SCALE } from '../../constants/theme';

import type { Option } from './OptionPicker';

// Paper multiplies `roundness` by 5, and its 38 dp segments grow only with their label.
const SEGMENT_THEME = { roundness: CONTROL_RADIUS / 5 };
// With four segments on a small phone, a label needs most of its segment's padding too.
const LABEL_STYLE = { paddingVertical: 5, marginHorizontal: -12, maxWidth: '200%' } as const;
const GROUP_STYLE = { backgroundColor: COLORS.surface, borderRadius: CONTROL_RADIUS };

interface SegmentedFieldProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedField<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <SegmentedButtons<Value>
      buttons={options.map((option) => ({
        ...option,
        labelStyle: LABEL_STYLE,
        labelMaxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
      }))}
      theme={SEGMENT_THEME}
      style={GROUP_STYLE}
      value={value}
      onValueChange={onChange}
    />
  );
}
