import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { COLORS, type ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/statusStyles';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} color={COLORS[color]} size={size} aria-hidden />;
}
