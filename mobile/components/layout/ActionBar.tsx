import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';

interface ActionBarProps {
  children: ReactNode;
}

/** The screen's actions, fixed below its content. */
export function ActionBar({ children }: ActionBarProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View className="border-t border-mutedTint bg-surface" style={{ paddingBottom }}>
      <View className="w-full max-w-2xl gap-2 self-center px-4 py-3">{children}</View>
    </View>
  );
}
