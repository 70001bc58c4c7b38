import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
  /** Shown at the end of the title row. */
  action?: ReactNode;
}

export function Section({ title, children, action }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="section" accessibilityRole="header" className="shrink">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
