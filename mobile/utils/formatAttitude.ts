import { formatNumber } from '@bargemark/domain';

import { BLANK_VALUE } from '../constants/labels';

import { formatCentimetres } from './formatSurvey';

const ZERO_TEXT = 'None';

export function formatTrim(trimM: number): string {
  return trimM === 0 ? ZERO_TEXT : `${formatCentimetres(trimM)} ${trimM > 0 ? 'aft' : 'forward'}`;
}

export function formatListAngle(listDegrees: number | null): string {
  if (listDegrees === null) return BLANK_VALUE;
  if (listDegrees === 0) return ZERO_TEXT;
  return `${formatNumber(Math.abs(listDegrees), 2)}° ${listDegrees > 0 ? 'starboard' : 'port'}`;
}

export function formatDeflection(deflectionM: number): string {
  if (deflectionM === 0) return ZERO_TEXT;
  return `${formatCentimetres(deflectionM)} ${deflectionM > 0 ? 'sag' : 'hog'}`;
}
