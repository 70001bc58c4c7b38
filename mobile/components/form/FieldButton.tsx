import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { IconName } from '../../constants/statusStyles';
import { CONTROL_RADIUS } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface FieldButtonProps extends FieldMessageProps {
  label: string;
  /** Undefined while nothing is chosen. */
  valueText?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  valueText,
  icon = 'menu-down',
  error,
  hint,
  onPress,
}: FieldButtonProps): ReactElement {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <TouchableRipple
        borderless
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        accessibilityValue={{ text: valueText }}
        style={{ borderRadius: CONTROL_RADIUS }}
        onPress={handlePress}
      >
        <View
          className={`min-h-14 flex-row items-center gap-1 rounded-lg border bg-surface py-1.5 pl-4 pr-2 ${error ? 'border-danger' : 'border-outline'}`}
        >
          <View className="flex-1">
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <AppText color={valueText === undefined ? 'muted' : 'text'} numberOfLines={2}>
              {valueText ?? 'Choose'}
            </AppText>
          </View>
          <Icon name={icon} color="muted" />
        </View>
      </TouchableRipple>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
