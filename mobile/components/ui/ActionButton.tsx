import type { ReactElement } from 'react';
import { Button, Icon } from 'react-native-paper';

import { COLORS, type Tone } from '../../constants/colors';
import type { IconName } from '../../constants/statusStyles';
import { CONTROL_RADIUS, MAX_FIXED_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/theme';

// Every mode gets the border of an outlined button, so buttons in a row have one height.
const BUTTON_STYLE = { borderRadius: CONTROL_RADIUS, borderWidth: 1 };
const CONTENT_STYLE = { minHeight: MIN_TOUCH_SIZE };
// Paper would give the icon the label's font size.
const ICON_SIZE = 20;
const ICON_LABEL_STYLE = { fontSize: 15 };
const PLAIN_LABEL_STYLE = { ...ICON_LABEL_STYLE, marginHorizontal: 12 };

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `contained` button: its main action. */
  mode?: 'contained' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function ActionButton({
  label,
  onPress,
  mode = 'outlined',
  tone = 'primary',
  icon,
  isDisabled,
  isPending,
}: ActionButtonProps): ReactElement {
  return (
    <Button
      mode={mode}
      icon={icon && (({ color }) => <Icon source={icon} color={color} size={ICON_SIZE} />)}
      accessibilityLabel={label}
      disabled={isDisabled}
      loading={isPending}
      theme={{ colors: { primary: COLORS[tone], outline: COLORS[tone] } }}
      style={BUTTON_STYLE}
      contentStyle={CONTENT_STYLE}
      labelStyle={icon || isPending ? ICON_LABEL_STYLE : PLAIN_LABEL_STYLE}
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      onPress={() => onPress()}
    >
      {label}
    </Button>
  );
}
