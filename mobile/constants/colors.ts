/** The colour tokens. The Tailwind, Paper and navigation themes derive from them. */
export const COLORS = {
  primary: '#1f66b8',
  primaryTint: '#e3f0fd',
  /** The second series of a chart. */
  primaryLight: '#8fb6e6',
  text: '#2c3e50',
  muted: '#566573',
  mutedTint: '#e9ecef',
  success: '#17753f',
  successTint: '#e8f6ef',
  warning: '#8f5200',
  warningTint: '#fff3e0',
  danger: '#b92d20',
  dangerTint: '#ffeded',
  accent: '#763a91',
  accentTint: '#f3e9f8',
  background: '#f5f6fa',
  surface: '#ffffff',
  outline: '#7f8c99',
  backdrop: '#2c3e5080',
  shadow: '#2c3e5024',
} as const;

export type ColorName = keyof typeof COLORS;

/** A colour that has a tint for its background. */
export type Tone = 'primary' | 'muted' | 'success' | 'warning' | 'danger' | 'accent';
