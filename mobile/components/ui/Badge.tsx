import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, type Tone } from '../../constants/colors';
import type { IconName } from '../../constants/statusStyles';
import { MAX_FIXED_FONT_SCALE } from '../../constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  return (
    <View
      className="flex-row items-center gap-1 rounded-md px-2 py-0.5"
      style={{ backgroundColor: COLORS[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} size={16} />
      <AppText variant="label" color={tone} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
