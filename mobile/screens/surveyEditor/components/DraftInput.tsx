import type { DraftField } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextStyle } from 'react-native';

import { FieldMessage } from '../../../components/form/FieldMessage';
import { AppText } from '../../../components/ui/AppText';
import { COLORS } from '../../../constants/colors';
import { DRAFT_LABELS } from '../../../constants/labels';
import { CONTROL_RADIUS } from '../../../constants/theme';
import type { ChangeField } from '../hooks/useSurveyForm';

import { DECIMAL_INPUT_PROPS } from './EditorField';

// The figures are large already, and five of them must fit beside the outline on a small phone.
const MAX_FONT_SCALE = 1.15;

const INPUT_STYLE: TextStyle = {
  minHeight: 56,
  paddingRight: 25,
  borderRadius: CONTROL_RADIUS,
  borderWidth: 1,
  outlineStyle: 'solid',
  color: COLORS.text,
  fontSize: 22,
  fontWeight: '500',
  fontVariant: ['tabular-nums'],
  // On Android a right-aligned input counts as scrollable, and takes a drag from the form.
  ...(Platform.OS === 'android' ? { paddingLeft: 8 } : { paddingLeft: 2, textAlign: 'right' }),
};

interface DraftInputProps {
  field: DraftField;
  text: string;
  error?: string;
  changeField: ChangeField;
}

export const DraftInput = memo(function DraftInput({
  field,
  text,
  error,
  changeField,
}: DraftInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? COLORS.primary : COLORS.outline;
  const color = error ? COLORS.danger : validColor;
  // Unlike a wider border, an outline does not move the figures.
  const borderStyle = { borderColor: color, outlineColor: color, outlineWidth: isFocused ? 1 : 0 };
  return (
    <>
      <View className="justify-center">
        <AppText
          aria-hidden
          variant="detail"
          color="muted"
          className="absolute right-2.5"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          m
        </AppText>
        <TextInput
          {...DECIMAL_INPUT_PROPS}
          accessibilityLabel={DRAFT_LABELS[field]}
          accessibilityHint={error ?? 'Draft in metres'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[INPUT_STYLE, borderStyle]}
          value={text}
          onChangeText={(newText) => changeField(field, newText)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      <FieldMessage error={error} />
    </>
  );
});
