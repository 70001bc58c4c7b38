import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      className="flex-row flex-wrap justify-between gap-x-4 px-4 py-2"
    >
      <AppText color="muted" className="max-w-full shrink">
        {label}
      </AppText>
      <AppText variant="strong" className="max-w-full shrink grow text-right">
        {value}
      </AppText>
    </View>
  );
}
