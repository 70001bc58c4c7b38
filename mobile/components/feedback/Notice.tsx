import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const TONE_ICONS = {
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  title?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice({ tone, message, title, children }: NoticeProps): ReactElement {
  return (
    <View className="gap-3 rounded-xl px-4 py-3" style={{ backgroundColor: COLORS[`${tone}Tint`] }}>
      <View
        accessible
        accessibilityRole="alert"
        accessibilityLiveRegion="polite"
        className="flex-row items-center gap-3"
      >
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <View className="flex-1">
          {title !== undefined && (
            <AppText variant="strong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText color={tone}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
