import type { GridColumn } from '../types/tableImport';

import { findUnsupportedUnit, scoreHeader } from './headerWords';
import { getQuantile } from './quantile';

// Below 1, so that a column with a few typing errors keeps its direction.
const MIN_ORDERED_SHARE = 0.7;

// A draft grows about as fast as the displacement, while tonnes per centimetre barely change.
const MIN_RELATIVE_GROWTH = 1 / 3;

/** Quartiles describe the values because one mistyped value does not move them. */
export interface ColumnProfile extends GridColumn {
  upperQuartile: number;
  /** The interquartile range relative to `upperQuartile`. */
  growth: number;
  /** 1 if the values rise, -1 if they fall, and 0 if they do neither. */
  direction: number;
  /** The median difference between adjacent values. */
  step: number;
  isRowCounter: boolean;
}

type Criterion = (profile: ColumnProfile) => number | boolean;

export function createColumnProfile(column: GridColumn, values: number[]): ColumnProfile {
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? value));
  const minStepCount = steps.length * MIN_ORDERED_SHARE;
  const direction = [1, -1].find(
    (sign) => steps.filter((step) => Math.sign(step) === sign).length >= minStepCount,
  );
  const upperQuartile = getQuantile(values, 0.75);
  const step = getQuantile(steps, 0.5);
  return {
    ...column,
    upperQuartile,
    growth: upperQuartile === 0 ? 0 : 1 - getQuantile(values, 0.25) / upperQuartile,
    direction: direction ?? 0,
    step,
    isRowCounter: values.includes(1) && Math.abs(step) === 1,
  };
}

/** Returns the highest of `profiles` by the first of `criteria` that differs, else the leftmost. */
function selectBest(profiles: ColumnProfile[], criteria: Criterion[]): ColumnProfile | undefined {
  let candidates = profiles;
  for (const criterion of criteria) {
    const scores = candidates.map((profile) => Number(criterion(profile)));
    const maxScore = Math.max(...scores);
    candidates = candidates.filter((_, index) => scores[index] === maxScore);
  }
  return candidates[0];
}

/** Returns the most probable two of the numeric columns in `profiles`, or null without two. */
export function selectColumns(
  profiles: ColumnProfile[],
): { draftColumnIndex: number; displacementColumnIndex: number } | null {
  const orderedColumnCount = profiles.filter(({ direction }) => direction !== 0).length;
  const displacement = selectBest(profiles, [
    ({ header }) => scoreHeader(header, 'tonnes'),
    ({ header }) => findUnsupportedUnit(header, 'tonnes') === null,
    ({ direction }) => orderedColumnCount >= 2 && direction !== 0,
    ({ upperQuartile }) => upperQuartile,
  ]);
  if (!displacement) return null;

  const otherProfiles = profiles.filter((profile) => profile !== displacement);
  const draft = selectBest(otherProfiles, [
    ({ header }) => scoreHeader(header, 'draftM'),
    ({ header }) => findUnsupportedUnit(header, 'draftM') === null,
    ({ direction }) => direction === displacement.direction,
    ({ growth }) => growth >= displacement.growth * MIN_RELATIVE_GROWTH,
    ({ isRowCounter }) => !isRowCounter,
  ]);
  return draft
    ? { draftColumnIndex: draft.index, displacementColumnIndex: displacement.index }
    : null;
}
