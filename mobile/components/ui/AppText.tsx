import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, type ColorName } from '../../constants/colors';

const VARIANT_CLASSES = {
  figure: 'text-[34px] font-bold leading-[42px]',
  title: 'text-[22px] font-bold leading-7',
  section: 'text-lg font-medium',
  strong: 'text-base font-semibold',
  body: 'text-base',
  detail: 'text-sm',
  label: 'text-sm font-semibold',
  caption: 'text-xs',
} as const;

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: COLORS[color], fontVariant: ['tabular-nums'] }}
    />
  );
}
