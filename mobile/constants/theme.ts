import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS } from './colors';

export const MIN_TOUCH_SIZE = 48;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 8;
/** Limits text that cannot scroll or wrap, so that it leaves room for the content that can. */
export const MAX_FIXED_FONT_SCALE = 1.4;

export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.primary,
    onPrimary: COLORS.surface,
    primaryContainer: COLORS.primaryTint,
    onPrimaryContainer: COLORS.primary,
    secondary: COLORS.primary,
    secondaryContainer: COLORS.primaryTint,
    onSecondaryContainer: COLORS.primary,
    background: COLORS.background,
    onBackground: COLORS.text,
    surface: COLORS.surface,
    onSurface: COLORS.text,
    surfaceVariant: COLORS.mutedTint,
    onSurfaceVariant: COLORS.muted,
    surfaceDisabled: COLORS.mutedTint,
    onSurfaceDisabled: COLORS.outline,
    outline: COLORS.outline,
    outlineVariant: COLORS.mutedTint,
    error: COLORS.danger,
    errorContainer: COLORS.dangerTint,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: COLORS.surface,
      level2: COLORS.surface,
      level3: COLORS.surface,
      level4: COLORS.surface,
      level5: COLORS.surface,
    },
  },
};

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: COLORS.primary,
    background: COLORS.background,
    card: COLORS.surface,
    text: COLORS.text,
    border: COLORS.mutedTint,
    notification: COLORS.danger,
  },
};
