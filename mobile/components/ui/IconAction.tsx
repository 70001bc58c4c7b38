import type { ReactElement } from 'react';
import { IconButton } from 'react-native-paper';

import { COLORS, type ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/statusStyles';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

const BUTTON_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  borderRadius: MIN_TOUCH_SIZE / 2,
  margin: 0,
};

interface IconActionProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color = 'primary',
  isDisabled,
}: IconActionProps): ReactElement {
  return (
    <IconButton
      icon={icon}
      iconColor={COLORS[color]}
      accessibilityLabel={label}
      disabled={isDisabled}
      style={BUTTON_STYLE}
      onPress={() => onPress()}
    />
  );
}
