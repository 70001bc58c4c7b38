import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../constants/statusStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-2 rounded-full bg-primaryTint p-5">
        <Icon name={icon} color="primary" size={40} />
      </View>
      <AppText variant="section" accessibilityRole="header" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mb-2 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
