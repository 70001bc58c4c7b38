import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FIXED_FONT_SCALE } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useServices';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const FAILURE_BANNERS = {
  offline: { icon: 'wifi-off', message: 'Offline. Your work is saved on this phone.' },
  error: { icon: 'cloud-alert', message: 'Sync is interrupted. Your work is saved on this phone.' },
} as const;

export function ConnectionBanner(): ReactElement | null {
  const failure = useSyncStatus((status) => status.failure);
  if (!failure) return null;

  const { icon, message } = FAILURE_BANNERS[failure];
  return (
    <View
      accessibilityLiveRegion="polite"
      className="flex-row items-center gap-2 bg-text px-4 py-2"
    >
      <Icon name={icon} color="surface" size={18} />
      <AppText
        variant="detail"
        color="surface"
        className="flex-1"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {message}
      </AppText>
    </View>
  );
}
