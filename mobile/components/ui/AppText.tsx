import type { ReactElement } from 'react';
import { Dimensions, Text, type TextProps } from 'react-native';

import { COLORS, type ColorName } from '../../constants/colors';

const VARIANT_CLASSES = {
  figure: { font: 'text-[34px] font-bold', lineHeight: 'leading-[42px]' },
  title: { font: 'text-[22px] font-bold', lineHeight: 'leading-7' },
  section: { font: 'text-[18px] font-medium', lineHeight: 'leading-7' },
  strong: { font: 'text-[16px] font-semibold', lineHeight: 'leading-6' },
  body: { font: 'text-[16px]', lineHeight: 'leading-6' },
  detail: { font: 'text-[14px]', lineHeight: 'leading-5' },
  label: { font: 'text-[14px] font-semibold', lineHeight: 'leading-5' },
  caption: { font: 'text-[12px]', lineHeight: 'leading-4' },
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
  const { font, lineHeight } = VARIANT_CLASSES[variant];
  const { fontScale } = Dimensions.get('window');
  // Android limits only the font size by `maxFontSizeMultiplier`, and scales a line height in full.
  const isScaleLimited = fontScale > (textProps.maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      {...textProps}
      className={`${font} ${isScaleLimited ? '' : lineHeight} ${className}`}
      style={{ color: COLORS[color], fontVariant: ['tabular-nums'] }}
    />
  );
}
