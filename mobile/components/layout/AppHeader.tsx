import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FIXED_FONT_SCALE } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';

interface AppHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
}

export function AppHeader({ title, subtitle, action, onBack }: AppHeaderProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-b border-mutedTint bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-[72px] flex-row items-center gap-1 px-1 py-2">
        {onBack ? (
          <IconAction icon="arrow-left" label="Back" color="text" onPress={onBack} />
        ) : (
          <View className="w-2" />
        )}
        <View className="flex-1 pr-2">
          <AppText
            variant="title"
            accessibilityRole="header"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="detail"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action}
      </View>
    </View>
  );
}
