import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, TouchableRipple } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import { CARD_RADIUS } from '../../constants/theme';

export const CARD_STYLE = {
  backgroundColor: COLORS.surface,
  borderRadius: CARD_RADIUS,
  boxShadow: `0 1px 3px ${COLORS.shadow}`,
};

interface ContentCardProps {
  children: ReactNode;
  /** Replaces the content's padding and layout. */
  contentClassName?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Announced by screen readers. */
  isSelected?: boolean;
}

export function ContentCard({
  children,
  contentClassName = 'gap-3 p-4',
  onPress,
  accessibilityLabel,
  isSelected,
}: ContentCardProps): ReactElement {
  const content = <View className={contentClassName}>{children}</View>;
  return (
    <Card mode="contained" style={CARD_STYLE}>
      {onPress ? (
        <TouchableRipple
          borderless
          accessibilityRole="button"
          accessibilityLabel={accessibilityLabel}
          accessibilityState={{ selected: isSelected }}
          style={{ borderRadius: CARD_RADIUS }}
          onPress={() => onPress()}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </Card>
  );
}
