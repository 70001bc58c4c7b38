import type { SurveyStatus } from '@bargemark/domain';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Tone } from './colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const STATUS_STYLES: Record<SurveyStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'muted', icon: 'pencil-outline' },
  submitted: { tone: 'primary', icon: 'send' },
  forwarded: { tone: 'accent', icon: 'share' },
  approved: { tone: 'success', icon: 'check-circle' },
  returned: { tone: 'warning', icon: 'undo' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};
