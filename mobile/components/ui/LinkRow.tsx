import type { ReactElement } from 'react';
import { View } from 'react-native';
import { List } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import type { IconName } from '../../constants/statusStyles';
import { MIN_TOUCH_SIZE } from '../../constants/theme';

import { Icon } from './Icon';

const ROW_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  justifyContent: 'center',
  paddingVertical: 2,
  paddingRight: 12,
} as const;

interface LinkRowProps {
  title: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** Null shows none. */
  trailingIcon?: IconName | null;
  isDestructive?: boolean;
}

export function LinkRow({
  title,
  onPress,
  description,
  icon,
  trailingIcon = 'chevron-right',
  isDestructive,
}: LinkRowProps): ReactElement {
  return (
    <List.Item
      title={title}
      titleNumberOfLines={3}
      titleStyle={isDestructive && { color: COLORS.danger }}
      description={description}
      descriptionNumberOfLines={4}
      accessibilityRole="button"
      style={ROW_STYLE}
      left={() =>
        icon && (
          <View className="justify-center pl-4">
            <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
          </View>
        )
      }
      right={() =>
        trailingIcon && (
          <View className="justify-center pl-2">
            <Icon name={trailingIcon} color="muted" />
          </View>
        )
      }
      onPress={() => onPress()}
    />
  );
}
